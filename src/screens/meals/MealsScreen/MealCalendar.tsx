import { useState } from 'react';

import { AWAY_DAY_BACKGROUND, AwayLegend } from '@/components/AwayMarker';
import { MonthCalendar, type DayDecoration } from '@/components/MonthCalendar';
import { QueryView } from '@/components/QueryView';
import { useToday } from '@/hooks/useClock';
import { useCoparent } from '@/hooks/useCoparent';
import { useLocale } from '@/hooks/useSettings';
import {
  getMonth,
  getMonthRange,
  listMonthGridWeeks,
  type IsoDate,
  type IsoMonth,
} from '@/lib/domain/dates';
import type { Meal } from '@/lib/domain/meals/meal';
import { MEAL_SLOT_NAMES, MEAL_SLOTS } from '@/lib/domain/mealSlots';
import { useListMealsQuery } from '@/store/meals';
import { useListAwayDatesQuery } from '@/store/parentingSchedule';

import { SlotDot, SlotLegend } from '../components/SlotDot';

const CALENDAR_FRAME_HEIGHT = 118;
const WEEK_HEIGHT = 46;

export function MealCalendar({ onPressDay }: { onPressDay: (date: IsoDate) => void }) {
  const coparent = useCoparent();
  const currentMonth = getMonth(useToday());
  // Null follows the current month, including across midnight.
  const [chosenMonth, setChosenMonth] = useState<IsoMonth | null>(null);
  const requestedMonth = chosenMonth ?? currentMonth;
  const weekCount = listMonthGridWeeks(requestedMonth, useLocale().firstWeekday).length;
  const range = getMonthRange(requestedMonth);
  const mealsQuery = useListMealsQuery(range);
  const { data: awayDates = [] } = useListAwayDatesQuery(range);

  function getDayDecoration(meals: Meal[], date: IsoDate): DayDecoration {
    const slots = meals.filter((meal) => meal.date === date).map(({ slot }) => slot);
    const isAway = coparent !== null && awayDates.includes(date);
    return {
      description: [...slots, isAway && `kids with ${coparent.name}`].filter(Boolean).join(', '),
      marker: slots.map((slot) => <SlotDot key={slot} slot={slot} />),
      ...(isAway && { cornerIcon: 'briefcase', backgroundColor: AWAY_DAY_BACKGROUND }),
    };
  }

  const legend = (
    <>
      {MEAL_SLOTS.map((slot) => (
        <SlotLegend key={slot} slot={slot} label={MEAL_SLOT_NAMES[slot]} />
      ))}
      <AwayLegend />
    </>
  );

  return (
    <QueryView
      isInline
      query={mealsQuery}
      skeleton={[CALENDAR_FRAME_HEIGHT + weekCount * WEEK_HEIGHT]}
    >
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
