import { MODAL_OPTIONS, RootStack } from '@/navigation/rootStack';

import { ChoreChartScreen } from './ChoreChartScreen';
import { FinishedTasksScreen } from './FinishedTasksScreen';
import { TaskEditorScreen } from './TaskEditorScreen';
import type { TaskPrefill } from './TaskEditorScreen/useTaskEditorController';

export type TaskRoutes = {
  TaskEditor: { taskId?: string; prefill?: TaskPrefill } | undefined;
  ChoreChart: undefined;
  FinishedTasks: undefined;
};

export const taskScreens = (
  <>
    <RootStack.Screen name="TaskEditor" component={TaskEditorScreen} options={MODAL_OPTIONS} />
    <RootStack.Screen name="ChoreChart" component={ChoreChartScreen} />
    <RootStack.Screen name="FinishedTasks" component={FinishedTasksScreen} />
  </>
);
