import { useNavigation } from '@react-navigation/native';

import { EmptyState } from '@/components/EmptyState';
import { StackHeader } from '@/components/Header';
import { QueryView } from '@/components/QueryView';
import { Screen } from '@/components/Screen';
import { ScrollContent } from '@/components/ScrollContent';
import { useToday } from '@/hooks/useClock';
import { getMonth, type IsoMonth } from '@/lib/domain/dates';
import type { StackScreenProps } from '@/navigation/rootStack';
import { useListTrendSummariesQuery } from '@/store/budgets';

import { MonthSelector } from '../MonthSelector';
import { CategoryChanges } from './CategoryChanges';
import { TrendCard } from './TrendCard';

function EmptyTrends({ month }: { month: IsoMonth }) {
  const navigation = useNavigation();
  const isCurrentMonth = month === getMonth(useToday());

  return isCurrentMonth ? (
    <EmptyState
      icon="stats-chart-outline"
      title="No trends yet"
      message="Log expenses as you go, and your months line up here side by side."
      action={{ label: 'Add expense', onPress: () => navigation.navigate('ExpenseEditor') }}
    />
  ) : (
    <EmptyState
      icon="stats-chart-outline"
      title="Nothing to compare"
      message="No expenses were logged in this month or the five before it."
    />
  );
}

export function TrendsScreen({ navigation, route }: StackScreenProps<'Trends'>) {
  const summariesQuery = useListTrendSummariesQuery(route.params.month);
  return (
    <Screen header={<StackHeader title="Trends" />}>
      <MonthSelector
        month={route.params.month}
        onChange={(month) => navigation.setParams({ month })}
      />
      <QueryView query={summariesQuery} skeleton={[320, 252]}>
        {(summaries) => {
          const [previousSummary, summary] = summaries.slice(-2);
          const hasExpenses = summaries.some(({ expenseCount }) => expenseCount > 0);
          return (
            <ScrollContent>
              {hasExpenses && summary && previousSummary ? (
                <>
                  <TrendCard summaries={summaries} />
                  <CategoryChanges summary={summary} previousSummary={previousSummary} />
                </>
              ) : (
                <EmptyTrends month={route.params.month} />
              )}
            </ScrollContent>
          );
        }}
      </QueryView>
    </Screen>
  );
}
