import {
  changeBillDueDate,
  deleteBill,
  listBills,
  payBill,
  saveBill,
  type DueDateChange,
} from '@/lib/database/repositories/bills';
import type { Bill } from '@/lib/domain/budget/bills';
import type { IsoDate } from '@/lib/domain/dates';

import { api, createQueryFn } from './api';

export interface BillPayment {
  bill: Bill;
  amount: number;
  date: IsoDate;
}

const billsApi = api.injectEndpoints({
  endpoints: (build) => ({
    listBills: build.query({
      queryFn: createQueryFn(({ database }) => listBills(database)),
      providesTags: ['Bill'],
    }),
    saveBill: build.mutation({
      queryFn: createQueryFn(({ database, createId }, bill: Omit<Bill, 'id'> & { id?: string }) =>
        saveBill(database, { ...bill, id: bill.id ?? createId() }),
      ),
      invalidatesTags: ['Bill'],
    }),
    deleteBill: build.mutation({
      queryFn: createQueryFn(({ database }, billId: string) => deleteBill(database, billId)),
      invalidatesTags: ['Bill'],
    }),
    changeBillDueDate: build.mutation({
      queryFn: createQueryFn(({ database }, change: DueDateChange) =>
        changeBillDueDate(database, change),
      ),
      invalidatesTags: ['Bill'],
    }),
    /** Resolves to the new expense's id, or to null when the occurrence was already paid. */
    payBill: build.mutation({
      queryFn: createQueryFn(async (context, { bill, amount, date }: BillPayment) => {
        const id = context.createId();
        const createdAt = context.clock.getNow().toISOString();
        return (await payBill(context.database, bill, { id, amount, date, createdAt })) ? id : null;
      }),
      invalidatesTags: ['Bill', 'Expense'],
    }),
  }),
});

export const {
  useListBillsQuery,
  useSaveBillMutation,
  useDeleteBillMutation,
  useChangeBillDueDateMutation,
  usePayBillMutation,
} = billsApi;
