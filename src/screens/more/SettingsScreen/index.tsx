import Constants from 'expo-constants';

import { StackHeader } from '@/components/Header';
import { Screen } from '@/components/Screen';
import { ScrollContent } from '@/components/ScrollContent';
import { Text } from '@/components/Text';

import { CurrencyCard } from '../CurrencyCard';
import { BackupSection } from './BackupSection';
import { DeleteAllDataButton } from './DeleteAllDataButton';
import { PremiumSection } from './PremiumSection';
import { RemindersSection } from './RemindersSection';

export function SettingsScreen() {
  return (
    <Screen header={<StackHeader title="Settings" />}>
      <ScrollContent gap="lg">
        <CurrencyCard />
        <RemindersSection />
        <PremiumSection />
        <BackupSection />
        <DeleteAllDataButton />
        <Text variant="caption" color="textSecondary" isCentered>
          Nestkeep {Constants.expoConfig?.version}
        </Text>
      </ScrollContent>
    </Screen>
  );
}
