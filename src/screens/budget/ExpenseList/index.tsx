import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { GroupedList } from '@/components/GroupedList';
import { ListRow } from '@/components/ListRow';
import { QueryView } from '@/components/QueryView';
import { ScrollContent } from '@/components/ScrollContent';
import { useToday } from '@/hooks/useClock';
import { useDateFormatter, useMoney } from '@/hooks/useSettings';
import type { ExpenseFilter } from '@/lib/database/repositories/expenseList';
import { groupExpensesByDay, type Expense } from '@/lib/domain/budget/expenses';
import { CATEGORY_NAMES } from '@/lib/domain/categories';
import { useListExpensesInfiniteQuery } from '@/store/expenses';

import { CategoryTile } from '../CategoryTile';

interface ExpenseListProps {
  filter: ExpenseFilter;
  header?: ReactElement;
  emptyState: ReactElement;
}

const getExpenseKey = (expense: Expense) => expense.id;

/** The body of a `Screen`: the matching expenses, newest first, loaded a page at a time. */
export function ExpenseList({ filter, header, emptyState }: ExpenseListProps) {
  const navigation = useNavigation();
  const today = useToday();
  const { formatAmount } = useMoney();
  const { formatRelativeDate } = useDateFormatter();
  const expensesQuery = useListExpensesInfiniteQuery(filter);
  const { hasNextPage, fetchNextPage } = expensesQuery;
  // One category seldom has two expenses in a day.
  const isGroupedByDay = filter.categoryId === undefined;

  function renderExpense({ id, amount, categoryId, date, note }: Expense) {
    const categoryName = CATEGORY_NAMES[categoryId];
    const categorySubtitle = note ? categoryName : null;
    return (
      <ListRow
        title={note || categoryName}
        subtitle={isGroupedByDay ? categorySubtitle : formatRelativeDate(date, today)}
        value={formatAmount(amount)}
        leading={<CategoryTile categoryId={categoryId} />}
        onPress={() => navigation.navigate('ExpenseEditor', { expenseId: id })}
      />
    );
  }

  function listGroups(expenses: Expense[]) {
    if (!isGroupedByDay) return [{ key: 'all', items: expenses }];
    return groupExpensesByDay(expenses).map((day, index, days) => {
      // The last day may continue on the next page.
      const isComplete = !hasNextPage || index < days.length - 1;
      const detail = isComplete && day.expenses.length > 1 ? formatAmount(day.amount) : undefined;
      const title = formatRelativeDate(day.date, today);
      return { key: day.date, header: { title, detail }, items: day.expenses };
    });
  }

  return (
    <QueryView query={expensesQuery} skeleton={[102, 166, 166]}>
      {({ pages }) => {
        const expenses = pages.flatMap((page) => page.expenses);
        if (expenses.length === 0) return <ScrollContent>{emptyState}</ScrollContent>;
        return (
          <GroupedList
            // A new search starts at the top.
            key={JSON.stringify(filter)}
            groups={listGroups(expenses)}
            getItemKey={getExpenseKey}
            renderItem={renderExpense}
            ListHeaderComponent={header}
            onEndReached={hasNextPage ? () => void fetchNextPage() : undefined}
          />
        );
      }}
    </QueryView>
  );
}
