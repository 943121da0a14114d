import { StackActions, useNavigation } from '@react-navigation/native';

import { Banner } from '@/components/Banner';
import { ListCard } from '@/components/Card';
import { IconTile } from '@/components/IconTile';
import { ListRow } from '@/components/ListRow';
import { ScrollContent } from '@/components/ScrollContent';
import { useToday } from '@/hooks/useClock';
import { getMonth } from '@/lib/domain/dates';
import { PREMIUM_FEATURE_APPEARANCES } from '@/lib/theme/premiumAppearances';
import type { RootRoutes } from '@/navigation/rootStack';
import type { Subscription } from '@/store/subscription';

import { SubscriptionRow } from '../SubscriptionRow';
import { Benefits } from './Benefits';
import { Headline } from './Headline';

function FeatureLinks() {
  const navigation = useNavigation();
  const month = getMonth(useToday());
  const { recipes, prices, insights, caps } = PREMIUM_FEATURE_APPEARANCES;
  const links = [
    { title: 'Generate a recipe', appearance: recipes, name: 'RecipeGenerator' },
    { title: 'Grocery list', appearance: prices, name: 'GroceryList' },
    { title: 'Insights', appearance: insights, name: 'Insights', params: { month } },
    { title: 'Category caps', appearance: caps, name: 'CategoryCaps', params: { month } },
  ] satisfies { name: keyof RootRoutes; [key: string]: unknown }[];

  return (
    <ListCard>
      {links.map(({ title, appearance, name, params }) => (
        <ListRow
          key={name}
          title={title}
          leading={<IconTile {...appearance} />}
          hasChevron
          onPress={() => navigation.dispatch(StackActions.replace(name, params))}
        />
      ))}
    </ListCard>
  );
}

/** What a subscriber sees in place of the offer. */
export function SubscriptionDetails({ subscription }: { subscription: Subscription }) {
  if (subscription.status !== 'active') {
    return (
      <ScrollContent gap="lg">
        <Headline title="Premium is paused" subtitle="Everything you saved is still here" />
        <Banner
          tone="warning"
          icon="cloud-offline"
          title="Needs a connection"
          message="We check your subscription with the store at least every 3 days. Go online and Premium unlocks by itself."
        />
        <Benefits />
      </ScrollContent>
    );
  }
  return (
    <ScrollContent gap="lg">
      <Headline title="You have Premium" subtitle="Thanks for supporting Nestkeep" />
      <ListCard>
        <SubscriptionRow subscription={subscription} />
      </ListCard>
      <FeatureLinks />
    </ScrollContent>
  );
}
