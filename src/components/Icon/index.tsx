import Ionicons from '@expo/vector-icons/Ionicons';

import { useTheme, type ColorName } from '@/lib/theme';
import type { IconName } from '@/lib/theme/appearances';

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorName;
  /** A palette color, which overrides `color`. */
  tint?: string;
}

/** A decorative icon. The control or text beside it carries the meaning for screen readers. */
export function Icon({ name, size = 20, color = 'textPrimary', tint }: IconProps) {
  const { colors } = useTheme();
  return <Ionicons aria-hidden name={name} size={size} color={tint ?? colors[color]} />;
}
