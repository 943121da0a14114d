import { useAiRequest } from '@/hooks/useAiRequest';
import { useInlineAction } from '@/hooks/useInlineAction';
import { useToast } from '@/hooks/useToast';
import { playConfirmationHaptic } from '@/lib/haptics';
import type { StackScreenProps } from '@/navigation/rootStack';
import { useGenerateRecipeMutation } from '@/store/recipeGeneration';
import { useGetRecipeQuery, useSaveRecipeMutation } from '@/store/recipes';

export function useGeneratedRecipeController({
  navigation,
  route,
}: StackScreenProps<'GeneratedRecipe'>) {
  const { recipe, preferences } = route.params;
  const showToast = useToast();
  // Saving is an upsert on the recipe's id, so any number of taps stores it once.
  const [saveRecipe] = useSaveRecipeMutation();
  const isSaved = Boolean(useGetRecipeQuery(recipe.id).currentData);
  const [generateRecipe] = useGenerateRecipeMutation();
  const request = useAiRequest(generateRecipe, {
    onSuccess: (result) => navigation.setParams(result),
  });

  const saving = useInlineAction(async () => {
    await saveRecipe(recipe).unwrap();
    playConfirmationHaptic();
    showToast({ message: 'Added to your saved recipes' });
  });
  const planning = useInlineAction(async () => {
    await saveRecipe(recipe).unwrap();
    navigation.navigate('PlanRecipe', { recipeId: recipe.id, slot: preferences.mealType });
  });

  return {
    recipe,
    isSaved,
    request,
    save: () => void saving.run(),
    addToPlan: () => void planning.run(),
    generateAnother: () => request.start(preferences),
  };
}
