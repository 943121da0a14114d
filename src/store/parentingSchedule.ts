import {
  deleteSchedule,
  getParentingSchedule,
  listAwayDates,
  listPatterns,
  savePattern,
  swapNights,
} from '@/lib/database/repositories/parentingSchedule';
import { recordAllElapsedAwayOccurrences } from '@/lib/database/repositories/uncompletedOccurrences';
import { runInTransaction } from '@/lib/database/transaction';
import { getParentingStatus, getStatusRange } from '@/lib/domain/coparenting/parentingStatus';
import type { ParentingPattern } from '@/lib/domain/coparenting/schedule';
import type { NightSwap } from '@/lib/domain/coparenting/swaps';
import {
  getLocalDate,
  getMonthRange,
  type DateRange,
  type IsoDate,
  type IsoMonth,
} from '@/lib/domain/dates';

import { api, createQueryFn } from './api';

const parentingScheduleApi = api.injectEndpoints({
  endpoints: (build) => ({
    listAwayDates: build.query({
      queryFn: createQueryFn(({ database }, range: DateRange) => listAwayDates(database, range)),
      providesTags: ['Coparent', 'ParentingSchedule'],
    }),
    listPatterns: build.query({
      queryFn: createQueryFn(({ database }) => listPatterns(database)),
      providesTags: ['ParentingSchedule'],
    }),
    getMonthSchedule: build.query({
      queryFn: createQueryFn(async ({ database }, month: IsoMonth) => ({
        month,
        schedule: await getParentingSchedule(database, getMonthRange(month)),
      })),
      providesTags: ['ParentingSchedule'],
    }),
    getParentingStatus: build.query({
      queryFn: createQueryFn(async ({ database }, today: IsoDate) =>
        getParentingStatus(await getParentingSchedule(database, getStatusRange(today)), today),
      ),
      providesTags: ['ParentingSchedule'],
    }),
    savePattern: build.mutation({
      queryFn: createQueryFn(({ database }, pattern: ParentingPattern) =>
        savePattern(database, pattern),
      ),
      invalidatesTags: ['ParentingSchedule'],
    }),
    swapNights: build.mutation({
      queryFn: createQueryFn(({ database }, swap: NightSwap) => swapNights(database, swap)),
      invalidatesTags: ['ParentingSchedule'],
    }),
    deleteSchedule: build.mutation({
      queryFn: createQueryFn(({ database, clock }) =>
        runInTransaction(database, async (transaction) => {
          await recordAllElapsedAwayOccurrences(transaction, getLocalDate(clock.getNow()));
          await deleteSchedule(transaction);
        }),
      ),
      invalidatesTags: ['ParentingSchedule', 'Task'],
    }),
  }),
});

export const {
  useListAwayDatesQuery,
  useListPatternsQuery,
  useGetMonthScheduleQuery,
  useGetParentingStatusQuery,
  useSavePatternMutation,
  useSwapNightsMutation,
  useDeleteScheduleMutation,
} = parentingScheduleApi;
