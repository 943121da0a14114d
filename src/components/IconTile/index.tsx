import { View } from 'react-native';

import { Icon } from '@/components/Icon';
import { applyOpacity, useTheme } from '@/lib/theme';
import type { IconName } from '@/lib/theme/appearances';

import { styles } from './style';

interface IconTileProps {
  icon: IconName;
  /** A palette color. Defaults to the accent. */
  color?: string;
  size?: number;
}

export function IconTile({ icon, color, size = 40 }: IconTileProps) {
  const { colors } = useTheme();
  const tint = color ?? colors.accentText;
  const shape = { width: size, height: size, borderRadius: size * 0.32 };
  return (
    <View style={[styles.tile, shape, { backgroundColor: applyOpacity(tint, 0.17) }]}>
      <Icon name={icon} size={size / 2} tint={tint} />
    </View>
  );
}
