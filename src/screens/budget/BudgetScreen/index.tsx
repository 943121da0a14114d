import { EmptyState } from '@/components/EmptyState';
import { TabHeader } from '@/components/Header';
import { IconButton } from '@/components/IconButton';
import { QueryView } from '@/components/QueryView';
import { Screen } from '@/components/Screen';
import { ScrollContent } from '@/components/ScrollContent';
import { useToday } from '@/hooks/useClock';
import { getMonth } from '@/lib/domain/dates';
import type { TabScreenProps } from '@/navigation/rootStack';
import { OwedBackRow } from '@/screens/coparenting/OwedBackRow';
import { useGetMonthOverviewQuery } from '@/store/budgets';

import { BillsDueSoon } from '../BillsDueSoon';
import { getBudgetParams } from '../getBudgetParams';
import { MonthSelector } from '../MonthSelector';
import { SetBudgetCard } from '../SetBudgetCard';
import { BudgetLinks } from './BudgetLinks';
import { CategoryBreakdown } from './CategoryBreakdown';
import { SpendingDonut } from './SpendingDonut';
import { StatusCard } from './StatusCard';

export function BudgetScreen({ navigation, route }: TabScreenProps<'Budget'>) {
  const today = useToday();
  const month = route.params?.month ?? getMonth(today);
  const overviewQuery = useGetMonthOverviewQuery(month);

  const addButton = {
    label: 'Expense',
    'aria-label': 'Add expense',
    onPress: () => navigation.navigate('ExpenseEditor', { returnsToBudget: true }),
  };

  const headerActions = (
    <>
      <IconButton
        icon="search"
        label="Search expenses"
        onPress={() => navigation.navigate('AllExpenses', { focusesSearch: true })}
      />
      <IconButton
        icon="sparkles-outline"
        label="Insights"
        onPress={() => navigation.navigate('Insights', { month })}
      />
    </>
  );

  return (
    <Screen
      header={<TabHeader title="Budget" actions={headerActions} />}
      floatingButton={overviewQuery.isError ? undefined : addButton}
    >
      <MonthSelector
        month={month}
        onChange={(newMonth) => navigation.setParams(getBudgetParams(newMonth, today))}
      />
      <QueryView query={overviewQuery} skeleton={[158, 204, 252]}>
        {(overview) => (
          <ScrollContent>
            {overview.budget === null ? (
              <SetBudgetCard overview={overview} />
            ) : (
              <StatusCard month={overview.month} budget={overview.budget} spent={overview.spent} />
            )}
            <OwedBackRow month={overview.month} />
            {overview.expenseCount === 0 ? (
              <EmptyState
                icon="receipt-outline"
                title="No expenses yet"
                message={
                  overview.month === getMonth(today)
                    ? 'Add this month’s first one and see where the money goes.'
                    : 'To fill in this month, add an expense and pick its date.'
                }
              />
            ) : (
              <>
                <SpendingDonut summary={overview} />
                <CategoryBreakdown overview={overview} />
              </>
            )}
            {overview.month === getMonth(today) && <BillsDueSoon />}
            <BudgetLinks overview={overview} />
          </ScrollContent>
        )}
      </QueryView>
    </Screen>
  );
}
