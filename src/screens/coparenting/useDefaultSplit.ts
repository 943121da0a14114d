import { useSettings } from '@/hooks/useSettings';
import type { Coparent } from '@/lib/domain/coparenting/coparent';
import { getRoundingUnit, type CostSplit } from '@/lib/domain/coparenting/shares';

export function useDefaultSplit(coparent: Coparent): CostSplit {
  const { currency, amountFractionDigits } = useSettings();
  return {
    coparentSharePercent: coparent.defaultSharePercent,
    childId: null,
    roundingUnit: getRoundingUnit(currency, amountFractionDigits),
  };
}
