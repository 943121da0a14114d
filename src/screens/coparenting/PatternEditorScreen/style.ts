import { AWAY_DAY_BACKGROUND } from '@/components/AwayMarker';
import { createStyles, spacing } from '@/lib/theme';

export const useStyles = createStyles(({ colors }) => ({
  grid: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center' },
  fullWidthGrid: { marginHorizontal: -spacing.md },
  // Just under one seventh, so that rounding cannot wrap the seventh cell.
  cell: { width: '14.2%' },
  night: {
    margin: 2,
    paddingVertical: spacing.sm,
    alignItems: 'center',
    gap: spacing.xs,
    borderRadius: 13,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  awayNight: { borderColor: colors.info, backgroundColor: AWAY_DAY_BACKGROUND },
}));
