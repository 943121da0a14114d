import {
  deleteMonthBudget,
  getMonthOverview,
  getMonthSummary,
  saveMonthBudget,
} from '@/lib/database/repositories/budgets';
import { saveCaps } from '@/lib/database/repositories/categoryCaps';
import type { MonthCaps } from '@/lib/domain/budget/categoryCaps';
import { listTrendMonths } from '@/lib/domain/budget/trends';
import type { IsoMonth } from '@/lib/domain/dates';

import { api, createQueryFn } from './api';

const budgetsApi = api.injectEndpoints({
  endpoints: (build) => ({
    getMonthOverview: build.query({
      queryFn: createQueryFn(({ database }, month: IsoMonth) => getMonthOverview(database, month)),
      providesTags: ['Budget', 'Expense', 'CategoryCap'],
    }),
    listTrendSummaries: build.query({
      queryFn: createQueryFn(({ database }, lastMonth: IsoMonth) =>
        Promise.all(listTrendMonths(lastMonth).map((month) => getMonthSummary(database, month))),
      ),
      providesTags: ['Budget', 'Expense'],
    }),
    saveMonthBudget: build.mutation({
      queryFn: createQueryFn(
        ({ database, createId }, budget: { month: IsoMonth; amount: number }) =>
          saveMonthBudget(database, { id: createId(), ...budget }),
      ),
      invalidatesTags: ['Budget'],
    }),
    deleteMonthBudget: build.mutation({
      queryFn: createQueryFn(({ database }, month: IsoMonth) => deleteMonthBudget(database, month)),
      invalidatesTags: ['Budget'],
    }),
    saveCaps: build.mutation({
      queryFn: createQueryFn(({ database, createId }, caps: MonthCaps) =>
        saveCaps(database, caps, createId),
      ),
      invalidatesTags: ['CategoryCap'],
    }),
  }),
});

export const {
  useGetMonthOverviewQuery,
  useListTrendSummariesQuery,
  useSaveMonthBudgetMutation,
  useDeleteMonthBudgetMutation,
  useSaveCapsMutation,
} = budgetsApi;
