import { AWAY_DAY_BACKGROUND } from '@/components/AwayMarker';
import { applyOpacity, createStyles, radius } from '@/lib/theme';

export const useStyles = createStyles(({ colors }) => ({
  circle: { alignItems: 'center', justifyContent: 'center', borderRadius: radius.pill },
  done: { backgroundColor: colors.success },
  // Dashed, so that it is not mistaken for a checkbox.
  due: { borderWidth: 1.5, borderStyle: 'dashed', borderColor: colors.textSecondary },
  missed: { backgroundColor: applyOpacity(colors.danger, 0.16) },
  skipped: { backgroundColor: applyOpacity(colors.textSecondary, 0.18) },
  away: { backgroundColor: AWAY_DAY_BACKGROUND },
  dot: {
    width: 4,
    height: 4,
    borderRadius: radius.pill,
    backgroundColor: applyOpacity(colors.textSecondary, 0.35),
  },
}));
