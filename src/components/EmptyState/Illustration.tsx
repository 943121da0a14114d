import { View } from 'react-native';
import Svg, { Circle, G, Path } from 'react-native-svg';

import { Icon } from '@/components/Icon';
import { useTheme, type ColorName } from '@/lib/theme';
import { palette, type IconName } from '@/lib/theme/appearances';

import { styles } from './style';

/** An icon resting in the nest of the app's logo. */
export function Illustration({ icon, color }: { icon: IconName; color: ColorName }) {
  const { colors } = useTheme();
  const twig = {
    stroke: colors[color],
    strokeWidth: 5,
    strokeLinecap: 'round',
    fill: 'none',
  } as const;
  return (
    <View aria-hidden style={styles.illustration}>
      <Svg viewBox="0 0 160 132" style={styles.drawing}>
        <Circle cx={80} cy={56} r={44} fill={colors[color]} opacity={0.13} />
        <Path d="M24 74a61 61 0 0 0 112 0" opacity={0.55} {...twig} />
        <Path d="M36 106a70 70 0 0 0 68 14" opacity={0.25} {...twig} />
        <Path d="M116 113a70 70 0 0 0 12-10" opacity={0.25} {...twig} />
        {color !== 'danger' && (
          <G>
            {' '}
            <Circle cx={20} cy={38} r={4} fill={palette.pink} />
            <Circle cx={138} cy={22} r={5} fill={palette.amber} />
            <Circle cx={147} cy={50} r={3} fill={palette.cyan} />
          </G>
        )}
      </Svg>
      <Icon name={icon} size={42} color={color} />
    </View>
  );
}
