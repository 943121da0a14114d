import { View } from 'react-native';

import { PeriodSelector } from '@/components/PeriodSelector';
import { useToday } from '@/hooks/useClock';
import { useDateFormatter } from '@/hooks/useSettings';
import { addMonths, getMonth, type IsoMonth } from '@/lib/domain/dates';

import { styles } from './style';

interface MonthSelectorProps {
  month: IsoMonth;
  onChange: (month: IsoMonth) => void;
}

/** Steps through the current month and those before it. */
export function MonthSelector({ month, onChange }: MonthSelectorProps) {
  const { formatDate } = useDateFormatter();
  const currentMonth = getMonth(useToday());
  return (
    <View style={styles.container}>
      <PeriodSelector
        unit="month"
        title={formatDate(month, 'monthWithYear')}
        isNextDisabled={month >= currentMonth}
        onStep={(direction) => onChange(addMonths(month, direction))}
      />
    </View>
  );
}
