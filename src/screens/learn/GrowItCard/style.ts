import { applyOpacity, createStyles } from '@/lib/theme';

export const useStyles = createStyles(({ colors }) => ({
  card: { paddingVertical: 6, borderColor: applyOpacity(colors.accentText, 0.5) },
}));
