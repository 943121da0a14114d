import { useNavigation } from '@react-navigation/native';

import { ListCard } from '@/components/Card';
import { IconTile } from '@/components/IconTile';
import { ListRow } from '@/components/ListRow';
import { QueryView } from '@/components/QueryView';
import { Section } from '@/components/Section';
import { groupEntries } from '@/lib/domain/tasks/taskList';
import { TaskRow } from '@/screens/tasks/TaskRow';
import { useLocalNow } from '@/screens/tasks/useLocalNow';
import { useTaskRows } from '@/screens/tasks/useTaskRows';
import { useGetTaskListQuery } from '@/store/tasks';

const MAX_ROW_COUNT = 3;

export function TodayTasksSection() {
  const navigation = useNavigation();
  const now = useLocalNow();
  const listQuery = useGetTaskListQuery(now.today);
  const { entries, getRowProps } = useTaskRows(listQuery.data?.entries ?? []);
  const { overdue, today } = groupEntries(entries, now);
  const todayEntries = [...overdue, ...today];
  const hiddenOpenCount = todayEntries.slice(MAX_ROW_COUNT).filter(({ isDone }) => !isDone).length;
  const openTasksTab = () => navigation.navigate('Tabs', { screen: 'Tasks' });

  return (
    <Section
      title="Today’s tasks"
      action={{ label: 'See all', 'aria-label': 'See all tasks', onPress: openTasksTab }}
    >
      <QueryView isInline query={listQuery} skeleton={[127]}>
        {() => (
          <ListCard>
            {todayEntries.slice(0, MAX_ROW_COUNT).map((entry) => (
              <TaskRow key={entry.key} {...getRowProps(entry)} />
            ))}
            {hiddenOpenCount > 0 && (
              <ListRow
                title={`${hiddenOpenCount} more to do`}
                titleColor="textSecondary"
                hasChevron
                onPress={openTasksTab}
              />
            )}
            {todayEntries.length === 0 && (
              <ListRow
                title="Nothing due today"
                subtitle="Add a to-do or a chore"
                leading={<IconTile icon="checkmark-done" />}
                hasChevron
                onPress={() => navigation.navigate('TaskEditor')}
              />
            )}
          </ListCard>
        )}
      </QueryView>
    </Section>
  );
}
