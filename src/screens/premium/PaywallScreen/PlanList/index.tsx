import { View } from 'react-native';

import { Banner } from '@/components/Banner';
import { CheckMark } from '@/components/CheckMark';
import { Column, Row } from '@/components/Layout';
import { Skeleton } from '@/components/Skeleton';
import { Text } from '@/components/Text';
import { Touchable, type TouchableProps } from '@/components/Touchable';
import { getYearlySavingPercent, type Plan } from '@/lib/domain/premium/plans';
import { formatCount } from '@/lib/domain/text';

import { PLAN_TEXT } from '../planText';
import type { PaywallController } from '../usePaywallController';
import { PLAN_HEIGHT, useStyles } from './style';

interface PlanOptionProps extends TouchableProps {
  plan: Plan;
  savingPercent: number | null;
  isSelected: boolean;
}

function PlanOption({ plan, savingPercent, isSelected, ...props }: PlanOptionProps) {
  const styles = useStyles();
  const { name, period } = PLAN_TEXT[plan.id];
  const { displayPrice, trialDayCount } = plan;
  const trialText = trialDayCount && `${formatCount(trialDayCount, 'day')} free`;
  const savingText = savingPercent && `Save ${savingPercent}%`;
  const details = [trialText, savingText].filter(Boolean);

  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      aria-label={[name, `${displayPrice} a ${period}`, ...details].join(', ')}
      style={[styles.option, isSelected && styles.selected]}
      {...props}
    >
      <CheckMark isChecked={isSelected} />
      <View style={styles.text}>
        <Row isSpread wraps rowGap="none">
          <Text variant="rowTitle">{name}</Text>
          <Text variant="rowTitle" style={styles.price}>
            {displayPrice} / {period}
          </Text>
        </Row>
        <Text variant="caption" color="textSecondary">
          {details.join(' · ') || `Billed every ${period}`}
        </Text>
      </View>
    </Touchable>
  );
}

export function PlanList({ controller }: { controller: PaywallController }) {
  const { plans, hasPlansError, selectedPlan, selectPlan, isBusy } = controller;
  if (hasPlansError) {
    return (
      <Banner
        tone="warning"
        icon="cloud-offline"
        title="We couldn’t load the plans"
        message="Check your connection, and that you’re signed in to your app store."
      />
    );
  }
  if (!plans) return <Skeleton cardHeights={[PLAN_HEIGHT, PLAN_HEIGHT]} />;

  return (
    <Column role="radiogroup" aria-label="Plan">
      {plans.map((plan) => (
        <PlanOption
          key={plan.id}
          plan={plan}
          savingPercent={plan.id === 'yearly' ? getYearlySavingPercent(plans) : null}
          isSelected={plan.id === selectedPlan?.id}
          disabled={isBusy}
          onPress={() => selectPlan(plan.id)}
        />
      ))}
    </Column>
  );
}
