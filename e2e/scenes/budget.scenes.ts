import { defineScenes } from '../support/defineScenes';
import type { AppDriver, Route } from '../support/fixtures';

const month = '2027-01';
const budget: Route = ['Tabs', { screen: 'Budget' }];
const kids: Route = ['CategoryExpenses', { month, categoryId: 'kids' }];
const trends: Route = ['Trends', { month }];
const caps: Route = ['CategoryCaps', { month }];

async function scrollToLinks(app: AppDriver) {
  await app.getControl(/^Category caps/).evaluate((row) => row.scrollIntoView());
}

async function startFebruary(app: AppDriver) {
  await app.updateOptions({ now: '2027-02-01T08:00' });
  await app.page.reload();
  await app.press('Budget', 'tab');
}

async function openOverdueBills(app: AppDriver) {
  await app.updateOptions({ now: '2027-03-20T08:00' });
  await app.page.reload();
  await app.press('See all bills');
}

defineScenes('budget', {
  month: { route: budget, subscription: 'yearly' },
  'month-links': { route: budget, prepare: scrollToLinks },
  'month-past': { route: budget, prepare: (app) => app.press('Previous month') },
  'month-past-empty': {
    household: 'empty',
    route: budget,
    prepare: (app) => app.press('Previous month'),
  },
  'month-new': { prepare: startFebruary },
  'month-new-links': {
    subscription: 'yearly',
    prepare: (app) => startFebruary(app).then(() => scrollToLinks(app)),
  },
  'month-empty': { household: 'empty', route: budget },
  'month-owed-back': { household: 'coparenting', route: budget },
  'month-stress': { household: 'stress', route: budget },
  'month-loading': { databaseFault: 'slowReads', route: budget },
  'month-error': { databaseFault: 'failedReads', route: budget },

  'budget-editor': { route: ['BudgetEditor', { month }] },
  'expense-new': { route: ['ExpenseEditor'], prepare: (app) => app.fill('Amount', '42.80') },
  'expense-invalid': { route: ['ExpenseEditor'], prepare: (app) => app.press('Save expense') },
  'expense-save-failed': {
    databaseFault: 'diskFull',
    route: ['ExpenseEditor'],
    async prepare(app) {
      await app.fill('Amount', '9,999,999.99');
      await app.press('Save expense');
    },
  },
  'expense-split': {
    household: 'coparenting',
    route: ['ExpenseEditor'],
    async prepare(app) {
      await app.fill('Amount', '80');
      await app.press(/^Split with/, 'switch');
    },
  },
  'expense-edit': { route: kids, prepare: (app) => app.press(/^Winter boots/) },
  'expense-delete': {
    route: kids,
    async prepare(app) {
      await app.press(/^Winter boots/);
      await app.press('Delete expense');
    },
  },

  category: { route: kids, subscription: 'yearly' },
  'category-empty': { household: 'empty', route: kids },
  'category-stress': {
    household: 'stress',
    route: ['CategoryExpenses', { month, categoryId: 'debtPayments' }],
  },

  expenses: { route: ['AllExpenses'] },
  'expenses-search': {
    route: ['AllExpenses'],
    prepare: (app) => app.fill('Search expenses', 'cafe'),
  },
  'expenses-no-match': {
    route: ['AllExpenses'],
    prepare: (app) => app.fill('Search expenses', 'yacht'),
  },
  'expenses-empty': { household: 'empty', route: ['AllExpenses'] },
  'expenses-error': { databaseFault: 'failedReads', route: ['AllExpenses'] },

  bills: { route: ['Bills'] },
  'bills-paid': { route: ['Bills'], prepare: (app) => app.press('Mark Electricity as paid') },
  'bills-sheet': { route: ['Bills'], prepare: (app) => app.press(/^Electricity,/) },
  'bills-empty': { household: 'empty', route: ['Bills'] },
  'bills-stress': { household: 'stress', route: ['Bills'] },
  'bills-overdue': { prepare: openOverdueBills },
  'bills-overdue-sheet': {
    prepare: (app) => openOverdueBills(app).then(() => app.press(/^Electricity,/)),
  },
  'bills-error': { databaseFault: 'failedReads', route: ['Bills'] },
  'bills-loading': { databaseFault: 'slowReads', route: ['Bills'] },
  'bill-editor': { route: ['BillEditor'], prepare: (app) => app.press('Save bill') },
  'bill-payment': {
    route: ['Bills'],
    async prepare(app) {
      await app.press(/^Electricity,/);
      await app.press('Paid a different amount');
    },
  },

  trends: { route: trends },
  'trends-empty': { household: 'empty', route: trends },
  'trends-past-empty': { route: ['Trends', { month: '2020-01' }] },
  'trends-stress': { household: 'stress', route: trends },

  caps: { subscription: 'yearly', route: caps },
  'caps-invalid': {
    subscription: 'yearly',
    route: ['CategoryCaps', { month: '2027-02' }],
    async prepare(app) {
      await app.fill('Groceries cap', '0');
      await app.press('Save caps');
    },
  },
});
