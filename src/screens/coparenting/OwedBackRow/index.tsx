import { useNavigation } from '@react-navigation/native';
import { skipToken } from '@reduxjs/toolkit/query';

import { ListCard } from '@/components/Card';
import { IconTile } from '@/components/IconTile';
import { ListRow } from '@/components/ListRow';
import { useCoparent } from '@/hooks/useCoparent';
import { useMoney } from '@/hooks/useSettings';
import type { IsoMonth } from '@/lib/domain/dates';
import { palette } from '@/lib/theme/appearances';
import { useGetOwedBackQuery } from '@/store/sharedLedger';

/** A card with the part of the month's spending that the co-parent has yet to repay. */
export function OwedBackRow({ month }: { month: IsoMonth }) {
  const navigation = useNavigation();
  const coparent = useCoparent();
  const { formatAmount } = useMoney();
  const { data: owedBack } = useGetOwedBackQuery(coparent ? month : skipToken);
  if (!coparent || !owedBack || owedBack.outstandingAmount === 0) return null;

  const { shareAmount, outstandingAmount } = owedBack;
  return (
    <ListCard>
      <ListRow
        title="Owed back"
        subtitle={
          outstandingAmount === shareAmount
            ? `${coparent.name}’s share`
            : `Of ${coparent.name}’s ${formatAmount(shareAmount)} share`
        }
        value={formatAmount(outstandingAmount)}
        leading={<IconTile icon="swap-horizontal" color={palette.cyan} />}
        onPress={() => navigation.navigate('Coparenting', { section: 'costs' })}
      />
    </ListCard>
  );
}
