import { ListCard } from '@/components/Card';
import { ListRow } from '@/components/ListRow';
import { useMoney } from '@/hooks/useSettings';
import { describeDebtor, isPayment, type LedgerEntry } from '@/lib/domain/coparenting/ledger';
import type { Statement } from '@/lib/domain/coparenting/statement';
import { formatCount } from '@/lib/domain/text';

interface StatementSummaryProps {
  statement: Statement;
  coparentName: string;
}

export function StatementSummary({ statement, coparentName }: StatementSummaryProps) {
  const { formatAmount } = useMoney();
  const { openingBalance, entries, closingBalance } = statement;
  const payments = entries.filter(isPayment);
  const costs = entries.filter((entry) => !isPayment(entry));

  function describeBalanceRow(balance: number) {
    return {
      subtitle: describeDebtor(balance, coparentName),
      value: formatAmount(Math.abs(balance)),
    };
  }

  function sumChanges(summedEntries: LedgerEntry[]) {
    return summedEntries.reduce((total, { balanceChange }) => total + balanceChange, 0);
  }

  const costChange = sumChanges(costs);
  const paymentChange = sumChanges(payments);
  const paymentDirection =
    paymentChange < 0 ? `${coparentName} paid you` : `You paid ${coparentName}`;

  return (
    <ListCard>
      <ListRow title="Opening balance" {...describeBalanceRow(openingBalance)} />
      <ListRow
        title={formatCount(costs.length, 'shared cost')}
        subtitle={costChange === 0 ? null : `${describeDebtor(costChange, coparentName)} overall`}
        value={formatAmount(Math.abs(costChange))}
      />
      <ListRow
        title={formatCount(payments.length, 'payment')}
        subtitle={paymentChange === 0 ? null : `${paymentDirection} overall`}
        value={formatAmount(Math.abs(paymentChange))}
      />
      <ListRow
        title="Closing balance"
        valueColor="accentText"
        {...describeBalanceRow(closingBalance)}
      />
    </ListCard>
  );
}
