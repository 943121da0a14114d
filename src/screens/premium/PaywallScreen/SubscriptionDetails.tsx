import { Banner } from '@/components/Banner';
import { ListCard } from '@/components/Card';
import { ScrollContent } from '@/components/ScrollContent';
import type { Subscription } from '@/store/subscription';

import { SubscriptionRow } from '../SubscriptionRow';
import { Benefits } from './Benefits';
import { Headline } from './Headline';

/** What a subscriber sees in place of the offer. */
export function SubscriptionDetails({ subscription }: { subscription: Subscription }) {
  const isActive = subscription.status === 'active';
  return (
    <ScrollContent gap="lg">
      <Headline
        title={isActive ? 'You have Premium' : 'Premium is paused'}
        subtitle={
          isActive ? 'Thanks for supporting Nestkeep' : 'Everything you saved is still here'
        }
      />
      {isActive ? (
        <ListCard>
          <SubscriptionRow subscription={subscription} />
        </ListCard>
      ) : (
        <Banner
          tone="warning"
          icon="cloud-offline"
          title="Needs a connection"
          message="We check your subscription with the store at least every 3 days. Go online and Premium unlocks by itself."
        />
      )}
      <Benefits />
    </ScrollContent>
  );
}
