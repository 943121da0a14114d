import type { Bill } from '@/lib/domain/budget/bills';
import type { CategoryId } from '@/lib/domain/categories';
import type { CostSplit } from '@/lib/domain/coparenting/shares';
import type { IsoMonth } from '@/lib/domain/dates';
import { MODAL_OPTIONS, RootStack } from '@/navigation/rootStack';

import { AllExpensesScreen } from './AllExpensesScreen';
import { BillEditorScreen } from './BillEditorScreen';
import { BillPaymentScreen } from './BillPaymentScreen';
import { BillsScreen } from './BillsScreen';
import { BudgetEditorScreen } from './BudgetEditorScreen';
import { CategoryCapsScreen } from './CategoryCapsScreen';
import { CategoryExpensesScreen } from './CategoryExpensesScreen';
import { ExpenseEditorScreen } from './ExpenseEditorScreen';
import { TrendsScreen } from './TrendsScreen';

export interface ExpenseEditorParams {
  expenseId?: string;
  prefill?: { amount?: number; categoryId?: CategoryId; note?: string; split?: CostSplit | null };
  /** After a save, shows Budget on the expense's month in place of going back. */
  returnsToBudget?: boolean;
}

export type BudgetRoutes = {
  ExpenseEditor: ExpenseEditorParams | undefined;
  BudgetEditor: { month: IsoMonth };
  CategoryExpenses: { month: IsoMonth; categoryId: CategoryId };
  CategoryCaps: { month: IsoMonth };
  AllExpenses: { focusesSearch: boolean } | undefined;
  Trends: { month: IsoMonth };
  Bills: undefined;
  BillEditor: { bill: Bill } | undefined;
  BillPayment: { bill: Bill };
};

export const budgetScreens = (
  <>
    <RootStack.Screen name="CategoryExpenses" component={CategoryExpensesScreen} />
    <RootStack.Screen name="AllExpenses" component={AllExpensesScreen} />
    <RootStack.Screen name="Trends" component={TrendsScreen} />
    <RootStack.Screen name="Bills" component={BillsScreen} />
    <RootStack.Group screenOptions={MODAL_OPTIONS}>
      <RootStack.Screen name="ExpenseEditor" component={ExpenseEditorScreen} />
      <RootStack.Screen name="BudgetEditor" component={BudgetEditorScreen} />
      <RootStack.Screen name="CategoryCaps" component={CategoryCapsScreen} />
      <RootStack.Screen name="BillEditor" component={BillEditorScreen} />
      <RootStack.Screen name="BillPayment" component={BillPaymentScreen} />
    </RootStack.Group>
  </>
);
