import { AWAY_DAY_BACKGROUND } from '@/components/AwayMarker';
import { createStyles, spacing } from '@/lib/theme';

export const useStyles = createStyles(({ colors }) => ({
  day: {
    flex: 1,
    alignItems: 'center',
    paddingVertical: spacing.xs,
    borderRadius: 13,
    borderWidth: 2,
    borderColor: 'transparent',
  },
  today: { borderColor: colors.accentText },
  awayDay: { backgroundColor: AWAY_DAY_BACKGROUND },
  awayMarker: { position: 'absolute', top: -6, right: -2 },
}));
