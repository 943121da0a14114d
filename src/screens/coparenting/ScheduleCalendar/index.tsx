import type { ReactNode } from 'react';

import { AWAY_DAY_BACKGROUND, AwayMarker } from '@/components/AwayMarker';
import { Icon } from '@/components/Icon';
import { Row } from '@/components/Layout';
import { MonthCalendar, type DayDecoration } from '@/components/MonthCalendar';
import { Text } from '@/components/Text';
import { getNight, listNights, type ParentingSchedule } from '@/lib/domain/coparenting/schedule';
import { getMonthRange, type IsoDate, type IsoMonth } from '@/lib/domain/dates';
import { formatCount } from '@/lib/domain/text';

import { styles } from './style';

const MARKER_SIZE = 11;
const LEGEND_MARKER_SIZE = 13;

interface ScheduleCalendarProps {
  schedule: ParentingSchedule;
  coparentName: string;
  month: IsoMonth;
  onChangeMonth: (month: IsoMonth) => void;
  onPressDay?: (date: IsoDate) => void;
}

export function NightMarker({ isAway, size }: { isAway: boolean; size: number }) {
  return isAway ? <AwayMarker size={size} /> : <Icon name="home" size={size} color="accentText" />;
}

function SwapMarker({ size }: { size: number }) {
  return <Icon name="swap-horizontal" size={size} color="warning" />;
}

function LegendItem({ marker, label }: { marker: ReactNode; label: string }) {
  return (
    <Row gap="xs" style={styles.shrinking}>
      {marker}
      <Text variant="caption" style={styles.shrinking}>
        {label}
      </Text>
    </Row>
  );
}

/** A month of nights, with the count for each parent. */
export function ScheduleCalendar({ schedule, coparentName, ...props }: ScheduleCalendarProps) {
  const nights = listNights(schedule, getMonthRange(props.month));
  const awayNightCount = nights.filter(({ isAway }) => isAway).length;
  const swappedNightCount = nights.filter(({ isSwapped }) => isSwapped).length;

  function getDayDecoration(date: IsoDate): DayDecoration {
    const night = getNight(schedule, date);
    if (!night) return {};
    const { isAway, isSwapped } = night;
    return {
      description: `with ${isAway ? coparentName : 'you'}${isSwapped ? ', swapped' : ''}`,
      backgroundColor: isAway ? AWAY_DAY_BACKGROUND : undefined,
      marker: (
        <>
          <NightMarker isAway={isAway} size={MARKER_SIZE} />
          {isSwapped && <SwapMarker size={MARKER_SIZE} />}
        </>
      ),
    };
  }

  const legend = (
    <>
      <LegendItem
        marker={<NightMarker isAway={false} size={LEGEND_MARKER_SIZE} />}
        label={`${formatCount(nights.length - awayNightCount, 'night')} with you`}
      />
      <LegendItem
        marker={<NightMarker isAway size={LEGEND_MARKER_SIZE} />}
        label={`${formatCount(awayNightCount, 'night')} with ${coparentName}`}
      />
      {swappedNightCount > 0 && (
        <LegendItem
          marker={<SwapMarker size={LEGEND_MARKER_SIZE} />}
          label={`${swappedNightCount} swapped`}
        />
      )}
    </>
  );

  return <MonthCalendar getDayDecoration={getDayDecoration} legend={legend} {...props} />;
}
