import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';

import { styles } from './style';

export interface TouchableProps extends Omit<PressableProps, 'style'> {
  style?: StyleProp<ViewStyle>;
}

/** The base of every control: a minimum touch size, a role, and pressed and disabled looks. */
export function Touchable({ role = 'button', style, ...props }: TouchableProps) {
  return (
    <Pressable
      role={role}
      style={({ pressed }) => [
        styles.target,
        style,
        pressed && styles.pressed,
        props.disabled && styles.disabled,
      ]}
      {...props}
    />
  );
}
