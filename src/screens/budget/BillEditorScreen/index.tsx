import { Controller } from 'react-hook-form';

import { AmountField } from '@/components/AmountField';
import { CategoryPicker } from '@/components/CategoryPicker';
import { ChoiceField } from '@/components/ChoiceField';
import { DateField } from '@/components/DateField';
import { EditorScreen } from '@/components/EditorScreen';
import { Field } from '@/components/Field';
import { TextField } from '@/components/TextField';
import { BILL_REPEATS } from '@/lib/domain/budget/bills';
import { REPEAT_LABELS } from '@/lib/domain/recurrence';
import type { StackScreenProps } from '@/navigation/rootStack';

import { useBillEditorController } from './useBillEditorController';

const REPEAT_OPTIONS = BILL_REPEATS.map((value) => ({ value, label: REPEAT_LABELS[value] }));

export function BillEditorScreen({ route }: StackScreenProps<'BillEditor'>) {
  const bill = route.params?.bill;
  const { editor, deletion } = useBillEditorController(bill);
  const { control, setFocus } = editor.form;

  return (
    <EditorScreen
      title={bill ? 'Edit bill' : 'New bill'}
      editor={editor}
      saveLabel="Save bill"
      deletion={deletion}
    >
      <TextField
        control={control}
        name="name"
        label="Name"
        placeholder="Rent, daycare, phone…"
        autoFocus={!bill}
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => setFocus('amount')}
      />
      <AmountField control={control} name="amount" label="Usual amount" />
      <Controller
        control={control}
        name="repeat"
        render={({ field: { value, onChange } }) => (
          <ChoiceField label="Repeats" options={REPEAT_OPTIONS} value={value} onChange={onChange} />
        )}
      />
      <Controller
        control={control}
        name="dueDate"
        render={({ field: { value, onChange }, fieldState: { error } }) => (
          <DateField
            label="Next due"
            shortcutOffsets={[0, 1]}
            value={value}
            errorMessage={error?.message}
            onChange={onChange}
          />
        )}
      />
      <Controller
        control={control}
        name="categoryId"
        render={({ field: { value, onChange } }) => (
          <Field label="Category">
            <CategoryPicker value={value} onChange={onChange} />
          </Field>
        )}
      />
    </EditorScreen>
  );
}
