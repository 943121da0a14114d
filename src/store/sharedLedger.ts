import { hasLinkedPayment } from '@/lib/database/repositories/expenseSplits';
import { getOwedBack } from '@/lib/database/repositories/sharedLedger';
import type { IsoMonth } from '@/lib/domain/dates';

import { api, createQueryFn } from './api';

const LEDGER_TAGS = ['SharedCost', 'Expense', 'Person'] as const;

const sharedLedgerApi = api.injectEndpoints({
  endpoints: (build) => ({
    getOwedBack: build.query({
      queryFn: createQueryFn(({ database }, month: IsoMonth) => getOwedBack(database, month)),
      providesTags: LEDGER_TAGS,
    }),
    hasLinkedPayment: build.query({
      queryFn: createQueryFn(({ database }, expenseId: string) =>
        hasLinkedPayment(database, expenseId),
      ),
      providesTags: ['SharedCost'],
    }),
  }),
});

export const { useGetOwedBackQuery, useHasLinkedPaymentQuery } = sharedLedgerApi;
