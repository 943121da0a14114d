import { createStyles, radius, spacing } from '@/lib/theme';

export const useStyles = createStyles(({ colors }) => ({
  container: { gap: spacing.md },
  card: {
    overflow: 'hidden',
    gap: spacing.sm,
    padding: spacing.lg,
    borderRadius: radius.card,
    backgroundColor: colors.surface,
  },
  line: { height: 12, borderRadius: radius.pill, backgroundColor: colors.surfaceRaised },
  longLine: { width: '55%' },
  shortLine: { width: '30%' },
}));
