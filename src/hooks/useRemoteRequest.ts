import { useEffect, useRef, useState } from 'react';

import { summarizeError } from '@/lib/domain/errors';
import type { RemoteOperation } from '@/store/remoteOperation';

import { useStoreDispatch } from './useStoreDispatch';

export interface RequestCallbacks<Result> {
  onSuccess?: (result: Result) => void;
  onError?: (errorCode: string) => void;
}

/** Runs `operation` one call at a time, tracks its outcome, and aborts it on unmount. */
export function useRemoteRequest<Result, Argument>(
  operation: RemoteOperation<Result, Argument>,
  { onSuccess, onError }: RequestCallbacks<Result> = {},
) {
  const dispatch = useStoreDispatch();
  const controllerRef = useRef<AbortController | null>(null);
  const [isRunning, setIsRunning] = useState(false);
  const [data, setData] = useState<Result>();
  const [errorCode, setErrorCode] = useState<string | null>(null);

  useEffect(() => () => controllerRef.current?.abort(), []);

  async function run(argument: Argument) {
    if (controllerRef.current?.signal.aborted === false) return;
    const controller = new AbortController();
    controllerRef.current = controller;
    setIsRunning(true);
    setErrorCode(null);

    const outcome = await dispatch(operation(argument, controller.signal)).then(
      (result) => ({ result }),
      (error: unknown) => ({ errorCode: summarizeError(error).code }),
    );
    if (controller.signal.aborted) return;
    controllerRef.current = null;
    setIsRunning(false);
    if ('result' in outcome) {
      setData(outcome.result);
      onSuccess?.(outcome.result);
    } else {
      setErrorCode(outcome.errorCode);
      onError?.(outcome.errorCode);
    }
  }

  return {
    start: (argument: Argument) => void run(argument),
    /** Aborts a running call and clears the error. */
    cancel() {
      controllerRef.current?.abort();
      setIsRunning(false);
      setErrorCode(null);
    },
    isRunning,
    /** The latest successful result. */
    data,
    errorCode,
  };
}
