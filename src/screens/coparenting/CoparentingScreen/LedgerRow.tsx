import { IconTile } from '@/components/IconTile';
import { ListRow } from '@/components/ListRow';
import { useDateFormatter, useMoney } from '@/hooks/useSettings';
import {
  formatBalanceChange,
  getEntryTitle,
  type LedgerEntry,
} from '@/lib/domain/coparenting/ledger';
import { CATEGORY_APPEARANCES, palette, type Appearance } from '@/lib/theme/appearances';

interface LedgerRowProps {
  entry: LedgerEntry;
  coparentName: string;
  onPress: () => void;
}

function describeEntry(
  entry: LedgerEntry,
  coparentName: string,
  amountText: string,
): { title: string; detail: string; appearance: Appearance } {
  const costTitle = [getEntryTitle(entry), entry.childName].filter(Boolean).join(' · ');
  switch (entry.kind) {
    case 'expense':
      return {
        title: costTitle,
        detail: `${coparentName}’s share of ${amountText}`,
        appearance: CATEGORY_APPEARANCES[entry.categoryId ?? 'other'],
      };
    case 'coparentCost':
      return {
        title: costTitle,
        detail: `Your share of ${amountText}`,
        appearance: { icon: 'receipt', color: palette.cyan },
      };
    case 'received':
      return {
        title: `${coparentName} paid you`,
        detail: entry.note,
        appearance: { icon: 'arrow-down', color: palette.green },
      };
    case 'sent':
      return {
        title: `You paid ${coparentName}`,
        detail: entry.note,
        appearance: { icon: 'arrow-up', color: palette.amber },
      };
  }
}

/** The amount is the change in what the co-parent owes, signed as on a statement. */
export function LedgerRow({ entry, coparentName, onPress }: LedgerRowProps) {
  const { formatAmount } = useMoney();
  const { formatDate } = useDateFormatter();
  const amountText = formatAmount(entry.amount);
  const { title, detail, appearance } = describeEntry(entry, coparentName, amountText);
  return (
    <ListRow
      title={title}
      subtitle={[formatDate(entry.date, 'short'), detail].filter(Boolean).join(' · ')}
      value={formatBalanceChange(entry.balanceChange, formatAmount)}
      valueColor={entry.kind === 'expense' ? 'success' : undefined}
      leading={<IconTile {...appearance} />}
      onPress={onPress}
    />
  );
}
