import { defineScenes } from '../support/defineScenes';
import type { AppDriver, Route } from '../support/fixtures';

const SCHEDULE_ROUTE: Route = ['Coparenting', { section: 'schedule' }];
const LEDGER_ROUTE: Route = ['Coparenting', { section: 'costs' }];

const SCHEDULE = { household: 'coparenting', route: SCHEDULE_ROUTE } as const;
const LEDGER = { household: 'coparenting', route: LEDGER_ROUTE } as const;
const STRESS_LEDGER = { ...LEDGER, household: 'stress' } as const;

function pressInOrder(...buttonNames: (string | RegExp)[]) {
  return async (app: AppDriver) => {
    for (const buttonName of buttonNames) await app.press(buttonName);
  };
}

async function completeSetup(app: AppDriver) {
  await app.press('Set up co-parenting');
  await app.fill('Co-parent’s name', 'Sam');
  await app.press('Save');
}

async function openSplitExpense(app: AppDriver) {
  await pressInOrder('Add a shared cost', /^I paid/)(app);
  await app.fill('Amount', '84.99');
  await app
    .getText(/^Split with/)
    .evaluate((element) => element.scrollIntoView({ block: 'start' }));
}

defineScenes('coparenting', {
  invitation: { route: ['Coparenting'] },
  loading: { databaseFault: 'slowReads', route: ['Coparenting'] },
  error: { databaseFault: 'failedReads', route: ['Coparenting'] },
  setup: { route: ['CoparentEditor'] },
  'setup-invalid': {
    route: ['CoparentEditor'],
    async prepare(app) {
      await app.fill('Their usual share of costs', '120');
      await app.press('Save');
    },
  },
  'turn-off': {
    ...SCHEDULE,
    prepare: pressInOrder('Co-parenting settings', 'Turn off co-parenting'),
  },
  'turned-off': {
    ...SCHEDULE,
    prepare: pressInOrder('Co-parenting settings', 'Turn off co-parenting', 'Turn off'),
  },
  home: { household: 'coparenting' },
  'home-away': { household: 'stress', now: '2027-01-13T09:41' },

  schedule: SCHEDULE,
  'schedule-empty': { route: SCHEDULE_ROUTE, prepare: completeSetup },
  'schedule-stress': { ...SCHEDULE, household: 'stress' },
  'night-sheet': { ...SCHEDULE, prepare: pressInOrder(/January 16/) },
  'swap-editor': { ...SCHEDULE, prepare: pressInOrder(/^Swap nights/) },
  'pattern-editor': { ...SCHEDULE, prepare: pressInOrder(/^Change pattern/) },
  'pattern-custom': {
    ...SCHEDULE,
    async prepare(app) {
      await app.press(/^Change pattern/);
      await app.press(/^Custom/, 'radio');
    },
  },

  ledger: LEDGER,
  'ledger-empty': { route: LEDGER_ROUTE, prepare: completeSetup },
  'ledger-stress': STRESS_LEDGER,
  'payer-sheet': { ...LEDGER, prepare: pressInOrder('Add a shared cost') },
  'expense-split': { ...LEDGER, prepare: openSplitExpense },
  'expense-split-stress': { ...STRESS_LEDGER, prepare: openSplitExpense },
  'meals-away': { household: 'coparenting', route: ['Tabs', { screen: 'Meals' }] },
  'cost-editor': { ...LEDGER, prepare: pressInOrder(/^Snow pants/) },
  'cost-editor-stress': { ...STRESS_LEDGER, prepare: pressInOrder(/^Orthodontist deposit/) },
  'payment-editor': { ...LEDGER, prepare: pressInOrder('Record a payment') },
  'payment-editor-stress': { ...STRESS_LEDGER, prepare: pressInOrder('Record a payment') },
  'payment-as-expense': {
    ...LEDGER,
    async prepare(app) {
      await app.press('Record a payment');
      await app.press('I paid Sam', 'radio');
      await app.press('Log as an expense', 'switch');
    },
  },
  'payment-save-failed': {
    ...LEDGER,
    async prepare(app) {
      await app.press('Record a payment');
      await app.updateOptions({ databaseFault: 'diskFull' });
      await app.press('Save payment');
    },
  },
  statement: { ...LEDGER, prepare: pressInOrder(/^Statement/) },
  'statement-stress': { ...STRESS_LEDGER, prepare: pressInOrder(/^Statement/) },
});
