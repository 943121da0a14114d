import { TabHeader } from '@/components/Header';
import { Screen } from '@/components/Screen';

export function MealsScreen() {
  return <Screen header={<TabHeader title="Meals" />}>{null}</Screen>;
}
