import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';

import { Card } from '@/components/Card';
import { Icon } from '@/components/Icon';
import { Column, Row } from '@/components/Layout';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { useToday } from '@/hooks/useClock';
import { useDateFormatter, useMoney } from '@/hooks/useSettings';
import { getBudgetProgress } from '@/lib/domain/budget/status';
import { getMonth, type IsoMonth } from '@/lib/domain/dates';
import type { ColorName } from '@/lib/theme';

import { SpendingBar } from '../../SpendingBar';
import { StatusBadge } from '../../StatusBadge';
import { styles } from './style';

interface FigureProps {
  label: string;
  amount: number;
  color?: ColorName;
  onEdit?: () => void;
}

function Figure({ label, amount, color, onEdit }: FigureProps) {
  const amountText = useMoney().formatAmount(amount);
  const content = (
    <>
      <Row gap="xs">
        <Text variant="caption" color="textSecondary">
          {label}
        </Text>
        {onEdit && <Icon name="pencil" size={13} color="accentText" />}
      </Row>
      <Text variant="rowTitle" color={color} isTabular>
        {amountText}
      </Text>
    </>
  );
  return onEdit ? (
    <Touchable
      aria-label={`Edit ${label.toLowerCase()}, ${amountText}`}
      style={styles.figure}
      onPress={onEdit}
    >
      {content}
    </Touchable>
  ) : (
    <View accessible role="group" aria-label={`${label}, ${amountText}`} style={styles.figure}>
      {content}
    </View>
  );
}

interface StatusCardProps {
  month: IsoMonth;
  budget: number;
  spent: number;
}

export function StatusCard({ month, budget, spent }: StatusCardProps) {
  const navigation = useNavigation();
  const today = useToday();
  const monthName = useDateFormatter().formatDate(month, 'month');
  const progress = getBudgetProgress({ month, budget, spent, today });
  const { status, spentPercent, pacePercent } = progress;

  return (
    <Card style={styles.card}>
      <Column gap="sm">
        <Row isSpread wraps>
          <StatusBadge status={status} />
          <Text variant="caption" color="textSecondary">
            {spentPercent}% spent
          </Text>
        </Row>
        <Text variant="caption" color="textSecondary">
          {month === getMonth(today)
            ? `You’ve spent ${spentPercent}% and ${monthName} is ${pacePercent}% through.`
            : `You spent ${spentPercent}% of ${monthName}’s budget.`}
        </Text>
      </Column>
      <SpendingBar progress={progress} />
      <Row wraps>
        <Figure
          label="Budget"
          amount={budget}
          onEdit={() => navigation.navigate('BudgetEditor', { month })}
        />
        <Figure label="Spent" amount={spent} />
        {spent > budget ? (
          <Figure label="Over by" amount={spent - budget} color="danger" />
        ) : (
          <Figure label="Remaining" amount={budget - spent} />
        )}
      </Row>
    </Card>
  );
}
