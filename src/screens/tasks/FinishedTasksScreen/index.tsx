import { EmptyState } from '@/components/EmptyState';
import { GroupedList, type ListGroup } from '@/components/GroupedList';
import { StackHeader } from '@/components/Header';
import { QueryView } from '@/components/QueryView';
import { Screen } from '@/components/Screen';
import { ScrollContent } from '@/components/ScrollContent';
import { useDateFormatter } from '@/hooks/useSettings';
import { groupByFinishedMonth, type TaskEntry } from '@/lib/domain/tasks/taskList';
import { useListFinishedEntriesInfiniteQuery } from '@/store/tasks';

import { TaskRow } from '../TaskRow';
import { useTaskRows } from '../useTaskRows';

export function FinishedTasksScreen() {
  const { formatDate } = useDateFormatter();
  const finishedQuery = useListFinishedEntriesInfiniteQuery();
  const { entries, getRowProps } = useTaskRows(finishedQuery.data?.pages.flat() ?? []);
  const groups = [...groupByFinishedMonth(entries)].map(([month, items]): ListGroup<TaskEntry> => ({
    key: month,
    header: { title: formatDate(month, 'monthWithYear') },
    items,
  }));

  return (
    <Screen header={<StackHeader title="Finished tasks" />}>
      <QueryView query={finishedQuery} skeleton={[280, 220]}>
        {() =>
          groups.length > 0 ? (
            <GroupedList
              groups={groups}
              getItemKey={(entry) => entry.key}
              renderItem={(entry) => <TaskRow showsToday {...getRowProps(entry)} />}
              onEndReached={() => finishedQuery.hasNextPage && void finishedQuery.fetchNextPage()}
            />
          ) : (
            <ScrollContent>
              <EmptyState
                icon="checkmark-done-outline"
                title="Nothing finished yet"
                message="One-time tasks land here once you check them off."
              />
            </ScrollContent>
          )
        }
      </QueryView>
    </Screen>
  );
}
