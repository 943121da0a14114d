import { applyOpacity, createStyles, radius, spacing } from '@/lib/theme';

export const useStyles = createStyles(({ colors }) => ({
  tile: {
    flex: 1,
    alignItems: 'center',
    gap: 2,
    paddingVertical: spacing.sm,
    borderRadius: radius.field,
    borderWidth: 2,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  selected: {
    borderColor: colors.accentText,
    backgroundColor: applyOpacity(colors.accentFill, 0.14),
  },
}));
