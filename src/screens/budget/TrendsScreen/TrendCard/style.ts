import { createStyles, spacing } from '@/lib/theme';

export const PLOT_HEIGHT = 150;

export const useStyles = createStyles(({ colors }) => ({
  chart: { flexDirection: 'row', paddingTop: spacing.xs },
  column: { flex: 1, alignItems: 'center' },
  plot: {
    height: PLOT_HEIGHT,
    marginBottom: spacing.sm,
    alignSelf: 'stretch',
    alignItems: 'center',
    justifyContent: 'flex-end',
    borderBottomWidth: 1,
    borderColor: colors.border,
  },
  bar: {
    width: '52%',
    borderTopLeftRadius: 6,
    borderTopRightRadius: 6,
  },
  withinBudget: { backgroundColor: colors.accentFill },
  overBudget: { backgroundColor: colors.danger },
  budgetLine: { height: 2, borderRadius: 1, backgroundColor: colors.textPrimary },
  marker: { position: 'absolute', width: '76%', marginBottom: -1 },
  legend: { justifyContent: 'center' },
  swatch: { width: 10, height: 10, borderRadius: 3 },
  lineSwatch: { width: 14 },
}));
