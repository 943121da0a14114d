import { useNavigation } from '@react-navigation/native';

import { ListCard } from '@/components/Card';
import { Icon } from '@/components/Icon';
import { IconTile } from '@/components/IconTile';
import { ListRow } from '@/components/ListRow';
import { QueryView } from '@/components/QueryView';
import { Section } from '@/components/Section';
import { useInlineAction } from '@/hooks/useInlineAction';
import { useServices } from '@/hooks/useServices';
import { palette } from '@/lib/theme/appearances';
import { SubscriptionRow } from '@/screens/premium/SubscriptionRow';
import { useGetSubscriptionQuery } from '@/store/subscription';

import { SharingSwitches } from './SharingSwitches';

export function PremiumSection() {
  const navigation = useNavigation();
  const { billing } = useServices();
  const subscriptionQuery = useGetSubscriptionQuery();
  const openStore = useInlineAction(() => billing.openSubscriptionSettings());

  return (
    <Section title="Premium">
      <QueryView query={subscriptionQuery} skeleton={[64]} isInline>
        {(subscription) => (
          <ListCard>
            <SubscriptionRow
              subscription={subscription}
              hasChevron
              onPress={() => navigation.navigate('Paywall')}
            />
            {/* Also after a lapse, which a failed payment can cause and the store's page can fix. */}
            {subscription.status !== 'none' && (
              <ListRow
                role="link"
                title="Manage subscription"
                subtitle="Change plan or cancel"
                leading={<IconTile icon="card" color={palette.blue} />}
                trailing={<Icon name="open-outline" size={18} color="textSecondary" />}
                onPress={openStore.run}
              />
            )}
          </ListCard>
        )}
      </QueryView>
      <SharingSwitches />
    </Section>
  );
}
