import { StackHeader } from '@/components/Header';
import { Screen } from '@/components/Screen';
import { ScrollContent } from '@/components/ScrollContent';

import { PremiumSection } from './PremiumSection';
import { RemindersSection } from './RemindersSection';

export function SettingsScreen() {
  return (
    <Screen header={<StackHeader title="Settings" />}>
      <ScrollContent>
        <RemindersSection />
        <PremiumSection />
      </ScrollContent>
    </Screen>
  );
}
