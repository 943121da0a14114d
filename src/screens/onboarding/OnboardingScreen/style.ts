import { StyleSheet } from 'react-native';

import { spacing } from '@/lib/theme';

export const styles = StyleSheet.create({
  welcome: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingVertical: spacing.sm,
  },
  skipButton: { position: 'absolute', top: 0, right: 0 },
  logo: { width: 88, height: 88, marginBottom: spacing.xs },
  tagline: { maxWidth: 300 },
  restoreRow: { justifyContent: 'center' },
});
