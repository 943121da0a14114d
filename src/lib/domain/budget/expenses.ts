import { z } from 'zod';

import { CATEGORY_IDS, type CategoryId } from '../categories';
import type { IsoDate } from '../dates';
import { createAmountSchema } from '../money/amountSchema';
import type { AmountFormat } from '../money/parseAmount';
import { createOptionalTextSchema } from '../text';

const MAX_NOTE_LENGTH = 200;

/** The part of an expense that the parent enters. */
export interface ExpenseDetails {
  amount: number;
  categoryId: CategoryId;
  date: IsoDate;
  note: string;
}

export interface Expense extends ExpenseDetails {
  id: string;
  createdAt: string;
}

interface ExpenseDay {
  date: IsoDate;
  amount: number;
  expenses: Expense[];
}

export function createExpenseSchema(amountFormat: AmountFormat, today: IsoDate) {
  return z.object({
    amount: createAmountSchema(amountFormat),
    categoryId: z.enum(CATEGORY_IDS),
    date: z.iso.date().refine((date) => date <= today, 'Pick today or an earlier date.'),
    note: createOptionalTextSchema(MAX_NOTE_LENGTH),
  });
}

/** Groups consecutive expenses that have the same date. */
export function groupExpensesByDay(expenses: readonly Expense[]): ExpenseDay[] {
  const days: ExpenseDay[] = [];
  for (const expense of expenses) {
    const day = days.at(-1);
    if (day?.date === expense.date) {
      day.expenses.push(expense);
      day.amount += expense.amount;
    } else {
      days.push({ date: expense.date, amount: expense.amount, expenses: [expense] });
    }
  }
  return days;
}
