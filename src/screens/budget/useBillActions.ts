import { useInlineAction } from '@/hooks/useInlineAction';
import { useDateFormatter, useMoney } from '@/hooks/useSettings';
import { useToast } from '@/hooks/useToast';
import type { Bill } from '@/lib/domain/budget/bills';
import type { IsoDate } from '@/lib/domain/dates';
import { useChangeBillDueDateMutation, usePayBillMutation, type BillPayment } from '@/store/bills';
import { useDeleteExpenseMutation } from '@/store/expenses';

/** Each action offers Undo in a toast, and rejects when its write fails. */
export function useBillActions() {
  const showToast = useToast();
  const { formatAmount } = useMoney();
  const { formatDate } = useDateFormatter();
  const [savePayment] = usePayBillMutation();
  const [changeDueDate] = useChangeBillDueDateMutation();
  const [deleteExpense] = useDeleteExpenseMutation();
  const undoing = useInlineAction((undo: () => Promise<unknown>) => undo());

  function offerUndo(message: string, undo: () => Promise<unknown>) {
    showToast({ message, action: { label: 'Undo', onPress: () => void undoing.run(undo) } });
  }

  async function payBill(payment: BillPayment) {
    const expenseId = await savePayment(payment).unwrap();
    if (!expenseId) return;
    offerUndo(`${formatAmount(payment.amount)} logged for ${payment.bill.name}`, () =>
      deleteExpense(expenseId).unwrap(),
    );
  }

  /** Skips every occurrence before `nextDueDate`. */
  async function skipBill(bill: Bill, nextDueDate: IsoDate) {
    const { id: billId, dueDate } = bill;
    await changeDueDate({ billId, fromDate: dueDate, toDate: nextDueDate }).unwrap();
    offerUndo(`Skipped. Next due ${formatDate(nextDueDate, 'short')}`, () =>
      changeDueDate({ billId, fromDate: nextDueDate, toDate: dueDate }).unwrap(),
    );
  }

  return { payBill, skipBill };
}
