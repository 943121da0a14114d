import fc from 'fast-check';

import { parseExpenseSearch } from '@/lib/domain/budget/expenseSearch';
import { getMonthRange } from '@/lib/domain/dates';
import { buildExpense } from '@test/builders';
import { createTestDatabase } from '@test/sqlite';

import type { Database } from '../schema';

import { EXPENSE_PAGE_SIZE, getExpensePage, sumExpenses } from './expenseList';
import { insertExpense, updateExpense } from './expenses';

const expenses = [
  buildExpense({ id: 'cafe', note: 'Café with Zoë', categoryId: 'diningOut', amount: 525 }),
  buildExpense({ id: 'gas', note: 'Gas', categoryId: 'transportation', amount: 4280 }),
  buildExpense({ id: 'sale', note: 'Mia’s coat, 50% off', categoryId: 'clothing', amount: 4200 }),
  buildExpense({ id: 'rent', categoryId: 'housing', amount: 123_450, date: '2019-03-01' }),
];

async function searchExpenseIds(database: Database, searchText: string, locale = 'en-US') {
  const searchTerms = parseExpenseSearch(searchText, { locale, fractionDigits: 2 });
  const page = await getExpensePage(database, { searchTerms }, null);
  return page.expenses.map(({ id }) => id).sort();
}

it.each([
  ['CAFE', ['cafe']],
  ['  zoë   café ', ['cafe']],
  ["mia's", ['sale']],
  ['dining out', ['cafe']],
  ['hous', ['rent']],
  ['42', ['gas', 'sale']],
  ['42.8', ['gas']],
  ['42.00', ['sale']],
  ['5.2', ['cafe']],
  ['$42.80', ['gas']],
  ['1,234.50', ['rent']],
  ['gas 42', ['gas']],
  ['%', ['sale']],
  ['_', []],
  ["' OR 1=1 --", []],
])('finds %j', async (searchText, expectedIds) => {
  const database = await createTestDatabase({ expense: expenses });

  expect(await searchExpenseIds(database, searchText)).toEqual(expectedIds);
});

it('finds a category by its singular', async () => {
  const database = await createTestDatabase({
    expense: [buildExpense({ id: 'food', categoryId: 'groceries' })],
  });

  expect(await searchExpenseIds(database, 'grocery')).toEqual(['food']);
});

it('finds an amount in the notation of the locale', async () => {
  const database = await createTestDatabase({ expense: expenses });

  expect(await searchExpenseIds(database, '1 234,50 €', 'fr-FR')).toEqual(['rent']);
});

it('finds an expense by its edited note', async () => {
  const database = await createTestDatabase();
  const expense = buildExpense({ id: 'edited' });
  await insertExpense(database, expense);

  await updateExpense(database, { ...expense, note: 'Piñata' });

  expect(await searchExpenseIds(database, 'pinata')).toEqual(['edited']);
});

it('finds any note by its own text', async () => {
  const expense = buildExpense({ id: 'only' });
  const database = await createTestDatabase({ expense: [expense] });

  await fc.assert(
    fc.asyncProperty(fc.string({ unit: 'grapheme', maxLength: 30 }), async (note) => {
      await updateExpense(database, { ...expense, note });

      expect(await searchExpenseIds(database, note)).toEqual(['only']);
    }),
    { seed: 1 },
  );
});

it('pages through expenses with equal timestamps without a gap or repeat', async () => {
  const rows = Array.from({ length: EXPENSE_PAGE_SIZE + 5 }, () => buildExpense());
  const database = await createTestDatabase({ expense: rows });

  const firstPage = await getExpensePage(database, {}, null);
  const secondPage = await getExpensePage(database, {}, firstPage.nextCursor);

  const listedIds = [...firstPage.expenses, ...secondPage.expenses].map(({ id }) => id);
  expect(listedIds.sort()).toEqual(rows.map(({ id }) => id).sort());
  expect(secondPage.nextCursor).toBeNull();
});

it('sums only the given month and category', async () => {
  const lastMonthGas = buildExpense({ categoryId: 'transportation', date: '2026-12-31' });
  const database = await createTestDatabase({ expense: [...expenses, lastMonthGas] });

  const filter = { dateRange: getMonthRange('2027-01'), categoryId: 'transportation' } as const;

  expect(await sumExpenses(database, filter)).toEqual({
    amount: 4280,
    expenseCount: 1,
  });
});
