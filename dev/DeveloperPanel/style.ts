import { createStyles, spacing } from '@/lib/theme';

export const useStyles = createStyles(({ colors }) => ({
  opener: { position: 'absolute', top: '42%', right: -14, opacity: 0.7 },
  panel: { backgroundColor: colors.background },
  content: { gap: spacing.lg, paddingHorizontal: spacing.lg, paddingVertical: 60 },
}));
