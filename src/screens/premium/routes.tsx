import type { IsoMonth } from '@/lib/domain/dates';

export type PremiumRoutes = {
  /** `destination` replaces the paywall after a purchase. Without one, the paywall closes. */
  Paywall: { destination?: { name: string; params?: object } } | undefined;
  Insights: { month: IsoMonth };
};

export const premiumScreens = <></>;
