import {
  getCoparent,
  saveCoparent,
  setCoparentingEnabled,
} from '@/lib/database/repositories/coparent';
import { recordAllElapsedAwayOccurrences } from '@/lib/database/repositories/uncompletedOccurrences';
import { runInTransaction } from '@/lib/database/transaction';
import type { CoparentProfile } from '@/lib/domain/coparenting/coparent';
import { getLocalDate } from '@/lib/domain/dates';

import { api, createQueryFn } from './api';

const coparentApi = api.injectEndpoints({
  endpoints: (build) => ({
    getCoparent: build.query({
      queryFn: createQueryFn(({ database }) => getCoparent(database)),
      providesTags: ['Coparent', 'ParentingSchedule'],
    }),
    saveCoparent: build.mutation({
      queryFn: createQueryFn(({ database }, profile: CoparentProfile) =>
        saveCoparent(database, profile),
      ),
      invalidatesTags: ['Coparent'],
    }),
    setCoparentingEnabled: build.mutation({
      queryFn: createQueryFn(({ database, clock }, isEnabled: boolean) =>
        runInTransaction(database, async (transaction) => {
          await recordAllElapsedAwayOccurrences(transaction, getLocalDate(clock.getNow()));
          await setCoparentingEnabled(transaction, isEnabled);
        }),
      ),
      invalidatesTags: ['Coparent', 'Task'],
    }),
  }),
});

export const { useGetCoparentQuery, useSaveCoparentMutation, useSetCoparentingEnabledMutation } =
  coparentApi;
