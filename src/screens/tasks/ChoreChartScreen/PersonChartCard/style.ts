import { applyOpacity, createStyles, spacing } from '@/lib/theme';

export const useStyles = createStyles(({ colors }) => ({
  heading: { flex: 1 },
  week: { flexDirection: 'row', gap: 2, marginHorizontal: -spacing.sm },
  day: {
    flex: 1,
    alignItems: 'center',
    paddingVertical: spacing.xs,
    borderRadius: 13,
    borderWidth: 2,
    borderColor: 'transparent',
  },
  today: { borderColor: colors.accentText },
  awayDay: { backgroundColor: applyOpacity(colors.info, 0.1) },
  chore: { gap: spacing.sm, paddingTop: spacing.md, borderTopWidth: 1, borderColor: colors.border },
  cell: { flex: 1, alignItems: 'center' },
}));
