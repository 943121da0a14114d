import {
  getCoparent,
  saveCoparent,
  setCoparentingEnabled,
} from '@/lib/database/repositories/coparent';
import type { CoparentProfile } from '@/lib/domain/coparenting/coparent';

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
      queryFn: createQueryFn(({ database }, isEnabled: boolean) =>
        setCoparentingEnabled(database, isEnabled),
      ),
      invalidatesTags: ['Coparent'],
    }),
  }),
});

export const { useGetCoparentQuery, useSaveCoparentMutation, useSetCoparentingEnabledMutation } =
  coparentApi;
