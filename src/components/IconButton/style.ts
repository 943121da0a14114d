import { createStyles, radius } from '@/lib/theme';

export const useStyles = createStyles(({ colors }) => ({
  button: { alignItems: 'center', borderRadius: radius.pill },
  circle: { backgroundColor: colors.surface, borderWidth: 1, borderColor: colors.border },
}));
