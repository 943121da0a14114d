import { useId } from 'react';
import { View } from 'react-native';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';

import { useTheme } from '@/lib/theme';

import { styles } from './style';

interface ScrimProps {
  /** How far it extends above its parent, which it otherwise fills. */
  overhang: number;
  /** The distance from its top at which it becomes opaque. */
  fadeHeight: number;
}

/** The background of a bottom bar. It fades out the content that scrolls toward the bar. */
export function Scrim({ overhang, fadeHeight }: ScrimProps) {
  const { colors } = useTheme();
  const gradientId = useId();
  return (
    <View aria-hidden style={[styles.scrim, { top: -overhang }]}>
      <Svg width="100%" height="100%">
        <Defs>
          <LinearGradient
            id={gradientId}
            gradientUnits="userSpaceOnUse"
            x1={0}
            y1={0}
            x2={0}
            y2={fadeHeight}
          >
            <Stop offset="0" stopColor={colors.background} stopOpacity={0} />
            <Stop offset="1" stopColor={colors.background} stopOpacity={1} />
          </LinearGradient>
        </Defs>
        <Rect width="100%" height="100%" fill={`url(#${gradientId})`} />
      </Svg>
    </View>
  );
}
