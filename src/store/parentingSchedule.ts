import { listAwayDates } from '@/lib/database/repositories/parentingSchedule';
import type { DateRange } from '@/lib/domain/dates';

import { api, createQueryFn } from './api';

const parentingScheduleApi = api.injectEndpoints({
  endpoints: (build) => ({
    listAwayDates: build.query({
      queryFn: createQueryFn(({ database }, range: DateRange) => listAwayDates(database, range)),
      providesTags: ['Coparent', 'ParentingSchedule'],
    }),
  }),
});

export const { useListAwayDatesQuery } = parentingScheduleApi;
