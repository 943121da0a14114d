import { TabHeader } from '@/components/Header';
import { Screen } from '@/components/Screen';

export function TasksScreen() {
  return <Screen header={<TabHeader title="Tasks" />}>{null}</Screen>;
}
