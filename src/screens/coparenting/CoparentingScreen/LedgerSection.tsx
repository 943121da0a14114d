import { useNavigation } from '@react-navigation/native';

import { EmptyState } from '@/components/EmptyState';
import { GroupedList, type ListGroup } from '@/components/GroupedList';
import { QueryView } from '@/components/QueryView';
import { ScrollContent } from '@/components/ScrollContent';
import { useDateFormatter } from '@/hooks/useSettings';
import type { Coparent } from '@/lib/domain/coparenting/coparent';
import type { LedgerEntry } from '@/lib/domain/coparenting/ledger';
import { getMonth } from '@/lib/domain/dates';
import { useGetLedgerInfiniteQuery } from '@/store/sharedLedger';

import { BalanceCard } from './BalanceCard';
import { LedgerRow } from './LedgerRow';

export function LedgerSection({ coparent }: { coparent: Coparent }) {
  const navigation = useNavigation();
  const { formatDate } = useDateFormatter();
  const ledgerQuery = useGetLedgerInfiniteQuery();

  function groupByMonth(entries: LedgerEntry[]): ListGroup<LedgerEntry>[] {
    const months = new Set(entries.map(({ date }) => getMonth(date)));
    return [...months].map((month) => ({
      key: month,
      header: { title: formatDate(month, 'monthWithYear') },
      items: entries.filter(({ date }) => getMonth(date) === month),
    }));
  }

  function openEntry({ id, kind }: LedgerEntry) {
    switch (kind) {
      case 'expense':
        return navigation.navigate('ExpenseEditor', { expenseId: id });
      case 'coparentCost':
        return navigation.navigate('CoparentCostEditor', { coparent, costId: id });
      default:
        return navigation.navigate('PaymentEditor', { coparent, paymentId: id });
    }
  }

  return (
    <QueryView query={ledgerQuery} skeleton={[182, 320]}>
      {({ pages }) =>
        !pages[0]?.entries.length ? (
          <ScrollContent>
            <EmptyState
              icon="receipt-outline"
              title="No shared costs yet"
              message={`Add something that you or ${coparent.name} paid for to start the balance.`}
            />
          </ScrollContent>
        ) : (
          <GroupedList
            groups={groupByMonth(pages.flatMap(({ entries }) => entries))}
            getItemKey={({ id }) => id}
            renderItem={(entry) => (
              <LedgerRow
                entry={entry}
                coparentName={coparent.name}
                onPress={() => openEntry(entry)}
              />
            )}
            onEndReached={() => ledgerQuery.hasNextPage && void ledgerQuery.fetchNextPage()}
            ListHeaderComponent={<BalanceCard coparent={coparent} balance={pages[0].balance} />}
          />
        )
      }
    </QueryView>
  );
}
