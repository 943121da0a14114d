import { createStyles, spacing } from '@/lib/theme';

export const useStyles = createStyles(({ colors }) => ({
  heading: { flex: 1 },
  week: { flexDirection: 'row', gap: 2, marginHorizontal: -spacing.sm },
  chore: { gap: spacing.sm, paddingTop: spacing.md, borderTopWidth: 1, borderColor: colors.border },
  cell: { flex: 1, alignItems: 'center' },
}));
