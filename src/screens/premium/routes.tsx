import type { IsoMonth } from '@/lib/domain/dates';
import { MODAL_OPTIONS, RootStack } from '@/navigation/rootStack';

import { InsightsScreen } from './InsightsScreen';
import { PaywallScreen } from './PaywallScreen';

export type PremiumRoutes = {
  /** `destination` replaces the paywall after a purchase. Without one, the paywall closes. */
  Paywall: { destination?: { name: string; params?: object } } | undefined;
  Insights: { month: IsoMonth };
};

export const premiumScreens = (
  <>
    <RootStack.Screen name="Paywall" component={PaywallScreen} options={MODAL_OPTIONS} />
    <RootStack.Screen name="Insights" component={InsightsScreen} />
  </>
);
