import { useState } from 'react';

import { QueryView } from '@/components/QueryView';
import { applySwap, type NightSwap } from '@/lib/domain/coparenting/swaps';
import { getMonth } from '@/lib/domain/dates';
import { useGetMonthScheduleQuery } from '@/store/parentingSchedule';

import { ScheduleCalendar } from '../ScheduleCalendar';

/** Opens on the month of the swap's first night. */
export function SwapPreview({ swap, coparentName }: { swap: NightSwap; coparentName: string }) {
  const [requestedMonth, setRequestedMonth] = useState(getMonth(swap.fromDate));
  const scheduleQuery = useGetMonthScheduleQuery(requestedMonth);
  return (
    <QueryView isInline query={scheduleQuery} skeleton={[350]}>
      {({ month, schedule }) => (
        <ScheduleCalendar
          schedule={applySwap(schedule, swap, month)}
          coparentName={coparentName}
          month={month}
          onChangeMonth={setRequestedMonth}
        />
      )}
    </QueryView>
  );
}
