import { useState } from 'react';
import { View } from 'react-native';

import { Text, type TextProps } from '@/components/Text';
import { typography } from '@/lib/theme';
import { getFittingFontSize } from '@/lib/theme/textWidth';

import { styles } from './style';

const FRACTION_SCALE = 0.6;
// A decimal separator is followed by one or two digits; a group separator by three.
const FRACTION_PATTERN = /^(.*\d)([.,]\d{1,2}\D*)$/;

interface LargeAmountProps extends Pick<TextProps, 'color' | 'isCentered'> {
  /** A formatted amount. */
  text: string;
  maxFontSize?: number;
}

/** A headline amount with smaller decimals. It shrinks to fit its container on one line. */
export function LargeAmount({
  text,
  maxFontSize = typography.amount.fontSize,
  ...textProps
}: LargeAmountProps) {
  const [width, setWidth] = useState(0);
  const fontSize = width > 0 ? getFittingFontSize(text, width, maxFontSize) : maxFontSize;
  const lineHeight = Math.round(maxFontSize * 1.2);
  const [, whole = text, fraction] = FRACTION_PATTERN.exec(text) ?? [];

  return (
    <View
      style={styles.container}
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
    >
      <Text
        variant="amount"
        numberOfLines={1}
        allowFontScaling={false}
        style={{ fontSize, lineHeight, letterSpacing: -fontSize / 40 }}
        {...textProps}
      >
        {whole}
        {fraction && (
          <Text
            variant="amount"
            color={textProps.color ?? 'textSecondary'}
            allowFontScaling={false}
            style={{ fontSize: fontSize * FRACTION_SCALE, lineHeight, letterSpacing: -0.4 }}
          >
            {fraction}
          </Text>
        )}
      </Text>
    </View>
  );
}
