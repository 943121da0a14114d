import { createStyles, radius, spacing } from '@/lib/theme';

export const useStyles = createStyles(({ colors }) => ({
  chip: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xs,
    borderRadius: radius.pill,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  selected: { backgroundColor: colors.textPrimary, borderColor: colors.textPrimary },
  label: { flexShrink: 1 },
}));
