import { useNavigation } from '@react-navigation/native';

import { ListCard } from '@/components/Card';
import { Icon } from '@/components/Icon';
import { IconTile } from '@/components/IconTile';
import { ListRow } from '@/components/ListRow';
import type { IsoDate } from '@/lib/domain/dates';
import type { Meal } from '@/lib/domain/meals/meal';
import { MEAL_SLOT_NAMES, type MealSlot } from '@/lib/domain/mealSlots';
import { formatCount } from '@/lib/domain/text';
import { MEAL_SLOT_APPEARANCES } from '@/lib/theme/appearances';

interface SlotCardProps {
  date: IsoDate;
  slot: MealSlot;
  meal: Meal | undefined;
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
      {recipeId && (
        <ListRow
          title="View recipe"
          titleColor="accentText"
          aria-label={`View the recipe for ${title}`}
          hasChevron
          onPress={() => navigation.navigate('RecipeDetail', { recipeId })}
        />
      )}
    </ListCard>
  );
}
