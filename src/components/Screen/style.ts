import { applyOpacity, createStyles, radius, spacing } from '@/lib/theme';

export const FLOATING_BUTTON_CLEARANCE = 64;

export const useStyles = createStyles(({ colors, isDark }) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  glow: { position: 'absolute', top: 0, left: 0, right: 0, height: 300, pointerEvents: 'none' },
  body: { flex: 1 },
  footer: {
    gap: spacing.sm,
    paddingTop: spacing.xs,
    paddingHorizontal: spacing.lg,
  },
  floatingButton: {
    position: 'absolute',
    right: spacing.lg,
    boxShadow: `0 8px 24px ${applyOpacity(colors.accentFill, 0.35)}`,
  },
  toast: {
    position: 'absolute',
    left: spacing.lg,
    right: spacing.lg,
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    borderRadius: radius.field,
    borderWidth: 1,
    borderColor: applyOpacity(colors.accentText, 0.6),
    backgroundColor: colors.surfaceRaised,
    boxShadow: `0 6px 28px ${applyOpacity('#000000', isDark ? 0.8 : 0.22)}`,
  },
  toastMessage: { flex: 1, paddingVertical: spacing.md },
}));
