import { useNavigation } from '@react-navigation/native';

import { Button } from '@/components/Button';
import { Sheet } from '@/components/Sheet';
import { useToday } from '@/hooks/useClock';
import { useDateFormatter, useMoney } from '@/hooks/useSettings';
import { countOverdueOccurrences, type Bill } from '@/lib/domain/budget/bills';
import type { IsoDate } from '@/lib/domain/dates';
import {
  getFirstOccurrenceOnOrAfter,
  getNextDueDate,
  REPEAT_LABELS,
} from '@/lib/domain/recurrence';

interface BillSheetProps {
  bill: Bill;
  onSkip: (nextDueDate: IsoDate) => void;
  onClose: () => void;
}

export function BillSheet({ bill, onSkip, onClose }: BillSheetProps) {
  const navigation = useNavigation();
  const today = useToday();
  const overdueCount = countOverdueOccurrences(bill, today);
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
      <Button
        variant="secondary"
        label="Skip this time"
        onPress={closeAndRun(() => onSkip(getNextDueDate(bill)))}
      />
      {overdueCount > 1 && (
        <Button
          variant="secondary"
          label={`Skip all ${overdueCount} overdue`}
          onPress={closeAndRun(() => onSkip(getFirstOccurrenceOnOrAfter(bill, today)))}
        />
      )}
      <Button
        variant="secondary"
        label="Edit bill"
        onPress={closeAndRun(() => navigation.navigate('BillEditor', { bill }))}
      />
    </Sheet>
  );
}
