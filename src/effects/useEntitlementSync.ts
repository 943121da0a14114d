import { useCallback, useEffect } from 'react';

import { useCurrentTime, useToday } from '@/hooks/useClock';
import { useOnForeground } from '@/hooks/useOnForeground';
import { useIsPremium } from '@/hooks/usePremium';
import { useServices } from '@/hooks/useServices';
import { useRefreshEntitlementMutation } from '@/store/subscription';

/** Checks the subscription at launch, on foreground, on a store or network change, and hourly. */
export function useEntitlementSync(): void {
  const { billing, network } = useServices();
  const [refreshEntitlement] = useRefreshEntitlementMutation();
  const today = useToday();
  const currentHour = useCurrentTime().slice(0, 2);
  const refresh = useCallback(() => void refreshEntitlement(), [refreshEntitlement]);

  // Keeps the status in the cache, so that no screen starts as locked while it loads.
  useIsPremium();
  useOnForeground(refresh);
  useEffect(refresh, [refresh, today, currentHour]);
  useEffect(() => billing.subscribe(refresh), [billing, refresh]);
  useEffect(() => network.subscribe(refresh), [network, refresh]);
}
