import type { ReactNode } from 'react';
import { View } from 'react-native';

import { IconButton } from '@/components/IconButton';
import { Row } from '@/components/Layout';
import { Text } from '@/components/Text';

import { styles } from './style';

interface StepperProps {
  label: string;
  onStep: (direction: -1 | 1) => void;
  isAtMinimum: boolean;
  isAtMaximum: boolean;
  /** The value, as text or as an input. */
  children: ReactNode;
}

/** A row of a `ListCard` with minus and plus buttons around a value. */
export function Stepper({ label, onStep, isAtMinimum, isAtMaximum, children }: StepperProps) {
  return (
    <Row wraps isSpread style={styles.row}>
      <Text variant="rowTitle" style={styles.label}>
        {label}
      </Text>
      <Row gap="xs" style={styles.controls}>
        <IconButton
          icon="remove"
          label={`Decrease ${label.toLowerCase()}`}
          disabled={isAtMinimum}
          onPress={() => onStep(-1)}
        />
        <View style={styles.value}>{children}</View>
        <IconButton
          icon="add"
          label={`Increase ${label.toLowerCase()}`}
          disabled={isAtMaximum}
          onPress={() => onStep(1)}
        />
      </Row>
    </Row>
  );
}

interface CountStepperProps {
  label: string;
  value: number;
  minimum?: number;
  maximum: number;
  onChange: (value: number) => void;
}

export function CountStepper({ label, value, minimum = 1, maximum, onChange }: CountStepperProps) {
  return (
    <Stepper
      label={label}
      isAtMinimum={value <= minimum}
      isAtMaximum={value >= maximum}
      onStep={(direction) => onChange(value + direction)}
    >
      <Text variant="rowTitle" aria-live="polite" isTabular>
        {value}
      </Text>
    </Stepper>
  );
}
