import { useState } from 'react';

import { QueryView } from '@/components/QueryView';
import type { ParentingSchedule } from '@/lib/domain/coparenting/schedule';
import type { IsoMonth } from '@/lib/domain/dates';
import { useGetMonthScheduleQuery } from '@/store/parentingSchedule';

import { ScheduleCalendar } from '../ScheduleCalendar';

interface SchedulePreviewProps {
  coparentName: string;
  initialMonth: IsoMonth;
  applyDraft: (savedSchedule: ParentingSchedule, month: IsoMonth) => ParentingSchedule;
}

/** The calendar as it will be once an editor's draft is saved. */
export function SchedulePreview({ coparentName, initialMonth, applyDraft }: SchedulePreviewProps) {
  const [requestedMonth, setRequestedMonth] = useState(initialMonth);
  const scheduleQuery = useGetMonthScheduleQuery(requestedMonth);
  return (
    <QueryView isInline query={scheduleQuery} skeleton={[350]}>
      {({ month, schedule }) => (
        <ScheduleCalendar
          schedule={applyDraft(schedule, month)}
          coparentName={coparentName}
          month={month}
          onChangeMonth={setRequestedMonth}
        />
      )}
    </QueryView>
  );
}
