import { Button } from '@/components/Button';
import { ListRow } from '@/components/ListRow';
import { useToday } from '@/hooks/useClock';
import { useDateFormatter, useMoney } from '@/hooks/useSettings';
import type { Bill } from '@/lib/domain/budget/bills';

import { CategoryTile } from '../CategoryTile';
import { styles } from './style';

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
  return (
    <ListRow
      title={bill.name}
      subtitle={`${amountText} · ${dueText}${isOverdue ? ' · Overdue' : ''}`}
      subtitleColor={isOverdue ? 'danger' : undefined}
      leading={<CategoryTile categoryId={bill.categoryId} />}
      control={
        <Button
          isCompact
          variant="secondary"
          label="Mark paid"
          style={styles.payButton}
          aria-label={`Mark ${bill.name} as paid`}
          onPress={onPay}
        />
      }
      onPress={onPress}
    />
  );
}
