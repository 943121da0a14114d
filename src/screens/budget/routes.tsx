import type { CategoryId } from '@/lib/domain/categories';
import type { IsoMonth } from '@/lib/domain/dates';

export type BudgetRoutes = {
  ExpenseEditor:
    | { expenseId?: string; prefill?: { amount?: number; categoryId?: CategoryId; note?: string } }
    | undefined;
  BudgetEditor: { month: IsoMonth };
};

export const budgetScreens = <></>;
