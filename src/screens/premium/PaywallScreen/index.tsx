import { Button } from '@/components/Button';
import { StackHeader } from '@/components/Header';
import { QueryView } from '@/components/QueryView';
import { Screen } from '@/components/Screen';
import type { StackScreenProps } from '@/navigation/rootStack';

import { Offer } from './Offer';
import { PaywallFooter } from './PaywallFooter';
import { SubscriptionDetails } from './SubscriptionDetails';
import { usePaywallController } from './usePaywallController';

export function PaywallScreen(props: StackScreenProps<'Paywall'>) {
  const controller = usePaywallController(props);
  const { subscriptionQuery, isOfferVisible, isBusy, isRestoring, restore } = controller;
  const restoreButton = (
    <Button
      label="Restore"
      variant="link"
      isLoading={isRestoring}
      disabled={isBusy}
      onPress={restore}
    />
  );

  return (
    <Screen
      header={<StackHeader title="" isModal actions={restoreButton} />}
      footer={subscriptionQuery.data && <PaywallFooter controller={controller} />}
    >
      <QueryView query={subscriptionQuery} skeleton={[160, 190, 140]}>
        {(subscription) =>
          isOfferVisible ? (
            <Offer controller={controller} />
          ) : (
            <SubscriptionDetails subscription={subscription} />
          )
        }
      </QueryView>
    </Screen>
  );
}
