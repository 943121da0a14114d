import { ActivityIndicator } from 'react-native';

import { Icon } from '@/components/Icon';
import { Text } from '@/components/Text';
import { Touchable, type TouchableProps } from '@/components/Touchable';
import { useTheme, type ColorName } from '@/lib/theme';
import type { IconName } from '@/lib/theme/appearances';

import { useStyles } from './style';

const LABEL_COLORS = {
  primary: 'onAccent',
  secondary: 'textPrimary',
  danger: 'danger',
  link: 'accentText',
} satisfies Record<string, ColorName>;

export interface ButtonProps extends TouchableProps {
  label: string;
  variant?: keyof typeof LABEL_COLORS;
  icon?: IconName;
  /** A 44 pt button with less padding, for rows and cards. */
  isCompact?: boolean;
  isLoading?: boolean;
}

export function Button({
  label,
  variant = 'primary',
  icon,
  isCompact = variant === 'link',
  isLoading = false,
  disabled,
  style,
  ...props
}: ButtonProps) {
  const styles = useStyles();
  const { colors } = useTheme();
  const color = LABEL_COLORS[variant];
  return (
    <Touchable
      aria-label={label}
      aria-busy={isLoading}
      disabled={disabled || isLoading}
      style={[styles.button, isCompact && styles.compact, styles[variant], style]}
      {...props}
    >
      {isLoading && <ActivityIndicator aria-hidden color={colors[color]} />}
      {!isLoading && icon && <Icon name={icon} color={color} />}
      <Text
        variant={isCompact ? 'label' : 'rowTitle'}
        color={color}
        isCentered
        style={styles.label}
      >
        {label}
      </Text>
    </Touchable>
  );
}
