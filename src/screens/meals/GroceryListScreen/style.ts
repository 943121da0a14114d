import { createStyles, spacing } from '@/lib/theme';

export const useStyles = createStyles(({ colors }) => ({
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
  // Extends over the footer's padding, so that the border spans the screen.
  total: {
    marginTop: -spacing.md,
    marginHorizontal: -spacing.lg,
    paddingTop: spacing.md,
    paddingBottom: spacing.xs,
    paddingHorizontal: spacing.lg + spacing.xs,
    borderTopWidth: 1,
    borderTopColor: colors.border,
  },
  totalLabel: { flexGrow: 1, flexShrink: 1, flexBasis: '55%' },
  footerButton: { flexGrow: 1 },
}));
