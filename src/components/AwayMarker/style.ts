import { StyleSheet } from 'react-native';

import { applyOpacity } from '@/lib/theme';
import { palette } from '@/lib/theme/appearances';

export const AWAY_DAY_BACKGROUND = applyOpacity(palette.cyan, 0.16);

export const styles = StyleSheet.create({
  shrinking: { flexShrink: 1 },
});
