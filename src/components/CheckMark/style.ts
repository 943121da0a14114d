import { createStyles, radius } from '@/lib/theme';

export const useStyles = createStyles(({ colors }) => ({
  circle: {
    width: 26,
    height: 26,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    borderWidth: 2,
    borderColor: colors.textSecondary,
  },
  checked: { backgroundColor: colors.success, borderColor: colors.success },
}));
