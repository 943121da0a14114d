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
  const range = { fromDate: route.params.date, toDate: route.params.date };
  const mealsQuery = useListMealsQuery(range);
  const { data: awayDates = [] } = useListAwayDatesQuery(range);

  return (
    <Screen header={<StackHeader title={range.fromDate === today ? 'Today’s meals' : 'Meals'} />}>
      <QueryView query={mealsQuery} skeleton={[44, 76, 76, 76, 76]}>
        {({ range: { fromDate: date }, meals }) => (
          <ScrollContent>
            <PeriodSelector
              unit="day"
              title={formatDate(date, 'long')}
              onStep={(direction) =>
                navigation.setParams({ date: addDays(route.params.date, direction) })
              }
            />
            {coparent && awayDates.includes(date) && (
              <Banner
                tone="info"
                icon="briefcase"
                message={`The kids stay with ${coparent.name} this night.`}
              />
            )}
            {MEAL_SLOTS.map((slot) => (
              <SlotCard key={slot} date={date} slot={slot} meal={findMeal(meals, { date, slot })} />
            ))}
          </ScrollContent>
        )}
      </QueryView>
    </Screen>
  );
}
