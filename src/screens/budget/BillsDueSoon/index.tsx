import { useNavigation } from '@react-navigation/native';

import { QueryView } from '@/components/QueryView';
import { Section } from '@/components/Section';
import { useToday } from '@/hooks/useClock';
import { isBillDueSoon } from '@/lib/domain/budget/bills';
import { useListBillsQuery } from '@/store/bills';

import { BillSections } from '../BillSections';

/** Renders nothing while loading, or when no bill is due soon. */
export function BillsDueSoon() {
  const navigation = useNavigation();
  const today = useToday();
  const billsQuery = useListBillsQuery();

  const header = {
    title: 'Bills due soon',
    action: {
      label: 'See all',
      'aria-label': 'See all bills',
      onPress: () => navigation.navigate('Bills'),
    },
  };
  if (billsQuery.isError) {
    return (
      <Section {...header}>
        <QueryView isInline query={billsQuery} skeleton={[]}>
          {() => null}
        </QueryView>
      </Section>
    );
  }

  const bills = billsQuery.data?.filter((bill) => isBillDueSoon(bill, today)) ?? [];
  return <BillSections sections={[{ header, bills }]} />;
}
