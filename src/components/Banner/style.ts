import { StyleSheet } from 'react-native';

import { radius, spacing } from '@/lib/theme';

export const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    gap: 10,
    padding: spacing.md,
    borderRadius: radius.field,
    borderWidth: 1,
  },
  content: { flex: 1, gap: 2, paddingTop: 1 },
  action: { alignSelf: 'flex-start', marginLeft: -spacing.xs, marginTop: -6, marginBottom: -10 },
});
