import { fireEvent, screen } from '@testing-library/react-native';

import { getBalance } from '@/lib/database/repositories/sharedLedger';
import { buildChild, buildExpense, buildMonthBudget } from '@test/builders';
import { buildCoparent, buildEvenSplit, buildPayment } from '@test/coparentingBuilders';
import { flushUpdates, renderApp } from '@test/renderApp';
import type { RowsByTable } from '@test/sqlite';

const coparent = [buildCoparent()];
const disabledCoparent = [buildCoparent({ isEnabled: 0 })];
const shoes = buildExpense({ amount: 8000, note: 'Shoes' });
const splitRows = { expense: [shoes], expenseSplit: [buildEvenSplit(shoes)] };

function openHub(rows: RowsByTable = {}) {
  return renderApp({ route: ['Coparenting'], rows: { coparent, ...rows } });
}

describe('shared costs', () => {
  it('records a cost that the co-parent paid for a child', async () => {
    const { press, fill } = await openHub({ person: [buildChild()] });
    await press('Add a shared cost');
    await press(/^Sam paid/);

    await fill('Amount', '10.01');
    await fill('What was it?', 'Boots');
    await press('Mia', 'radio');
    await press('Save cost');

    expect(
      await screen.findByLabelText('Boots · Mia, Jan 15 · Your share of $10.01, -$5.00'),
    ).toBeOnTheScreen();
  });

  it('loads older entries at the end of the list', async () => {
    const recentPayments = Array.from({ length: 50 }, () => buildPayment());
    const oldPayment = buildPayment({ date: '2025-06-01' });
    await openHub({ coparentPayment: [...recentPayments, oldPayment] });
    expect(screen.queryByText('June 2025')).not.toBeOnTheScreen();

    fireEvent(await screen.findByLabelText('You owe Sam $510.00'), 'endReached');
    await flushUpdates();

    expect(await screen.findByText('June 2025')).toBeOnTheScreen();
  });

  it('removes a split expense from the balance when it is deleted', async () => {
    const { press } = await openHub({ ...splitRows, coparentPayment: [buildPayment()] });
    await press(/^Shoes/);

    await press('Delete expense');
    await press('Delete');

    expect(await screen.findByLabelText('You owe Sam $10.00')).toBeOnTheScreen();
  });

  it('updates the balance when a split expense is edited', async () => {
    const { press, fill } = await openHub(splitRows);
    await press(/^Shoes/);

    await fill('Amount', '10.01');
    await press(/^Save/);

    expect(await screen.findByLabelText('Sam owes you $5.00')).toBeOnTheScreen();
  });

  it('keeps the split of an expense that is edited while co-parenting is off', async () => {
    const { press, fill, database } = await renderApp({
      route: ['ExpenseEditor', { expenseId: shoes.id }],
      rows: { coparent: disabledCoparent, ...splitRows },
    });

    await fill('Amount', '100');
    await press(/^Save/);

    expect(await getBalance(database)).toBe(5000);
  });

  it('shows on Budget what is still owed back', async () => {
    await renderApp({
      route: ['Tabs', { screen: 'Budget' }],
      rows: {
        coparent,
        ...splitRows,
        monthBudget: [buildMonthBudget()],
        coparentPayment: [buildPayment({ amount: 1500 })],
      },
    });

    expect(
      await screen.findByLabelText('Owed back, Of Sam’s $40.00 share, $25.00'),
    ).toBeOnTheScreen();
  });

  it('previews the balance without counting an edited payment twice', async () => {
    const { press, fill } = await openHub({ ...splitRows, coparentPayment: [buildPayment()] });
    await press(/^Sam paid you/);

    await fill('Amount', '15');

    expect(screen.getByText('After this payment: Sam owes you $25.00')).toBeOnTheScreen();
  });

  it.each([
    ['I paid Sam', [{ amount: 1200, categoryId: 'health', note: 'Payment to Sam' }]],
    ['Sam paid me', []],
  ])('logs an expense only for a sent payment: %s', async (direction, expectedExpenses) => {
    const { press, fill, database } = await openHub();
    await press('Record a payment');
    await fill('Amount', '12');
    await press('I paid Sam', 'radio');
    await press('Log as an expense', 'switch');
    await press('Health', 'radio');

    await press(direction, 'radio');
    await press('Save payment');

    expect(await screen.findByLabelText(/owes? .* \$12\.00$/)).toBeOnTheScreen();
    expect(await database.selectFrom('expense').selectAll().execute()).toMatchObject(
      expectedExpenses,
    );
  });

  describe('the expense of a sent payment', () => {
    function openPaymentExpense() {
      const payment = buildPayment({ direction: 'sent', amount: 8000, expenseId: shoes.id });
      return renderApp({
        route: ['ExpenseEditor', { expenseId: shoes.id }],
        rows: { coparent, expense: [shoes], coparentPayment: [payment] },
      });
    }

    it('cannot be split', async () => {
      await openPaymentExpense();

      expect(await screen.findByText('Payment to Sam')).toBeOnTheScreen();
      expect(screen.queryByText('Split with Sam')).not.toBeOnTheScreen();
    });

    it('changes the payment when it is edited', async () => {
      const { press, fill, database } = await openPaymentExpense();

      await fill('Amount', '75');
      await press(/^Save/);

      expect(await getBalance(database)).toBe(7500);
    });
  });
});

describe('statement', () => {
  it('shares the selected period', async () => {
    const { press, services } = await openHub(splitRows);
    await press(/^Statement/);

    await press('Last month', 'radio');
    await press('Share CSV');

    expect(services.files.sharedFiles).toMatchObject([
      {
        fileName: 'shared-costs-2026-12-01-to-2026-12-31.csv',
        text: expect.not.stringContaining('Shoes'),
      },
    ]);
  });

  it('reports a PDF that cannot be written', async () => {
    const { press, services } = await openHub(splitRows);
    jest.spyOn(services.files, 'sharePdf').mockRejectedValue(new Error('ENOSPC'));
    await press(/^Statement/);

    await press('Share PDF');

    expect(await screen.findByText(/out of storage/)).toBeOnTheScreen();
  });
});
