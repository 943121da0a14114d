import type { ReactNode } from 'react';

import { Icon } from '@/components/Icon';
import { Text } from '@/components/Text';
import { Touchable, type TouchableProps } from '@/components/Touchable';
import type { IconName } from '@/lib/theme/appearances';

import { useStyles } from './style';

interface ChipProps extends TouchableProps {
  label: string;
  /** Omit it for a chip that acts as a button. */
  isSelected?: boolean;
  icon?: IconName;
  trailing?: ReactNode;
}

/** A radio by default when `isSelected` is given. Pass `role="checkbox"` for a multi-select. */
export function Chip({ label, isSelected, icon, trailing, style, ...props }: ChipProps) {
  const styles = useStyles();
  const color = isSelected ? 'background' : 'textPrimary';
  return (
    <Touchable
      role={isSelected === undefined ? 'button' : 'radio'}
      aria-label={label}
      aria-checked={isSelected}
      style={[styles.chip, isSelected && styles.selected, style]}
      {...props}
    >
      {icon && <Icon name={icon} size={17} color={color} />}
      <Text variant="label" color={color} style={styles.label}>
        {label}
      </Text>
      {trailing}
    </Touchable>
  );
}
