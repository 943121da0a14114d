import { formatCsv, formatCsvAmount } from '../csv';
import type { IsoDate } from '../dates';
import { getEntryTitle, isPayment } from './ledger';
import {
  getOwnName,
  getPayerName,
  listStatementLines,
  type Statement,
  type StatementNames,
} from './statement';

interface StatementCsvOptions {
  names: StatementNames;
  currency: string;
  /** The scale of stored amounts. */
  fractionDigits: number;
}

export function formatStatementCsv(statement: Statement, options: StatementCsvOptions): string {
  const { names, currency, fractionDigits } = options;
  const formatAmount = (amount: number) => formatCsvAmount(amount, fractionDigits);
  const header = [
    'Date',
    'Type',
    'Description',
    'Child',
    'Paid by',
    'Amount',
    `Share of ${names.name} (%)`,
    'Balance change',
    `Balance owed to ${getOwnName(names)}`,
    'Currency',
  ];

  function buildBalanceRow(date: IsoDate, type: string, balance: number) {
    return [date, type, '', '', '', '', '', '', formatAmount(balance), currency];
  }

  return formatCsv([
    header,
    buildBalanceRow(statement.range.fromDate, 'Opening balance', statement.openingBalance),
    ...listStatementLines(statement).map((line) => [
      line.date,
      isPayment(line) ? 'Payment' : 'Cost',
      getEntryTitle(line),
      line.childName ?? '',
      getPayerName(line, names),
      formatAmount(line.amount),
      String(line.coparentSharePercent ?? ''),
      formatAmount(line.balanceChange),
      formatAmount(line.balance),
      currency,
    ]),
    buildBalanceRow(statement.range.toDate, 'Closing balance', statement.closingBalance),
  ]);
}
