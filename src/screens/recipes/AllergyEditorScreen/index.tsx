import { Banner } from '@/components/Banner';
import { EditorLoader } from '@/components/EditorLoader';
import { EditorScreen } from '@/components/EditorScreen';
import { useEditor } from '@/hooks/useEditor';
import { allergyFormSchema, COMMON_ALLERGIES, toSelection } from '@/lib/domain/recipes/preferences';
import { useListAllergiesQuery, useSaveAllergiesMutation } from '@/store/recipePreferences';

import { SelectionField } from '../components/SelectionField';

const TITLE = 'Allergies';

function AllergyForm({ savedAllergies }: { savedAllergies: string[] }) {
  const [saveAllergies] = useSaveAllergiesMutation();
  const editor = useEditor({
    schema: allergyFormSchema,
    defaultValues: { allergies: toSelection(savedAllergies, COMMON_ALLERGIES) },
    save: ({ allergies }) => saveAllergies(allergies).unwrap(),
  });

  return (
    <EditorScreen title={TITLE} editor={editor} saveLabel="Save">
      <SelectionField
        control={editor.form.control}
        name="allergies"
        label="What does your family avoid?"
        options={COMMON_ALLERGIES}
        otherLabel="Other allergies"
        otherPlaceholder="For example, kiwi"
        hint="Separate them with commas."
      />
      <Banner
        tone="info"
        title="Always check the labels"
        message="Nestkeep flags ingredients that often contain these, like pesto for dairy. It goes by names alone, so it can miss things."
      />
    </EditorScreen>
  );
}

export function AllergyEditorScreen() {
  const allergiesQuery = useListAllergiesQuery();
  return (
    <EditorLoader title={TITLE} query={allergiesQuery}>
      {(allergies) => <AllergyForm savedAllergies={allergies} />}
    </EditorLoader>
  );
}
