import { skipToken } from '@reduxjs/toolkit/query';

import { Banner } from '@/components/Banner';
import { ListCard } from '@/components/Card';
import { Column } from '@/components/Layout';
import { SwitchRow } from '@/components/SwitchRow';
import { useCoparent } from '@/hooks/useCoparent';
import type { Coparent } from '@/lib/domain/coparenting/coparent';
import type { CostSplit } from '@/lib/domain/coparenting/shares';
import { useHasLinkedPaymentQuery } from '@/store/sharedLedger';

import { SplitFields } from '../SplitFields';
import { useDefaultSplit } from '../useDefaultSplit';
import { styles } from './style';

interface ExpenseSplitFieldProps {
  /** Undefined for a new expense. */
  expenseId: string | undefined;
  /** The current text of the expense's amount field. */
  amountText: string;
  value: CostSplit | null;
  onChange: (split: CostSplit | null) => void;
}

function SplitCard(props: ExpenseSplitFieldProps & { coparent: Coparent }) {
  const { coparent, amountText, value, onChange } = props;
  const defaultSplit = useDefaultSplit(coparent);
  return (
    <ListCard>
      <SwitchRow
        title={`Split with ${coparent.name}`}
        subtitle={value && 'Listed on your statements, with its note'}
        isOn={value !== null}
        onChange={(isOn) => onChange(isOn ? defaultSplit : null)}
      />
      {value && (
        <Column style={styles.details}>
          <SplitFields
            coparentName={coparent.name}
            payer="self"
            amountText={amountText}
            value={value}
            onChange={onChange}
          />
        </Column>
      )}
    </ListCard>
  );
}

/** Renders nothing while co-parenting is off, which leaves `value` as it is. */
export function ExpenseSplitField(props: ExpenseSplitFieldProps) {
  const coparent = useCoparent();
  const paymentQuery = useHasLinkedPaymentQuery((coparent && props.expenseId) ?? skipToken);
  if (!coparent || paymentQuery.isLoading) return null;

  // Splitting a payment would count part of it in the balance twice.
  if (paymentQuery.data) {
    return (
      <Banner
        tone="info"
        title={`Payment to ${coparent.name}`}
        message="A new amount or date also changes the payment in shared costs. If you delete this expense, the payment stays there."
      />
    );
  }
  return <SplitCard coparent={coparent} {...props} />;
}
