import type { BudgetStatus } from '@/lib/domain/budget/status';
import type { ColorName } from '@/lib/theme';
import type { IconName } from '@/lib/theme/appearances';

export const STATUS_APPEARANCES: Record<BudgetStatus, { color: ColorName; icon: IconName }> = {
  lookingGood: { color: 'success', icon: 'happy' },
  onTrack: { color: 'info', icon: 'checkmark-circle' },
  watchOut: { color: 'warning', icon: 'warning' },
  overBudget: { color: 'danger', icon: 'alert-circle' },
};
