import { useSettings } from '@/hooks/useSettings';
import type { CoparentProfile } from '@/lib/domain/coparenting/coparent';
import { getRoundingUnit, type CostSplit } from '@/lib/domain/coparenting/shares';

export function useDefaultSplit(coparent: CoparentProfile): CostSplit {
  const { currency, amountFractionDigits } = useSettings();
  return {
    coparentSharePercent: coparent.defaultSharePercent,
    childId: null,
    roundingUnit: getRoundingUnit(currency, amountFractionDigits),
  };
}
