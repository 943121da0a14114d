import { EditorLoader } from '@/components/EditorLoader';
import { EditorScreen } from '@/components/EditorScreen';
import { TextField } from '@/components/TextField';
import type { Person } from '@/lib/domain/people';
import type { StackScreenProps } from '@/navigation/rootStack';
import { useListPeopleQuery } from '@/store/people';

import { useChildEditorController } from './useChildEditorController';

interface ChildFormProps {
  title: string;
  child: Person | undefined;
  people: Person[];
}

function ChildForm({ title, child, people }: ChildFormProps) {
  const { editor, deletion } = useChildEditorController(child, people);
  return (
    <EditorScreen title={title} editor={editor} saveLabel="Save" deletion={deletion}>
      <TextField
        control={editor.form.control}
        name="name"
        label="Name"
        hint="A first name or nickname is enough. It stays on this phone."
        autoFocus
        autoCapitalize="words"
        autoCorrect={false}
        enterKeyHint="done"
        onSubmitEditing={editor.submit}
      />
    </EditorScreen>
  );
}

export function ChildEditorScreen({ route }: StackScreenProps<'ChildEditor'>) {
  const child = route.params?.child;
  const title = child ? 'Edit child' : 'New child';
  const peopleQuery = useListPeopleQuery();
  return (
    <EditorLoader title={title} query={peopleQuery}>
      {(people) => <ChildForm title={title} child={child} people={people} />}
    </EditorLoader>
  );
}
