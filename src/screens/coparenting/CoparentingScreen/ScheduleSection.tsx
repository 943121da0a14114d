import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';

import { ListCard } from '@/components/Card';
import { EmptyState } from '@/components/EmptyState';
import { IconTile } from '@/components/IconTile';
import { ListRow } from '@/components/ListRow';
import { QueryView } from '@/components/QueryView';
import { ScrollContent } from '@/components/ScrollContent';
import { useToday } from '@/hooks/useClock';
import { useDateFormatter } from '@/hooks/useSettings';
import type { Coparent } from '@/lib/domain/coparenting/coparent';
import { PATTERN_LABELS, toPatternDraft } from '@/lib/domain/coparenting/patterns';
import { findPattern, type ParentingPattern } from '@/lib/domain/coparenting/schedule';
import type { NightSwap } from '@/lib/domain/coparenting/swaps';
import { getMonth, type IsoDate } from '@/lib/domain/dates';
import { palette } from '@/lib/theme/appearances';
import { useGetMonthScheduleQuery, useGetParentingStatusQuery } from '@/store/parentingSchedule';

import { ParentingStatusRow } from '../ParentingStatusRow';
import { ScheduleCalendar } from '../ScheduleCalendar';
import { NightSheet } from './NightSheet';

/** Names the pattern in effect, and the next one if a change is scheduled. */
function usePatternSummary(patterns: ParentingPattern[]): string {
  const today = useToday();
  const { formatDate } = useDateFormatter();
  const getName = (pattern: ParentingPattern) => PATTERN_LABELS[toPatternDraft(pattern).kind].name;
  const currentPattern = findPattern(patterns, today);
  const nextPattern = patterns.find(({ startDate }) => startDate > today);
  return [
    currentPattern && getName(currentPattern),
    nextPattern && `${getName(nextPattern)} from ${formatDate(nextPattern.startDate, 'short')}`,
  ]
    .filter(Boolean)
    .join(' · ');
}

export function ScheduleSection({ coparent }: { coparent: Coparent }) {
  const navigation = useNavigation();
  const today = useToday();
  const [requestedMonth, setRequestedMonth] = useState(getMonth(today));
  const [selectedDate, setSelectedDate] = useState<IsoDate | null>(null);
  const scheduleQuery = useGetMonthScheduleQuery(requestedMonth);
  const { data: status } = useGetParentingStatusQuery(today);
  const patternSummary = usePatternSummary(scheduleQuery.data?.schedule.patterns ?? []);

  function openPatternEditor() {
    setSelectedDate(null);
    navigation.navigate('PatternEditor', { coparent });
  }

  function openSwapEditor(initialSwap: NightSwap, minimumDate: IsoDate) {
    setSelectedDate(null);
    navigation.navigate('SwapEditor', { coparent, initialSwap, minimumDate });
  }

  return (
    <QueryView query={scheduleQuery} skeleton={[64, 400, 126]}>
      {({ month, schedule }) => {
        const startDate = schedule.patterns[0]?.startDate;
        if (!startDate) {
          return (
            <ScrollContent>
              <EmptyState
                icon="calendar-outline"
                title="No schedule yet"
                message="Pick a pattern to see which nights the kids are with you."
                action={{ label: 'Add a schedule', onPress: openPatternEditor }}
              />
            </ScrollContent>
          );
        }
        const fromDate = startDate > today ? startDate : today;
        const assignment = status?.type === 'home' ? 'away' : 'home';
        return (
          <ScrollContent>
            <ParentingStatusRow coparentName={coparent.name} />
            <ScheduleCalendar
              schedule={schedule}
              coparentName={coparent.name}
              month={month}
              onChangeMonth={setRequestedMonth}
              onPressDay={setSelectedDate}
            />
            <ListCard>
              <ListRow
                title="Swap nights"
                subtitle="For a holiday, a trip or a favor"
                leading={<IconTile icon="swap-horizontal" color={palette.amber} />}
                hasChevron
                onPress={() =>
                  openSwapEditor({ fromDate, toDate: fromDate, assignment }, startDate)
                }
              />
              <ListRow
                title="Change pattern"
                subtitle={patternSummary}
                leading={<IconTile icon="repeat" color={palette.indigo} />}
                hasChevron
                onPress={openPatternEditor}
              />
            </ListCard>
            {selectedDate && (
              <NightSheet
                date={selectedDate}
                schedule={schedule}
                coparentName={coparent.name}
                onSwapRange={(swap) => openSwapEditor(swap, startDate)}
                onChangePattern={openPatternEditor}
                onClose={() => setSelectedDate(null)}
              />
            )}
          </ScrollContent>
        );
      }}
    </QueryView>
  );
}
