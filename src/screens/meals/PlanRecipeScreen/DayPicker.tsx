import { useState } from 'react';

import { Icon } from '@/components/Icon';
import { MonthCalendar, type DayDecoration } from '@/components/MonthCalendar';
import { Section } from '@/components/Section';
import { useDateFormatter } from '@/hooks/useSettings';
import { getMonth, getMonthRange, type IsoDate } from '@/lib/domain/dates';
import { findMeal } from '@/lib/domain/meals/meal';
import { MEAL_SLOT_NAMES, type MealSlot } from '@/lib/domain/mealSlots';
import { applyOpacity, useTheme } from '@/lib/theme';
import { useListMealsQuery } from '@/store/meals';

import { SlotDot, SlotLegend } from '../components/SlotDot';

interface DayPickerProps {
  /** Days on which this slot is occupied have a dot. */
  slot: MealSlot;
  value: IsoDate;
  onChange: (date: IsoDate) => void;
}

export function DayPicker({ slot, value, onChange }: DayPickerProps) {
  const { colors } = useTheme();
  const { formatDate } = useDateFormatter();
  const [month, setMonth] = useState(getMonth(value));
  const meals = useListMealsQuery(getMonthRange(month)).data?.meals ?? [];
  const selectedMeal = findMeal(meals, { date: value, slot });

  function getDayDecoration(date: IsoDate): DayDecoration {
    if (date === value) {
      return {
        description: 'selected',
        marker: <Icon name="checkmark" size={12} />,
        backgroundColor: applyOpacity(colors.accentFill, 0.55),
      };
    }
    const meal = findMeal(meals, { date, slot });
    return meal ? { description: `${meal.title} planned`, marker: <SlotDot slot={slot} /> } : {};
  }

  return (
    <Section title={formatDate(value, 'long')}>
      <MonthCalendar
        month={month}
        onChangeMonth={setMonth}
        getDayDecoration={getDayDecoration}
        onPressDay={onChange}
        legend={
          <SlotLegend
            slot={slot}
            label={
              selectedMeal
                ? `Replaces ${selectedMeal.title}`
                : `${MEAL_SLOT_NAMES[slot]} already planned`
            }
          />
        }
      />
    </Section>
  );
}
