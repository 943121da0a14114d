import { createStyles, fonts, radius, spacing } from '@/lib/theme';

export const useStyles = createStyles(({ colors }) => ({
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: radius.field,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  focused: { borderColor: colors.accentText },
  invalid: { borderColor: colors.danger },
  leading: { paddingLeft: spacing.lg },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: 50,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    fontFamily: fonts.medium,
    fontSize: 16,
    color: colors.textPrimary,
  },
  afterLeading: { paddingLeft: spacing.sm },
  multiline: { minHeight: 96, textAlignVertical: 'top' },
}));
