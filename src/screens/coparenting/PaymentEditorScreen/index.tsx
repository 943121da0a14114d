import { useController } from 'react-hook-form';

import { ListCard } from '@/components/Card';
import { CategoryPicker } from '@/components/CategoryPicker';
import { ChoiceField } from '@/components/ChoiceField';
import { EditorLoader } from '@/components/EditorLoader';
import { EditorScreen } from '@/components/EditorScreen';
import { HeroAmountField } from '@/components/HeroAmountField';
import { SwitchRow } from '@/components/SwitchRow';
import { TextField } from '@/components/TextField';
import type { StackScreenProps } from '@/navigation/rootStack';
import { ExpenseDateField } from '@/screens/budget/ExpenseDateField';
import { useGetPaymentEditorDataQuery } from '@/store/sharedLedger';

import { usePaymentEditorController, type PaymentEditorInput } from './usePaymentEditorController';

function PaymentForm({ title, ...input }: PaymentEditorInput & { title: string }) {
  const { name } = input.coparent;
  const { editor, deletion, balanceHint } = usePaymentEditorController(input);
  const { control } = editor.form;
  const { field: direction } = useController({ control, name: 'direction' });
  const { field: category } = useController({ control, name: 'expenseCategoryId' });
  const isSent = direction.value === 'sent';

  return (
    <EditorScreen title={title} editor={editor} saveLabel="Save payment" deletion={deletion}>
      <HeroAmountField
        control={control}
        name="amount"
        label="Amount"
        hint={balanceHint}
        autoFocus={!input.payment}
      />
      <ChoiceField
        label="Who paid?"
        options={[
          { value: 'received', label: `${name} paid me` },
          { value: 'sent', label: `I paid ${name}` },
        ]}
        value={direction.value}
        onChange={direction.onChange}
      />
      <ExpenseDateField control={control} name="date" label="Date" />
      <TextField control={control} name="note" label="Note" placeholder="Bank transfer" />
      {isSent && (
        <ListCard>
          <SwitchRow
            title="Log as an expense"
            subtitle="Counts this payment in your budget"
            isOn={category.value !== null}
            onChange={(isOn) => category.onChange(isOn ? 'kids' : null)}
          />
        </ListCard>
      )}
      {isSent && category.value && (
        <CategoryPicker value={category.value} onChange={category.onChange} />
      )}
    </EditorScreen>
  );
}

export function PaymentEditorScreen({ route }: StackScreenProps<'PaymentEditor'>) {
  const { paymentId } = route.params;
  const title = paymentId ? 'Edit payment' : 'New payment';
  const editorQuery = useGetPaymentEditorDataQuery(paymentId ?? null);
  return (
    <EditorLoader title={title} query={editorQuery}>
      {(editorData) => <PaymentForm title={title} {...editorData} {...route.params} />}
    </EditorLoader>
  );
}
