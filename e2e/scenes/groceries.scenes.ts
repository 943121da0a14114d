import { defineScenes } from '../support/defineScenes';
import type { AppDriver, Route } from '../support/fixtures';
import { buildGroceryList } from '../support/mealSteps';

const route: Route = ['GroceryList'];
const premium = { route, subscription: 'yearly' } as const;

async function requestPrices(app: AppDriver) {
  await buildGroceryList(app);
  await app.press('Agree and continue');
}

async function buildPricedList(app: AppDriver) {
  await requestPrices(app);
  await app.getText(/^general estimate/).waitFor();
}

function waitForFailure(title: string) {
  return async (app: AppDriver) => {
    await requestPrices(app);
    await app.getText(title).waitFor();
  };
}

defineScenes('groceries', {
  locked: { route },
  empty: premium,
  loading: { route, databaseFault: 'slowReads' },
  error: { route, databaseFault: 'failedReads' },
  builder: { subscription: 'yearly', route: ['GroceryBuilder'] },
  'builder-no-recipes': { household: 'empty', subscription: 'yearly', route: ['GroceryBuilder'] },
  'builder-invalid': {
    subscription: 'yearly',
    route: ['GroceryBuilder'],
    async prepare(app) {
      await app.press(/^Last day/);
      await app.fill('Date as YYYY-MM-DD', '2027-01-10');
      await app.press('Done');
    },
  },
  rebuild: {
    ...premium,
    async prepare(app) {
      await buildPricedList(app);
      await app.press(/^Jan 15 – Jan 21/);
    },
  },
  list: { ...premium, prepare: buildPricedList },
  'list-end': {
    ...premium,
    async prepare(app) {
      await app.press('Build a list');
      await app.press('This week', 'radio');
      await app.press('Build list');
      await app.press('Not now');
      await app.press(/^rice/, 'checkbox');
      await app.page.mouse.wheel(0, 5000);
      await app.getText(/^Leftovers, /).scrollIntoViewIfNeeded();
      await app.page.mouse.wheel(0, 5000);
    },
  },
  'list-outdated': {
    ...premium,
    async prepare(app) {
      await buildPricedList(app);
      await app.navigate(['MealEditor', { date: '2027-01-15', slot: 'dinner' }]);
      await app.press('Increase servings');
      await app.press('Save meal');
      await app.getText(/^Your meals changed/).waitFor();
    },
  },
  'list-ended': {
    ...premium,
    async prepare(app) {
      await buildPricedList(app);
      await app.updateOptions({ now: '2027-01-22T09:41' });
      await app.page.reload();
      await app.getControl('Meals', 'tab').waitFor();
      await app.navigate(route);
      await app.getText(/^These days are over/).waitFor();
    },
  },
  'list-delete': {
    ...premium,
    async prepare(app) {
      await buildPricedList(app);
      await app.press('Delete list');
    },
  },
  'list-empty': { ...premium, household: 'empty', prepare: buildGroceryList },
  'list-stress': { ...premium, household: 'stress' },
  'list-lapsed': {
    ...premium,
    async prepare(app) {
      await buildGroceryList(app);
      await app.press('Not now');
      await app.updateOptions({ subscription: 'expired' });
      await app.getText('With Premium').waitFor();
    },
  },
  'prices-pending': { ...premium, serverFault: 'slow', prepare: requestPrices },
  'prices-offline': {
    ...premium,
    isOnline: false,
    async prepare(app) {
      await buildGroceryList(app);
      await app.getText('Needs a connection').waitFor();
    },
  },
  'prices-failed': {
    ...premium,
    serverFault: 'serverError',
    prepare: waitForFailure('Couldn’t generate, try again'),
  },
  'prices-refused': {
    ...premium,
    serverFault: 'premiumRequired',
    prepare: waitForFailure('We couldn’t confirm Premium'),
  },
  'prices-rate-limited': {
    ...premium,
    serverFault: 'rateLimited',
    prepare: waitForFailure('Too many requests just now'),
  },
  'item-editor': {
    ...premium,
    async prepare(app) {
      await buildPricedList(app);
      await app.press('Edit rice');
    },
  },
  'item-invalid': {
    route: ['GroceryItemEditor'],
    async prepare(app) {
      await app.fill('Quantity', 'some');
      await app.press('Save item');
    },
  },
});
