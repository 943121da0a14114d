import { defineScenes } from '../support/defineScenes';

defineScenes('household', {
  more: { route: ['Tabs', { screen: 'More' }] },
  empty: { household: 'empty', route: ['Household'] },
  stress: { household: 'stress', route: ['Household'] },
  loading: { databaseFault: 'slowReads', route: ['Household'] },
  error: { databaseFault: 'failedReads', route: ['Household'] },
  'editor-invalid': { route: ['ChildEditor'], prepare: (app) => app.press('Save') },
  'editor-save-failed': {
    databaseFault: 'diskFull',
    route: ['ChildEditor'],
    async prepare(app) {
      await app.fill('Name', 'Sam');
      await app.press('Save');
    },
  },
  'editor-discard': {
    route: ['ChildEditor'],
    async prepare(app) {
      await app.fill('Name', 'Sam');
      await app.press('Close');
    },
  },
  'editor-remove': {
    route: ['Household'],
    async prepare(app) {
      await app.press('Mia');
      await app.press('Remove Mia');
    },
  },
});
