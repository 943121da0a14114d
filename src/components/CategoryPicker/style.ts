import { applyOpacity, createStyles, spacing } from '@/lib/theme';

export const GRID_GAP = 6;

export const useStyles = createStyles(({ colors }) => ({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: GRID_GAP },
  cell: {
    flexGrow: 1,
    alignItems: 'center',
    paddingHorizontal: 2,
    paddingVertical: spacing.xs,
    borderRadius: 14,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  inlineCell: {
    flexDirection: 'row',
    justifyContent: 'flex-start',
    gap: spacing.xs,
    paddingLeft: 7,
  },
  selectedCell: {
    borderColor: colors.accentText,
    backgroundColor: applyOpacity(colors.accentFill, 0.16),
    boxShadow: `inset 0 0 0 1px ${colors.accentText}`,
  },
  inlineLabel: { fontSize: 12, lineHeight: 16, letterSpacing: -0.3 },
}));
