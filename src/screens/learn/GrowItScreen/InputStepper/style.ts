import { createStyles, MIN_TOUCH_SIZE, radius, spacing, typography } from '@/lib/theme';

export const useStyles = createStyles(({ colors }) => ({
  box: { minWidth: 64, maxWidth: 160, height: MIN_TOUCH_SIZE },
  sizingText: { opacity: 0, paddingHorizontal: spacing.sm },
  input: {
    position: 'absolute',
    width: '100%',
    height: '100%',
    padding: 0,
    borderRadius: radius.field,
    borderWidth: 1,
    borderColor: colors.surfaceRaised,
    backgroundColor: colors.surfaceRaised,
    fontFamily: typography.rowTitle.fontFamily,
    fontSize: typography.rowTitle.fontSize,
    textAlign: 'center',
    color: colors.textPrimary,
  },
  invalid: { borderColor: colors.danger },
  message: { paddingHorizontal: spacing.md, paddingBottom: spacing.md },
}));
