import { TabHeader } from '@/components/Header';
import { Screen } from '@/components/Screen';

export function OnboardingScreen() {
  return <Screen header={<TabHeader title="Welcome" />}>{null}</Screen>;
}
