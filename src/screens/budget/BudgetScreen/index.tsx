import { TabHeader } from '@/components/Header';
import { Screen } from '@/components/Screen';

export function BudgetScreen() {
  return <Screen header={<TabHeader title="Budget" />}>{null}</Screen>;
}
