import type { DateFormatter } from '../dateFormatter';
import type { IsoDate } from '../dates';
import type { MoneyFormatter } from '../money/moneyFormatter';
import { formatBalanceChange, getEntryTitle, isPayment } from './ledger';
import {
  describeStatementBalance,
  getOwnName,
  getPayerName,
  listStatementLines,
  type Statement,
  type StatementLine,
  type StatementNames,
} from './statement';

// Paper has no theme, so the colors are fixed.
const STYLE_SHEET = `
  @page { margin: 44pt; }
  body { margin: 0; color: #0f282f; font: 10pt/1.4 -apple-system, Roboto, Arial, sans-serif;
    overflow-wrap: anywhere; -webkit-print-color-adjust: exact; }
  h1 { margin: 0; font-size: 21pt; letter-spacing: -0.4pt; }
  p { margin: 0; }
  .subtitle { font-size: 11pt; }
  .secondary { color: #55666c; font-size: 8.5pt; font-weight: normal; }
  .balances { display: flex; gap: 10pt; margin: 16pt 0 12pt; }
  .balances div { flex: 1; padding: 11pt 13pt; border-radius: 10pt; background: #f2f4f7; }
  .balances div:last-child { background: #efeaff; }
  .balances strong { font-size: 12.5pt; }
  table { width: 100%; margin-bottom: 12pt; border-collapse: collapse; }
  tr { break-inside: avoid; }
  tbody tr:last-child { break-before: avoid; }
  th, td { padding: 6pt 0 6pt 14pt; text-align: right; vertical-align: top; white-space: nowrap;
    font-variant-numeric: tabular-nums; }
  th { border-bottom: 1pt solid #0f282f; font-size: 8.5pt; }
  td { border-bottom: 0.5pt solid #d8dde3; }
  th:first-child, td:first-child { padding-left: 0; text-align: left; }
  .details { width: 100%; text-align: left; white-space: normal; font-variant-numeric: normal; }
  .total td { font-weight: bold; }`;

// Direction embeddings, overrides and isolates. Left open, one would reverse the amounts after it.
const DIRECTION_CONTROL_PATTERN = /[\u202a-\u202e\u2066-\u2069]/g;

interface StatementHtmlOptions {
  names: StatementNames;
  today: IsoDate;
  currency: string;
  money: MoneyFormatter;
  dates: DateFormatter;
}

function escapeHtml(text: string): string {
  return text.replace(/[&<>"']/g, (character) => `&#${character.charCodeAt(0)};`);
}

/** `bdi` keeps a right-to-left name from reordering the sentence around it. */
function renderUserText(text: string): string {
  return `<bdi>${escapeHtml(text.replace(DIRECTION_CONTROL_PATTERN, ''))}</bdi>`;
}

function renderLineDetails(line: StatementLine, htmlNames: StatementNames): string {
  const payerName = getPayerName(line, htmlNames);
  if (isPayment(line)) {
    const recipientName = line.kind === 'sent' ? htmlNames.name : getOwnName(htmlNames);
    return `Payment from ${payerName} to ${recipientName}`;
  }
  const child = line.childName ? ` for ${renderUserText(line.childName)}` : '';
  return `Paid by ${payerName}${child} · ${htmlNames.name}’s share is ${line.coparentSharePercent}%`;
}

export function formatStatementHtml(statement: Statement, options: StatementHtmlOptions): string {
  const { range, openingBalance, closingBalance } = statement;
  const { names, today, currency, money, dates } = options;
  const renderDate = (date: IsoDate) => escapeHtml(dates.formatDate(date, 'shortWithYear'));
  const renderAmount = (amount: number) => escapeHtml(money.formatAmount(amount));
  const htmlNames = {
    name: renderUserText(names.name),
    ownName: names.ownName && renderUserText(names.ownName),
  };
  const ownName = getOwnName(htmlNames);

  function renderBalanceCard(label: string, balance: number) {
    const description = describeStatementBalance(balance, htmlNames, renderAmount);
    return `<div><p class="secondary">${label}</p><strong>${description}</strong></div>`;
  }

  function renderBalanceRow(label: string, date: IsoDate, balance: number) {
    return `<tr class="total"><td>${renderDate(date)}</td><td class="details">${label}</td>
      <td></td><td></td><td>${renderAmount(balance)}</td></tr>`;
  }

  function renderLine(line: StatementLine) {
    return `<tr><td>${renderDate(line.date)}</td>
      <td class="details"><p>${renderUserText(getEntryTitle(line))}</p>
        <p class="secondary">${renderLineDetails(line, htmlNames)}</p></td>
      <td>${renderAmount(line.amount)}</td>
      <td>${formatBalanceChange(line.balanceChange, renderAmount)}</td>
      <td>${renderAmount(line.balance)}</td></tr>`;
  }

  return `<!DOCTYPE html>
<html lang="en">
<head>
  <meta charset="utf-8">
  <meta name="viewport" content="width=device-width, initial-scale=1">
  <title>Shared costs statement</title>
  <style>${STYLE_SHEET}</style>
</head>
<body>
  <h1>Shared costs statement</h1>
  <p class="subtitle">Between ${htmlNames.name} and ${ownName},
    ${renderDate(range.fromDate)} to ${renderDate(range.toDate)}</p>
  <section class="balances">
    ${renderBalanceCard('Opening balance', openingBalance)}
    ${renderBalanceCard('Closing balance', closingBalance)}
  </section>
  <table>
    <thead><tr><th>Date</th><th class="details">Details</th>
      <th>Amount</th><th>Change</th><th>Balance</th></tr></thead>
    <tbody>
      ${renderBalanceRow('Opening balance', range.fromDate, openingBalance)}
      ${listStatementLines(statement).map(renderLine).join('\n')}
      ${renderBalanceRow('Closing balance', range.toDate, closingBalance)}
    </tbody>
  </table>
  <p class="secondary">A positive balance is owed to ${ownName}, and a negative one to
    ${htmlNames.name}. A cost changes the balance by the share of the parent who did not
    pay it, rounded down. Amounts are in ${escapeHtml(currency)}.</p>
  <p class="secondary">Prepared with Nestkeep on ${renderDate(today)}, from records kept by
    ${ownName}.</p>
</body>
</html>`;
}
