import { skipToken } from '@reduxjs/toolkit/query';
import { useState } from 'react';

import { EmptyState } from '@/components/EmptyState';
import { StackHeader } from '@/components/Header';
import { Column } from '@/components/Layout';
import { Screen } from '@/components/Screen';
import { SearchField } from '@/components/SearchField';
import { Text } from '@/components/Text';
import { useMoney } from '@/hooks/useSettings';
import { parseExpenseSearch } from '@/lib/domain/budget/expenseSearch';
import { formatCount } from '@/lib/domain/text';
import type { StackScreenProps } from '@/navigation/rootStack';
import { useSumExpensesQuery } from '@/store/expenses';

import { ExpenseList } from '../ExpenseList';
import { styles } from './style';

export function AllExpensesScreen({ navigation, route }: StackScreenProps<'AllExpenses'>) {
  const { amountFormat, formatAmount } = useMoney();
  const [searchText, setSearchText] = useState('');
  const filter = { searchTerms: parseExpenseSearch(searchText, amountFormat) };
  const isSearching = filter.searchTerms.length > 0;
  const { data: matchTotal } = useSumExpensesQuery(isSearching ? filter : skipToken);

  const emptyState = isSearching ? (
    <EmptyState
      icon="search-outline"
      title="Nothing matches"
      message="Try a word from the note, a category or an amount."
      action={{
        label: 'Show all expenses',
        variant: 'secondary',
        onPress: () => setSearchText(''),
      }}
    />
  ) : (
    <EmptyState
      icon="receipt-outline"
      title="No expenses yet"
      message="Everything you log shows up here, ready to search."
      action={{ label: 'Add expense', onPress: () => navigation.navigate('ExpenseEditor') }}
    />
  );

  return (
    <Screen header={<StackHeader title="All expenses" />}>
      <Column gap="sm" style={styles.search}>
        <SearchField
          label="Search expenses"
          placeholder="Note, category or amount"
          autoFocus={route.params?.focusesSearch}
          value={searchText}
          onChangeText={setSearchText}
        />
        {isSearching && matchTotal && matchTotal.expenseCount > 0 && (
          <Text aria-live="polite" variant="caption" color="textSecondary" style={styles.total}>
            {formatCount(matchTotal.expenseCount, 'expense')} · {formatAmount(matchTotal.amount)}
          </Text>
        )}
      </Column>
      <ExpenseList filter={filter} emptyState={emptyState} />
    </Screen>
  );
}
