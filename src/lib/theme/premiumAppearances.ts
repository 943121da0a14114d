import { palette, type Appearance } from './appearances';

export const PREMIUM_FEATURE_APPEARANCES = {
  recipes: { icon: 'restaurant', color: palette.orange },
  prices: { icon: 'cart', color: palette.green },
  insights: { icon: 'bulb', color: palette.amber },
  caps: { icon: 'speedometer', color: palette.cyan },
} satisfies Record<string, Appearance>;
