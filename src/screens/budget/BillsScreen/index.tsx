import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { EmptyState } from '@/components/EmptyState';
import { StackHeader } from '@/components/Header';
import { LargeAmount } from '@/components/LargeAmount';
import { Column } from '@/components/Layout';
import { QueryView } from '@/components/QueryView';
import { Screen } from '@/components/Screen';
import { ScrollContent } from '@/components/ScrollContent';
import { Text } from '@/components/Text';
import { useToday } from '@/hooks/useClock';
import { useDateFormatter, useMoney } from '@/hooks/useSettings';
import { getUnpaidBillTotal, isBillDueSoon, type Bill } from '@/lib/domain/budget/bills';
import { getMonth } from '@/lib/domain/dates';
import type { StackScreenProps } from '@/navigation/rootStack';
import { useListBillsQuery } from '@/store/bills';

import { BillSections } from '../BillSections';

function BillsContent({ bills }: { bills: Bill[] }) {
  const today = useToday();
  const month = getMonth(today);
  const monthName = useDateFormatter().formatDate(month, 'month');
  const { formatAmount } = useMoney();
  const unpaidTotal = getUnpaidBillTotal(bills, month);
  const sections = [
    { header: { title: 'Due soon' }, bills: bills.filter((bill) => isBillDueSoon(bill, today)) },
    { header: { title: 'Later' }, bills: bills.filter((bill) => !isBillDueSoon(bill, today)) },
  ];

  return (
    <>
      <Card>
        <Column gap="xs">
          <Text variant="caption" color="textSecondary">
            Still to pay in {monthName}
          </Text>
          <LargeAmount text={formatAmount(unpaidTotal)} />
          <Text variant="caption" color="textSecondary">
            {unpaidTotal === 0
              ? 'You’re all caught up.'
              : 'Set aside from your daily amount. Nothing is logged until you mark it paid.'}
          </Text>
        </Column>
      </Card>
      <BillSections sections={sections} />
    </>
  );
}

export function BillsScreen({ navigation }: StackScreenProps<'Bills'>) {
  const billsQuery = useListBillsQuery();
  return (
    <Screen
      header={<StackHeader title="Bills" />}
      footer={
        <Button icon="add" label="Add a bill" onPress={() => navigation.navigate('BillEditor')} />
      }
    >
      <QueryView query={billsQuery} skeleton={[152, 102, 228]}>
        {(bills) => (
          <ScrollContent>
            {bills.length === 0 ? (
              <EmptyState
                icon="calendar-outline"
                title="No bills yet"
                message="Add rent, daycare or the phone once, then log each payment with one tap."
              />
            ) : (
              <BillsContent bills={bills} />
            )}
          </ScrollContent>
        )}
      </QueryView>
    </Screen>
  );
}
