import { View } from 'react-native';

import type { MealSlot } from '@/lib/domain/mealSlots';
import { MEAL_SLOT_APPEARANCES } from '@/lib/theme/appearances';

import { styles } from './style';

export function SlotDot({ slot }: { slot: MealSlot }) {
  return (
    <View
      testID={`${slot}-dot`}
      style={[styles.dot, { backgroundColor: MEAL_SLOT_APPEARANCES[slot].color }]}
    />
  );
}
