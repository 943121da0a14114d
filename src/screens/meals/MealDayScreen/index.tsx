import { Banner } from '@/components/Banner';
import { StackHeader } from '@/components/Header';
import { PeriodSelector } from '@/components/PeriodSelector';
import { QueryView } from '@/components/QueryView';
import { Screen } from '@/components/Screen';
import { ScrollContent } from '@/components/ScrollContent';
import { useToday } from '@/hooks/useClock';
import { useCoparent } from '@/hooks/useCoparent';
import { useDateFormatter } from '@/hooks/useSettings';
import { addDays } from '@/lib/domain/dates';
import { findMeal } from '@/lib/domain/meals/meal';
import { MEAL_SLOTS } from '@/lib/domain/mealSlots';
import type { StackScreenProps } from '@/navigation/rootStack';
import { useListMealsQuery } from '@/store/meals';
import { useListAwayDatesQuery } from '@/store/parentingSchedule';

import { SlotCard } from './SlotCard';

export function MealDayScreen({ navigation, route }: StackScreenProps<'MealDay'>) {
  const today = useToday();
  const coparent = useCoparent();
  const { formatDate } = useDateFormatter();
  const requestedDate = route.params.date;
  const range = { fromDate: requestedDate, toDate: requestedDate };
  const mealsQuery = useListMealsQuery(range);
  const { data: awayDates = [] } = useListAwayDatesQuery(range);
  const date = mealsQuery.data?.range.fromDate ?? requestedDate;

  return (
    <Screen header={<StackHeader title={date === today ? 'Today’s meals' : 'Meals'} />}>
      <ScrollContent>
        <PeriodSelector
          unit="day"
          title={formatDate(date, 'long')}
          onStep={(direction) => navigation.setParams({ date: addDays(requestedDate, direction) })}
        />
        {coparent && awayDates.includes(date) && (
          <Banner
            tone="info"
            icon="briefcase"
            message={`The kids spend the night with ${coparent.name}.`}
          />
        )}
        <QueryView isInline query={mealsQuery} skeleton={[70, 70, 70, 70]}>
          {({ meals }) =>
            MEAL_SLOTS.map((slot) => (
              <SlotCard key={slot} date={date} slot={slot} meal={findMeal(meals, { date, slot })} />
            ))
          }
        </QueryView>
      </ScrollContent>
    </Screen>
  );
}
