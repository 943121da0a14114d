import { useNavigation } from '@react-navigation/native';

import { ListCard } from '@/components/Card';
import { IconTile } from '@/components/IconTile';
import { ListRow } from '@/components/ListRow';
import { MealRow } from '@/components/MealRow';
import { QueryView } from '@/components/QueryView';
import { Section } from '@/components/Section';
import { useToday } from '@/hooks/useClock';
import { MEAL_SLOT_NAMES } from '@/lib/domain/mealSlots';
import { MEAL_SLOT_APPEARANCES } from '@/lib/theme/appearances';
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
            {meals.length === 0 && (
              <ListRow
                title="What’s for dinner?"
                subtitle="Nothing is planned yet"
                leading={<IconTile {...MEAL_SLOT_APPEARANCES.dinner} />}
                hasChevron
                onPress={() => navigation.navigate('MealEditor', { date: today, slot: 'dinner' })}
              />
            )}
          </ListCard>
        )}
      </QueryView>
    </Section>
  );
}
