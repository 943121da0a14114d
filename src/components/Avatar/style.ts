import { StyleSheet } from 'react-native';

import { DARK_THEME, fonts, radius } from '@/lib/theme';

export const styles = StyleSheet.create({
  circle: { alignItems: 'center', justifyContent: 'center', borderRadius: radius.pill },
  // Avatar colors are pastel in both themes.
  text: { fontFamily: fonts.bold, color: DARK_THEME.colors.background },
});
