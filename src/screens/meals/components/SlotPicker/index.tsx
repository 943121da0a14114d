import { Icon } from '@/components/Icon';
import { Row } from '@/components/Layout';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { MEAL_SLOT_NAMES, MEAL_SLOTS, type MealSlot } from '@/lib/domain/mealSlots';
import { MEAL_SLOT_APPEARANCES } from '@/lib/theme/appearances';

import { useStyles } from './style';

interface SlotPickerProps {
  value: MealSlot;
  onChange: (slot: MealSlot) => void;
}

export function SlotPicker({ value, onChange }: SlotPickerProps) {
  const styles = useStyles();
  return (
    <Row gap="xs" role="radiogroup" aria-label="Meal">
      {MEAL_SLOTS.map((slot) => (
        <Touchable
          key={slot}
          role="radio"
          aria-label={MEAL_SLOT_NAMES[slot]}
          aria-checked={slot === value}
          onPress={() => onChange(slot)}
          style={[styles.tile, slot === value && styles.selected]}
        >
          <Icon name={MEAL_SLOT_APPEARANCES[slot].icon} tint={MEAL_SLOT_APPEARANCES[slot].color} />
          <Text
            variant="caption"
            maxFontSizeMultiplier={1.3}
            numberOfLines={1}
            adjustsFontSizeToFit
          >
            {MEAL_SLOT_NAMES[slot]}
          </Text>
        </Touchable>
      ))}
    </Row>
  );
}
