import {
  deleteExpenseAndReopenBill,
  getEditableExpense,
  insertExpenseWithSplit,
  updateExpenseWithSplit,
  type ExpenseWithSplit,
} from '@/lib/database/repositories/expenseEditing';
import {
  getExpensePage,
  sumExpenses,
  type ExpenseCursor,
  type ExpenseFilter,
  type ExpensePage,
} from '@/lib/database/repositories/expenseList';
import { findLastUsedCategory } from '@/lib/database/repositories/expenses';

import { api, createQueryFn } from './api';

const expensesApi = api.injectEndpoints({
  endpoints: (build) => ({
    listExpenses: build.infiniteQuery<ExpensePage, ExpenseFilter, ExpenseCursor | null>({
      infiniteQueryOptions: {
        initialPageParam: null,
        getNextPageParam: (lastPage) => lastPage.nextCursor,
      },
      queryFn: createQueryFn(
        ({ database }, request: { queryArg: ExpenseFilter; pageParam: ExpenseCursor | null }) =>
          getExpensePage(database, request.queryArg, request.pageParam),
      ),
      providesTags: ['Expense'],
    }),
    sumExpenses: build.query({
      queryFn: createQueryFn(({ database }, filter: ExpenseFilter) =>
        sumExpenses(database, filter),
      ),
      providesTags: ['Expense'],
    }),
    getEditableExpense: build.query({
      queryFn: createQueryFn(({ database }, expenseId: string) =>
        getEditableExpense(database, expenseId),
      ),
      providesTags: ['Expense', 'Bill', 'SharedCost'],
    }),
    findLastUsedCategory: build.query({
      queryFn: createQueryFn(({ database }) => findLastUsedCategory(database)),
      providesTags: ['Expense'],
    }),
    addExpense: build.mutation({
      queryFn: createQueryFn(({ database, createId, clock }, expense: ExpenseWithSplit) =>
        insertExpenseWithSplit(database, {
          ...expense,
          id: createId(),
          createdAt: clock.getNow().toISOString(),
        }),
      ),
      invalidatesTags: ['Expense', 'SharedCost'],
    }),
    updateExpense: build.mutation({
      queryFn: createQueryFn(({ database }, expense: ExpenseWithSplit & { id: string }) =>
        updateExpenseWithSplit(database, expense),
      ),
      invalidatesTags: ['Expense', 'SharedCost'],
    }),
    deleteExpense: build.mutation({
      queryFn: createQueryFn(({ database }, expenseId: string) =>
        deleteExpenseAndReopenBill(database, expenseId),
      ),
      invalidatesTags: ['Expense', 'SharedCost', 'Bill'],
    }),
  }),
});

export const {
  useListExpensesInfiniteQuery,
  useSumExpensesQuery,
  useGetEditableExpenseQuery,
  useFindLastUsedCategoryQuery,
  useAddExpenseMutation,
  useUpdateExpenseMutation,
  useDeleteExpenseMutation,
} = expensesApi;
