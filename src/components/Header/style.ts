import { StyleSheet } from 'react-native';

import { MIN_TOUCH_SIZE, spacing } from '@/lib/theme';

export const styles = StyleSheet.create({
  header: { minHeight: 60, paddingHorizontal: spacing.lg, paddingVertical: spacing.sm },
  tabTitle: { flex: 1 },
  stackTitle: { flexShrink: 1 },
  side: { flexGrow: 1 },
  // Balances the back button, so that the title is centered.
  spacer: { width: MIN_TOUCH_SIZE },
  actions: { justifyContent: 'flex-end' },
});
