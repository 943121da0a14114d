import { getMonthSummary } from '@/lib/database/repositories/budgets';
import { getLastInsightResult, saveInsightResult } from '@/lib/database/repositories/insights';
import { addMonths, type IsoMonth } from '@/lib/domain/dates';
import { createInsightDetails } from '@/lib/domain/premium/insights';

import { createAiQueryFn } from './aiQueryFn';
import { api, createQueryFn } from './api';

const insightsApi = api.injectEndpoints({
  endpoints: (build) => ({
    getInsights: build.query({
      queryFn: createQueryFn(async ({ database }, month: IsoMonth) => ({
        hasExpenses: (await getMonthSummary(database, month)).expenseCount > 0,
        lastResult: await getLastInsightResult(database, month),
      })),
      providesTags: ['Insight', 'Expense'],
    }),
    generateInsights: build.mutation({
      queryFn: createAiQueryFn(async ({ ai, database, clock, createId }, month: IsoMonth) => {
        const summary = await getMonthSummary(database, month);
        const previousSummary = await getMonthSummary(database, addMonths(month, -1));
        const { items } = await ai.generateInsights(createInsightDetails(summary, previousSummary));
        const createdAt = clock.getNow().toISOString();
        await saveInsightResult(database, { id: createId(), month, items, createdAt });
      }),
      invalidatesTags: ['Insight'],
    }),
  }),
});

export const { useGetInsightsQuery, useGenerateInsightsMutation } = insightsApi;
