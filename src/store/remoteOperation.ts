import { createAsyncThunk } from '@reduxjs/toolkit';

import { summarizeError, type ErrorSummary } from '@/lib/domain/errors';

import { api, type ALL_TAGS, type StoreContext } from './api';

export interface RemoteContext extends StoreContext {
  /** Aborted when the caller cancels or leaves the screen. */
  signal: AbortSignal;
}

interface RemoteOperationDefinition<Result, Argument> {
  name: string;
  run: (context: RemoteContext, argument: Argument) => Promise<Result>;
  /** Invalidated whether `run` succeeds or fails. */
  invalidatesTags?: (typeof ALL_TAGS)[number][];
}

/**
 * Defines an operation that waits for the app store or the server. It is a thunk because RTK Query
 * postpones every invalidation while any endpoint is pending, which would freeze all other screens.
 */
export function createRemoteOperation<Result, Argument = void>({
  name,
  run,
  invalidatesTags = [],
}: RemoteOperationDefinition<Result, Argument>) {
  return createAsyncThunk<Result, Argument, { serializedErrorType: ErrorSummary }>(
    name,
    async (argument, { extra, signal, dispatch }) => {
      try {
        return await run({ ...(extra as StoreContext), signal }, argument);
      } finally {
        dispatch(api.util.invalidateTags(invalidatesTags));
      }
    },
    { serializeError: summarizeError },
  );
}

export type RemoteOperation<Result, Argument> = ReturnType<
  typeof createRemoteOperation<Result, Argument>
>;
