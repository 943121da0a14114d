import { defineScenes } from '../support/defineScenes';
import type { Route } from '../support/fixtures';

const MEALS_TAB: Route = ['Tabs', { screen: 'Meals' }];
const TODAY: Route = ['MealDay', { date: '2027-01-15' }];
const NEW_DINNER: Route = ['MealEditor', { date: '2027-01-24', slot: 'dinner' }];
const EDIT_DINNER: Route = ['MealEditor', { date: '2027-01-15', slot: 'dinner' }];

defineScenes('meals', {
  calendar: { route: MEALS_TAB },
  'calendar-empty': { household: 'empty', route: MEALS_TAB },
  'calendar-away': { household: 'stress', route: MEALS_TAB },
  'calendar-loading': { databaseFault: 'slowReads', route: MEALS_TAB },
  'calendar-error': { databaseFault: 'failedReads', route: MEALS_TAB },
  'copy-week': { route: MEALS_TAB, prepare: (app) => app.press('Copy last week') },
  'copy-week-done': {
    route: MEALS_TAB,
    async prepare(app) {
      await app.press('Copy last week');
      await app.press('Last week into this week');
    },
  },
  day: { route: TODAY },
  'day-empty': { household: 'empty', route: TODAY },
  'day-away': { household: 'coparenting', route: ['MealDay', { date: '2027-01-19' }] },
  'day-stress': { household: 'stress', route: TODAY },
  'day-loading': { databaseFault: 'slowReads', route: TODAY },
  'day-error': { databaseFault: 'failedReads', route: TODAY },
  editor: { route: NEW_DINNER },
  'editor-invalid': {
    household: 'stress',
    route: ['MealEditor', { date: '2027-01-24', slot: 'breakfast' }],
    prepare: (app) => app.press('Save meal'),
  },
  'editor-recipes': { route: NEW_DINNER, prepare: (app) => app.press('Saved recipe', 'tab') },
  'editor-no-recipes': {
    household: 'empty',
    route: NEW_DINNER,
    prepare: (app) => app.press('Saved recipe', 'tab'),
  },
  'editor-recipe': { route: EDIT_DINNER },
  'editor-remove': { route: EDIT_DINNER, prepare: (app) => app.press('Remove meal') },
  'editor-replace': {
    route: EDIT_DINNER,
    async prepare(app) {
      await app.press('Breakfast', 'radio');
      await app.press('Save meal');
    },
  },
  'plan-recipe': { route: ['PlanRecipe', { recipeId: 'lentilSoup' }] },
  'plan-recipe-stress': {
    household: 'stress',
    route: ['PlanRecipe', { recipeId: 'stressRecipe' }],
    prepare: (app) => app.press(/^Saturday, January 16/),
  },
});
