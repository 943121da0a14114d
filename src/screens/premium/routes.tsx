import type { IsoMonth } from '@/lib/domain/dates';

export type PremiumRoutes = {
  Paywall: undefined;
  Insights: { month: IsoMonth };
};

export const premiumScreens = <></>;
