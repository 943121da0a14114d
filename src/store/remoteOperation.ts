import type { ThunkAction, UnknownAction } from '@reduxjs/toolkit';

import { api, type ALL_TAGS, type StoreContext } from './api';

export interface RemoteContext extends StoreContext {
  /** Aborted when the caller cancels or leaves the screen. */
  signal: AbortSignal;
}

export interface RemoteOperationDefinition<Result, Argument, Context = RemoteContext> {
  run: (context: Context, argument: Argument) => Promise<Result>;
  /** Invalidated whether `run` succeeds or fails. */
  invalidatesTags?: (typeof ALL_TAGS)[number][];
}

export type RemoteOperation<Result, Argument> = (
  argument: Argument,
  signal?: AbortSignal,
) => ThunkAction<Promise<Result>, unknown, StoreContext, UnknownAction>;

/**
 * Defines an operation that waits for the app store, the server or the parent. It is a thunk because
 * RTK Query postpones every invalidation while any endpoint is pending, which leaves screens stale.
 */
export function createRemoteOperation<Result, Argument = void>({
  run,
  invalidatesTags = [],
}: RemoteOperationDefinition<Result, Argument>): RemoteOperation<Result, Argument> {
  return (argument, signal = new AbortController().signal) =>
    async (dispatch, _getState, context) => {
      try {
        return await run({ ...context, signal }, argument);
      } finally {
        dispatch(api.util.invalidateTags(invalidatesTags));
      }
    };
}
