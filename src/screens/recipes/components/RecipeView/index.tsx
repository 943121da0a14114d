import { Badge } from '@/components/Badge';
import { Banner } from '@/components/Banner';
import { Card, ListCard } from '@/components/Card';
import { Column, Row } from '@/components/Layout';
import { QueryView } from '@/components/QueryView';
import { ScrollContent } from '@/components/ScrollContent';
import { Section } from '@/components/Section';
import { Text } from '@/components/Text';
import {
  formatAllergyWarning,
  listAllergyMatches,
  type AllergyMatch,
} from '@/lib/domain/recipes/allergyMatches';
import { formatPrepTime, type RecipeContent } from '@/lib/domain/recipes/recipe';
import { formatCount } from '@/lib/domain/text';
import { useListAllergiesQuery } from '@/store/recipePreferences';

import { IngredientLine } from './IngredientLine';
import { StepLine } from './StepLine';
import { useStyles } from './style';

export const RECIPE_SKELETON = [84, 280, 200];

function RecipeHeading({ title, prepMinutes, servings, tags }: RecipeContent) {
  const styles = useStyles();
  return (
    <Column gap="sm" style={styles.heading}>
      <Text role="heading" variant="title">
        {title}
      </Text>
      <Row wraps>
        {prepMinutes > 0 && <Badge icon="time" label={formatPrepTime(prepMinutes)} />}
        <Badge icon="people" label={formatCount(servings, 'serving')} />
      </Row>
      {tags.length > 0 && (
        <Text variant="caption" color="textSecondary">
          {tags.join(' · ')}
        </Text>
      )}
    </Column>
  );
}

function AllergyBanner({ matches }: { matches: AllergyMatch[] }) {
  if (matches.length === 0) return null;
  const hasMarkedLines = matches.some(
    ({ ingredients, steps }) => ingredients.length + steps.length > 0,
  );
  return (
    <Banner
      tone="danger"
      icon="warning"
      title={formatAllergyWarning(matches)}
      message={
        hasMarkedLines
          ? 'What’s marked below may not be safe for your family.'
          : 'Going by its name, this may not be safe for your family.'
      }
    />
  );
}

function RecipeBody({ recipe, allergies }: { recipe: RecipeContent; allergies: string[] }) {
  const styles = useStyles();
  const { ingredients, steps } = recipe;
  const matches = listAllergyMatches(recipe, allergies);
  return (
    <ScrollContent>
      <RecipeHeading {...recipe} />
      <AllergyBanner matches={matches} />
      <Section title="Ingredients">
        <ListCard>
          {ingredients.map((ingredient, index) => (
            <IngredientLine key={index} ingredient={ingredient} recipeMatches={matches} />
          ))}
        </ListCard>
        <Text variant="caption" color="textSecondary" style={styles.note}>
          Cooking for an allergy? Always check the labels. Brands differ, and Nestkeep goes by names
          alone.
        </Text>
      </Section>
      {steps.length > 0 && (
        <Section title="Steps">
          <Card style={styles.steps}>
            {steps.map((step, index) => (
              <StepLine key={index} stepNumber={index + 1} text={step} recipeMatches={matches} />
            ))}
          </Card>
        </Section>
      )}
    </ScrollContent>
  );
}

/** The body of a recipe's screen. It waits for the allergies, so no warning appears late. */
export function RecipeView({ recipe }: { recipe: RecipeContent }) {
  const allergiesQuery = useListAllergiesQuery();
  return (
    <QueryView query={allergiesQuery} skeleton={RECIPE_SKELETON}>
      {(allergies) => <RecipeBody recipe={recipe} allergies={allergies} />}
    </QueryView>
  );
}
