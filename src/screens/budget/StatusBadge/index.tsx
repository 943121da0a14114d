import { Badge } from '@/components/Badge';
import { BUDGET_STATUS_LABELS, type BudgetStatus } from '@/lib/domain/budget/status';

import { STATUS_APPEARANCES } from '../statusAppearances';

export function StatusBadge({ status }: { status: BudgetStatus }) {
  return <Badge label={BUDGET_STATUS_LABELS[status]} {...STATUS_APPEARANCES[status]} />;
}
