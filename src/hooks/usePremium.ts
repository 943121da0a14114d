import { CommonActions, useNavigation } from '@react-navigation/native';

import type { RootRoutes } from '@/navigation/rootStack';
import { useGetSubscriptionQuery } from '@/store/subscription';

type NavigateArguments = {
  [Name in keyof RootRoutes]: undefined extends RootRoutes[Name]
    ? [name: Name, params?: RootRoutes[Name]]
    : [name: Name, params: RootRoutes[Name]];
}[keyof RootRoutes];

export function useIsPremium(): boolean {
  return useGetSubscriptionQuery(undefined, {
    selectFromResult: ({ data }) => ({ isPremium: data?.status === 'active' }),
  }).isPremium;
}

/** Returns a `navigate` that shows a free parent the paywall first, and continues on purchase. */
export function useOpenPremiumScreen() {
  const navigation = useNavigation();
  const isPremium = useIsPremium();
  return (...[name, params]: NavigateArguments) => {
    if (isPremium) navigation.dispatch(CommonActions.navigate(name, params));
    else navigation.navigate('Paywall', { destination: { name, params } });
  };
}
