import { createStyles, spacing } from '@/lib/theme';

export const useStyles = createStyles(({ colors }) => ({
  card: { gap: spacing.xs },
  captions: { paddingTop: spacing.xs },
  caption: { flexShrink: 1 },
  bills: {
    marginTop: spacing.sm,
    marginBottom: -spacing.xs,
    paddingTop: 10,
    borderTopWidth: 1,
    borderColor: colors.border,
  },
}));
