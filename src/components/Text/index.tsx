import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';

import { typography, useTheme, type ColorName } from '@/lib/theme';

import { styles } from './style';

type TextVariant = keyof typeof typography;

// Text that is already large grows less with the system's text size, as it does in system apps.
const MAX_FONT_SCALES: Partial<Record<TextVariant, number>> = {
  amount: 1.2,
  title: 1.3,
  subtitle: 1.5,
};

export interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: ColorName;
  isCentered?: boolean;
  /** Gives digits equal widths, for columns of amounts. */
  isTabular?: boolean;
}

export function Text({
  variant = 'body',
  color = 'textPrimary',
  isCentered,
  isTabular,
  style,
  ...props
}: TextProps) {
  const { colors } = useTheme();
  return (
    <NativeText
      maxFontSizeMultiplier={MAX_FONT_SCALES[variant] ?? 2}
      style={[
        typography[variant],
        { color: colors[color] },
        isCentered && styles.centered,
        isTabular && styles.tabular,
        style,
      ]}
      {...props}
    />
  );
}
