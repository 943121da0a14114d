import { AwayLegend } from '@/components/AwayMarker';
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
];

export function ChartLegend() {
  return (
    <Row wraps gap="md" style={styles.legend}>
      {LEGEND_ITEMS.map(({ status, label }) => (
        <Row key={status} gap="xs">
          <StatusMark status={status} size={16} />
          <Text variant="caption" color="textSecondary">
            {label}
          </Text>
        </Row>
      ))}
      <AwayLegend />
    </Row>
  );
}
