import {
  deleteCoparentCost,
  getCoparentCost,
  saveCoparentCost,
} from '@/lib/database/repositories/coparentCosts';
import {
  deletePayment,
  getPayment,
  savePayment,
} from '@/lib/database/repositories/coparentPayments';
import { hasLinkedPayment } from '@/lib/database/repositories/expenseSplits';
import {
  getBalance,
  getOwedBack,
  listLedgerEntries,
} from '@/lib/database/repositories/sharedLedger';
import type { LedgerEntry } from '@/lib/domain/coparenting/ledger';
import type { CoparentCostDetails, PaymentDetails } from '@/lib/domain/coparenting/records';
import type { IsoMonth } from '@/lib/domain/dates';

import { api, createQueryFn } from './api';

const PAGE_SIZE = 50;
export const LEDGER_TAGS = ['SharedCost', 'Expense', 'Person'] as const;

interface LedgerPage {
  /** The balance of the whole ledger. */
  balance: number;
  entries: LedgerEntry[];
}

/** `id` is undefined for a new record. */
type CostSave = CoparentCostDetails & { id: string | undefined };
type PaymentSave = PaymentDetails & { id: string | undefined; expenseNote: string };

const sharedLedgerApi = api.injectEndpoints({
  endpoints: (build) => ({
    getLedger: build.infiniteQuery<LedgerPage, void, number>({
      infiniteQueryOptions: {
        initialPageParam: 0,
        getNextPageParam: ({ entries }, _pages, offset) =>
          entries.length === PAGE_SIZE ? offset + PAGE_SIZE : undefined,
      },
      queryFn: createQueryFn(async ({ database }, { pageParam }: { pageParam: number }) => ({
        balance: await getBalance(database),
        entries: await listLedgerEntries(database, { offset: pageParam, limit: PAGE_SIZE }),
      })),
      providesTags: LEDGER_TAGS,
    }),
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
    getCoparentCost: build.query({
      queryFn: createQueryFn(async ({ database }, costId: string | null) =>
        costId === null ? null : getCoparentCost(database, costId),
      ),
      providesTags: LEDGER_TAGS,
    }),
    getPaymentEditorData: build.query({
      queryFn: createQueryFn(async ({ database }, paymentId: string | null) => ({
        balance: await getBalance(database),
        payment: paymentId === null ? null : await getPayment(database, paymentId),
      })),
      providesTags: LEDGER_TAGS,
    }),
    saveCoparentCost: build.mutation({
      queryFn: createQueryFn(({ database, clock, createId }, cost: CostSave) =>
        saveCoparentCost(database, {
          ...cost,
          id: cost.id ?? createId(),
          createdAt: clock.getNow().toISOString(),
        }),
      ),
      invalidatesTags: ['SharedCost'],
    }),
    deleteCoparentCost: build.mutation({
      queryFn: createQueryFn(({ database }, costId: string) =>
        deleteCoparentCost(database, costId),
      ),
      invalidatesTags: ['SharedCost'],
    }),
    savePayment: build.mutation({
      queryFn: createQueryFn(({ database, clock, createId }, payment: PaymentSave) =>
        savePayment(database, {
          ...payment,
          id: payment.id ?? createId(),
          createdAt: clock.getNow().toISOString(),
          newExpense: { id: createId(), note: payment.expenseNote },
        }),
      ),
      invalidatesTags: ['SharedCost', 'Expense'],
    }),
    deletePayment: build.mutation({
      queryFn: createQueryFn(({ database }, paymentId: string) =>
        deletePayment(database, paymentId),
      ),
      invalidatesTags: ['SharedCost', 'Expense'],
    }),
  }),
});

export const {
  useGetLedgerInfiniteQuery,
  useGetOwedBackQuery,
  useHasLinkedPaymentQuery,
  useGetCoparentCostQuery,
  useGetPaymentEditorDataQuery,
  useSaveCoparentCostMutation,
  useDeleteCoparentCostMutation,
  useSavePaymentMutation,
  useDeletePaymentMutation,
} = sharedLedgerApi;
