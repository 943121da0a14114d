import { EditorLoader } from '@/components/EditorLoader';
import { EditorScreen } from '@/components/EditorScreen';
import { EmptyState } from '@/components/EmptyState';
import { StackHeader } from '@/components/Header';
import { Screen } from '@/components/Screen';
import { ScrollContent } from '@/components/ScrollContent';
import { TextField } from '@/components/TextField';
import type { StackScreenProps } from '@/navigation/rootStack';
import { useGetTaskEditorDataQuery } from '@/store/tasks';

import { AssigneeField } from './AssigneeField';
import { OccurrenceActions } from './OccurrenceActions';
import { ScheduleFields } from './ScheduleFields';
import { useTaskEditorController, type TaskEditorInput } from './useTaskEditorController';

function TaskForm({ title, ...input }: TaskEditorInput & { title: string }) {
  const { task, people, prefill } = input;
  const { editor, deletion } = useTaskEditorController(input);
  const { form } = editor;
  return (
    <EditorScreen title={title} editor={editor} saveLabel="Save task" deletion={deletion}>
      {task && (
        <OccurrenceActions
          task={task}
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
      {({ task, people }) =>
        taskId && !task ? (
          <DeletedTaskScreen onClose={() => navigation.goBack()} />
        ) : (
          <TaskForm title={title} task={task} people={people} prefill={prefill} />
        )
      }
    </EditorLoader>
  );
}
