import { Row } from '@/components/Layout';
import { Text } from '@/components/Text';
import type { OccurrenceStatus } from '@/lib/domain/tasks/choreChart';

import { StatusMark } from '../StatusMark';
import { styles } from './style';

const LEGEND_ITEMS: { status: OccurrenceStatus; label: string }[] = [
  { status: 'done', label: 'Done' },
  { status: 'due', label: 'Due' },
  { status: 'missed', label: 'Missed' },
  { status: 'skipped', label: 'Skipped' },
  { status: 'away', label: 'Away' },
];

export function ChartLegend({ hasAwayDates }: { hasAwayDates: boolean }) {
  const items = LEGEND_ITEMS.filter(({ status }) => hasAwayDates || status !== 'away');
  return (
    <Row wraps gap="md" style={styles.legend}>
      {items.map(({ status, label }) => (
        <Row key={status} gap="xs">
          <StatusMark status={status} size={16} />
          <Text variant="caption" color="textSecondary">
            {label}
          </Text>
        </Row>
      ))}
    </Row>
  );
}
