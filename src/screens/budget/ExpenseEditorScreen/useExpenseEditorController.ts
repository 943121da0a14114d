import { useNavigation } from '@react-navigation/native';

import type { Deletion } from '@/components/EditorScreen';
import { useToday } from '@/hooks/useClock';
import { useCoparent } from '@/hooks/useCoparent';
import { useEditor } from '@/hooks/useEditor';
import { useDateFormatter, useMoney } from '@/hooks/useSettings';
import { useToast } from '@/hooks/useToast';
import type { EditableExpense, ExpenseWithSplit } from '@/lib/database/repositories/expenseEditing';
import { createExpenseSchema } from '@/lib/domain/budget/expenses';
import { CATEGORY_NAMES } from '@/lib/domain/categories';
import { costSplitSchema } from '@/lib/domain/coparenting/shares';
import { getMonth } from '@/lib/domain/dates';
import type { StackScreenProps } from '@/navigation/rootStack';
import {
  useAddExpenseMutation,
  useDeleteExpenseMutation,
  useUpdateExpenseMutation,
} from '@/store/expenses';

import { getBudgetParams } from '../getBudgetParams';

export interface ExpenseEditorInput {
  initialValues: Omit<ExpenseWithSplit, 'amount'> & { amount: number | undefined };
  savedExpense?: EditableExpense;
  returnsToBudget?: boolean;
}

function useExpenseDeletion(expense: EditableExpense | undefined): Deletion | undefined {
  const { formatAmount } = useMoney();
  const { formatDate } = useDateFormatter();
  const [deleteExpense] = useDeleteExpenseMutation();
  if (!expense) return undefined;

  const { id, amount, date, paidBillName } = expense;
  const billNotice = paidBillName ? ` ${paidBillName} will be due again.` : '';
  return {
    label: 'Delete expense',
    title: 'Delete this expense?',
    message: `${formatAmount(amount)} comes off your ${formatDate(date, 'month')} spending.${billNotice}`,
    choices: [{ label: 'Delete', deleteRecord: () => deleteExpense(id).unwrap() }],
  };
}

export function useExpenseEditorController(input: ExpenseEditorInput) {
  const { initialValues, savedExpense, returnsToBudget } = input;
  const navigation = useNavigation<StackScreenProps<'ExpenseEditor'>['navigation']>();
  const today = useToday();
  const coparent = useCoparent();
  const showToast = useToast();
  const { amountFormat, formatAmount, formatAmountInput } = useMoney();
  const [addExpense] = useAddExpenseMutation();
  const [updateExpense] = useUpdateExpenseMutation();
  const { amount, categoryId, date, note, split } = initialValues;

  async function saveExpense(values: ExpenseWithSplit) {
    if (savedExpense) return updateExpense({ ...values, id: savedExpense.id }).unwrap();
    await addExpense(values).unwrap();
    showToast({
      message: `${formatAmount(values.amount)} added to ${CATEGORY_NAMES[values.categoryId]}`,
    });
  }

  function showBudget(values: ExpenseWithSplit) {
    const params = getBudgetParams(getMonth(values.date), today);
    navigation.popTo('Tabs', { screen: 'Budget', params });
  }

  const editor = useEditor({
    schema: createExpenseSchema(amountFormat, today).extend({ split: costSplitSchema.nullable() }),
    defaultValues: {
      amount: amount ? formatAmountInput(amount) : '',
      categoryId,
      date,
      note,
      split,
    },
    save: saveExpense,
    onSaved: returnsToBudget ? showBudget : undefined,
  });

  function logAgain() {
    // The split field is hidden while co-parenting is off, so a copied split could not be removed.
    const prefill = { amount, categoryId, note, split: coparent && split };
    navigation.replace('ExpenseEditor', { prefill });
  }

  return { editor, deletion: useExpenseDeletion(savedExpense), logAgain: savedExpense && logAgain };
}
