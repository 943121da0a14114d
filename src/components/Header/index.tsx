import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { IconButton } from '@/components/IconButton';
import { Row } from '@/components/Layout';
import { Text } from '@/components/Text';

import { styles } from './style';

interface HeaderProps {
  title: string;
  /** `IconButton`s or a link `Button`. */
  actions?: ReactNode;
}

export function TabHeader({ title, overline, actions }: HeaderProps & { overline?: string }) {
  return (
    <Row style={styles.header}>
      <View style={styles.tabTitle}>
        {overline ? (
          <Text variant="caption" color="textSecondary" maxFontSizeMultiplier={1.5}>
            {overline}
          </Text>
        ) : null}
        <Text role="heading" variant="title">
          {title}
        </Text>
      </View>
      {actions}
    </Row>
  );
}

export function StackHeader({ title, isModal, actions }: HeaderProps & { isModal?: boolean }) {
  const navigation = useNavigation();
  return (
    <Row style={styles.header}>
      <Row style={styles.side}>
        <IconButton
          icon={isModal ? 'close' : 'chevron-back'}
          label={isModal ? 'Close' : 'Back'}
          onPress={() => navigation.goBack()}
        />
      </Row>
      {title !== '' && (
        <Text
          role="heading"
          variant="heading"
          numberOfLines={2}
          maxFontSizeMultiplier={1.3}
          isCentered
          style={styles.stackTitle}
        >
          {title}
        </Text>
      )}
      <Row style={[styles.side, styles.actions]}>{actions || <View style={styles.spacer} />}</Row>
    </Row>
  );
}
