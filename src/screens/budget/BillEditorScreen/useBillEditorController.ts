import type { Deletion } from '@/components/EditorScreen';
import { useToday } from '@/hooks/useClock';
import { useEditor } from '@/hooks/useEditor';
import { useMoney } from '@/hooks/useSettings';
import { createBillSchema, getBillAnchorDay, type Bill } from '@/lib/domain/budget/bills';
import { useDeleteBillMutation, useSaveBillMutation } from '@/store/bills';

export function useBillEditorController(bill: Bill | undefined) {
  const today = useToday();
  const { amountFormat, formatAmountInput } = useMoney();
  const [saveBill] = useSaveBillMutation();
  const [deleteBill] = useDeleteBillMutation();

  const editor = useEditor({
    schema: createBillSchema(amountFormat),
    defaultValues: {
      name: bill?.name ?? '',
      amount: bill ? formatAmountInput(bill.amount) : '',
      categoryId: bill?.categoryId ?? 'housing',
      repeat: bill?.repeat ?? 'monthly',
      dueDate: bill?.dueDate ?? today,
    },
    save: (values) =>
      saveBill({ ...values, id: bill?.id, anchorDay: getBillAnchorDay(values, bill) }).unwrap(),
  });

  const deletion: Deletion | undefined = bill && {
    label: 'Delete bill',
    title: 'Delete this bill?',
    message: 'The payments you already logged stay in your expenses.',
    choices: [{ label: 'Delete', deleteRecord: () => deleteBill(bill.id).unwrap() }],
  };
  return { editor, deletion };
}
