import { useNavigation } from '@react-navigation/native';

import { Card } from '@/components/Card';
import { Icon } from '@/components/Icon';
import { LargeAmount } from '@/components/LargeAmount';
import { Row } from '@/components/Layout';
import { QueryView } from '@/components/QueryView';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { useToday } from '@/hooks/useClock';
import { useDateFormatter, useMoney } from '@/hooks/useSettings';
import { BUDGET_STATUS_LABELS, getBudgetProgress } from '@/lib/domain/budget/status';
import { getMonth, type IsoMonth } from '@/lib/domain/dates';
import { getBudgetParams } from '@/screens/budget/getBudgetParams';
import { SetBudgetCard } from '@/screens/budget/SetBudgetCard';
import { SpendingBar } from '@/screens/budget/SpendingBar';
import { StatusBadge } from '@/screens/budget/StatusBadge';
import { useGetMonthOverviewQuery } from '@/store/budgets';

import { styles } from './style';
import { useAllowanceText } from './useAllowanceText';

interface RemainingCardProps {
  month: IsoMonth;
  budget: number;
  spent: number;
}

function RemainingCard({ month, budget, spent }: RemainingCardProps) {
  const navigation = useNavigation();
  const today = useToday();
  const { formatAmount } = useMoney();
  const monthName = useDateFormatter().formatDate(month, 'month');
  const progress = getBudgetProgress({ month, budget, spent, today });
  const { allowanceText, billsText } = useAllowanceText(budget - spent);

  const isOver = spent > budget;
  const title = `${isOver ? 'Over' : 'Left'} in ${monthName}`;
  const amountText = formatAmount(Math.abs(budget - spent));
  const spentText = `${formatAmount(spent)} of ${formatAmount(budget)}`;
  const statusText = BUDGET_STATUS_LABELS[progress.status];

  return (
    <Touchable
      aria-label={[title, amountText, statusText, spentText, allowanceText, billsText]
        .filter(Boolean)
        .join(', ')}
      onPress={() =>
        navigation.navigate('Tabs', { screen: 'Budget', params: getBudgetParams(month, today) })
      }
    >
      <Card style={styles.card}>
        <Row isSpread wraps>
          <Text variant="caption" color="textSecondary">
            {title}
          </Text>
          <StatusBadge status={progress.status} />
        </Row>
        <LargeAmount text={amountText} color={isOver ? 'danger' : undefined} />
        <SpendingBar progress={progress} />
        <Row isSpread wraps rowGap="none" style={styles.captions}>
          <Text variant="caption" color="textSecondary" style={styles.caption}>
            {spentText}
          </Text>
          {allowanceText && (
            <Text variant="caption" color="textSecondary" style={styles.caption}>
              {allowanceText}
            </Text>
          )}
        </Row>
        {billsText && (
          <Row gap="xs">
            <Icon name="calendar-outline" size={14} color="textSecondary" />
            <Text variant="caption" color="textSecondary" style={styles.caption}>
              {billsText}
            </Text>
          </Row>
        )}
      </Card>
    </Touchable>
  );
}

export function BudgetCard() {
  const overviewQuery = useGetMonthOverviewQuery(getMonth(useToday()));
  return (
    <QueryView isInline query={overviewQuery} skeleton={[186]}>
      {(overview) =>
        overview.budget === null ? (
          <SetBudgetCard overview={overview} />
        ) : (
          <RemainingCard month={overview.month} budget={overview.budget} spent={overview.spent} />
        )
      }
    </QueryView>
  );
}
