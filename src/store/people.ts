import {
  countAssignedTasks,
  deleteChild,
  insertChild,
  listPeople,
  renamePerson,
  type ChildDeletion,
} from '@/lib/database/repositories/people';
import { recordAllElapsedAwayOccurrences } from '@/lib/database/repositories/uncompletedOccurrences';
import { runInTransaction } from '@/lib/database/transaction';
import { getLocalDate } from '@/lib/domain/dates';
import type { Person } from '@/lib/domain/people';

import { api, createQueryFn } from './api';

const peopleApi = api.injectEndpoints({
  endpoints: (build) => ({
    listPeople: build.query({
      queryFn: createQueryFn(({ database }) => listPeople(database)),
      providesTags: ['Person'],
    }),
    countAssignedTasks: build.query({
      queryFn: createQueryFn(({ database }, personId: string) =>
        countAssignedTasks(database, personId),
      ),
      providesTags: ['Task'],
    }),
    addChild: build.mutation({
      queryFn: createQueryFn(({ database, createId }, name: string) =>
        insertChild(database, { id: createId(), name }),
      ),
      invalidatesTags: ['Person'],
    }),
    renamePerson: build.mutation({
      queryFn: createQueryFn(({ database }, person: Pick<Person, 'id' | 'name'>) =>
        renamePerson(database, person),
      ),
      invalidatesTags: ['Person'],
    }),
    deleteChild: build.mutation({
      queryFn: createQueryFn(({ database, clock }, deletion: ChildDeletion) =>
        runInTransaction(database, async (transaction) => {
          // Away days excuse only a child's chores, so they are recorded before any reassignment.
          await recordAllElapsedAwayOccurrences(transaction, getLocalDate(clock.getNow()));
          await deleteChild(transaction, deletion);
        }),
      ),
      invalidatesTags: ['Person', 'Task', 'SharedCost'],
    }),
  }),
});

export const {
  useListPeopleQuery,
  useCountAssignedTasksQuery,
  useAddChildMutation,
  useRenamePersonMutation,
  useDeleteChildMutation,
} = peopleApi;
