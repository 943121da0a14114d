import { Image, View } from 'react-native';

import { AmountField } from '@/components/AmountField';
import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { Row } from '@/components/Layout';
import { Screen } from '@/components/Screen';
import { ScrollContent } from '@/components/ScrollContent';
import { Text } from '@/components/Text';
import { CurrencyCard } from '@/screens/more/CurrencyCard';
import { RestoreSheet } from '@/screens/more/RestoreSheet';
import { useRestoreController } from '@/screens/more/RestoreSheet/useRestoreController';
import logoImage from '@assets/images/logo.png';

import { styles } from './style';
import { useOnboardingController } from './useOnboardingController';

export function OnboardingScreen() {
  const { control, isSaving, errorMessage, submit, skip } = useOnboardingController();
  const restoreController = useRestoreController();

  return (
    <Screen
      footer={
        <>
          {errorMessage && <Banner tone="danger" message={errorMessage} />}
          <Button label="Get started" isLoading={isSaving} onPress={submit} />
        </>
      }
    >
      <ScrollContent gap="lg">
        <View style={styles.welcome}>
          <Button variant="link" label="Skip" style={styles.skipButton} onPress={skip} />
          <Image aria-hidden source={logoImage} style={styles.logo} />
          <Text role="heading" variant="title" isCentered>
            Welcome to Nestkeep
          </Text>
          <Text color="textSecondary" isCentered style={styles.tagline}>
            Budget, chores and meals in one calm place. No account, and it works offline.
          </Text>
        </View>
        <CurrencyCard />
        <AmountField
          control={control}
          name="budget"
          label="Monthly budget"
          placeholder="Optional"
          hint="A rough guess is fine for now."
        />
        <Row wraps gap="xs" style={styles.restoreRow}>
          <Text variant="caption" color="textSecondary">
            New phone?
          </Text>
          <Button variant="link" label="Restore a backup" onPress={restoreController.pickFile} />
        </Row>
      </ScrollContent>
      <RestoreSheet controller={restoreController} />
    </Screen>
  );
}
