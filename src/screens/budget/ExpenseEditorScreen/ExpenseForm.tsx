import { Controller, useWatch } from 'react-hook-form';

import { Button } from '@/components/Button';
import { CategoryPicker } from '@/components/CategoryPicker';
import { EditorScreen } from '@/components/EditorScreen';
import { HeroAmountField } from '@/components/HeroAmountField';
import { TextField } from '@/components/TextField';
import { ExpenseSplitField } from '@/screens/coparenting/ExpenseSplitField';

import { ExpenseDateField } from '../ExpenseDateField';
import { useExpenseEditorController, type ExpenseEditorInput } from './useExpenseEditorController';

export function ExpenseForm({ title, ...input }: ExpenseEditorInput & { title: string }) {
  const { savedExpense } = input;
  const { editor, deletion, logAgain } = useExpenseEditorController(input);
  const { control } = editor.form;
  const amountText = useWatch({ control, name: 'amount' });

  return (
    <EditorScreen title={title} editor={editor} saveLabel="Save expense" deletion={deletion}>
      <HeroAmountField control={control} name="amount" label="Amount" autoFocus={!savedExpense} />
      <Controller
        control={control}
        name="categoryId"
        render={({ field: { value, onChange } }) => (
          <CategoryPicker value={value} onChange={onChange} />
        )}
      />
      <ExpenseDateField control={control} name="date" label="Date" />
      <TextField
        control={control}
        name="note"
        label="Note"
        placeholder="Add a note"
        enterKeyHint="done"
      />
      <Controller
        control={control}
        name="split"
        render={({ field: { value, onChange } }) => (
          <ExpenseSplitField
            expenseId={savedExpense?.id}
            amountText={amountText}
            value={value}
            onChange={onChange}
          />
        )}
      />
      {logAgain && (
        <Button variant="secondary" icon="repeat" label="Log again" onPress={logAgain} />
      )}
    </EditorScreen>
  );
}
