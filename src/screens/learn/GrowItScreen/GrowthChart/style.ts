import { createStyles, radius, spacing } from '@/lib/theme';

export const useStyles = createStyles(({ colors }) => ({
  chart: { gap: spacing.xs },
  emptyPlot: {
    justifyContent: 'center',
    borderRadius: radius.field,
    backgroundColor: colors.surfaceRaised,
  },
  axisLabel: { flex: 1, textAlign: 'center' },
  firstAxisLabel: { textAlign: 'left' },
  lastAxisLabel: { textAlign: 'right' },
}));
