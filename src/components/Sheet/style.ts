import { applyOpacity, createStyles, radius, spacing } from '@/lib/theme';

export const useStyles = createStyles(({ colors, isDark }) => ({
  background: {
    borderRadius: radius.sheet,
    borderBottomLeftRadius: 0,
    borderBottomRightRadius: 0,
    backgroundColor: isDark ? colors.surfaceRaised : colors.background,
  },
  handle: { width: 40, backgroundColor: applyOpacity(colors.textPrimary, 0.25) },
  content: { gap: 10, paddingTop: spacing.xs, paddingHorizontal: spacing.lg },
  untouchable: { pointerEvents: 'none' },
  heading: { gap: 6, paddingHorizontal: spacing.xs, paddingBottom: spacing.sm },
}));
