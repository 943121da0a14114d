import { View } from 'react-native';

import { Row } from '@/components/Layout';
import { Text } from '@/components/Text';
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

export function SlotLegend({ slot, label }: { slot: MealSlot; label: string }) {
  return (
    <Row gap="xs" style={styles.shrinking}>
      <SlotDot slot={slot} />
      <Text variant="caption" color="textSecondary" style={styles.shrinking}>
        {label}
      </Text>
    </Row>
  );
}
