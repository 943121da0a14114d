import { useWindowDimensions, View } from 'react-native';

import { Button } from '@/components/Button';
import { ListRow } from '@/components/ListRow';
import { useToday } from '@/hooks/useClock';
import { useDateFormatter, useMoney } from '@/hooks/useSettings';
import type { Bill } from '@/lib/domain/budget/bills';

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

export function BillRow({ bill, onPress, onPay }: BillRowProps) {
  const today = useToday();
  const amountText = useMoney().formatAmount(bill.amount);
  const dueText = useDateFormatter().formatRelativeDate(bill.dueDate, today);
  const isOverdue = bill.dueDate < today;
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
        subtitle={`${amountText} · ${dueText}${isOverdue ? ' · Overdue' : ''}`}
        subtitleColor={isOverdue ? 'danger' : undefined}
        leading={<CategoryTile categoryId={bill.categoryId} />}
        control={isInline && payButton}
        onPress={onPress}
      />
      {!isInline && payButton}
    </View>
  );
}
