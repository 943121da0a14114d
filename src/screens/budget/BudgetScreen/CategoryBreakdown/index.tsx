import { useNavigation } from '@react-navigation/native';

import { ListCard } from '@/components/Card';
import { ListRow } from '@/components/ListRow';
import { useMoney } from '@/hooks/useSettings';
import type { MonthOverview } from '@/lib/domain/budget/monthSummary';
import { getPercent } from '@/lib/domain/budget/status';
import { CATEGORY_NAMES } from '@/lib/domain/categories';

import { CategoryTile } from '../../CategoryTile';
import { describeCap } from '../../describeCap';
import { useActiveCaps } from '../../useActiveCaps';

function describeShare(amount: number, spent: number): string {
  const percent = getPercent(amount, spent);
  return `${percent === 0 ? 'Under 1' : percent}% of spending`;
}

export function CategoryBreakdown({ overview }: { overview: MonthOverview }) {
  const { month, spent, categoryTotals } = overview;
  const navigation = useNavigation();
  const money = useMoney();
  const caps = useActiveCaps(overview);

  return (
    <ListCard>
      {categoryTotals.map(({ categoryId, amount }) => {
        const cap = caps[categoryId];
        const flagColor = cap && amount > cap ? 'danger' : undefined;
        return (
          <ListRow
            key={categoryId}
            title={CATEGORY_NAMES[categoryId]}
            subtitle={cap ? describeCap(amount, cap, money) : describeShare(amount, spent)}
            subtitleColor={flagColor}
            value={money.formatAmount(amount)}
            valueColor={flagColor}
            leading={<CategoryTile categoryId={categoryId} />}
            onPress={() => navigation.navigate('CategoryExpenses', { month, categoryId })}
          />
        );
      })}
    </ListCard>
  );
}
