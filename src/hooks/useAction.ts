import { useRef, useState } from 'react';

import { getWriteErrorMessage } from '@/lib/domain/errors';

/** Runs a user's write one call at a time, so a double tap writes once, and tracks its outcome. */
export function useAction<Arguments extends unknown[]>(
  action: (...actionArguments: Arguments) => Promise<unknown>,
) {
  // State alone would let a second tap through before the next render.
  const isRunningRef = useRef(false);
  const [isRunning, setIsRunning] = useState(false);
  const [errorMessage, setErrorMessage] = useState<string | null>(null);

  async function run(...actionArguments: Arguments) {
    if (isRunningRef.current) return;
    isRunningRef.current = true;
    setIsRunning(true);
    setErrorMessage(null);
    try {
      await action(...actionArguments);
    } catch (error) {
      setErrorMessage(getWriteErrorMessage(error));
    } finally {
      isRunningRef.current = false;
      setIsRunning(false);
    }
  }

  return { run, isRunning, errorMessage };
}
