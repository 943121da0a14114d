import { useNavigation } from '@react-navigation/native';
import { useController } from 'react-hook-form';

import { ListCard } from '@/components/Card';
import { EditorLoader } from '@/components/EditorLoader';
import { EditorScreen } from '@/components/EditorScreen';
import { RecipeRow } from '@/components/RecipeRow';
import { useToday } from '@/hooks/useClock';
import { useDateFormatter } from '@/hooks/useSettings';
import { useToast } from '@/hooks/useToast';
import type { IsoDate } from '@/lib/domain/dates';
import type { MealSlot } from '@/lib/domain/mealSlots';
import type { Recipe } from '@/lib/domain/recipes/recipe';
import type { StackScreenProps } from '@/navigation/rootStack';
import { usePrepareRecipePlanQuery } from '@/store/meals';

import { ReplaceMealSheet } from '../components/ReplaceMealSheet';
import { ServingsStepper } from '../components/ServingsStepper';
import { SlotPicker } from '../components/SlotPicker';
import { useMealForm } from '../useMealForm';
import { DayPicker } from './DayPicker';

const TITLE = 'Plan this recipe';

interface PlanFormProps {
  recipe: Recipe;
  date: IsoDate;
  slot: MealSlot;
}

function PlanForm({ recipe, date, slot }: PlanFormProps) {
  const navigation = useNavigation();
  const showToast = useToast();
  const { formatDate } = useDateFormatter();
  const { id: recipeId, servings } = recipe;
  const { editor, replacementPrompt } = useMealForm({
    defaultValues: { kind: 'recipe', text: '', date, slot, recipeId, servings },
    onSaved(draft) {
      navigation.goBack();
      showToast({ message: `Planned for ${draft.slot} on ${formatDate(draft.date, 'long')}` });
    },
  });
  const { control } = editor.form;
  const slotField = useController({ control, name: 'slot' }).field;
  const dateField = useController({ control, name: 'date' }).field;

  return (
    <EditorScreen title={TITLE} editor={editor} saveLabel="Add to plan">
      <ListCard>
        <RecipeRow recipe={recipe} />
        <ServingsStepper control={control} />
      </ListCard>
      <SlotPicker value={slotField.value} onChange={slotField.onChange} />
      <DayPicker slot={slotField.value} value={dateField.value} onChange={dateField.onChange} />
      {replacementPrompt && <ReplaceMealSheet {...replacementPrompt} />}
    </EditorScreen>
  );
}

export function PlanRecipeScreen({ route }: StackScreenProps<'PlanRecipe'>) {
  const { recipeId, slot = 'dinner' } = route.params;
  const planQuery = usePrepareRecipePlanQuery({ recipeId, slot, today: useToday() });
  return (
    <EditorLoader title={TITLE} query={planQuery}>
      {({ recipe, date }) => <PlanForm recipe={recipe} date={date} slot={slot} />}
    </EditorLoader>
  );
}
