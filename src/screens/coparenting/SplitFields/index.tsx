import { ChoiceField } from '@/components/ChoiceField';
import { Column } from '@/components/Layout';
import { useMoney } from '@/hooks/useSettings';
import {
  calculateShares,
  costSplitSchema,
  type CostSplit,
  type Payer,
} from '@/lib/domain/coparenting/shares';
import { parseAmount } from '@/lib/domain/money/parseAmount';
import { useListPeopleQuery } from '@/store/people';

import { SharePercentField } from '../SharePercentField';

interface SplitFieldsProps {
  coparentName: string;
  payer: Payer;
  /** The current text of the cost's amount field. */
  amountText: string;
  value: CostSplit;
  onChange: (split: CostSplit) => void;
}

/** The share of a cost, what it comes to for each parent, and the child that it was for. */
export function SplitFields(props: SplitFieldsProps) {
  const { coparentName, payer, amountText, value, onChange } = props;
  const { amountFormat, formatAmount } = useMoney();
  const { data: people = [] } = useListPeopleQuery();
  const childOptions = people
    .filter(({ isSelf }) => !isSelf)
    .map(({ id, name }) => ({ value: id, label: name }));

  function describeShares() {
    const amount = parseAmount(amountText, amountFormat);
    if (amount === null || !costSplitSchema.safeParse(value).success) return undefined;
    const { ownShare, coparentShare } = calculateShares(amount, value, payer);
    return `${coparentName} pays ${formatAmount(coparentShare)}. You pay ${formatAmount(ownShare)}.`;
  }

  return (
    <Column gap="lg">
      <SharePercentField
        label={`${coparentName}’s share`}
        hint={describeShares()}
        value={value.coparentSharePercent}
        onChange={(coparentSharePercent) => onChange({ ...value, coparentSharePercent })}
      />
      {childOptions.length > 0 && (
        <ChoiceField
          label="Who was it for?"
          options={[{ value: null, label: 'General' }, ...childOptions]}
          value={value.childId}
          onChange={(childId) => onChange({ ...value, childId })}
        />
      )}
    </Column>
  );
}
