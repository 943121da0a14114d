import { useNavigation } from '@react-navigation/native';

import { IconTile } from '@/components/IconTile';
import { ListRow } from '@/components/ListRow';
import { useToday } from '@/hooks/useClock';
import { MEAL_SLOT_APPEARANCES } from '@/lib/theme/appearances';

/** The empty state of a summary of meals. It opens the editor for tonight's dinner. */
export function AddDinnerRow() {
  const navigation = useNavigation();
  const today = useToday();
  return (
    <ListRow
      title="What’s for dinner?"
      subtitle="Nothing is planned yet"
      leading={<IconTile {...MEAL_SLOT_APPEARANCES.dinner} />}
      hasChevron
      onPress={() => navigation.navigate('MealEditor', { date: today, slot: 'dinner' })}
    />
  );
}
