import type { ReactNode } from 'react';

import { Button, type ButtonProps } from '@/components/Button';
import { Column, Row } from '@/components/Layout';
import { Text } from '@/components/Text';
import type { ColorName } from '@/lib/theme';

import { styles } from './style';

export interface SectionHeaderProps {
  title: string;
  titleColor?: ColorName;
  detail?: string;
  action?: Pick<ButtonProps, 'label' | 'aria-label' | 'onPress'>;
}

export function SectionHeader({ title, titleColor, detail, action }: SectionHeaderProps) {
  return (
    <Row isSpread wraps rowGap="none" style={styles.header}>
      <Text role="heading" variant="heading" color={titleColor} style={styles.title}>
        {title}
      </Text>
      {detail ? (
        <Text variant="caption" color="textSecondary" isTabular>
          {detail}
        </Text>
      ) : null}
      {action && <Button variant="link" style={styles.action} {...action} />}
    </Row>
  );
}

export function Section({
  children,
  ...headerProps
}: SectionHeaderProps & { children: ReactNode }) {
  return (
    <Column gap="xs">
      <SectionHeader {...headerProps} />
      <Column>{children}</Column>
    </Column>
  );
}
