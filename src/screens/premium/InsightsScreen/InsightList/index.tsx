import { View } from 'react-native';

import { Card } from '@/components/Card';
import { IconTile } from '@/components/IconTile';
import { Section } from '@/components/Section';
import { Text } from '@/components/Text';
import { useToday } from '@/hooks/useClock';
import { useDateFormatter } from '@/hooks/useSettings';
import { getLocalDate, getLocalTime } from '@/lib/domain/dates';
import type { InsightResult } from '@/lib/domain/premium/insights';
import { useTheme } from '@/lib/theme';

import { styles } from './style';

const KIND_APPEARANCES = {
  tip: { label: 'Tip', icon: 'bulb', color: 'info' },
  warning: { label: 'Warning', icon: 'warning', color: 'warning' },
} as const;

export function InsightList({ result }: { result: InsightResult }) {
  const { colors } = useTheme();
  const { formatDate, formatRelativeDate, formatTime } = useDateFormatter();
  const today = useToday();
  const createdAt = new Date(result.createdAt);
  const createdDate = formatRelativeDate(getLocalDate(createdAt), today);

  return (
    <Section
      title={formatDate(result.month, 'monthWithYear')}
      detail={`${createdDate} at ${formatTime(getLocalTime(createdAt))}`}
    >
      {result.items.map(({ kind, text }, index) => {
        const { label, icon, color } = KIND_APPEARANCES[kind];
        return (
          <Card key={index} accessible aria-label={`${label}: ${text}`} style={styles.card}>
            <IconTile icon={icon} color={colors[color]} />
            <View style={styles.text}>
              <Text variant="label" color={color}>
                {label}
              </Text>
              <Text>{text}</Text>
            </View>
          </Card>
        );
      })}
      <Text variant="caption" color="textSecondary" isCentered>
        Written by AI, so it can make mistakes.{'\n'}Not financial advice.
      </Text>
    </Section>
  );
}
