import { useNavigation } from '@react-navigation/native';

import { AddDinnerRow } from '@/components/AddDinnerRow';
import { ListCard } from '@/components/Card';
import { MealRow } from '@/components/MealRow';
import { QueryView } from '@/components/QueryView';
import { Section } from '@/components/Section';
import { useToday } from '@/hooks/useClock';
import { MEAL_SLOT_NAMES } from '@/lib/domain/mealSlots';
import { useListMealsQuery } from '@/store/meals';

export function TodayMealsSection() {
  const navigation = useNavigation();
  const today = useToday();
  const mealsQuery = useListMealsQuery({ fromDate: today, toDate: today });
  return (
    <Section
      title="Today’s meals"
      action={{
        label: 'Plan',
        'aria-label': 'Plan today’s meals',
        onPress: () => navigation.navigate('MealDay', { date: today }),
      }}
    >
      <QueryView isInline query={mealsQuery} skeleton={[127]}>
        {({ meals }) => (
          <ListCard>
            {meals.map((meal) => (
              <MealRow key={meal.id} meal={meal} caption={MEAL_SLOT_NAMES[meal.slot]} />
            ))}
            {meals.length === 0 && <AddDinnerRow />}
          </ListCard>
        )}
      </QueryView>
    </Section>
  );
}
