import { Controller, useWatch } from 'react-hook-form';

import { EditorLoader } from '@/components/EditorLoader';
import { EditorScreen, type Deletion } from '@/components/EditorScreen';
import { HeroAmountField } from '@/components/HeroAmountField';
import { TextField } from '@/components/TextField';
import { useToday } from '@/hooks/useClock';
import { useEditor } from '@/hooks/useEditor';
import { useMoney } from '@/hooks/useSettings';
import type { CoparentProfile } from '@/lib/domain/coparenting/coparent';
import {
  createCoparentCostSchema,
  type CoparentCostDetails,
} from '@/lib/domain/coparenting/records';
import type { StackScreenProps } from '@/navigation/rootStack';
import { ExpenseDateField } from '@/screens/budget/ExpenseDateField';
import {
  useDeleteCoparentCostMutation,
  useGetCoparentCostQuery,
  useSaveCoparentCostMutation,
} from '@/store/sharedLedger';

import { SplitFields } from '../SplitFields';
import { useDefaultSplit } from '../useDefaultSplit';

interface CostFormProps {
  title: string;
  coparent: CoparentProfile;
  costId?: string;
  cost: CoparentCostDetails | null;
}

function useCostDeletion(costId: string | undefined): Deletion | undefined {
  const [deleteCost] = useDeleteCoparentCostMutation();
  if (!costId) return undefined;
  return {
    label: 'Delete cost',
    title: 'Delete this cost?',
    message: 'Your share of it comes off the balance.',
    choices: [{ label: 'Delete', deleteRecord: () => deleteCost(costId).unwrap() }],
  };
}

function CostForm({ title, coparent, costId, cost }: CostFormProps) {
  const today = useToday();
  const { amountFormat, formatAmountInput } = useMoney();
  const defaultSplit = useDefaultSplit(coparent);
  const [saveCost] = useSaveCoparentCostMutation();
  const deletion = useCostDeletion(costId);
  const editor = useEditor({
    schema: createCoparentCostSchema(amountFormat, today),
    defaultValues: cost
      ? { ...cost, amount: formatAmountInput(cost.amount) }
      : { amount: '', date: today, note: '', split: defaultSplit },
    save: (details) => saveCost({ ...details, id: costId }).unwrap(),
  });
  const { control } = editor.form;
  const amountText = useWatch({ control, name: 'amount' });

  return (
    <EditorScreen title={title} editor={editor} saveLabel="Save cost" deletion={deletion}>
      <HeroAmountField
        control={control}
        name="amount"
        label="Amount"
        hint={`The full amount that ${coparent.name} paid`}
        autoFocus={!cost}
      />
      <TextField control={control} name="note" label="What was it?" placeholder="Winter boots" />
      <Controller
        control={control}
        name="split"
        render={({ field }) => (
          <SplitFields
            coparentName={coparent.name}
            payer="coparent"
            amountText={amountText}
            value={field.value}
            onChange={field.onChange}
          />
        )}
      />
      <ExpenseDateField control={control} name="date" label="Date" />
    </EditorScreen>
  );
}

export function CoparentCostEditorScreen({ route }: StackScreenProps<'CoparentCostEditor'>) {
  const { costId } = route.params;
  const title = costId ? 'Edit shared cost' : 'New shared cost';
  const costQuery = useGetCoparentCostQuery(costId ?? null);
  return (
    <EditorLoader title={title} query={costQuery}>
      {(cost) => <CostForm title={title} cost={cost} {...route.params} />}
    </EditorLoader>
  );
}
