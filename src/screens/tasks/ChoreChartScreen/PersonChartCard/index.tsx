import { View } from 'react-native';

import { Avatar } from '@/components/Avatar';
import { Card } from '@/components/Card';
import { Row } from '@/components/Layout';
import { Text } from '@/components/Text';
import { useDateFormatter } from '@/hooks/useSettings';
import type { IsoDate } from '@/lib/domain/dates';
import type { ChoreRow, ChoreTotals, PersonChart } from '@/lib/domain/tasks/choreChart';

import { DayHeadings } from '../DayHeadings';
import { StatusMark } from '../StatusMark';
import { useStyles } from './style';

interface PersonChartCardProps extends PersonChart {
  dates: IsoDate[];
  awayDates: IsoDate[];
}

function formatTotals({ doneCount, missedCount, expectedCount }: ChoreTotals): string {
  if (expectedCount === 0) return 'A week off';
  const progress = `${doneCount} of ${expectedCount} done`;
  return missedCount === 0 ? progress : `${progress} · ${missedCount} missed`;
}

export function PersonChartCard({ person, rows, totals, dates, awayDates }: PersonChartCardProps) {
  const styles = useStyles();
  const { formatDate } = useDateFormatter();

  function describeRow({ title, statusesByDate }: ChoreRow) {
    const dayDescriptions = dates
      .filter((date) => statusesByDate[date])
      .map((date) => `${formatDate(date, 'weekday')} ${statusesByDate[date]}`);
    return `${title}: ${dayDescriptions.join(', ')}`;
  }

  return (
    <Card>
      <Row gap="md">
        <Avatar person={person} size={40} />
        <View style={styles.heading}>
          <Text role="heading" variant="heading">
            {person.name}
          </Text>
          <Text variant="caption" color="textSecondary">
            {formatTotals(totals)}
          </Text>
        </View>
      </Row>
      <View style={styles.week}>
        <DayHeadings dates={dates} awayDates={person.isSelf ? [] : awayDates} />
      </View>
      {rows.map((row) => (
        <View
          key={row.taskId}
          accessible
          role="img"
          aria-label={describeRow(row)}
          style={styles.chore}
        >
          <Text variant="label">{row.title}</Text>
          <View style={styles.week}>
            {dates.map((date) => (
              <View key={date} style={styles.cell}>
                <StatusMark status={row.statusesByDate[date]} />
              </View>
            ))}
          </View>
        </View>
      ))}
    </Card>
  );
}
