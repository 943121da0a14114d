import { useWindowDimensions, View } from 'react-native';

import { Text } from '@/components/Text';
import { useDateFormatter, useMoney } from '@/hooks/useSettings';
import type { MonthSummary } from '@/lib/domain/budget/monthSummary';
import { spacing, typography } from '@/lib/theme';
import { estimateTextWidth } from '@/lib/theme/textWidth';

import { PLOT_HEIGHT, useStyles } from './style';

// The screen's gutter and the card's padding, on both sides.
const HORIZONTAL_INSET = 4 * spacing.lg;

/** A bar of spending per month, with a line at that month's budget. */
export function TrendChart({ summaries }: { summaries: MonthSummary[] }) {
  const styles = useStyles();
  const { formatAmount, formatRoundedAmount, formatCompactAmount } = useMoney();
  const { formatDate } = useDateFormatter();
  const columnWidth = (useWindowDimensions().width - HORIZONTAL_INSET) / summaries.length;

  const maxAmount = Math.max(...summaries.flatMap(({ spent, budget }) => [spent, budget ?? 0]));
  const getHeight = (amount: number) => (PLOT_HEIGHT * amount) / maxAmount;
  const doAmountsFit = summaries.every(
    ({ spent }) =>
      estimateTextWidth(formatRoundedAmount(spent), typography.micro.fontSize) <=
      columnWidth - spacing.xs,
  );
  const formatBarAmount = doAmountsFit ? formatRoundedAmount : formatCompactAmount;
  const descriptions = summaries.map(({ month, spent, budget }) => {
    const budgetText = budget === null ? 'with no budget' : `of ${formatAmount(budget)}`;
    return `${formatDate(month, 'month')}, ${formatAmount(spent)} ${budgetText}`;
  });

  return (
    <View
      accessible
      role="img"
      aria-label={`Spending by month: ${descriptions.join('; ')}`}
      style={styles.chart}
    >
      {summaries.map(({ month, spent, budget }) => {
        const isOver = budget !== null && spent > budget;
        return (
          <View key={month} style={styles.column}>
            <View style={styles.plot}>
              <View
                style={[
                  styles.bar,
                  isOver ? styles.overBudget : styles.withinBudget,
                  { height: getHeight(spent) },
                ]}
              />
              {budget !== null && (
                <View style={[styles.budgetLine, styles.marker, { bottom: getHeight(budget) }]} />
              )}
            </View>
            <Text variant="label" maxFontSizeMultiplier={1.2}>
              {formatDate(month, 'monthShort')}
            </Text>
            <Text
              variant="micro"
              color={isOver ? 'danger' : 'textSecondary'}
              allowFontScaling={false}
            >
              {formatBarAmount(spent)}
            </Text>
          </View>
        );
      })}
    </View>
  );
}
