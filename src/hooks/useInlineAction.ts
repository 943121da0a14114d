import { getWriteErrorMessage } from '@/lib/domain/errors';

import { useAction } from './useAction';
import { useToast } from './useToast';

/** As `useAction`, for a control with no room for an error message: a failure shows a toast. */
export function useInlineAction<Arguments extends unknown[]>(
  action: (...actionArguments: Arguments) => Promise<unknown>,
) {
  const showToast = useToast();
  const { run, isRunning } = useAction((...actionArguments: Arguments) =>
    action(...actionArguments).catch((error: unknown) =>
      showToast({ message: getWriteErrorMessage(error), isError: true }),
    ),
  );
  return { run, isRunning };
}
