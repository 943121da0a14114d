import { createApi, fakeBaseQuery } from '@reduxjs/toolkit/query/react';

import type { Database } from '@/lib/database/schema';
import { summarizeError, type ErrorSummary } from '@/lib/domain/errors';
import type { Services } from '@/lib/services';

export const ALL_TAGS = [
  'Settings',
  'Person',
  'Budget',
  'CategoryCap',
  'Expense',
  'Bill',
  'Task',
  'NotificationPermission',
  'Meal',
  'Recipe',
  'RecipePreference',
  'GroceryList',
  'Insight',
  'Entitlement',
  'Coparent',
  'ParentingSchedule',
  'SharedCost',
] as const;

export interface StoreContext extends Services {
  database: Database;
}

interface OperationContext extends StoreContext {
  /** Aborted when the caller aborts the request. */
  signal: AbortSignal;
}

/** Each resource adds its endpoints with `api.injectEndpoints`. */
export const api = createApi({
  baseQuery: fakeBaseQuery<ErrorSummary>(),
  tagTypes: ALL_TAGS,
  // By default one pending request, such as a 20 s AI call, would delay every invalidation.
  invalidationBehavior: 'immediately',
  endpoints: () => ({}),
});

/** Adapts an async function to an RTK Query `queryFn`. A thrown error becomes the query's error. */
export function createQueryFn<Result, Argument = void>(
  operation: (context: OperationContext, argument: Argument) => Promise<Result>,
) {
  return async (
    argument: NoInfer<Argument>,
    { extra, signal }: { extra: unknown; signal: AbortSignal },
  ) => {
    try {
      const result = await operation({ ...(extra as StoreContext), signal }, argument);
      // RTK Query rejects `data: undefined`, which a write without a result would produce.
      return { data: (result ?? null) as NoInfer<Result> };
    } catch (error) {
      return { error: summarizeError(error) };
    }
  };
}
