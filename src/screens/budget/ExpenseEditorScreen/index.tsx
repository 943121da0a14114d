import { EditorLoader } from '@/components/EditorLoader';
import { useToday } from '@/hooks/useClock';
import type { StackScreenProps } from '@/navigation/rootStack';
import { useFindLastUsedCategoryQuery, useGetEditableExpenseQuery } from '@/store/expenses';

import type { ExpenseEditorParams } from '../routes';
import { ExpenseForm } from './ExpenseForm';

function NewExpenseEditor({ prefill, returnsToBudget }: ExpenseEditorParams) {
  const title = 'New expense';
  const today = useToday();
  const lastCategoryQuery = useFindLastUsedCategoryQuery();
  return (
    <EditorLoader title={title} query={lastCategoryQuery}>
      {(lastCategoryId) => (
        <ExpenseForm
          title={title}
          returnsToBudget={returnsToBudget}
          initialValues={{
            amount: prefill?.amount,
            categoryId: prefill?.categoryId ?? lastCategoryId ?? 'groceries',
            date: today,
            note: prefill?.note ?? '',
            split: prefill?.split ?? null,
          }}
        />
      )}
    </EditorLoader>
  );
}

function SavedExpenseEditor({ expenseId }: { expenseId: string }) {
  const title = 'Edit expense';
  const expenseQuery = useGetEditableExpenseQuery(expenseId);
  return (
    <EditorLoader title={title} query={expenseQuery}>
      {(expense) => <ExpenseForm title={title} initialValues={expense} savedExpense={expense} />}
    </EditorLoader>
  );
}

export function ExpenseEditorScreen({ route }: StackScreenProps<'ExpenseEditor'>) {
  const expenseId = route.params?.expenseId;
  return expenseId ? (
    <SavedExpenseEditor expenseId={expenseId} />
  ) : (
    <NewExpenseEditor {...route.params} />
  );
}
