import { Controller } from 'react-hook-form';

import { DateField } from '@/components/DateField';
import { EditorLoader } from '@/components/EditorLoader';
import { EditorScreen } from '@/components/EditorScreen';
import { FieldMessage } from '@/components/Field';
import { Column } from '@/components/Layout';
import { SegmentedControl } from '@/components/SegmentedControl';
import type { StackScreenProps } from '@/navigation/rootStack';
import { useListMealsQuery } from '@/store/meals';

import { ReplaceMealSheet } from '../components/ReplaceMealSheet';
import { SlotPicker } from '../components/SlotPicker';
import { QuickLogFields } from './QuickLogFields';
import { RecipeFields } from './RecipeFields';
import { useMealEditorController, type MealEditorInput } from './useMealEditorController';

const KIND_OPTIONS = [
  { value: 'text', label: 'Quick log' },
  { value: 'recipe', label: 'Saved recipe' },
] as const;

function MealForm(input: MealEditorInput) {
  const { editor, isNew, kind, changeKind, deletion, conflictingMeal, replacementPrompt } =
    useMealEditorController(input);
  const { control } = editor.form;
  return (
    <EditorScreen
      title={isNew ? 'New meal' : 'Edit meal'}
      editor={editor}
      saveLabel="Save meal"
      deletion={deletion}
    >
      <Column gap="sm">
        <Controller
          control={control}
          name="slot"
          render={({ field }) => <SlotPicker value={field.value} onChange={field.onChange} />}
        />
        <FieldMessage hint={conflictingMeal && `Already planned: ${conflictingMeal.title}`} />
      </Column>
      <SegmentedControl options={KIND_OPTIONS} value={kind} onChange={changeKind} />
      {kind === 'text' ? (
        <QuickLogFields control={control} autoFocus={isNew} onSubmit={editor.submit} />
      ) : (
        <RecipeFields control={control} />
      )}
      <Controller
        control={control}
        name="date"
        render={({ field }) => (
          <DateField
            label="Day"
            shortcutOffsets={[0, 1]}
            value={field.value}
            onChange={field.onChange}
          />
        )}
      />
      {replacementPrompt && <ReplaceMealSheet {...replacementPrompt} />}
    </EditorScreen>
  );
}

export function MealEditorScreen({ route }: StackScreenProps<'MealEditor'>) {
  const { date, slot } = route.params;
  const mealsQuery = useListMealsQuery({ fromDate: date, toDate: date });
  return (
    <EditorLoader title="Meal" query={mealsQuery}>
      {({ meals }) => <MealForm date={date} slot={slot} dayMeals={meals} />}
    </EditorLoader>
  );
}
