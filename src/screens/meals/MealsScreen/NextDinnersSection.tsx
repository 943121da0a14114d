import { useNavigation } from '@react-navigation/native';

import { ListCard } from '@/components/Card';
import { IconTile } from '@/components/IconTile';
import { ListRow } from '@/components/ListRow';
import { MealRow } from '@/components/MealRow';
import { QueryView } from '@/components/QueryView';
import { Section } from '@/components/Section';
import { useToday } from '@/hooks/useClock';
import { useDateFormatter } from '@/hooks/useSettings';
import { countDaysBetween, type IsoDate } from '@/lib/domain/dates';
import { MEAL_SLOT_APPEARANCES } from '@/lib/theme/appearances';
import { useListNextDinnersQuery } from '@/store/meals';

export function NextDinnersSection() {
  const navigation = useNavigation();
  const today = useToday();
  const { formatDate, formatRelativeDate } = useDateFormatter();
  const dinnersQuery = useListNextDinnersQuery(today);

  function formatDay(date: IsoDate) {
    const dayCount = countDaysBetween(today, date);
    return dayCount > 1 && dayCount < 7
      ? formatDate(date, 'weekday')
      : formatRelativeDate(date, today);
  }

  return (
    <Section title="Next dinners">
      <QueryView isInline query={dinnersQuery} skeleton={[190]}>
        {(dinners) => (
          <ListCard>
            {dinners.map((dinner) => (
              <MealRow key={dinner.id} meal={dinner} caption={formatDay(dinner.date)} />
            ))}
            {dinners.length === 0 && (
              <ListRow
                title="Plan tonight’s dinner"
                subtitle="Or tap any day to plan ahead"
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
