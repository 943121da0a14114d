import { useState, type ReactNode } from 'react';

import { Icon } from '@/components/Icon';
import { Row } from '@/components/Layout';
import { MonthCalendar, type DayDecoration } from '@/components/MonthCalendar';
import { QueryView } from '@/components/QueryView';
import { Text } from '@/components/Text';
import { useToday } from '@/hooks/useClock';
import { getMonth, getMonthRange, type IsoDate, type IsoMonth } from '@/lib/domain/dates';
import type { Meal } from '@/lib/domain/meals/meal';
import { MEAL_SLOT_NAMES, MEAL_SLOTS } from '@/lib/domain/mealSlots';
import { useTheme } from '@/lib/theme';
import { useListMealsQuery } from '@/store/meals';
import { useListAwayDatesQuery } from '@/store/parentingSchedule';

import { SlotDot } from '../components/SlotDot';

const AWAY_ICON = 'swap-horizontal';

function LegendEntry({ label, children }: { label: string; children: ReactNode }) {
  return (
    <Row gap="xs">
      {children}
      <Text variant="caption" color="textSecondary">
        {label}
      </Text>
    </Row>
  );
}

export function MealCalendar({ onPressDay }: { onPressDay: (date: IsoDate) => void }) {
  const { colors } = useTheme();
  const currentMonth = getMonth(useToday());
  // Null follows the current month, including across midnight.
  const [chosenMonth, setChosenMonth] = useState<IsoMonth | null>(null);
  const range = getMonthRange(chosenMonth ?? currentMonth);
  const mealsQuery = useListMealsQuery(range);
  const { data: awayDates = [] } = useListAwayDatesQuery(range);

  function getDayDecoration(meals: Meal[], date: IsoDate): DayDecoration {
    const slots = meals.filter((meal) => meal.date === date).map(({ slot }) => slot);
    const isAway = awayDates.includes(date);
    return {
      description: [...slots, isAway && 'kids away'].filter(Boolean).join(', '),
      marker: slots.map((slot) => <SlotDot key={slot} slot={slot} />),
      ...(isAway && { cornerIcon: AWAY_ICON, backgroundColor: colors.surfaceRaised }),
    };
  }

  const legend = (
    <>
      {MEAL_SLOTS.map((slot) => (
        <LegendEntry key={slot} label={MEAL_SLOT_NAMES[slot]}>
          <SlotDot slot={slot} />
        </LegendEntry>
      ))}
      {awayDates.length > 0 && (
        <LegendEntry label="Kids away">
          <Icon name={AWAY_ICON} size={13} color="textSecondary" />
        </LegendEntry>
      )}
    </>
  );

  return (
    <QueryView isInline query={mealsQuery} skeleton={[394]}>
      {({ range: { fromDate }, meals }) => (
        <MonthCalendar
          month={getMonth(fromDate)}
          onChangeMonth={(month) => setChosenMonth(month === currentMonth ? null : month)}
          getDayDecoration={(date) => getDayDecoration(meals, date)}
          onPressDay={onPressDay}
          legend={legend}
        />
      )}
    </QueryView>
  );
}
