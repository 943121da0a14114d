import { configureStore } from '@reduxjs/toolkit';

import { api, type StoreContext } from './api';

export function createStore(context: StoreContext) {
  return configureStore({
    reducer: { [api.reducerPath]: api.reducer },
    middleware: (getDefaultMiddleware) =>
      getDefaultMiddleware({
        thunk: { extraArgument: context },
        // The store holds only RTK Query's cache, and these checks traverse all of it per action.
        immutableCheck: false,
        serializableCheck: false,
      }).concat(api.middleware),
    enhancers: (getDefaultEnhancers) =>
      // Local queries resolve within a frame, so the default of waiting for one only adds latency.
      getDefaultEnhancers({ autoBatch: { type: 'tick' } }),
  });
}

export type Store = ReturnType<typeof createStore>;
