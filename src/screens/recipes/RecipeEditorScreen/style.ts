import { StyleSheet } from 'react-native';

import { spacing } from '@/lib/theme';

export const styles = StyleSheet.create({
  row: { paddingRight: spacing.xs },
  summary: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingLeft: spacing.lg,
    paddingVertical: spacing.md,
  },
  name: { flex: 1 },
  measure: { maxWidth: '45%', textAlign: 'right' },
  fields: { padding: spacing.md },
  measureFields: { alignItems: 'flex-start' },
  measureField: { flexGrow: 1, flexBasis: 110 },
});
