import { ListCard } from '@/components/Card';
import { StackHeader } from '@/components/Header';
import { Screen } from '@/components/Screen';
import { ScrollContent } from '@/components/ScrollContent';
import { Text } from '@/components/Text';

import { InputStepper } from './InputStepper';
import { ProjectionCard } from './ProjectionCard';
import { useGrowItController } from './useGrowItController';

const DISCLAIMER =
  'For education only, not financial advice.\nReal returns vary and can be negative.';

export function GrowItScreen() {
  const { amountField, yearsField, rateField, plan } = useGrowItController();
  return (
    <Screen
      header={<StackHeader title="Grow It" />}
      footer={
        <Text variant="caption" color="textSecondary" maxFontSizeMultiplier={1.3} isCentered>
          {DISCLAIMER}
        </Text>
      }
    >
      <ScrollContent>
        <ProjectionCard plan={plan} />
        <ListCard>
          <InputStepper label="Each month" inputMode="decimal" field={amountField} />
          <InputStepper label="Years" inputMode="numeric" field={yearsField} />
          <InputStepper label="Yearly rate" inputMode="decimal" field={rateField} />
        </ListCard>
        <Text variant="caption" color="textSecondary" isCentered>
          Before fees, tax and inflation.
        </Text>
      </ScrollContent>
    </Screen>
  );
}
