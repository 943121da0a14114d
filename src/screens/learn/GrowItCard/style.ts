import { applyOpacity, createStyles, spacing } from '@/lib/theme';

export const useStyles = createStyles(({ colors }) => ({
  card: { paddingVertical: spacing.xs, borderColor: applyOpacity(colors.accentText, 0.5) },
}));
