import { useEffect, useEffectEvent } from 'react';

import { useAiRequest } from '@/hooks/useAiRequest';
import type { StackScreenProps } from '@/navigation/rootStack';
import { useEstimateGroceryPricesMutation } from '@/store/groceryPrices';

/** The request for prices, which starts by itself when the list has just been built. */
export function usePriceRequest({ navigation, route }: StackScreenProps<'GroceryList'>) {
  const [estimatePrices] = useEstimateGroceryPricesMutation();
  const request = useAiRequest(estimatePrices);
  // A pending request describes the list as it was before the build, so another follows it.
  const shouldEstimatePrices = route.params?.shouldEstimatePrices && !request.isRunning;

  const estimateOnce = useEffectEvent(() => {
    navigation.setParams({ shouldEstimatePrices: false });
    request.start();
  });
  useEffect(() => {
    if (shouldEstimatePrices) estimateOnce();
  }, [shouldEstimatePrices]);

  return request;
}

export type PriceRequest = ReturnType<typeof usePriceRequest>;
