import { applyOpacity, createStyles, spacing } from '@/lib/theme';

/** In a narrower window, seven 44 pt columns fit only if the card extends into the gutters. */
export const MIN_INSET_WINDOW_WIDTH = 360;

export const useStyles = createStyles(({ colors }) => ({
  card: { gap: 0, padding: spacing.sm },
  fullWidthCard: { marginHorizontal: -spacing.md, paddingHorizontal: 0 },
  week: { flexDirection: 'row' },
  weekdays: { paddingBottom: spacing.xs },
  column: { flex: 1 },
  day: {
    minHeight: 44,
    margin: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 13,
    borderWidth: 2,
    borderColor: 'transparent',
  },
  today: { borderColor: colors.accentText, backgroundColor: applyOpacity(colors.accentFill, 0.14) },
  dayNumber: { fontSize: 15 },
  marker: { height: 12, flexDirection: 'row', alignItems: 'center', gap: 2 },
  corner: { position: 'absolute', top: -1, right: -1 },
  legend: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    columnGap: spacing.md,
    rowGap: spacing.xs,
    padding: spacing.sm,
  },
}));
