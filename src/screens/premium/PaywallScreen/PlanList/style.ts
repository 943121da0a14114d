import { createStyles, radius, spacing } from '@/lib/theme';

export const PLAN_HEIGHT = 64;

export const useStyles = createStyles(({ colors }) => ({
  option: {
    minHeight: PLAN_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  selected: { borderColor: colors.accentText, boxShadow: `0 0 0 1px ${colors.accentText}` },
  text: { flex: 1, gap: 1 },
  price: { flexShrink: 1 },
}));
