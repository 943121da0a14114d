import { View } from 'react-native';

import { AwayMarker } from '@/components/AwayMarker';
import { Text } from '@/components/Text';
import { useToday } from '@/hooks/useClock';
import { useDateFormatter } from '@/hooks/useSettings';
import { getDayOfMonth, type IsoDate } from '@/lib/domain/dates';

import { useStyles } from './style';

/** Hidden from screen readers, since each chore's label names its days. */
export function DayHeadings({ dates, awayDates }: { dates: IsoDate[]; awayDates: IsoDate[] }) {
  const styles = useStyles();
  const today = useToday();
  const { formatDate } = useDateFormatter();
  return dates.map((date) => {
    const isAway = awayDates.includes(date);
    return (
      <View
        key={date}
        aria-hidden
        style={[styles.day, isAway && styles.awayDay, date === today && styles.today]}
      >
        <Text variant="micro" color="textSecondary" maxFontSizeMultiplier={1.2}>
          {formatDate(date, 'weekdayShort')}
        </Text>
        <Text variant="label" maxFontSizeMultiplier={1.4}>
          {getDayOfMonth(date)}
        </Text>
        {isAway && (
          <View style={styles.awayMarker}>
            <AwayMarker />
          </View>
        )}
      </View>
    );
  });
}
