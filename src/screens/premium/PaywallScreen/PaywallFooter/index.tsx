import { Linking } from 'react-native';

import { Button } from '@/components/Button';
import { Row } from '@/components/Layout';
import { Text } from '@/components/Text';
import { useInlineAction } from '@/hooks/useInlineAction';
import { useServices } from '@/hooks/useServices';

import { PLAN_TEXT } from '../planText';
import type { PaywallController } from '../usePaywallController';
import { StoreMessage } from './StoreMessage';
import { styles } from './style';

function PurchaseButton({ controller }: { controller: PaywallController }) {
  const { selectedPlan, hasPlansError, reloadPlans, purchase } = controller;
  const { isPurchasing, isBusy, errorCode } = controller;
  if (hasPlansError) return <Button label="Try again" disabled={isBusy} onPress={reloadPlans} />;

  const period = selectedPlan && PLAN_TEXT[selectedPlan.id].period;
  const trialDayCount = selectedPlan?.trialDayCount;
  const purchaseLabel = trialDayCount ? `Start ${trialDayCount}-day free trial` : 'Subscribe';
  return (
    <>
      <Button
        label={selectedPlan ? purchaseLabel : 'Loading plans'}
        isLoading={isPurchasing || !selectedPlan}
        // A second purchase could be charged in addition to the pending one.
        disabled={isBusy || errorCode === 'purchasePending'}
        onPress={() => selectedPlan && purchase(selectedPlan.id)}
      />
      <Text variant="caption" color="textSecondary" maxFontSizeMultiplier={1.5} isCentered>
        {selectedPlan
          ? `${trialDayCount ? 'Then ' : ''}${selectedPlan.displayPrice} a ${period} until you cancel.`
          : 'Getting prices from the store…'}
      </Text>
    </>
  );
}

export function PaywallFooter({ controller }: { controller: PaywallController }) {
  const { billing, disclosures } = useServices();
  const openUrl = useInlineAction((url: string) => Linking.openURL(url));
  const openStore = useInlineAction(() => billing.openSubscriptionSettings());

  return (
    <>
      {controller.errorCode && <StoreMessage errorCode={controller.errorCode} />}
      {controller.isOfferVisible ? (
        <PurchaseButton controller={controller} />
      ) : (
        <Button label="Manage subscription" variant="secondary" onPress={openStore.run} />
      )}
      <Row gap="lg" style={styles.links}>
        <Button
          role="link"
          variant="link"
          label="Terms"
          onPress={() => void openUrl.run(disclosures.termsUrl)}
        />
        <Button
          role="link"
          variant="link"
          label="Privacy"
          onPress={() => void openUrl.run(disclosures.privacyUrl)}
        />
      </Row>
    </>
  );
}
