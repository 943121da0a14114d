import { parse } from 'papaparse';

import { createDateFormatter } from '../dateFormatter';
import { createMoneyFormatter } from '../money/moneyFormatter';
import type { LedgerEntry } from './ledger';
import { describeStatementBalance, type Statement, type StatementNames } from './statement';
import { formatStatementCsv } from './statementCsv';
import { formatStatementHtml } from './statementHtml';

const NAMES = { name: 'Sam', ownName: 'Alex' };
const money = createMoneyFormatter('USD', { locale: 'en-US', fractionDigits: 2 });
const dates = createDateFormatter({
  languageTag: 'en-US',
  regionCode: 'US',
  currencyCode: 'USD',
  firstWeekday: 0,
  uses24HourClock: false,
});

function buildStatement(costOverrides: Partial<LedgerEntry> = {}): Statement {
  const cost: LedgerEntry = {
    id: 'cost',
    kind: 'expense',
    date: '2027-01-05',
    note: 'Shoes',
    amount: 1001,
    balanceChange: 500,
    categoryId: 'kids',
    coparentSharePercent: 50,
    childName: 'Mia',
    ...costOverrides,
  };
  const payment: LedgerEntry = {
    id: 'payment',
    kind: 'received',
    date: '2027-01-09',
    note: '',
    amount: 3000,
    balanceChange: -3000,
    categoryId: null,
    coparentSharePercent: null,
    childName: null,
  };
  return {
    range: { fromDate: '2027-01-01', toDate: '2027-01-31' },
    openingBalance: 2000,
    entries: [cost, payment],
    closingBalance: -500,
  };
}

function formatCsvText(statement: Statement, names = NAMES) {
  return formatStatementCsv(statement, { names, currency: 'USD', fractionDigits: 2 });
}

function formatHtml(statement: Statement, names: StatementNames) {
  const today = '2027-02-01';
  return formatStatementHtml(statement, { names, today, currency: 'USD', money, dates });
}

it('writes the opening balance, each entry and the closing balance as CSV', () => {
  expect(formatCsvText(buildStatement()).trim().split('\r\n')).toEqual([
    'Date,Type,Description,Child,Paid by,Amount,Share of Sam (%),Balance change,Balance owed to Alex,Currency',
    '2027-01-01,Opening balance,,,,,,,20.00,USD',
    '2027-01-05,Cost,Shoes,Mia,Alex,10.01,50,5.00,25.00,USD',
    '2027-01-09,Payment,Payment,,Sam,30.00,,-30.00,-5.00,USD',
    '2027-01-31,Closing balance,,,,,,,-5.00,USD',
  ]);
});

it('keeps notes and names as text in CSV', () => {
  const statement = buildStatement({ note: '=SUM(A1,"x")\nline', childName: '@Mia' });

  const { data: rows } = parse<string[]>(formatCsvText(statement, { ...NAMES, ownName: '+Al' }));

  expect(rows[2]?.slice(2, 5)).toEqual([`'=SUM(A1,"x")\nline`, "'@Mia", "'+Al"]);
});

it('creates no HTML element from a name or a note', () => {
  const markup = '</td><marquee>';
  const statement = buildStatement({ note: markup, childName: markup });
  const listTags = (html: string) => html.match(/<\/?\w+/g);

  const html = formatHtml(statement, { name: markup, ownName: markup });

  expect(listTags(html)).toEqual(listTags(formatHtml(buildStatement(), NAMES)));
});

it('drops a direction override, which would reverse the amount after a name', () => {
  const html = formatHtml(buildStatement(), { ...NAMES, name: '\u202eSam' });

  expect(html).toBe(formatHtml(buildStatement(), NAMES));
});

it('escapes an ampersand, so that a typed entity is shown as typed', () => {
  expect(formatHtml(buildStatement({ note: '&lt;3' }), NAMES)).toContain('&#38;lt;3');
});

it.each([
  [4000, 'Alex', 'Sam owes Alex $40.00'],
  [-4000, 'Alex', 'Alex owes Sam $40.00'],
  [4000, '', 'Sam owes me $40.00'],
  [-4000, '', 'I owe Sam $40.00'],
  [0, '', 'Nothing is owed'],
])('describes a balance of %i for the parent %j', (balance, ownName, expectedText) => {
  expect(describeStatementBalance(balance, { name: 'Sam', ownName }, money.formatAmount)).toBe(
    expectedText,
  );
});
