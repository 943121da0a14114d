import { createStyles, radius, spacing } from '@/lib/theme';

export const useStyles = createStyles(({ colors }) => ({
  track: {
    flexDirection: 'row',
    padding: 3,
    borderRadius: radius.pill,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  segment: { flexGrow: 1, flexShrink: 1, paddingHorizontal: spacing.sm, borderRadius: radius.pill },
  selected: { backgroundColor: colors.accentFill },
}));
