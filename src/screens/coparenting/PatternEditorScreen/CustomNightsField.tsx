import { useWindowDimensions, View } from 'react-native';

import { Field } from '@/components/Field';
import { MIN_INSET_WINDOW_WIDTH } from '@/components/MonthCalendar/style';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { useDateFormatter } from '@/hooks/useSettings';
import { listCycleNights, toggleNight } from '@/lib/domain/coparenting/patterns';
import type { ParentingPattern } from '@/lib/domain/coparenting/schedule';

import { NightMarker } from '../ScheduleCalendar';
import { useStyles } from './style';

interface CustomNightsFieldProps {
  pattern: ParentingPattern;
  coparentName: string;
  onChange: (nights: string) => void;
}

export function CustomNightsField({ pattern, coparentName, onChange }: CustomNightsFieldProps) {
  const styles = useStyles();
  const { formatDate } = useDateFormatter();
  const { width } = useWindowDimensions();
  return (
    <Field
      label={`Tap the nights with ${coparentName}`}
      hint="These two weeks repeat from the start date."
    >
      <View style={[styles.grid, width < MIN_INSET_WINDOW_WIDTH && styles.fullWidthGrid]}>
        {listCycleNights(pattern).map(({ date, isAway }, nightIndex) => (
          <Touchable
            key={date}
            role="checkbox"
            aria-label={`${formatDate(date, 'long')} with ${coparentName}`}
            aria-checked={isAway}
            onPress={() => onChange(toggleNight(pattern.nights, nightIndex))}
            style={styles.cell}
          >
            <View style={[styles.night, isAway && styles.awayNight]}>
              <Text variant="micro" maxFontSizeMultiplier={1.4}>
                {formatDate(date, 'weekdayShort')}
              </Text>
              <NightMarker isAway={isAway} size={15} />
            </View>
          </Touchable>
        ))}
      </View>
    </Field>
  );
}
