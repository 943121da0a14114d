import { applyOpacity, createStyles, radius } from '@/lib/theme';

export const useStyles = createStyles(({ colors }) => ({
  circle: { alignItems: 'center', justifyContent: 'center', borderRadius: radius.pill },
  done: { backgroundColor: colors.success },
  due: { borderWidth: 2, borderColor: colors.textSecondary },
  missed: { backgroundColor: applyOpacity(colors.danger, 0.16) },
  skipped: { backgroundColor: applyOpacity(colors.textSecondary, 0.18) },
  away: { backgroundColor: applyOpacity(colors.info, 0.16) },
  dot: {
    width: 4,
    height: 4,
    borderRadius: radius.pill,
    backgroundColor: applyOpacity(colors.textSecondary, 0.35),
  },
}));
