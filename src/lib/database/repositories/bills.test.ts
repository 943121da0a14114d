import type { Bill } from '@/lib/domain/budget/bills';
import { buildExpense } from '@test/builders';
import { dumpDatabase } from '@test/databaseContents';
import { addFailureInjection } from '@test/failureInjection';
import { createTestDatabase, openSqliteConnection } from '@test/sqlite';

import { getMonthSummary } from './budgets';
import { deleteBill, listBills, payBill } from './bills';
import { deleteExpenseAndReopenBill } from './expenseEditing';
import { findLastUsedCategory, getExpense } from './expenses';

const rent: Bill = {
  id: 'rent',
  name: 'Rent',
  amount: 75_000,
  categoryId: 'housing',
  repeat: 'monthly',
  dueDate: '2027-01-31',
  anchorDay: 31,
};
const februaryRent = { ...rent, dueDate: '2027-02-28' };
const payment = {
  id: 'first',
  amount: 76_000,
  date: '2027-01-15',
  createdAt: '2027-01-15T09:00:00.000Z',
};

async function createDatabaseWithPaidRent(rows = {}) {
  const database = await createTestDatabase({ bill: [rent], ...rows });
  await payBill(database, rent, payment);
  return database;
}

it('logs a payment under the name and category of its bill', async () => {
  const database = await createDatabaseWithPaidRent();

  expect(await getExpense(database, 'first')).toEqual({
    ...payment,
    note: 'Rent',
    categoryId: 'housing',
  });
});

it('returns to the anchor day after a shorter month', async () => {
  const database = await createDatabaseWithPaidRent();

  await payBill(database, februaryRent, { ...payment, id: 'second' });

  expect(await listBills(database)).toEqual([{ ...rent, dueDate: '2027-03-31' }]);
});

it('pays an occurrence only once', async () => {
  const database = await createDatabaseWithPaidRent();

  await payBill(database, rent, { ...payment, id: 'second' });

  expect(await getMonthSummary(database, '2027-01')).toMatchObject({ expenseCount: 1 });
});

it('changes nothing when any statement of a payment fails', async () => {
  const { connection, failEachStatement } = addFailureInjection(openSqliteConnection());
  const database = await createTestDatabase({ bill: [rent] }, connection);
  const initialContents = await dumpDatabase(database);

  const states = await failEachStatement(
    () => payBill(database, rent, payment),
    () => dumpDatabase(database),
  );

  expect(states.length).toBeGreaterThan(3);
  expect(states).toEqual(states.map(() => initialContents));
});

it('is due again when its latest payment is deleted', async () => {
  const database = await createDatabaseWithPaidRent();

  await deleteExpenseAndReopenBill(database, 'first');

  expect(await listBills(database)).toEqual([rent]);
});

it('keeps its due date when an earlier payment is deleted', async () => {
  const database = await createDatabaseWithPaidRent();
  await payBill(database, februaryRent, { ...payment, id: 'second' });

  await deleteExpenseAndReopenBill(database, 'first');

  expect(await listBills(database)).toMatchObject([{ dueDate: '2027-03-31' }]);
});

it('keeps the payments of a deleted bill', async () => {
  const database = await createDatabaseWithPaidRent();

  await deleteBill(database, rent.id);

  expect(await getMonthSummary(database, '2027-01')).toMatchObject({ spent: 76_000 });
});

it('does not count a payment as the last-used category', async () => {
  const database = await createDatabaseWithPaidRent({
    expense: [buildExpense({ categoryId: 'kids' })],
  });

  expect(await findLastUsedCategory(database)).toBe('kids');
});
