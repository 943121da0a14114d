import type { PropsWithChildren, ReactNode } from 'react';
import { View } from 'react-native';

import { Icon } from '@/components/Icon';
import { Column, Row } from '@/components/Layout';
import { Text } from '@/components/Text';

import { useStyles } from './style';

export function Strong({ children }: PropsWithChildren) {
  const styles = useStyles();
  return (
    <Text variant="article" style={styles.strong}>
      {children}
    </Text>
  );
}

export function Heading({
  isCalloutTitle,
  children,
}: PropsWithChildren<{ isCalloutTitle: boolean }>) {
  const styles = useStyles();
  if (!isCalloutTitle) {
    return (
      <Text role="heading" variant="subtitle" style={styles.heading}>
        {children}
      </Text>
    );
  }
  return (
    <Row>
      <Icon name="warning" color="warning" />
      <Text role="heading" variant="heading" color="warning" style={styles.fill}>
        {children}
      </Text>
    </Row>
  );
}

export function Callout({ children }: PropsWithChildren) {
  const styles = useStyles();
  return <View style={styles.callout}>{children}</View>;
}

function StepNumber({ value }: { value: number }) {
  const styles = useStyles();
  return (
    <View style={styles.stepNumber}>
      <Text variant="label" color="onAccent" maxFontSizeMultiplier={1.3} isTabular>
        {value}
      </Text>
    </View>
  );
}

function Bullet() {
  return (
    <Text aria-hidden variant="article" color="textSecondary">
      •
    </Text>
  );
}

export function List({ isOrdered, items }: { isOrdered: boolean; items: ReactNode[] }) {
  const styles = useStyles();
  return (
    <Column role="list" gap={isOrdered ? 'lg' : 'sm'}>
      {items.map((item, index) => (
        <Row key={index} role="listitem" gap={isOrdered ? 'md' : 'sm'} style={styles.listItem}>
          {isOrdered ? <StepNumber value={index + 1} /> : <Bullet />}
          <View style={styles.fill}>{item}</View>
        </Row>
      ))}
    </Column>
  );
}
