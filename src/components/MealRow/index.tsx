import { useNavigation } from '@react-navigation/native';

import { IconTile } from '@/components/IconTile';
import { ListRow } from '@/components/ListRow';
import type { Meal } from '@/lib/domain/meals/meal';
import { formatPrepTime } from '@/lib/domain/recipes/recipe';
import { MEAL_SLOT_APPEARANCES } from '@/lib/theme/appearances';

interface MealRowProps {
  meal: Meal;
  /** Starts the subtitle, such as "Dinner" or "Tomorrow". */
  caption: string;
}

/** A meal in a summary. It opens its recipe, or the editor when it was quick-logged. */
export function MealRow({ meal, caption }: MealRowProps) {
  const navigation = useNavigation();
  const { title, date, slot, recipeId, prepMinutes } = meal;
  return (
    <ListRow
      title={title}
      subtitle={prepMinutes ? `${caption} · ${formatPrepTime(prepMinutes)}` : caption}
      leading={<IconTile {...MEAL_SLOT_APPEARANCES[slot]} />}
      onPress={() =>
        recipeId
          ? navigation.navigate('RecipeDetail', { recipeId })
          : navigation.navigate('MealEditor', { date, slot })
      }
    />
  );
}
