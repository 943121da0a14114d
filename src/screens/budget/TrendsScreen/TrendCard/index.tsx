import { View, type StyleProp, type ViewStyle } from 'react-native';

import { Card } from '@/components/Card';
import { LargeAmount } from '@/components/LargeAmount';
import { Row } from '@/components/Layout';
import { Text } from '@/components/Text';
import { useToday } from '@/hooks/useClock';
import { useMoney } from '@/hooks/useSettings';
import type { MonthSummary } from '@/lib/domain/budget/monthSummary';
import { getAverageSpent } from '@/lib/domain/budget/trends';
import { getMonth } from '@/lib/domain/dates';

import { useStyles } from './style';
import { TrendChart } from './TrendChart';

function LegendEntry({ label, swatch }: { label: string; swatch: StyleProp<ViewStyle> }) {
  return (
    <Row gap="xs">
      <View style={swatch} />
      <Text variant="caption" color="textSecondary">
        {label}
      </Text>
    </Row>
  );
}

export function TrendCard({ summaries }: { summaries: MonthSummary[] }) {
  const styles = useStyles();
  const { formatRoundedAmount } = useMoney();
  const averageSpent = getAverageSpent(summaries, getMonth(useToday()));
  return (
    <Card>
      {averageSpent !== null && (
        <View>
          <Text variant="caption" color="textSecondary">
            Average for a full month
          </Text>
          <LargeAmount text={formatRoundedAmount(averageSpent)} maxFontSize={34} />
        </View>
      )}
      <TrendChart summaries={summaries} />
      <Row aria-hidden wraps gap="md" rowGap="none" style={styles.legend}>
        <LegendEntry label="Spent" swatch={[styles.swatch, styles.withinBudget]} />
        <LegendEntry label="Over budget" swatch={[styles.swatch, styles.overBudget]} />
        <LegendEntry label="Budget" swatch={[styles.budgetLine, styles.lineSwatch]} />
      </Row>
    </Card>
  );
}
