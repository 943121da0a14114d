import { View } from 'react-native';

import { Icon } from '@/components/Icon';
import { Text } from '@/components/Text';
import { applyOpacity, useTheme, type ColorName } from '@/lib/theme';
import type { IconName } from '@/lib/theme/appearances';

import { styles } from './style';

interface BadgeProps {
  label: string;
  color?: ColorName;
  icon?: IconName;
}

export function Badge({ label, color = 'accentText', icon }: BadgeProps) {
  const { colors } = useTheme();
  return (
    <View style={[styles.badge, { backgroundColor: applyOpacity(colors[color], 0.1) }]}>
      {icon && <Icon name={icon} size={15} color={color} />}
      <Text variant="label" color={color} style={styles.label}>
        {label}
      </Text>
    </View>
  );
}
