import { TextInput, View } from 'react-native';

import { FieldMessage } from '@/components/Field';
import { Stepper } from '@/components/Stepper';
import { Text } from '@/components/Text';
import { useTheme } from '@/lib/theme';

import type { GrowthField } from '../useGrowItController';
import { useStyles } from './style';

// The largest amount and both buttons still fit on one line of a 320 pt screen.
const MAX_FONT_SCALE = 1.4;

interface InputStepperProps {
  label: string;
  inputMode: 'decimal' | 'numeric';
  field: GrowthField;
}

export function InputStepper({ label, inputMode, field }: InputStepperProps) {
  const styles = useStyles();
  const { colors, isDark } = useTheme();
  const { text, errorMessage, isAtMinimum, isAtMaximum, onStep, onChangeText, onBlur } = field;
  return (
    <View>
      <Stepper label={label} isAtMinimum={isAtMinimum} isAtMaximum={isAtMaximum} onStep={onStep}>
        <View style={styles.box}>
          {/* An invisible copy of the text sizes the box, which the input then fills. */}
          <Text
            aria-hidden
            variant="rowTitle"
            numberOfLines={1}
            maxFontSizeMultiplier={MAX_FONT_SCALE}
            style={styles.sizingText}
          >
            {text}
          </Text>
          <TextInput
            aria-label={label}
            value={text}
            onChangeText={onChangeText}
            onBlur={onBlur}
            inputMode={inputMode}
            enterKeyHint="done"
            selectTextOnFocus
            selectionColor={colors.accentText}
            keyboardAppearance={isDark ? 'dark' : 'light'}
            maxFontSizeMultiplier={MAX_FONT_SCALE}
            style={[styles.input, errorMessage !== undefined && styles.invalid]}
          />
        </View>
      </Stepper>
      {errorMessage ? (
        <View style={styles.message}>
          <FieldMessage errorMessage={errorMessage} />
        </View>
      ) : null}
    </View>
  );
}
