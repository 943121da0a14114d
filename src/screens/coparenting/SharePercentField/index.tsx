import { useState } from 'react';
import { View } from 'react-native';

import { Field } from '@/components/Field';
import { IconButton } from '@/components/IconButton';
import { Input } from '@/components/Input';
import { Row } from '@/components/Layout';
import { Text } from '@/components/Text';
import { parseSharePercent, sharePercentSchema } from '@/lib/domain/coparenting/shares';

import { styles } from './style';

const STEP_PERCENT = 5;

interface SharePercentFieldProps {
  label: string;
  hint?: string;
  /** NaN while the text is not an integer. */
  value: number;
  onChange: (percent: number) => void;
}

export function SharePercentField({ label, hint, value, onChange }: SharePercentFieldProps) {
  const [text, setText] = useState(String(value));
  const errorMessage = sharePercentSchema.safeParse(value).error?.issues[0]?.message;

  function changeText(newText: string) {
    setText(newText);
    onChange(parseSharePercent(newText));
  }

  function stepPercent(direction: -1 | 1) {
    const percent = (value || 0) + direction * STEP_PERCENT;
    changeText(String(Math.min(100, Math.max(0, percent))));
  }

  return (
    <Field label={label} hint={hint} errorMessage={errorMessage}>
      <Row>
        <View style={styles.input}>
          <Input
            aria-label={label}
            value={text}
            onChangeText={changeText}
            inputMode="numeric"
            selectTextOnFocus
            isInvalid={errorMessage !== undefined}
            trailing={
              <Text variant="rowTitle" color="textSecondary" style={styles.unit}>
                %
              </Text>
            }
          />
        </View>
        <IconButton
          icon="remove"
          label="Decrease share"
          disabled={value <= 0}
          onPress={() => stepPercent(-1)}
        />
        <IconButton
          icon="add"
          label="Increase share"
          disabled={value >= 100}
          onPress={() => stepPercent(1)}
        />
      </Row>
    </Field>
  );
}
