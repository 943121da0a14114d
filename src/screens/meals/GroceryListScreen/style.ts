import { StyleSheet } from 'react-native';

import { spacing } from '@/lib/theme';

export const styles = StyleSheet.create({
  itemRow: { paddingRight: spacing.xs },
  itemToggle: {
    flex: 1,
    minHeight: 54,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingLeft: spacing.lg,
    paddingVertical: spacing.sm,
  },
  itemContent: { flex: 1 },
  itemName: { flexGrow: 1, flexShrink: 1, flexBasis: '65%' },
  checkedName: { textDecorationLine: 'line-through' },
  total: { paddingHorizontal: spacing.xs, paddingVertical: spacing.xs },
  totalLabel: { flexGrow: 1, flexShrink: 1, flexBasis: '55%' },
  footerButton: { flexGrow: 1 },
});
