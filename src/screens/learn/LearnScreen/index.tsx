import { TabHeader } from '@/components/Header';
import { Screen } from '@/components/Screen';

export function LearnScreen() {
  return <Screen header={<TabHeader title="Learn" />}>{null}</Screen>;
}
