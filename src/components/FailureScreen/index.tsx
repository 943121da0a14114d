import type { ReactNode } from 'react';
import { ScrollView } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';

import { EmptyState } from '@/components/EmptyState';

import { useStyles } from './style';

interface FailureScreenProps {
  title: string;
  message: string;
  onRetry: () => void;
  children?: ReactNode;
}

/** Replaces the whole app. It needs no store or navigation, since either may be what failed. */
export function FailureScreen({ title, message, onRetry, children }: FailureScreenProps) {
  const styles = useStyles();
  return (
    <SafeAreaView style={styles.screen}>
      <ScrollView contentContainerStyle={styles.content}>
        <EmptyState
          icon="construct-outline"
          title={title}
          message={message}
          action={{ label: 'Try again', onPress: onRetry }}
        >
          {children}
        </EmptyState>
      </ScrollView>
    </SafeAreaView>
  );
}
