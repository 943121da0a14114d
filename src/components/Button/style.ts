import { applyOpacity, createStyles, MIN_TOUCH_SIZE, radius, spacing } from '@/lib/theme';

export const useStyles = createStyles(({ colors }) => ({
  button: {
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: 20,
    paddingVertical: spacing.sm,
    borderRadius: radius.pill,
  },
  compact: { minHeight: MIN_TOUCH_SIZE, paddingHorizontal: spacing.lg },
  label: { flexShrink: 1 },
  primary: { backgroundColor: colors.accentFill },
  secondary: { backgroundColor: colors.surface, borderWidth: 1, borderColor: colors.border },
  danger: {
    backgroundColor: colors.surface,
    borderWidth: 1,
    borderColor: applyOpacity(colors.danger, 0.45),
  },
  link: { paddingHorizontal: spacing.xs },
}));
