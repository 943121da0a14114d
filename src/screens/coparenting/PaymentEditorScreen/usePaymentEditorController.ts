import { useWatch } from 'react-hook-form';

import type { Deletion } from '@/components/EditorScreen';
import { useToday } from '@/hooks/useClock';
import { useEditor } from '@/hooks/useEditor';
import { useMoney } from '@/hooks/useSettings';
import type { CoparentProfile } from '@/lib/domain/coparenting/coparent';
import { describeBalance, getPaymentBalanceChange } from '@/lib/domain/coparenting/ledger';
import { createPaymentSchema, type PaymentDetails } from '@/lib/domain/coparenting/records';
import { parseAmount } from '@/lib/domain/money/parseAmount';
import { useDeletePaymentMutation, useSavePaymentMutation } from '@/store/sharedLedger';

export interface PaymentEditorInput {
  coparent: CoparentProfile;
  paymentId?: string;
  payment: PaymentDetails | null;
  /** The current balance, which includes `payment`. */
  balance: number;
}

function usePaymentDeletion({ paymentId, payment }: PaymentEditorInput): Deletion | undefined {
  const [deletePayment] = useDeletePaymentMutation();
  if (!paymentId) return undefined;
  return {
    label: 'Delete payment',
    title: 'Delete this payment?',
    message: payment?.expenseCategoryId
      ? 'The balance changes as if it was never made, and its expense leaves your budget.'
      : 'The balance changes as if it was never made.',
    choices: [{ label: 'Delete', deleteRecord: () => deletePayment(paymentId).unwrap() }],
  };
}

export function usePaymentEditorController(input: PaymentEditorInput) {
  const { coparent, paymentId, payment, balance } = input;
  const today = useToday();
  const { amountFormat, formatAmount, formatAmountInput } = useMoney();
  const [savePayment] = useSavePaymentMutation();

  // A new payment settles the whole balance until the parent enters less.
  const initialPayment: PaymentDetails = payment ?? {
    direction: balance < 0 ? 'sent' : 'received',
    amount: Math.abs(balance),
    date: today,
    note: '',
    expenseCategoryId: null,
  };
  const editor = useEditor({
    schema: createPaymentSchema(amountFormat, today),
    defaultValues: {
      ...initialPayment,
      amount: initialPayment.amount > 0 ? formatAmountInput(initialPayment.amount) : '',
    },
    save: (details) =>
      savePayment({
        ...details,
        id: paymentId,
        expenseNote: `Payment to ${coparent.name}`,
      }).unwrap(),
  });

  const { control } = editor.form;
  const [amountText, direction] = useWatch({ control, name: ['amount', 'direction'] });
  const amount = parseAmount(amountText, amountFormat);
  const savedChange = payment ? getPaymentBalanceChange(payment.direction, payment.amount) : 0;
  const newBalance = balance - savedChange + getPaymentBalanceChange(direction, amount ?? 0);
  const balanceText = describeBalance(newBalance, coparent.name, formatAmount);

  return {
    editor,
    deletion: usePaymentDeletion(input),
    balanceHint: amount === null ? balanceText : `After this payment: ${balanceText}`,
  };
}
