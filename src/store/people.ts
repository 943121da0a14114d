import {
  countAssignedTasks,
  deleteChild,
  insertChild,
  listPeople,
  renamePerson,
  type ChildDeletion,
} from '@/lib/database/repositories/people';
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
      queryFn: createQueryFn(({ database }, deletion: ChildDeletion) =>
        deleteChild(database, deletion),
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
