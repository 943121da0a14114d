import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Text } from '@/components/Text';

import { styles } from './style';

export interface FieldProps {
  label: string;
  hint?: string;
  errorMessage?: string;
}

/** A label above a control, and its hint or error below. */
export function Field({
  label,
  hint,
  errorMessage,
  children,
}: FieldProps & { children: ReactNode }) {
  return (
    <View style={styles.field}>
      <Text variant="label" color="textSecondary" style={styles.text}>
        {label}
      </Text>
      {children}
      <FieldMessage hint={hint} errorMessage={errorMessage} />
    </View>
  );
}

interface FieldMessageProps extends Omit<FieldProps, 'label'> {
  isCentered?: boolean;
}

export function FieldMessage({ hint, errorMessage, isCentered }: FieldMessageProps) {
  if (!errorMessage && !hint) return null;
  return (
    <Text
      role={errorMessage ? 'alert' : undefined}
      aria-live="polite"
      variant="caption"
      color={errorMessage ? 'danger' : 'textSecondary'}
      isCentered={isCentered}
      style={styles.text}
    >
      {errorMessage ?? hint}
    </Text>
  );
}
