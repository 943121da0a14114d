import { createStyles, spacing } from '@/lib/theme';

export const useStyles = createStyles(({ colors }) => ({
  chart: { gap: spacing.xs },
  emptyPlot: { borderBottomWidth: 1, borderColor: colors.border },
  axisLabel: { flex: 1, textAlign: 'center' },
  firstAxisLabel: { textAlign: 'left' },
  lastAxisLabel: { textAlign: 'right' },
}));
