import { EditorScreen } from '@/components/EditorScreen';
import { HeroAmountField } from '@/components/HeroAmountField';
import { useToday } from '@/hooks/useClock';
import { useEditor } from '@/hooks/useEditor';
import { useMoney } from '@/hooks/useSettings';
import { createExpenseSchema } from '@/lib/domain/budget/expenses';
import type { StackScreenProps } from '@/navigation/rootStack';

import { ExpenseDateField } from '../ExpenseDateField';
import { useBillActions } from '../useBillActions';

export function BillPaymentScreen({ route }: StackScreenProps<'BillPayment'>) {
  const { bill } = route.params;
  const today = useToday();
  const { amountFormat, formatAmount, formatAmountInput } = useMoney();
  const { payBill } = useBillActions();
  const editor = useEditor({
    schema: createExpenseSchema(amountFormat, today).pick({ amount: true, date: true }),
    defaultValues: { amount: formatAmountInput(bill.amount), date: today },
    save: (payment) => payBill({ ...payment, bill }),
  });
  const { control } = editor.form;

  return (
    <EditorScreen title={bill.name} editor={editor} saveLabel="Mark as paid">
      <HeroAmountField
        control={control}
        name="amount"
        label="Amount paid"
        hint={`Just this once. The bill stays at ${formatAmount(bill.amount)}.`}
        autoFocus
      />
      <ExpenseDateField control={control} name="date" label="Paid on" />
    </EditorScreen>
  );
}
