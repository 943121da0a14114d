import { randomUUID } from 'node:crypto';

import fc from 'fast-check';

import { addDays } from '@/lib/domain/dates';
import { buildChild, buildExpense, TEST_TODAY } from '@test/builders';
import {
  buildCoparent,
  buildEvenSplit,
  buildPayment,
  EVEN_SPLIT,
  LOGGED_PAYMENT,
} from '@test/coparentingBuilders';
import { dumpDatabase } from '@test/databaseContents';
import { createTestDatabase } from '@test/sqlite';

import { deleteAllRows } from '../tables';
import { getCoparentCost, saveCoparentCost } from './coparentCosts';
import { savePayment } from './coparentPayments';
import { deleteExpense, insertExpense } from './expenses';
import { getExpenseSplit, saveExpenseSplit } from './expenseSplits';
import { raiseAmountFractionDigits } from './household';
import { deleteChild } from './people';
import { getBalance, getOwedBack, getStatement, listLedgerEntries } from './sharedLedger';

const FIRST_PAGE = { offset: 0, limit: 50 };
const JANUARY = { fromDate: '2027-01-01', toDate: '2027-01-31' };
const RECORD = { date: TEST_TODAY, note: '', createdAt: '2027-01-15T12:00:00.000Z' };
const COPARENT_COST = { ...RECORD, id: 'cost', amount: 301, split: EVEN_SPLIT };

const shoes = buildExpense({ amount: 1001, note: 'Shoes' });

function createSplitDatabase() {
  return createTestDatabase({ expense: [shoes], expenseSplit: [buildEvenSplit(shoes)] });
}

describe('balance', () => {
  it('is zero without shared entries', async () => {
    expect(await getBalance(await createTestDatabase({ expense: [shoes] }))).toBe(0);
  });

  it('subtracts the parent’s share of a cost that the co-parent paid', async () => {
    const database = await createSplitDatabase();

    await saveCoparentCost(database, COPARENT_COST);

    expect(await getBalance(database)).toBe(500 - 150);
  });

  it('drops the share of a deleted expense', async () => {
    const database = await createSplitDatabase();

    await deleteExpense(database, shoes.id);

    expect(await getBalance(database)).toBe(0);
  });

  it('drops the share of an expense that is no longer split', async () => {
    const database = await createSplitDatabase();

    await saveExpenseSplit(database, shoes.id, null);

    expect(await getBalance(database)).toBe(0);
  });

  it('applies a repayment to the oldest month first', async () => {
    const expenses = ['2026-12-31', '2027-01-01'].map((date) => buildExpense({ date }));
    const database = await createTestDatabase({
      expense: expenses,
      expenseSplit: expenses.map(buildEvenSplit),
      coparentPayment: [buildPayment({ amount: 700 })],
    });

    expect(await getOwedBack(database, '2026-12')).toMatchObject({ outstandingAmount: 0 });
    expect(await getOwedBack(database, '2027-01')).toMatchObject({ outstandingAmount: 300 });
  });
});

describe('ledger and statement', () => {
  it('pages entries with equal timestamps without a gap or a repeat', async () => {
    const payments = ['a', 'b', 'c', 'd', 'e'].map((id) => buildPayment({ id }));
    const database = await createTestDatabase({ coparentPayment: payments });

    const pages = await Promise.all(
      [0, 2, 4].map((offset) => listLedgerEntries(database, { offset, limit: 2 })),
    );

    expect(pages.flat().map(({ id }) => id)).toEqual(['e', 'd', 'c', 'b', 'a']);
  });

  it('omits expenses that are not split', async () => {
    const database = await createSplitDatabase();
    await insertExpense(database, buildExpense({ note: 'Therapy' }));

    expect((await getStatement(database, JANUARY)).entries).toMatchObject([{ note: 'Shoes' }]);
  });

  it('includes both ends of the range', async () => {
    const dates = ['2026-12-31', '2027-01-01', '2027-01-31', '2027-02-01'];
    const database = await createTestDatabase({
      coparentPayment: dates.map((date) => buildPayment({ date })),
    });

    expect(await getStatement(database, JANUARY)).toMatchObject({
      openingBalance: -1000,
      entries: [{ date: '2027-01-01' }, { date: '2027-01-31' }],
      closingBalance: -3000,
    });
  });

  it('has a closing balance equal to the opening balance plus the entries', async () => {
    const dateArbitrary = fc.nat(20).map((dayOffset) => addDays('2026-12-22', dayOffset));
    const entryArbitrary = fc.record({
      kind: fc.constantFrom(...(['expense', 'coparentCost', 'received', 'sent'] as const)),
      amount: fc.integer({ min: 1, max: 99_999_999_900 }),
      date: dateArbitrary,
      coparentSharePercent: fc.nat(100),
    });
    const rangeArbitrary = fc
      .tuple(dateArbitrary, fc.nat(10))
      .map(([fromDate, dayCount]) => ({ fromDate, toDate: addDays(fromDate, dayCount) }));

    await fc.assert(
      fc.asyncProperty(fc.array(entryArbitrary), rangeArbitrary, async (entries, range) => {
        const database = await createTestDatabase();
        for (const { kind, coparentSharePercent, ...details } of entries) {
          const record = { ...RECORD, ...details, id: randomUUID() };
          const split = { ...EVEN_SPLIT, coparentSharePercent };
          if (kind === 'expense') {
            await insertExpense(database, buildExpense(record));
            await saveExpenseSplit(database, record.id, split);
          } else if (kind === 'coparentCost') {
            await saveCoparentCost(database, { ...record, split });
          } else {
            const payment = { ...record, direction: kind, expenseCategoryId: null };
            await savePayment(database, { ...LOGGED_PAYMENT, ...payment });
          }
        }

        const statement = await getStatement(database, range);

        const change = statement.entries.reduce((total, entry) => total + entry.balanceChange, 0);
        expect(statement.openingBalance + change).toBe(statement.closingBalance);
      }),
      { seed: 1 },
    );
  });
});

describe('currency change', () => {
  it('multiplies every share and payment by the same factor', async () => {
    const database = await createSplitDatabase();
    await saveCoparentCost(database, COPARENT_COST);
    await savePayment(database, LOGGED_PAYMENT);

    await raiseAmountFractionDigits(database, 3);

    expect(await getBalance(database)).toBe((500 - 150 + 2500) * 10);
  });

  it('leaves the share of an expense unchanged when its split is saved again', async () => {
    const database = await createSplitDatabase();
    await raiseAmountFractionDigits(database, 3);

    await saveExpenseSplit(database, shoes.id, await getExpenseSplit(database, shoes.id));

    expect(await getBalance(database)).toBe(5000);
  });

  it('leaves the share of a co-parent’s cost unchanged when it is saved again', async () => {
    const database = await createTestDatabase();
    await saveCoparentCost(database, COPARENT_COST);
    await raiseAmountFractionDigits(database, 3);
    const rescaledCost = await getCoparentCost(database, COPARENT_COST.id);

    await saveCoparentCost(database, { ...COPARENT_COST, ...rescaledCost });

    expect(await getBalance(database)).toBe(-1500);
  });
});

it('keeps the costs of a deleted child, without the child', async () => {
  const mia = buildChild();
  const split = { ...EVEN_SPLIT, childId: mia.id };
  const database = await createTestDatabase({ person: [mia], expense: [shoes] });
  await saveExpenseSplit(database, shoes.id, split);
  await saveCoparentCost(database, { ...COPARENT_COST, split });

  await deleteChild(database, { childId: mia.id, taskHandling: 'delete' });

  expect(await listLedgerEntries(database, FIRST_PAGE)).toMatchObject([
    { balanceChange: -150, childName: null },
    { balanceChange: 500, childName: null },
  ]);
});

it('leaves no co-parenting record after deleteAllRows', async () => {
  const database = await createTestDatabase({
    coparent: [buildCoparent()],
    parentingPattern: [{ startDate: TEST_TODAY, nights: 'HHHHHHHAAAAAAA' }],
    parentingSwap: [{ date: TEST_TODAY, isAway: 1 }],
    expense: [shoes],
    expenseSplit: [buildEvenSplit(shoes)],
  });
  await saveCoparentCost(database, COPARENT_COST);
  await savePayment(database, LOGGED_PAYMENT);

  await deleteAllRows(database);

  expect(Object.values(await dumpDatabase(database)).flat()).toEqual([]);
});
