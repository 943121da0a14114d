import { useId } from 'react';
import { View } from 'react-native';
import Svg, { Defs, RadialGradient, Rect, Stop } from 'react-native-svg';

import { useTheme } from '@/lib/theme';

import { useStyles } from './style';

export function Glow() {
  const styles = useStyles();
  const { colors, isDark } = useTheme();
  const gradientId = useId();
  return (
    <View aria-hidden style={styles.glow}>
      <Svg width="100%" height="100%">
        <Defs>
          <RadialGradient id={gradientId} cx="85%" cy="0%" r="95%" fx="85%" fy="0%">
            <Stop offset="0" stopColor={colors.accentFill} stopOpacity={isDark ? 0.38 : 0.11} />
            <Stop offset="1" stopColor={colors.accentFill} stopOpacity={0} />
          </RadialGradient>
        </Defs>
        <Rect width="100%" height="100%" fill={`url(#${gradientId})`} />
      </Svg>
    </View>
  );
}
