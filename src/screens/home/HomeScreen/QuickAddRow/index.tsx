import { useNavigation } from '@react-navigation/native';

import { Button } from '@/components/Button';
import { Row } from '@/components/Layout';
import { useToday } from '@/hooks/useClock';

import { styles } from './style';

export function QuickAddRow() {
  const navigation = useNavigation();
  const today = useToday();
  const sharedProps = { icon: 'add', isCompact: true, style: styles.button } as const;
  return (
    <Row wraps>
      <Button
        {...sharedProps}
        label="Expense"
        aria-label="Add expense"
        onPress={() => navigation.navigate('ExpenseEditor')}
      />
      <Button
        {...sharedProps}
        variant="secondary"
        label="Task"
        aria-label="Add task"
        onPress={() => navigation.navigate('TaskEditor')}
      />
      <Button
        {...sharedProps}
        variant="secondary"
        label="Meal"
        aria-label="Add meal"
        onPress={() => navigation.navigate('MealEditor', { date: today })}
      />
    </Row>
  );
}
