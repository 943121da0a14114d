import { AddDinnerRow } from '@/components/AddDinnerRow';
import { ListCard } from '@/components/Card';
import { MealRow } from '@/components/MealRow';
import { QueryView } from '@/components/QueryView';
import { Section } from '@/components/Section';
import { useToday } from '@/hooks/useClock';
import { useDateFormatter } from '@/hooks/useSettings';
import { countDaysBetween, type IsoDate } from '@/lib/domain/dates';
import { useListNextDinnersQuery } from '@/store/meals';

export function NextDinnersSection() {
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
            {dinners.length === 0 && <AddDinnerRow />}
          </ListCard>
        )}
      </QueryView>
    </Section>
  );
}
