import type { MoneyFormatter } from '@/lib/domain/money/moneyFormatter';

export function describeCap(spent: number, cap: number, { formatAmount }: MoneyFormatter): string {
  if (spent === cap) return 'Right at its cap';
  return `${formatAmount(Math.abs(spent - cap))} ${spent > cap ? 'over' : 'under'} its cap`;
}
