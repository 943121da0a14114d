import { useNavigation } from '@react-navigation/native';

import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { GroupedList } from '@/components/GroupedList';
import { TabHeader } from '@/components/Header';
import { IconButton } from '@/components/IconButton';
import { QueryView } from '@/components/QueryView';
import { Screen } from '@/components/Screen';
import { ScrollContent } from '@/components/ScrollContent';
import type { TaskFilter } from '@/lib/domain/tasks/taskList';

import { ReminderBanner } from '../ReminderBanner';
import { TaskRow } from '../TaskRow';
import { FilterChips } from './FilterChips';
import { styles } from './style';
import { useTasksController } from './useTasksController';

const EMPTY_TEXTS: Record<TaskFilter['type'], { title: string; message: string }> = {
  all: {
    title: 'Nothing on your list',
    message: 'Add a to-do or a repeating chore, and let Nestkeep do the remembering.',
  },
  today: { title: 'Nothing due today', message: 'Enjoy the breathing room.' },
  thisWeek: { title: 'Nothing due this week', message: 'You’re clear through Sunday.' },
  overdue: { title: 'Nothing overdue', message: 'You’re all caught up.' },
  person: { title: 'No tasks yet', message: 'Add one and it will show up here.' },
};

export function TasksScreen() {
  const navigation = useNavigation();
  const { listQuery, groups, getRowProps, filterChips, bannerAccess, openNewTask } =
    useTasksController();
  const filterType = filterChips.filter.type;

  const headerButtons = (
    <>
      <IconButton
        icon="stats-chart-outline"
        label="Chore chart"
        onPress={() => navigation.navigate('ChoreChart')}
      />
      <IconButton
        icon="people-outline"
        label="Household"
        onPress={() => navigation.navigate('Household')}
      />
    </>
  );
  const addButton = { label: 'Task', 'aria-label': 'Add task', onPress: openNewTask };
  const banner = bannerAccess && <ReminderBanner {...bannerAccess} />;
  const finishedTasksLink = (
    <Button
      variant="link"
      icon="checkmark-done"
      label="Finished tasks"
      onPress={() => navigation.navigate('FinishedTasks')}
      style={styles.finishedLink}
    />
  );

  return (
    <Screen
      header={<TabHeader title="Tasks" actions={headerButtons} />}
      floatingButton={listQuery.isError ? undefined : addButton}
    >
      <FilterChips {...filterChips} />
      <QueryView query={listQuery} skeleton={[96, 220, 160]}>
        {({ hasFinishedTasks }) => {
          const footer = filterType === 'all' && hasFinishedTasks ? finishedTasksLink : null;
          return groups.some(({ items }) => items.length > 0) ? (
            <GroupedList
              // Each filter starts at the top of its list.
              key={JSON.stringify(filterChips.filter)}
              groups={groups}
              getItemKey={(entry) => entry.key}
              renderItem={(entry) => <TaskRow {...getRowProps(entry)} />}
              ListHeaderComponent={banner}
              ListFooterComponent={footer}
            />
          ) : (
            <ScrollContent>
              {banner}
              <EmptyState icon="checkmark-circle-outline" {...EMPTY_TEXTS[filterType]}>
                {footer}
              </EmptyState>
            </ScrollContent>
          );
        }}
      </QueryView>
    </Screen>
  );
}
