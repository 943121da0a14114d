import type { ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { Card } from '@/components/Card';
import { Icon } from '@/components/Icon';
import { PeriodSelector } from '@/components/PeriodSelector';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { useToday } from '@/hooks/useClock';
import { useDateFormatter, useLocale } from '@/hooks/useSettings';
import {
  addMonths,
  getDayOfMonth,
  getMonth,
  listMonthGridWeeks,
  type IsoDate,
  type IsoMonth,
} from '@/lib/domain/dates';
import type { IconName } from '@/lib/theme/appearances';

import { MIN_INSET_WINDOW_WIDTH, useStyles } from './style';

export interface DayDecoration {
  /** Read after the date by screen readers. */
  description?: string;
  /** Drawn under the day's number. */
  marker?: ReactNode;
  cornerIcon?: IconName;
  backgroundColor?: string;
}

interface MonthCalendarProps {
  month: IsoMonth;
  onChangeMonth: (month: IsoMonth) => void;
  getDayDecoration: (date: IsoDate) => DayDecoration;
  /** Omit it for a preview. */
  onPressDay?: (date: IsoDate) => void;
  legend?: ReactNode;
}

export function MonthCalendar(props: MonthCalendarProps) {
  const { month, onChangeMonth, getDayDecoration, onPressDay, legend } = props;
  const styles = useStyles();
  const today = useToday();
  const { formatDate } = useDateFormatter();
  const { width } = useWindowDimensions();
  const weeks = listMonthGridWeeks(month, useLocale().firstWeekday);

  function renderDay(date: IsoDate) {
    if (getMonth(date) !== month) return <View key={date} style={styles.column} />;
    const { description, marker, cornerIcon, backgroundColor } = getDayDecoration(date);
    const isToday = date === today;
    const label = [formatDate(date, 'long'), isToday && 'today', description].filter(Boolean);
    const cellProps = { 'aria-label': label.join(', '), style: styles.column };
    const content = (
      <View style={[styles.day, isToday && styles.today, backgroundColor && { backgroundColor }]}>
        <Text variant="label" maxFontSizeMultiplier={1.4} style={styles.dayNumber}>
          {getDayOfMonth(date)}
        </Text>
        <View style={styles.marker}>{marker}</View>
        {cornerIcon && (
          <View style={styles.corner}>
            <Icon name={cornerIcon} size={10} color="info" />
          </View>
        )}
      </View>
    );
    return onPressDay ? (
      <Touchable key={date} onPress={() => onPressDay(date)} {...cellProps}>
        {content}
      </Touchable>
    ) : (
      <View key={date} accessible role="img" {...cellProps}>
        {content}
      </View>
    );
  }

  return (
    <Card style={[styles.card, width < MIN_INSET_WINDOW_WIDTH && styles.fullWidthCard]}>
      <PeriodSelector
        unit="month"
        title={formatDate(month, 'monthWithYear')}
        onStep={(direction) => onChangeMonth(addMonths(month, direction))}
      />
      <View aria-hidden style={[styles.week, styles.weekdays]}>
        {weeks[0]?.map((date) => (
          <Text
            key={date}
            variant="caption"
            color="textSecondary"
            maxFontSizeMultiplier={1.4}
            isCentered
            style={styles.column}
          >
            {formatDate(date, 'weekdayNarrow')}
          </Text>
        ))}
      </View>
      {weeks.map((week) => (
        <View key={week[0]} style={styles.week}>
          {week.map(renderDay)}
        </View>
      ))}
      {legend ? <View style={styles.legend}>{legend}</View> : null}
    </Card>
  );
}
