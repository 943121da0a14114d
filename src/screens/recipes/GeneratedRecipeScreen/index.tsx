import { AiConsentSheet } from '@/components/AiConsentSheet';
import { Button } from '@/components/Button';
import { StackHeader } from '@/components/Header';
import { Row } from '@/components/Layout';
import { Screen } from '@/components/Screen';
import type { StackScreenProps } from '@/navigation/rootStack';

import { GenerationStatus } from '../components/GenerationStatus';
import { RecipeView } from '../components/RecipeView';
import { styles } from './style';
import { useGeneratedRecipeController } from './useGeneratedRecipeController';

export function GeneratedRecipeScreen(props: StackScreenProps<'GeneratedRecipe'>) {
  const { recipe, isSaved, request, save, addToPlan, generateAnother } =
    useGeneratedRecipeController(props);
  const tryAnotherButton = (
    <Button
      variant="link"
      icon="refresh"
      label="Try another"
      disabled={request.isRunning}
      onPress={generateAnother}
    />
  );

  return (
    <Screen
      header={<StackHeader title="" actions={tryAnotherButton} />}
      footer={
        <GenerationStatus request={request}>
          <Row wraps>
            <Button
              variant="secondary"
              icon={isSaved ? 'checkmark' : 'bookmark-outline'}
              label={isSaved ? 'Saved' : 'Save'}
              disabled={isSaved}
              onPress={save}
              style={styles.button}
            />
            <Button label="Add to plan" onPress={addToPlan} style={styles.button} />
          </Row>
        </GenerationStatus>
      }
    >
      {/* The key returns the scroll position to the top for a new recipe. */}
      <RecipeView key={recipe.id} recipe={recipe} />
      <AiConsentSheet prompt={request.consentPrompt} />
    </Screen>
  );
}
