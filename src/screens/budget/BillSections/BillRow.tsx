import { useWindowDimensions, View } from 'react-native';

import { Button } from '@/components/Button';
import { ListRow } from '@/components/ListRow';
import { useToday } from '@/hooks/useClock';
import { useDateFormatter, useMoney } from '@/hooks/useSettings';
import { countOverdueOccurrences, type Bill } from '@/lib/domain/budget/bills';

import { CategoryTile } from '../CategoryTile';
import { styles } from './style';

// Past either limit the name needs the full width, so the button moves below it.
const MAX_INLINE_NAME_LENGTH = 30;
const MAX_INLINE_FONT_SCALE = 1.3;

interface BillRowProps {
  bill: Bill;
  onPress: () => void;
  onPay: () => void;
}

function describeOverdue(overdueCount: number): string {
  return overdueCount === 1 ? 'Overdue' : `${overdueCount} overdue`;
}

export function BillRow({ bill, onPress, onPay }: BillRowProps) {
  const today = useToday();
  const amountText = useMoney().formatAmount(bill.amount);
  const dueText = useDateFormatter().formatRelativeDate(bill.dueDate, today);
  const overdueCount = countOverdueOccurrences(bill, today);
  const isOverdue = overdueCount > 0;
  const { fontScale } = useWindowDimensions();
  const isInline = bill.name.length <= MAX_INLINE_NAME_LENGTH && fontScale <= MAX_INLINE_FONT_SCALE;

  const payButton = (
    <Button
      isCompact
      variant="secondary"
      label="Mark paid"
      aria-label={`Mark ${bill.name} as paid`}
      style={isInline ? styles.inlineButton : styles.stackedButton}
      onPress={onPay}
    />
  );
  return (
    <View>
      <ListRow
        title={bill.name}
        subtitle={`${amountText} · ${dueText}${isOverdue ? `\n${describeOverdue(overdueCount)}` : ''}`}
        subtitleColor={isOverdue ? 'danger' : undefined}
        leading={<CategoryTile categoryId={bill.categoryId} />}
        control={isInline && payButton}
        onPress={onPress}
      />
      {!isInline && payButton}
    </View>
  );
}
