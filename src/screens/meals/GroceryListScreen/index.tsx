import { EmptyState } from '@/components/EmptyState';
import { StackHeader } from '@/components/Header';
import { QueryView } from '@/components/QueryView';
import { Screen } from '@/components/Screen';
import { ScrollContent } from '@/components/ScrollContent';
import { useIsPremium, useOpenPremiumScreen } from '@/hooks/usePremium';
import type { StackScreenProps } from '@/navigation/rootStack';
import { useGetGroceryListQuery } from '@/store/groceries';

import { GroceryFooter } from './GroceryFooter';
import { GroceryItems } from './GroceryItems';
import { ListActions } from './ListActions';
import { usePriceRequest } from './usePriceRequest';

function NoListState() {
  const isPremium = useIsPremium();
  const openPremiumScreen = useOpenPremiumScreen();
  return (
    <ScrollContent>
      <EmptyState
        icon={isPremium ? 'cart-outline' : 'lock-closed-outline'}
        title="Your meal plan, ready to shop"
        message={
          isPremium
            ? 'Pick the days, and their recipes become one list with price estimates.'
            : 'Premium turns your planned recipes into one list with price estimates.'
        }
        action={{ label: 'Build a list', onPress: () => openPremiumScreen('GroceryBuilder') }}
      />
    </ScrollContent>
  );
}

export function GroceryListScreen(props: StackScreenProps<'GroceryList'>) {
  const listQuery = useGetGroceryListQuery();
  const priceRequest = usePriceRequest(props);
  const loadedList = listQuery.isError ? null : listQuery.data;
  return (
    <Screen
      header={
        <StackHeader
          title="Grocery list"
          actions={loadedList && <ListActions list={loadedList} />}
        />
      }
      footer={loadedList && <GroceryFooter list={loadedList} />}
    >
      <QueryView query={listQuery} skeleton={[64, 380]}>
        {(list) =>
          list ? <GroceryItems list={list} priceRequest={priceRequest} /> : <NoListState />
        }
      </QueryView>
    </Screen>
  );
}
