import { buildExpense } from '@test/builders';
import { LOGGED_PAYMENT } from '@test/coparentingBuilders';
import { dumpDatabase } from '@test/databaseContents';
import { addFailureInjection } from '@test/failureInjection';
import { createTestDatabase, openSqliteConnection } from '@test/sqlite';

import type { Database } from '../schema';
import { deletePayment, getPayment, savePayment } from './coparentPayments';
import { deleteExpense, updateExpense } from './expenses';
import { updateLinkedPayment } from './expenseSplits';
import { getBalance } from './sharedLedger';

function listExpenses(database: Database) {
  return database.selectFrom('expense').selectAll().execute();
}

describe('a payment that is logged as an expense', () => {
  let database: Database;

  beforeEach(async () => {
    database = await createTestDatabase();
    await savePayment(database, LOGGED_PAYMENT);
  });

  it('counts once in the balance', async () => {
    expect(await getBalance(database)).toBe(2500);
  });

  it('updates its expense when it is edited', async () => {
    const changes = { amount: 900, date: '2027-01-02' };

    await savePayment(database, { ...LOGGED_PAYMENT, ...changes, expenseCategoryId: 'health' });

    expect(await listExpenses(database)).toMatchObject([{ ...changes, categoryId: 'health' }]);
  });

  it('deletes its expense when it is no longer logged', async () => {
    await savePayment(database, { ...LOGGED_PAYMENT, expenseCategoryId: null });

    expect(await listExpenses(database)).toEqual([]);
  });

  it('deletes its expense when it is deleted', async () => {
    await deletePayment(database, LOGGED_PAYMENT.id);

    expect(await listExpenses(database)).toEqual([]);
  });

  it('takes the amount and date of its edited expense, but not the note', async () => {
    const changes = { amount: 900, date: '2027-01-02' };
    await updateExpense(database, buildExpense({ ...changes, id: 'paymentExpense', note: 'Late' }));

    await updateLinkedPayment(database, 'paymentExpense');

    expect(await getPayment(database, LOGGED_PAYMENT.id)).toMatchObject({ ...changes, note: '' });
  });

  it('remains when its expense is deleted', async () => {
    await deleteExpense(database, 'paymentExpense');

    expect(await getPayment(database, LOGGED_PAYMENT.id)).toMatchObject({
      amount: 2500,
      expenseCategoryId: null,
    });
  });

  it('is written together with its expense or not at all', async () => {
    const { connection, failEachStatement } = addFailureInjection(openSqliteConnection());
    const failingDatabase = await createTestDatabase({}, connection);
    const initialState = await dumpDatabase(failingDatabase);

    const states = await failEachStatement(
      () => savePayment(failingDatabase, LOGGED_PAYMENT),
      () => dumpDatabase(failingDatabase),
    );

    expect(states.length).toBeGreaterThan(3);
    expect(states).toEqual(states.map(() => initialState));
  });
});
