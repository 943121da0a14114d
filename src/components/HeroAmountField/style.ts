import { createStyles, fonts } from '@/lib/theme';

export const useStyles = createStyles(({ colors }) => ({
  row: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: 2 },
  input: {
    height: 68,
    padding: 0,
    fontFamily: fonts.bold,
    letterSpacing: -1.2,
    color: colors.textPrimary,
  },
}));
