import { applyOpacity, createStyles, fonts, radius, spacing, typography } from '@/lib/theme';
import { palette } from '@/lib/theme/appearances';

export const useStyles = createStyles(({ colors }) => ({
  // Each weight is its own font family, so fontWeight would only synthesize a bold face.
  strong: { fontFamily: fonts.bold },
  heading: { marginTop: spacing.md, marginBottom: -spacing.xs },
  fill: { flex: 1 },
  callout: {
    gap: spacing.sm,
    padding: spacing.lg,
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: applyOpacity(palette.amber, 0.45),
    backgroundColor: applyOpacity(palette.amber, 0.1),
  },
  listItem: { alignItems: 'flex-start' },
  stepNumber: {
    minWidth: typography.article.lineHeight,
    minHeight: typography.article.lineHeight,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.sm,
    borderRadius: radius.pill,
    backgroundColor: colors.accentFill,
  },
}));
