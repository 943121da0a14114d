import { View, type ViewProps } from 'react-native';

import { spacing } from '@/lib/theme';

import { styles } from './style';

interface LayoutProps extends ViewProps {
  gap?: keyof typeof spacing;
}

export function Column({ gap = 'md', style, ...props }: LayoutProps) {
  return <View style={[{ gap: spacing[gap] }, style]} {...props} />;
}

interface RowProps extends LayoutProps {
  /** Moves children to a new line when they do not fit, as with large text. */
  wraps?: boolean;
  /** The gap between wrapped lines. */
  rowGap?: keyof typeof spacing;
  isSpread?: boolean;
}

export function Row({ gap = 'sm', rowGap = gap, wraps, isSpread, style, ...props }: RowProps) {
  return (
    <View
      style={[
        styles.row,
        { columnGap: spacing[gap], rowGap: spacing[rowGap] },
        wraps && styles.wrapping,
        isSpread && styles.spread,
        style,
      ]}
      {...props}
    />
  );
}
