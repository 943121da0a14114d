import { getChoreChart, type ChoreChartRequest } from '@/lib/database/repositories/choreChart';
import { listPeople } from '@/lib/database/repositories/people';
import {
  catchUpTask,
  completeTask,
  skipOccurrence,
  undoCompletion,
  undoDueDateChange,
  type CompletionReference,
  type DueDateChange,
  type OccurrenceReference,
} from '@/lib/database/repositories/taskOccurrences';
import {
  deleteTask,
  findTaskEntry,
  hasFinishedTasks,
  insertTask,
  listEntriesDoneOn,
  listFinishedEntries,
  listOpenEntries,
  updateTask,
} from '@/lib/database/repositories/tasks';
import { getLocalDate, type IsoDate } from '@/lib/domain/dates';
import type { TaskDraft } from '@/lib/domain/tasks/task';
import type { TaskEntry } from '@/lib/domain/tasks/taskList';

import { api, createQueryFn } from './api';

const FINISHED_PAGE_SIZE = 50;
// The parenting schedule decides which occurrence of a child's chore is current.
const OCCURRENCE_TAGS = ['Task', 'Person', 'Coparent', 'ParentingSchedule'] as const;

const tasksApi = api.injectEndpoints({
  endpoints: (build) => ({
    /** The people, and the open tasks followed by what was done on `today`. */
    getTaskList: build.query({
      queryFn: createQueryFn(async ({ database }, today: IsoDate) => ({
        people: await listPeople(database),
        entries: [
          ...(await listOpenEntries(database, today)),
          ...(await listEntriesDoneOn(database, today)),
        ],
        hasFinishedTasks: await hasFinishedTasks(database),
      })),
      providesTags: OCCURRENCE_TAGS,
    }),
    listFinishedEntries: build.infiniteQuery<TaskEntry[], void, number>({
      infiniteQueryOptions: {
        initialPageParam: 0,
        getNextPageParam: (lastPage, _pages, offset) =>
          lastPage.length === FINISHED_PAGE_SIZE ? offset + FINISHED_PAGE_SIZE : undefined,
      },
      queryFn: createQueryFn(({ database }, { pageParam }: { pageParam: number }) =>
        listFinishedEntries(database, { offset: pageParam, limit: FINISHED_PAGE_SIZE }),
      ),
      providesTags: ['Task', 'Person'],
    }),
    /** `entry` is null for a new task and for one that was deleted. */
    getTaskEditorData: build.query({
      queryFn: createQueryFn(async ({ database, clock }, taskId: string | null) => ({
        people: await listPeople(database),
        entry:
          taskId === null
            ? null
            : await findTaskEntry(database, taskId, getLocalDate(clock.getNow())),
      })),
      providesTags: OCCURRENCE_TAGS,
    }),
    getChoreChart: build.query({
      queryFn: createQueryFn(({ database }, request: ChoreChartRequest) =>
        getChoreChart(database, request),
      ),
      providesTags: OCCURRENCE_TAGS,
    }),
    addTask: build.mutation({
      queryFn: createQueryFn(({ database, createId, clock }, draft: TaskDraft) =>
        insertTask(database, { ...draft, id: createId(), createdAt: clock.getNow().toISOString() }),
      ),
      invalidatesTags: ['Task'],
    }),
    updateTask: build.mutation({
      queryFn: createQueryFn(({ database, clock }, edit: { taskId: string; draft: TaskDraft }) =>
        updateTask(database, { ...edit, today: getLocalDate(clock.getNow()) }),
      ),
      invalidatesTags: ['Task'],
    }),
    deleteTask: build.mutation({
      queryFn: createQueryFn(({ database }, taskId: string) => deleteTask(database, taskId)),
      invalidatesTags: ['Task'],
    }),
    completeTask: build.mutation({
      queryFn: createQueryFn(({ database, createId, clock }, occurrence: OccurrenceReference) =>
        completeTask(database, {
          ...occurrence,
          today: getLocalDate(clock.getNow()),
          completionId: createId(),
          completedAt: clock.getNow().toISOString(),
        }),
      ),
      invalidatesTags: ['Task'],
    }),
    undoCompletion: build.mutation({
      queryFn: createQueryFn(({ database }, completion: CompletionReference) =>
        undoCompletion(database, completion),
      ),
      invalidatesTags: ['Task'],
    }),
    skipOccurrence: build.mutation({
      queryFn: createQueryFn(({ database, clock }, occurrence: OccurrenceReference) =>
        skipOccurrence(database, { ...occurrence, today: getLocalDate(clock.getNow()) }),
      ),
      invalidatesTags: ['Task'],
    }),
    catchUpTask: build.mutation({
      queryFn: createQueryFn(({ database, clock }, occurrence: OccurrenceReference) =>
        catchUpTask(database, { ...occurrence, today: getLocalDate(clock.getNow()) }),
      ),
      invalidatesTags: ['Task'],
    }),
    undoDueDateChange: build.mutation({
      queryFn: createQueryFn(({ database }, change: DueDateChange) =>
        undoDueDateChange(database, change),
      ),
      invalidatesTags: ['Task'],
    }),
  }),
});

export const {
  useGetTaskListQuery,
  useListFinishedEntriesInfiniteQuery,
  useGetTaskEditorDataQuery,
  useGetChoreChartQuery,
  useAddTaskMutation,
  useUpdateTaskMutation,
  useDeleteTaskMutation,
  useCompleteTaskMutation,
  useUndoCompletionMutation,
  useSkipOccurrenceMutation,
  useCatchUpTaskMutation,
  useUndoDueDateChangeMutation,
} = tasksApi;
