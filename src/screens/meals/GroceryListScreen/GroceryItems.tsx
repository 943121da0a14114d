import { AiConsentSheet } from '@/components/AiConsentSheet';
import { EmptyState } from '@/components/EmptyState';
import { GroupedList } from '@/components/GroupedList';
import type { GroceryItem, GroceryList } from '@/lib/domain/groceries/groceryList';
import { getPlannedText } from '@/lib/domain/groceries/planGroceries';
import { formatCount } from '@/lib/domain/text';
import { useGetGroceryPlanQuery } from '@/store/groceries';

import { OmittedMealsNote } from '../components/OmittedMealsNote';
import { GroceryItemRow } from './GroceryItemRow';
import { ListSummary } from './ListSummary';
import type { PriceRequest } from './usePriceRequest';

interface GroceryItemsProps {
  list: GroceryList;
  priceRequest: PriceRequest;
}

const getItemKey = ({ id }: GroceryItem) => id;

function createGroup(title: string, items: GroceryItem[]) {
  return { key: title, header: { title, detail: formatCount(items.length, 'item') }, items };
}

export function GroceryItems({ list, priceRequest }: GroceryItemsProps) {
  const { fromDate, toDate, items } = list;
  const { currentData: plan } = useGetGroceryPlanQuery({ fromDate, toDate });
  const hasPlanChanged = plan !== undefined && getPlannedText(plan.lines) !== list.plannedText;
  const openItems = items.filter(({ checked }) => !checked);
  const checkedItems = items.filter(({ checked }) => checked);

  return (
    <>
      <GroupedList
        groups={[createGroup('To buy', openItems), createGroup('In the cart', checkedItems)]}
        getItemKey={getItemKey}
        renderItem={(item) => <GroceryItemRow item={item} />}
        ListHeaderComponent={
          <ListSummary list={list} hasPlanChanged={hasPlanChanged} priceRequest={priceRequest} />
        }
        ListEmptyComponent={
          <EmptyState
            icon="cart-outline"
            title="Nothing to buy yet"
            message="Add your own items, or plan a saved recipe and rebuild the list."
          />
        }
        ListFooterComponent={<OmittedMealsNote titles={plan?.omittedTitles ?? []} />}
      />
      <AiConsentSheet prompt={priceRequest.consentPrompt} />
    </>
  );
}
