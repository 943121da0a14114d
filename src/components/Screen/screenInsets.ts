import { createContext } from 'react';

import { spacing } from '@/lib/theme';

export const ScreenInsetsContext = createContext({
  /** Lets the last row scroll clear of the tab bar, the floating button and the home indicator. */
  bottomPadding: spacing.xl,
  footerHeight: 0,
});
