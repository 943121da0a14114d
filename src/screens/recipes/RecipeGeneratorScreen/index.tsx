import { useNavigation } from '@react-navigation/native';
import { useController } from 'react-hook-form';

import { AiConsentSheet } from '@/components/AiConsentSheet';
import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { ListCard } from '@/components/Card';
import { StackHeader } from '@/components/Header';
import { QueryView } from '@/components/QueryView';
import { Screen } from '@/components/Screen';
import { ScrollContent } from '@/components/ScrollContent';
import { CountStepper } from '@/components/Stepper';
import { useIsPremium } from '@/hooks/usePremium';
import {
  COMMON_DIETS,
  MAX_HOUSEHOLD_SIZE,
  type RecipePreferences,
} from '@/lib/domain/recipes/preferences';
import { SlotPicker } from '@/screens/meals/components/SlotPicker';
import { useGetRecipePreferencesQuery } from '@/store/recipePreferences';

import { AllergiesCard } from '../components/AllergiesCard';
import { GenerationStatus } from '../components/GenerationStatus';
import { SelectionField } from '../components/SelectionField';
import { PrepTimeStepper } from './PrepTimeStepper';
import { useRecipeGeneratorController } from './useRecipeGeneratorController';

const TITLE = 'Generate a recipe';

function GeneratorForm({ savedPreferences }: { savedPreferences: RecipePreferences }) {
  const navigation = useNavigation();
  const isPremium = useIsPremium();
  const { control, request, generate } = useRecipeGeneratorController(savedPreferences);
  const mealType = useController({ control, name: 'mealType' }).field;
  const prepTime = useController({ control, name: 'maxPrepMinutes' }).field;
  const householdSize = useController({ control, name: 'householdSize' }).field;

  const footer = isPremium ? (
    <GenerationStatus request={request}>
      <Button icon="sparkles" label="Generate recipe" onPress={generate} />
    </GenerationStatus>
  ) : (
    <>
      <Banner
        tone="info"
        icon="lock-closed"
        title="New recipes are part of Premium"
        message="The ones you saved stay yours."
      />
      <Button label="See Premium" onPress={() => navigation.navigate('Paywall')} />
    </>
  );

  return (
    <Screen header={<StackHeader title={TITLE} />} footer={footer}>
      <ScrollContent gap="lg">
        <SlotPicker value={mealType.value} onChange={mealType.onChange} />
        <ListCard>
          <PrepTimeStepper minutes={prepTime.value} onChange={prepTime.onChange} />
          <CountStepper
            label="People"
            value={householdSize.value}
            maximum={MAX_HOUSEHOLD_SIZE}
            onChange={householdSize.onChange}
          />
        </ListCard>
        {/* A running request is checked against the allergies that it started with. */}
        <AllergiesCard disabled={request.isRunning} />
        <SelectionField
          control={control}
          name="diets"
          label="Diet"
          options={COMMON_DIETS}
          otherLabel="Other preferences"
          otherPlaceholder="For example, not spicy"
          hint="Add allergies above instead, so they get checked."
        />
      </ScrollContent>
      <AiConsentSheet prompt={request.consentPrompt} />
    </Screen>
  );
}

export function RecipeGeneratorScreen() {
  const preferencesQuery = useGetRecipePreferencesQuery();
  if (preferencesQuery.data) return <GeneratorForm savedPreferences={preferencesQuery.data} />;
  return (
    <Screen header={<StackHeader title={TITLE} />}>
      <QueryView query={preferencesQuery} skeleton={[72, 122, 64, 160]}>
        {() => null}
      </QueryView>
    </Screen>
  );
}
