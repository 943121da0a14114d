import { useNavigation } from '@react-navigation/native';

import { ListCard } from '@/components/Card';
import { ListRow } from '@/components/ListRow';
import { Section } from '@/components/Section';
import { useToday } from '@/hooks/useClock';
import { useDateFormatter, useMoney } from '@/hooks/useSettings';
import type { MonthSummary } from '@/lib/domain/budget/monthSummary';
import { listCategoryChanges, type CategoryChange } from '@/lib/domain/budget/trends';
import { CATEGORY_NAMES } from '@/lib/domain/categories';
import { getMonth } from '@/lib/domain/dates';

import { CategoryTile } from '../CategoryTile';

interface CategoryChangesProps {
  summary: MonthSummary;
  previousSummary: MonthSummary;
}

export function CategoryChanges({ summary, previousSummary }: CategoryChangesProps) {
  const { month } = summary;
  const navigation = useNavigation();
  const isCurrentMonth = month === getMonth(useToday());
  const { formatAmount } = useMoney();
  const { formatDate } = useDateFormatter();
  const changes = listCategoryChanges(summary, previousSummary);
  if (changes.length === 0) return null;

  const previousMonthName = formatDate(previousSummary.month, 'monthShort');
  function describeChange({ amount, previousAmount }: CategoryChange) {
    if (previousAmount === 0) return `None in ${previousMonthName}`;
    if (amount === previousAmount) return `Same as ${previousMonthName}`;
    const direction = amount > previousAmount ? 'more' : 'less';
    return `${formatAmount(Math.abs(amount - previousAmount))} ${direction} than ${previousMonthName}`;
  }

  return (
    <Section
      title="By category"
      detail={`${formatDate(month, 'month')}${isCurrentMonth ? ' so far' : ''}`}
    >
      <ListCard>
        {changes.map((change) => {
          const { categoryId, amount, previousAmount } = change;
          return (
            <ListRow
              key={categoryId}
              title={CATEGORY_NAMES[categoryId]}
              subtitle={describeChange(change)}
              subtitleColor={previousAmount > 0 && amount > previousAmount ? 'warning' : undefined}
              value={formatAmount(amount)}
              leading={<CategoryTile categoryId={categoryId} />}
              onPress={() => navigation.navigate('CategoryExpenses', { month, categoryId })}
            />
          );
        })}
      </ListCard>
    </Section>
  );
}
