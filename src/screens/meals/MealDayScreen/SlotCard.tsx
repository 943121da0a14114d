import { useNavigation } from '@react-navigation/native';

import { ListCard } from '@/components/Card';
import { Icon } from '@/components/Icon';
import { IconTile } from '@/components/IconTile';
import { ListRow } from '@/components/ListRow';
import type { IsoDate } from '@/lib/domain/dates';
import type { Meal } from '@/lib/domain/meals/meal';
import { MEAL_SLOT_NAMES, type MealSlot } from '@/lib/domain/mealSlots';
import { formatAllergyWarning, listAllergyMatches } from '@/lib/domain/recipes/allergyMatches';
import { formatCount } from '@/lib/domain/text';
import { MEAL_SLOT_APPEARANCES } from '@/lib/theme/appearances';
import { useListAllergiesQuery } from '@/store/recipePreferences';
import { useGetRecipeQuery } from '@/store/recipes';

interface SlotCardProps {
  date: IsoDate;
  slot: MealSlot;
  meal: Meal | undefined;
}

/** Warns too, because an allergy can be saved after the meal was planned. */
function RecipeLink({ recipeId, title }: { recipeId: string; title: string }) {
  const navigation = useNavigation();
  const { currentData: recipe } = useGetRecipeQuery(recipeId);
  const { data: allergies = [] } = useListAllergiesQuery();
  const matches = recipe ? listAllergyMatches(recipe, allergies) : [];
  const warning = matches.length > 0 ? formatAllergyWarning(matches) : null;
  return (
    <ListRow
      title="View recipe"
      titleColor="accentText"
      subtitle={warning}
      subtitleColor="danger"
      aria-label={[`View the recipe for ${title}`, warning].filter(Boolean).join(', ')}
      hasChevron
      onPress={() => navigation.navigate('RecipeDetail', { recipeId })}
    />
  );
}

export function SlotCard({ date, slot, meal }: SlotCardProps) {
  const navigation = useNavigation();
  const rowProps = {
    leading: <IconTile {...MEAL_SLOT_APPEARANCES[slot]} size={48} />,
    onPress: () => navigation.navigate('MealEditor', { date, slot }),
  };

  if (!meal) {
    return (
      <ListCard>
        <ListRow
          {...rowProps}
          title={`Add ${slot}`}
          titleColor="textSecondary"
          trailing={<Icon name="add-circle" size={26} color="accentText" />}
        />
      </ListCard>
    );
  }

  const { title, recipeId, servings } = meal;
  const details = [MEAL_SLOT_NAMES[slot], servings && formatCount(servings, 'serving')];
  return (
    <ListCard>
      <ListRow
        {...rowProps}
        title={title}
        subtitle={details.filter(Boolean).join(' · ')}
        trailing={<Icon name="create-outline" size={21} color="textSecondary" />}
      />
      {recipeId && <RecipeLink recipeId={recipeId} title={title} />}
    </ListCard>
  );
}
