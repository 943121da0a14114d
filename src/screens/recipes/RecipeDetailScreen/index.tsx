import { useState } from 'react';

import { Button } from '@/components/Button';
import { ConfirmSheet } from '@/components/ConfirmSheet';
import { EmptyState } from '@/components/EmptyState';
import { StackHeader } from '@/components/Header';
import { IconButton } from '@/components/IconButton';
import { QueryView } from '@/components/QueryView';
import { Screen } from '@/components/Screen';
import { ScrollContent } from '@/components/ScrollContent';
import { playConfirmationHaptic } from '@/lib/haptics';
import type { StackScreenProps } from '@/navigation/rootStack';
import { useDeleteRecipeMutation, useGetRecipeQuery } from '@/store/recipes';

import { RECIPE_SKELETON, RecipeView } from '../components/RecipeView';

export function RecipeDetailScreen({ navigation, route }: StackScreenProps<'RecipeDetail'>) {
  const { recipeId } = route.params;
  const [isConfirmingDeletion, setIsConfirmingDeletion] = useState(false);
  const [deleteRecipe, { isSuccess: isDeleted }] = useDeleteRecipeMutation();
  // A skipped query keeps its data, so the recipe stays visible while the screen animates out.
  const recipeQuery = useGetRecipeQuery(recipeId, { skip: isDeleted });
  const recipe = recipeQuery.data;

  async function deleteAndLeave() {
    await deleteRecipe(recipeId).unwrap();
    setIsConfirmingDeletion(false);
    playConfirmationHaptic();
    navigation.goBack();
  }

  const actions = recipe && (
    <>
      <IconButton
        icon="trash-outline"
        color="danger"
        label="Delete recipe"
        onPress={() => setIsConfirmingDeletion(true)}
      />
      <IconButton
        icon="create-outline"
        label="Edit recipe"
        onPress={() => navigation.navigate('RecipeEditor', { recipe })}
      />
    </>
  );

  return (
    <Screen
      header={<StackHeader title="" actions={actions} />}
      footer={
        recipe && (
          <Button
            icon="calendar-outline"
            label="Add to plan"
            onPress={() => navigation.navigate('PlanRecipe', { recipeId })}
          />
        )
      }
    >
      <QueryView query={recipeQuery} skeleton={RECIPE_SKELETON}>
        {(loadedRecipe) =>
          loadedRecipe ? (
            <RecipeView recipe={loadedRecipe} />
          ) : (
            <ScrollContent>
              <EmptyState
                icon="restaurant-outline"
                title="This recipe was deleted"
                message="Meals you planned with it keep its name."
                action={{ label: 'Go back', onPress: () => navigation.goBack() }}
              />
            </ScrollContent>
          )
        }
      </QueryView>
      {isConfirmingDeletion && (
        <ConfirmSheet
          title="Delete this recipe?"
          message="Meals you planned with it keep its name, but not its ingredients."
          choices={[{ label: 'Delete', variant: 'danger', onChoose: deleteAndLeave }]}
          onCancel={() => setIsConfirmingDeletion(false)}
        />
      )}
    </Screen>
  );
}
