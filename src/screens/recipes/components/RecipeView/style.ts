import { applyOpacity, createStyles, radius, spacing } from '@/lib/theme';

export const useStyles = createStyles(({ colors }) => ({
  heading: { paddingHorizontal: spacing.xs, paddingBottom: spacing.xs },
  note: { paddingHorizontal: spacing.xs },
  topAligned: { alignItems: 'flex-start' },
  flexible: { flex: 1 },
  ingredient: { gap: 2, paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
  measure: { maxWidth: '45%', textAlign: 'right' },
  steps: { gap: spacing.lg },
  stepNumber: {
    width: 28,
    height: 28,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    backgroundColor: applyOpacity(colors.accentText, 0.12),
  },
  stepText: { flex: 1, gap: 2, paddingTop: 3 },
}));
