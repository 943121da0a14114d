import { Icon } from '@/components/Icon';
import { Touchable, type TouchableProps } from '@/components/Touchable';
import type { ColorName } from '@/lib/theme';
import type { IconName } from '@/lib/theme/appearances';

import { useStyles } from './style';

interface IconButtonProps extends TouchableProps {
  icon: IconName;
  /** Read by screen readers. */
  label: string;
  color?: ColorName;
  /** Omits the circle. */
  isPlain?: boolean;
}

export function IconButton({ icon, label, color, isPlain, style, ...props }: IconButtonProps) {
  const styles = useStyles();
  return (
    <Touchable
      aria-label={label}
      style={[styles.button, !isPlain && styles.circle, style]}
      {...props}
    >
      <Icon name={icon} size={21} color={color} />
    </Touchable>
  );
}
