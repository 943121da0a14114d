import { Card } from '@/components/Card';
import { EmptyState } from '@/components/EmptyState';
import { StackHeader } from '@/components/Header';
import { LargeAmount } from '@/components/LargeAmount';
import { Column } from '@/components/Layout';
import { QueryView } from '@/components/QueryView';
import { Screen } from '@/components/Screen';
import { Text } from '@/components/Text';
import { useToday } from '@/hooks/useClock';
import { useDateFormatter, useMoney } from '@/hooks/useSettings';
import { getCategoryTotal, type MonthOverview } from '@/lib/domain/budget/monthSummary';
import { CATEGORY_NAMES, type CategoryId } from '@/lib/domain/categories';
import { getMonth, getMonthRange } from '@/lib/domain/dates';
import { formatCount } from '@/lib/domain/text';
import { CATEGORY_APPEARANCES } from '@/lib/theme/appearances';
import type { StackScreenProps } from '@/navigation/rootStack';
import { useGetMonthOverviewQuery } from '@/store/budgets';

import { describeCap } from '../describeCap';
import { ExpenseList } from '../ExpenseList';
import { useActiveCaps } from '../useActiveCaps';

interface CategoryCardProps {
  overview: MonthOverview;
  categoryId: CategoryId;
}

function CategoryCard({ overview, categoryId }: CategoryCardProps) {
  const money = useMoney();
  const monthName = useDateFormatter().formatDate(overview.month, 'monthWithYear');
  const { amount, expenseCount } = getCategoryTotal(overview, categoryId);
  const cap = useActiveCaps(overview)[categoryId];
  return (
    <Card>
      <Column gap="xs">
        <Text variant="caption" color="textSecondary">
          {formatCount(expenseCount, 'expense')} in {monthName}
        </Text>
        <LargeAmount text={money.formatAmount(amount)} />
        {cap ? (
          <Text variant="caption" color={amount > cap ? 'danger' : 'textSecondary'}>
            {describeCap(amount, cap, money)} of {money.formatShortAmount(cap)}
          </Text>
        ) : null}
      </Column>
    </Card>
  );
}

export function CategoryExpensesScreen({
  navigation,
  route,
}: StackScreenProps<'CategoryExpenses'>) {
  const { month, categoryId } = route.params;
  const categoryName = CATEGORY_NAMES[categoryId];
  const monthName = useDateFormatter().formatDate(month, 'month');
  const overviewQuery = useGetMonthOverviewQuery(month);
  // A new expense starts on today's date, so it would not appear in a past month's list.
  const isCurrentMonth = month === getMonth(useToday());
  const addButton = {
    label: 'Expense',
    'aria-label': 'Add expense',
    onPress: () => navigation.navigate('ExpenseEditor', { prefill: { categoryId } }),
  };

  return (
    <Screen
      header={<StackHeader title={categoryName} />}
      floatingButton={isCurrentMonth ? addButton : undefined}
    >
      <QueryView query={overviewQuery} skeleton={[110, 314]}>
        {(overview) => (
          <ExpenseList
            filter={{ dateRange: getMonthRange(month), categoryId }}
            header={<CategoryCard overview={overview} categoryId={categoryId} />}
            emptyState={
              <EmptyState
                icon={CATEGORY_APPEARANCES[categoryId].icon}
                title="No expenses yet"
                message={`Nothing is logged under ${categoryName} for ${monthName}.`}
              />
            }
          />
        )}
      </QueryView>
    </Screen>
  );
}
