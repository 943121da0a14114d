import { useIsPremium } from '@/hooks/usePremium';
import type { CapAmounts } from '@/lib/domain/budget/categoryCaps';
import type { MonthOverview } from '@/lib/domain/budget/monthSummary';

/** Returns the month's own caps. Without Premium they stay stored but are hidden. */
export function useActiveCaps({ month, latestCaps }: MonthOverview): CapAmounts {
  return useIsPremium() && latestCaps?.month === month ? latestCaps.amounts : {};
}
