import { useNavigation } from '@react-navigation/native';

import { ListCard } from '@/components/Card';
import { IconTile } from '@/components/IconTile';
import { ListRow } from '@/components/ListRow';
import type { MonthOverview } from '@/lib/domain/budget/monthSummary';

import { CapsRow } from './CapsRow';

export function BudgetLinks({ overview }: { overview: MonthOverview }) {
  const navigation = useNavigation();
  return (
    <ListCard>
      <ListRow
        title="All expenses"
        leading={<IconTile icon="receipt" />}
        hasChevron
        onPress={() => navigation.navigate('AllExpenses')}
      />
      <ListRow
        title="Bills"
        leading={<IconTile icon="calendar" />}
        hasChevron
        onPress={() => navigation.navigate('Bills')}
      />
      <ListRow
        title="Trends"
        leading={<IconTile icon="stats-chart" />}
        hasChevron
        onPress={() => navigation.navigate('Trends', { month: overview.month })}
      />
      <CapsRow overview={overview} />
    </ListCard>
  );
}
