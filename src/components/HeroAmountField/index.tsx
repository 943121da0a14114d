import { useController, type FieldValues } from 'react-hook-form';
import { TextInput, useWindowDimensions, View } from 'react-native';

import { FieldMessage } from '@/components/Field';
import { Text } from '@/components/Text';
import type { FormFieldProps } from '@/components/TextField';
import { useMoney } from '@/hooks/useSettings';
import { spacing, useTheme } from '@/lib/theme';
import { estimateTextWidth, getFittingFontSize } from '@/lib/theme/textWidth';

import { useStyles } from './style';

const MAX_FONT_SIZE = 52;
const SYMBOL_SCALE = 0.55;
const PLACEHOLDER = '0';
// Room for the caret, and for the next digit in the frame before the field grows. An equal
// spacer before the symbol keeps the amount centered.
const TRAILING_ROOM = '0';

/** The large amount at the top of an editor. The form validates it with `createAmountSchema`. */
export function HeroAmountField<Values extends FieldValues, Output>({
  control,
  name,
  label,
  hint,
  autoFocus,
}: FormFieldProps<Values, Output> & { autoFocus?: boolean }) {
  const styles = useStyles();
  const { colors, isDark } = useTheme();
  const { currencySymbol } = useMoney();
  const { width: windowWidth } = useWindowDimensions();
  const {
    field: { ref, value, onChange, onBlur },
    fieldState: { error },
  } = useController({ control, name });

  const measuredText = `${value || PLACEHOLDER}${TRAILING_ROOM}`;
  const availableWidth = windowWidth - 2 * spacing.lg;
  const fontSize = getFittingFontSize(
    TRAILING_ROOM + currencySymbol + measuredText,
    availableWidth,
    MAX_FONT_SIZE,
  );

  return (
    <View>
      <View style={styles.row}>
        <View style={{ width: estimateTextWidth(TRAILING_ROOM, fontSize) }} />
        <Text
          variant="amount"
          color="textSecondary"
          allowFontScaling={false}
          style={{ fontSize: fontSize * SYMBOL_SCALE }}
        >
          {currencySymbol}
        </Text>
        <TextInput
          ref={ref}
          aria-label={label}
          value={value}
          onChangeText={onChange}
          onBlur={onBlur}
          autoFocus={autoFocus}
          inputMode="decimal"
          placeholder={PLACEHOLDER}
          placeholderTextColor={colors.textSecondary}
          selectionColor={colors.accentText}
          keyboardAppearance={isDark ? 'dark' : 'light'}
          allowFontScaling={false}
          style={[styles.input, { fontSize, width: estimateTextWidth(measuredText, fontSize) }]}
        />
      </View>
      <FieldMessage hint={hint} errorMessage={error?.message} isCentered />
    </View>
  );
}
