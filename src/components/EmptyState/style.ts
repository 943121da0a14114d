import { StyleSheet } from 'react-native';

import { spacing } from '@/lib/theme';

export const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xl,
  },
  illustration: { width: 160, height: 132, alignItems: 'center', paddingTop: 34 },
  drawing: { position: 'absolute', top: 0, width: 160, height: 132 },
  message: { maxWidth: 300 },
  action: { marginTop: spacing.md },
});
