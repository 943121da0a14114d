import { zodResolver } from '@hookform/resolvers/zod';
import { useNavigation } from '@react-navigation/native';
import { useForm } from 'react-hook-form';
import { Keyboard } from 'react-native';

import { useAiRequest } from '@/hooks/useAiRequest';
import { useInlineAction } from '@/hooks/useInlineAction';
import {
  COMMON_DIETS,
  preferenceFormSchema,
  toSelection,
  type RecipePreferences,
} from '@/lib/domain/recipes/preferences';
import { useGenerateRecipeMutation } from '@/store/recipeGeneration';
import { useSaveRecipePreferencesMutation } from '@/store/recipePreferences';

export function useRecipeGeneratorController(savedPreferences: RecipePreferences) {
  const navigation = useNavigation();
  const [savePreferences] = useSaveRecipePreferencesMutation();
  const form = useForm({
    resolver: zodResolver(preferenceFormSchema),
    defaultValues: {
      ...savedPreferences,
      diets: toSelection(savedPreferences.diets, COMMON_DIETS),
    },
  });
  const [generateRecipe] = useGenerateRecipeMutation();
  const request = useAiRequest(generateRecipe, {
    onSuccess: (result) => navigation.navigate('GeneratedRecipe', result),
  });

  const generating = useInlineAction(() =>
    form.handleSubmit(async (preferences) => {
      Keyboard.dismiss();
      await savePreferences(preferences).unwrap();
      request.start(preferences);
    })(),
  );

  return { control: form.control, request, generate: () => void generating.run() };
}
