import { useNavigation } from '@react-navigation/native';

import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { Column, Row } from '@/components/Layout';
import { Text } from '@/components/Text';
import { useToday } from '@/hooks/useClock';
import { useInlineAction } from '@/hooks/useInlineAction';
import { useDateFormatter, useMoney } from '@/hooks/useSettings';
import type { MonthOverview } from '@/lib/domain/budget/monthSummary';
import { getMonth } from '@/lib/domain/dates';
import { playConfirmationHaptic } from '@/lib/haptics';
import { useSaveMonthBudgetMutation } from '@/store/budgets';

import { styles } from './style';

export function SetBudgetCard({ overview }: { overview: MonthOverview }) {
  const { month, spent, latestBudget } = overview;
  const navigation = useNavigation();
  const { formatAmount, formatShortAmount } = useMoney();
  const monthName = useDateFormatter().formatDate(month, 'month');
  const isCurrentMonth = month === getMonth(useToday());
  const [saveMonthBudget] = useSaveMonthBudgetMutation();
  const reusing = useInlineAction(async (amount: number) => {
    await saveMonthBudget({ month, amount }).unwrap();
    playConfirmationHaptic();
  });

  return (
    <Card style={styles.card}>
      <Column gap="xs">
        <Text role="heading" variant="heading" isCentered>
          Set a budget
        </Text>
        <Text color="textSecondary" isCentered>
          {spent === 0
            ? `See at a glance how ${monthName} ${isCurrentMonth ? 'is going' : 'went'}.`
            : `See how ${monthName}’s ${formatAmount(spent)} of spending measures up.`}
        </Text>
      </Column>
      <Row wraps>
        {latestBudget !== null && (
          <Button
            isCompact
            label={`Use ${formatShortAmount(latestBudget)} again`}
            style={styles.button}
            onPress={() => void reusing.run(latestBudget)}
          />
        )}
        <Button
          isCompact
          variant={latestBudget === null ? 'primary' : 'secondary'}
          label={latestBudget === null ? 'Choose an amount' : 'New amount'}
          style={styles.button}
          onPress={() => navigation.navigate('BudgetEditor', { month })}
        />
      </Row>
    </Card>
  );
}
