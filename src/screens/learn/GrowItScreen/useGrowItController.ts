import { useMemo, useState } from 'react';

import { useMoney } from '@/hooks/useSettings';
import type { GrowthPlan } from '@/lib/domain/learn/growth';
import {
  createMonthlyAmountInput,
  createRateInput,
  createYearsInput,
  getSteppedValue,
  type GrowthInput,
} from '@/lib/domain/learn/growthInputs';

export type GrowthField = ReturnType<typeof useGrowthField>;

function useGrowthField(input: GrowthInput) {
  const [committedValue, setCommittedValue] = useState(input.initialValue);
  // Typed text stays verbatim until the field loses focus, and for as long as it is invalid.
  const [typedText, setTypedText] = useState<string | null>(null);

  const parseResult = typedText === null ? null : input.schema.safeParse(typedText);
  const errorMessage = parseResult?.error?.issues[0]?.message;
  const value = parseResult?.data ?? committedValue;

  function commitValue(newValue: number) {
    setCommittedValue(newValue);
    setTypedText(null);
  }

  return {
    value,
    text: typedText ?? input.formatValue(value),
    errorMessage,
    isAtMinimum: value <= input.minimum,
    isAtMaximum: value >= input.maximum,
    onChangeText: (text: string) => setTypedText(text),
    onStep: (direction: -1 | 1) => commitValue(getSteppedValue(input, value, direction)),
    onBlur() {
      if (!errorMessage) commitValue(value);
    },
  };
}

export function useGrowItController() {
  const money = useMoney();
  const inputs = useMemo(
    () => ({
      amount: createMonthlyAmountInput(money),
      years: createYearsInput(),
      rate: createRateInput(money.amountFormat.locale),
    }),
    [money],
  );
  const amountField = useGrowthField(inputs.amount);
  const yearsField = useGrowthField(inputs.years);
  const rateField = useGrowthField(inputs.rate);

  const isValid = [amountField, yearsField, rateField].every((field) => !field.errorMessage);
  const plan: GrowthPlan = {
    monthlyAmount: amountField.value,
    years: yearsField.value,
    annualRatePercent: rateField.value,
  };
  return { amountField, yearsField, rateField, plan: isValid ? plan : null };
}
