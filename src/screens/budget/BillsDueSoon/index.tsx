import { useNavigation } from '@react-navigation/native';

import { QueryView } from '@/components/QueryView';
import { useToday } from '@/hooks/useClock';
import { isBillDueSoon } from '@/lib/domain/budget/bills';
import { useListBillsQuery } from '@/store/bills';

import { BillSections } from '../BillSections';

/** Renders nothing while loading, or when no bill is due soon. */
export function BillsDueSoon() {
  const navigation = useNavigation();
  const today = useToday();
  const billsQuery = useListBillsQuery();
  if (billsQuery.isLoading) return null;

  const header = {
    title: 'Bills due soon',
    action: {
      label: 'See all',
      'aria-label': 'See all bills',
      onPress: () => navigation.navigate('Bills'),
    },
  };
  return (
    <QueryView isInline query={billsQuery} skeleton={[]}>
      {(bills) => (
        <BillSections
          sections={[{ header, bills: bills.filter((bill) => isBillDueSoon(bill, today)) }]}
        />
      )}
    </QueryView>
  );
}
