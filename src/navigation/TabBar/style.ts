import { StyleSheet } from 'react-native';

import { applyOpacity, createStyles, radius, spacing } from '@/lib/theme';

export const BAR_HEIGHT = 58;

export const useStyles = createStyles(({ colors, isDark }) => {
  const floating = {
    height: BAR_HEIGHT,
    borderRadius: radius.pill,
    borderWidth: 1,
    borderColor: colors.border,
    boxShadow: `0 6px 20px ${applyOpacity('#000000', isDark ? 0.5 : 0.12)}`,
  };
  return {
    bar: {
      position: 'absolute',
      left: 0,
      right: 0,
      bottom: 0,
      flexDirection: 'row',
      gap: 6,
      paddingHorizontal: 10,
    },
    homeButton: {
      ...floating,
      width: BAR_HEIGHT,
      alignItems: 'center',
      backgroundColor: colors.surface,
    },
    selectedHomeButton: { backgroundColor: colors.accentFill, borderColor: colors.accentFill },
    pill: { ...floating, flex: 1, flexDirection: 'row', padding: spacing.xs },
    glass: { ...StyleSheet.absoluteFill, overflow: 'hidden', borderRadius: radius.pill },
    fill: { ...StyleSheet.absoluteFill },
    glassTint: { backgroundColor: applyOpacity(colors.surface, 0.92) },
    tab: { flex: 1, alignItems: 'center', gap: 1, borderRadius: radius.pill },
    selectedTab: { backgroundColor: applyOpacity(colors.accentFill, isDark ? 0.22 : 0.12) },
  };
});
