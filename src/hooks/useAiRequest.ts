import { useState } from 'react';

import type { RemoteOperation } from '@/store/remoteOperation';
import { useUpdateSettingsMutation } from '@/store/settings';
import { refreshEntitlement } from '@/store/subscription';

import { useRemoteRequest, type RequestCallbacks } from './useRemoteRequest';
import { useSettings } from './useSettings';
import { useStoreDispatch } from './useStoreDispatch';

export interface ConsentPrompt {
  /** Records the consent and starts the request. Rejects when the write fails. */
  accept(): Promise<void>;
  decline(): void;
}

/**
 * Runs an operation from `createAiOperation`, after consent. The screen passes `consentPrompt` to
 * `AiConsentSheet`, `cancel` to `AiProgress`, and `errorCode` to `AiFailure`.
 */
export function useAiRequest<Result, Argument>(
  operation: RemoteOperation<Result, Argument>,
  { onSuccess }: Pick<RequestCallbacks<Result>, 'onSuccess'> = {},
) {
  const dispatch = useStoreDispatch();
  const { aiConsentGiven } = useSettings();
  const [updateSettings] = useUpdateSettingsMutation();
  const [heldCall, setHeldCall] = useState<{ argument: Argument } | null>(null);
  const request = useRemoteRequest(operation, {
    onSuccess,
    onError(errorCode) {
      // The subscription has ended, or it has renewed and the cached proof is out of date.
      if (errorCode === 'premiumRequired') void dispatch(refreshEntitlement());
    },
  });

  const consentPrompt: ConsentPrompt | null = heldCall && {
    async accept() {
      await updateSettings({ aiConsentGiven: true }).unwrap();
      setHeldCall(null);
      request.start(heldCall.argument);
    },
    decline: () => setHeldCall(null),
  };

  return {
    ...request,
    start(argument: Argument) {
      if (aiConsentGiven) request.start(argument);
      else setHeldCall({ argument });
    },
    consentPrompt,
  };
}
