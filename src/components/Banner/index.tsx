import { View } from 'react-native';

import { Button, type ButtonProps } from '@/components/Button';
import { Icon } from '@/components/Icon';
import { Text } from '@/components/Text';
import { applyOpacity, useTheme } from '@/lib/theme';
import type { IconName } from '@/lib/theme/appearances';

import { styles } from './style';

const TONE_ICONS = {
  info: 'information-circle',
  success: 'checkmark-circle',
  warning: 'warning',
  danger: 'alert-circle',
} satisfies Record<string, IconName>;

interface BannerProps {
  tone: keyof typeof TONE_ICONS;
  icon?: IconName;
  title?: string;
  message: string;
  action?: Pick<ButtonProps, 'label' | 'onPress'>;
}

export function Banner({ tone, icon = TONE_ICONS[tone], title, message, action }: BannerProps) {
  const { colors } = useTheme();
  const tint = {
    backgroundColor: applyOpacity(colors[tone], 0.1),
    borderColor: applyOpacity(colors[tone], 0.3),
  };
  return (
    <View role={tone === 'danger' ? 'alert' : undefined} style={[styles.banner, tint]}>
      <Icon name={icon} color={tone} />
      <View style={styles.content}>
        {title ? <Text variant="label">{title}</Text> : null}
        <Text variant="caption">{message}</Text>
        {action && <Button variant="link" style={styles.action} {...action} />}
      </View>
    </View>
  );
}
