import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useEffect, useRef, useState } from 'react';

import { summarizeError } from '@/lib/domain/errors';
import { useUpdateSettingsMutation } from '@/store/settings';
import { useRefreshEntitlementMutation } from '@/store/subscription';

import { useServices } from './useServices';
import { useSettings } from './useSettings';

export interface ConsentPrompt {
  /** Records the consent and starts the request. Rejects when the write fails. */
  accept(): Promise<void>;
  decline(): void;
}

/** What the trigger of an RTK Query mutation returns. */
interface MutationCall<Result> {
  abort(): void;
  unwrap(): Promise<Result>;
}

/**
 * Runs a mutation built on `createAiQueryFn`: after consent, one call at a time, and only until the
 * screen closes. `consentPrompt`, `cancel` and `errorCode` are for `AiConsentSheet`, `AiProgress`
 * and `AiFailure`.
 */
export function useAiRequest<Result, Argument>(
  trigger: (argument: Argument) => MutationCall<Result>,
  { onSuccess }: { onSuccess?: (result: Result) => void } = {},
) {
  const { network } = useServices();
  const { aiConsentGiven } = useSettings();
  const [updateSettings] = useUpdateSettingsMutation();
  const [refreshEntitlement] = useRefreshEntitlementMutation();
  const callRef = useRef<MutationCall<Result> | null>(null);
  const [heldCall, setHeldCall] = useState<{ argument: Argument } | null>(null);
  const [isRunning, setIsRunning] = useState(false);
  const [data, setData] = useState<Result>();
  const [errorCode, setErrorCode] = useState<string | null>(null);

  useEffect(() => () => callRef.current?.abort(), []);
  // The subscription may have been renewed on the paywall that covered this screen.
  useFocusEffect(
    useCallback(() => setErrorCode((code) => (code === 'premiumRequired' ? null : code)), []),
  );

  async function run(argument: Argument) {
    if (callRef.current) return;
    callRef.current = trigger(argument);
    setIsRunning(true);
    setErrorCode(null);
    try {
      const result = await callRef.current.unwrap();
      setData(result);
      onSuccess?.(result);
    } catch (error) {
      if (Object(error).name === 'AbortError') return;
      const { code } = summarizeError(error);
      setErrorCode(code);
      // The subscription has ended, or it has renewed and the cached proof is out of date.
      if (code === 'premiumRequired') void refreshEntitlement();
    } finally {
      callRef.current = null;
      setIsRunning(false);
    }
  }

  /** Does not prompt while offline, because no request could follow. */
  async function requestConsent(argument: Argument) {
    const isOnline = await network.isOnline();
    setErrorCode(isOnline ? null : 'offline');
    if (isOnline) setHeldCall({ argument });
  }

  const consentPrompt: ConsentPrompt | null = heldCall && {
    async accept() {
      await updateSettings({ aiConsentGiven: true }).unwrap();
      setHeldCall(null);
      void run(heldCall.argument);
    },
    decline: () => setHeldCall(null),
  };

  return {
    start(argument: Argument) {
      if (aiConsentGiven) void run(argument);
      else void requestConsent(argument);
    },
    /** Aborts a running call and clears the error. */
    cancel() {
      callRef.current?.abort();
      setErrorCode(null);
    },
    isRunning,
    /** The latest successful result, which a later failure does not clear. */
    data,
    errorCode,
    consentPrompt,
  };
}
