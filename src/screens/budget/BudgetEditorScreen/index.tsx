import { EditorLoader } from '@/components/EditorLoader';
import { EditorScreen } from '@/components/EditorScreen';
import { HeroAmountField } from '@/components/HeroAmountField';
import { useEditor } from '@/hooks/useEditor';
import { useDateFormatter, useMoney } from '@/hooks/useSettings';
import { createBudgetSchema, type MonthSummary } from '@/lib/domain/budget/monthSummary';
import type { StackScreenProps } from '@/navigation/rootStack';
import {
  useDeleteMonthBudgetMutation,
  useGetMonthOverviewQuery,
  useSaveMonthBudgetMutation,
} from '@/store/budgets';

function BudgetForm({ title, summary }: { title: string; summary: MonthSummary }) {
  const { month, budget, spent } = summary;
  const { amountFormat, formatAmount, formatAmountInput } = useMoney();
  const [saveMonthBudget] = useSaveMonthBudgetMutation();
  const [deleteMonthBudget] = useDeleteMonthBudgetMutation();
  const editor = useEditor({
    schema: createBudgetSchema(amountFormat),
    defaultValues: { amount: budget === null ? '' : formatAmountInput(budget) },
    save: ({ amount }) => saveMonthBudget({ month, amount }).unwrap(),
  });
  const deletion = {
    label: 'Remove budget',
    title: 'Remove this budget?',
    message: 'Your expenses stay, and you can set a new budget any time.',
    choices: [{ label: 'Remove', deleteRecord: () => deleteMonthBudget(month).unwrap() }],
  };
  const spentHint = spent > 0 ? `\nYou’ve logged ${formatAmount(spent)} so far.` : '';

  return (
    <EditorScreen
      title={title}
      editor={editor}
      saveLabel="Save budget"
      deletion={budget === null ? undefined : deletion}
    >
      <HeroAmountField
        control={editor.form.control}
        name="amount"
        label="Monthly budget"
        hint={`What you plan to spend, bills included.${spentHint}`}
        autoFocus
      />
    </EditorScreen>
  );
}

export function BudgetEditorScreen({ route }: StackScreenProps<'BudgetEditor'>) {
  const { month } = route.params;
  const title = `${useDateFormatter().formatDate(month, 'month')} budget`;
  const overviewQuery = useGetMonthOverviewQuery(month);
  return (
    <EditorLoader title={title} query={overviewQuery}>
      {(overview) => <BudgetForm title={title} summary={overview} />}
    </EditorLoader>
  );
}
