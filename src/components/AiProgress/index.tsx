import { useEffect, useState } from 'react';
import { ActivityIndicator, View } from 'react-native';

import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { Text } from '@/components/Text';
import { useTheme } from '@/lib/theme';

import { styles } from './style';

const SLOW_THRESHOLD_MS = 10_000;

interface AiProgressProps {
  /** What is being made, such as "Writing your recipe". */
  title: string;
  onCancel: () => void;
}

export function AiProgress({ title, onCancel }: AiProgressProps) {
  const { colors } = useTheme();
  const [isSlow, setIsSlow] = useState(false);
  useEffect(() => {
    const timer = setTimeout(() => setIsSlow(true), SLOW_THRESHOLD_MS);
    return () => clearTimeout(timer);
  }, []);

  return (
    <Card style={styles.card}>
      <ActivityIndicator aria-hidden color={colors.accentText} />
      <View accessible role="progressbar" aria-label={title} aria-live="polite" style={styles.text}>
        <Text variant="rowTitle">{title}</Text>
        <Text variant="caption" color="textSecondary">
          {isSlow ? 'Still working on it…' : 'Just a few seconds…'}
        </Text>
      </View>
      <Button label="Cancel" variant="link" onPress={onCancel} />
    </Card>
  );
}
