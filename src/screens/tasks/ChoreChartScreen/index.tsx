import { useState } from 'react';
import { View } from 'react-native';

import { EmptyState } from '@/components/EmptyState';
import { StackHeader } from '@/components/Header';
import { PeriodSelector } from '@/components/PeriodSelector';
import { QueryView } from '@/components/QueryView';
import { Screen } from '@/components/Screen';
import { ScrollContent } from '@/components/ScrollContent';
import { useToday } from '@/hooks/useClock';
import { useDateFormatter } from '@/hooks/useSettings';
import { addDays, DAYS_PER_WEEK, getWeekRange } from '@/lib/domain/dates';
import type { StackScreenProps } from '@/navigation/rootStack';
import { useGetChoreChartQuery } from '@/store/tasks';

import { ChartLegend } from './ChartLegend';
import { PersonChartCard } from './PersonChartCard';
import { styles } from './style';

export function ChoreChartScreen({ navigation }: StackScreenProps<'ChoreChart'>) {
  const today = useToday();
  const { formatDateRange } = useDateFormatter();
  const [weekOffset, setWeekOffset] = useState(0);
  const week = getWeekRange(addDays(today, weekOffset * DAYS_PER_WEEK));
  const chartQuery = useGetChoreChartQuery({ week, today });

  const emptyState =
    weekOffset === 0 ? (
      <EmptyState
        icon="stats-chart-outline"
        title="No chores this week"
        message="Set a task to repeat and its week fills in here, day by day."
        action={{
          label: 'Add a chore',
          onPress: () => navigation.navigate('TaskEditor', { prefill: { repeat: 'daily' } }),
        }}
      />
    ) : (
      <EmptyState
        icon="stats-chart-outline"
        title="No chores that week"
        message="Nothing that repeats was due on those days."
        action={{ label: 'Back to this week', onPress: () => setWeekOffset(0) }}
      />
    );

  return (
    <Screen header={<StackHeader title="Chore chart" />}>
      <View style={styles.weekSelector}>
        <PeriodSelector
          unit="week"
          title={formatDateRange(
            chartQuery.isError ? week : (chartQuery.data?.week ?? week),
            today,
          )}
          isNextDisabled={weekOffset === 0}
          onStep={(direction) => setWeekOffset(weekOffset + direction)}
        />
      </View>
      <QueryView query={chartQuery} skeleton={[260, 260]}>
        {({ personCharts, dates, awayDates }) => (
          <ScrollContent>
            {personCharts.map((personChart) => (
              <PersonChartCard
                key={personChart.person.id}
                {...personChart}
                dates={dates}
                awayDates={awayDates}
              />
            ))}
            {personCharts.length === 0 ? emptyState : <ChartLegend />}
          </ScrollContent>
        )}
      </QueryView>
    </Screen>
  );
}
