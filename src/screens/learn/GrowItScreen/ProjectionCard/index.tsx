import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Card } from '@/components/Card';
import { LargeAmount } from '@/components/LargeAmount';
import { Row } from '@/components/Layout';
import { Text } from '@/components/Text';
import { useMoney } from '@/hooks/useSettings';
import { summarizeGrowth, type GrowthPlan } from '@/lib/domain/learn/growth';
import type { MoneyFormatter } from '@/lib/domain/money/moneyFormatter';
import { formatCount } from '@/lib/domain/text';
import type { ColorName } from '@/lib/theme';

import { ContributionsKey, GrowthChart } from '../GrowthChart';
import { styles } from './style';

// The largest total still fits on one line of a 320 pt screen.
const MAX_TOTAL_FONT_SCALE = 1.4;

const PLACEHOLDER_TEXTS = {
  caption: 'Check the numbers',
  balance: '—',
  contributed: '—',
  growth: '—',
  chartSummary: 'Your chart will appear here.',
};

function formatProjection(plan: GrowthPlan, money: MoneyFormatter): typeof PLACEHOLDER_TEXTS {
  const totals = summarizeGrowth(plan, money.amountFormat.fractionDigits);
  const duration = formatCount(plan.years, 'year');
  const balance = money.formatRoundedAmount(totals.balance);
  const contributed = money.formatRoundedAmount(totals.contributedAmount);
  const growth = money.formatRoundedAmount(totals.growthAmount);
  return {
    caption: `In ${duration} it could be`,
    balance,
    contributed,
    growth: totals.growthAmount > 0 ? `+${growth}` : growth,
    chartSummary: `Over ${duration} you put in ${contributed}, and the balance could reach ${balance}.`,
  };
}

interface TotalProps {
  label: string;
  chartKey?: ReactNode;
  amount: string;
  color?: ColorName;
}

function Total({ label, chartKey, amount, color }: TotalProps) {
  return (
    <View accessible style={styles.total}>
      <Row>
        {chartKey}
        <Text variant="caption" color="textSecondary" maxFontSizeMultiplier={MAX_TOTAL_FONT_SCALE}>
          {label}
        </Text>
      </Row>
      <Text variant="rowTitle" color={color} maxFontSizeMultiplier={MAX_TOTAL_FONT_SCALE} isTabular>
        {amount}
      </Text>
    </View>
  );
}

/** `plan` is null while an input is invalid. The card keeps its height, so the inputs stay put. */
export function ProjectionCard({ plan }: { plan: GrowthPlan | null }) {
  const money = useMoney();
  const texts = plan ? formatProjection(plan, money) : PLACEHOLDER_TEXTS;
  return (
    <Card style={styles.card}>
      <View accessible aria-live="polite">
        <Text variant="caption" color="textSecondary">
          {texts.caption}
        </Text>
        <LargeAmount text={texts.balance} color={plan ? 'textPrimary' : 'textSecondary'} />
      </View>
      <GrowthChart plan={plan} summary={texts.chartSummary} />
      <Row wraps gap="md">
        <Total
          label="You put in"
          chartKey={plan && <ContributionsKey />}
          amount={texts.contributed}
        />
        <Total
          label="Growth"
          amount={texts.growth}
          color={plan?.annualRatePercent ? 'success' : 'textPrimary'}
        />
      </Row>
    </Card>
  );
}
