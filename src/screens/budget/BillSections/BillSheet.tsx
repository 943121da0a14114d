import { useNavigation } from '@react-navigation/native';

import { Button } from '@/components/Button';
import { Sheet } from '@/components/Sheet';
import { useDateFormatter, useMoney } from '@/hooks/useSettings';
import type { Bill } from '@/lib/domain/budget/bills';
import { REPEAT_LABELS } from '@/lib/domain/recurrence';

interface BillSheetProps {
  bill: Bill;
  onSkip: () => void;
  onClose: () => void;
}

export function BillSheet({ bill, onSkip, onClose }: BillSheetProps) {
  const navigation = useNavigation();
  const amountText = useMoney().formatAmount(bill.amount);
  const dueText = useDateFormatter().formatDate(bill.dueDate, 'long');
  const closeAndRun = (action: () => void) => () => {
    onClose();
    action();
  };

  return (
    <Sheet
      title={bill.name}
      message={`${amountText} ${REPEAT_LABELS[bill.repeat].toLowerCase()}, due ${dueText}.`}
      onClose={onClose}
    >
      <Button
        label="Paid a different amount"
        onPress={closeAndRun(() => navigation.navigate('BillPayment', { bill }))}
      />
      <Button variant="secondary" label="Skip this time" onPress={closeAndRun(onSkip)} />
      <Button
        variant="secondary"
        label="Edit bill"
        onPress={closeAndRun(() => navigation.navigate('BillEditor', { bill }))}
      />
    </Sheet>
  );
}
