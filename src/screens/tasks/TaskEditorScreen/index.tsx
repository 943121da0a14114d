import { EditorLoader } from '@/components/EditorLoader';
import { EditorScreen } from '@/components/EditorScreen';
import { EmptyState } from '@/components/EmptyState';
import { StackHeader } from '@/components/Header';
import { Screen } from '@/components/Screen';
import { ScrollContent } from '@/components/ScrollContent';
import { TextField } from '@/components/TextField';
import type { TaskEntry } from '@/lib/domain/tasks/taskList';
import type { StackScreenProps } from '@/navigation/rootStack';
import { useGetTaskEditorDataQuery } from '@/store/tasks';

import { AssigneeField } from './AssigneeField';
import { OccurrenceActions } from './OccurrenceActions';
import { ScheduleFields } from './ScheduleFields';
import { useTaskEditorController, type TaskEditorInput } from './useTaskEditorController';

interface TaskFormProps extends Omit<TaskEditorInput, 'task'> {
  title: string;
  /** Null for a new task. */
  entry: TaskEntry | null;
}

function TaskForm({ title, entry, people, prefill }: TaskFormProps) {
  const task = entry?.task ?? null;
  const { editor, deletion } = useTaskEditorController({ task, people, prefill });
  const { form } = editor;
  return (
    <EditorScreen title={title} editor={editor} saveLabel="Save task" deletion={deletion}>
      {entry && (
        <OccurrenceActions
          entry={entry}
          hasUnsavedEdits={form.formState.isDirty}
          onApplied={() => editor.finishEditing()}
        />
      )}
      <TextField
        control={form.control}
        name="title"
        label="Title"
        placeholder="What needs doing?"
        autoFocus={!task && !prefill?.title}
        enterKeyHint="done"
      />
      <AssigneeField control={form.control} people={people} />
      <ScheduleFields control={form.control} />
      <TextField
        control={form.control}
        name="notes"
        label="Notes"
        placeholder="Optional"
        multiline
      />
    </EditorScreen>
  );
}

function DeletedTaskScreen({ onClose }: { onClose: () => void }) {
  return (
    <Screen header={<StackHeader isModal title="" />}>
      <ScrollContent>
        <EmptyState
          icon="trash-outline"
          title="This task was deleted"
          message="It’s no longer on your list, and it won’t remind you again."
          action={{ label: 'Go back', onPress: onClose }}
        />
      </ScrollContent>
    </Screen>
  );
}

export function TaskEditorScreen({ route, navigation }: StackScreenProps<'TaskEditor'>) {
  const { taskId = null, prefill } = route.params ?? {};
  const title = taskId ? 'Edit task' : 'New task';
  const editorQuery = useGetTaskEditorDataQuery(taskId);
  return (
    <EditorLoader title={title} query={editorQuery}>
      {({ entry, people }) =>
        taskId && !entry ? (
          <DeletedTaskScreen onClose={() => navigation.goBack()} />
        ) : (
          <TaskForm title={title} entry={entry} people={people} prefill={prefill} />
        )
      }
    </EditorLoader>
  );
}
