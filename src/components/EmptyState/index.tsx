import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Button, type ButtonProps } from '@/components/Button';
import { Text } from '@/components/Text';
import type { ColorName } from '@/lib/theme';
import type { IconName } from '@/lib/theme/appearances';

import { Illustration } from './Illustration';
import { styles } from './style';

interface EmptyStateProps {
  icon: IconName;
  iconColor?: ColorName;
  title: string;
  message: string;
  action?: ButtonProps;
  /** Further buttons. */
  children?: ReactNode;
}

export function EmptyState(props: EmptyStateProps) {
  const { icon, iconColor = 'accentText', title, message, action, children } = props;
  return (
    <View style={styles.container}>
      <Illustration icon={icon} color={iconColor} />
      <Text role="heading" variant="heading" isCentered>
        {title}
      </Text>
      <Text color="textSecondary" isCentered style={styles.message}>
        {message}
      </Text>
      {action && <Button style={styles.action} {...action} />}
      {children}
    </View>
  );
}
