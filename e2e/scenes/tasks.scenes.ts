import { defineScenes } from '../support/defineScenes';
import type { AppDriver, AppSetup, Route } from '../support/fixtures';

const TASKS_ROUTE: Route = ['Tabs', { screen: 'Tasks' }];
const ALLOWED: AppSetup = { notificationPermission: 'granted' };
const LIST = { ...ALLOWED, route: TASKS_ROUTE };
const NEW_TASK = { ...ALLOWED, route: ['TaskEditor'] satisfies Route };
const CHART = { route: ['ChoreChart'] satisfies Route };
const FINISHED = { route: ['FinishedTasks'] satisfies Route };

function scrollToNotes(app: AppDriver) {
  return app.page.getByLabel('Notes').focus();
}

async function completeCatChore(app: AppDriver) {
  await app.press('Feed the cat', 'checkbox');
  await app.getText('2 of 3 done').waitFor();
}

defineScenes('tasks', {
  list: LIST,
  'list-empty': { ...LIST, household: 'empty' },
  'list-loading': { ...LIST, databaseFault: 'slowReads' },
  'list-error': { ...LIST, databaseFault: 'failedReads' },
  'list-stress': { ...LIST, household: 'stress' },
  'list-away-day': { ...LIST, household: 'coparenting', now: '2027-01-13T09:41' },
  'list-away-upcoming': {
    ...LIST,
    household: 'coparenting',
    now: '2027-01-12T09:41',
    prepare: completeCatChore,
  },
  'list-denied': { ...LIST, notificationPermission: 'denied' },
  'list-not-asked': { ...LIST, notificationPermission: 'undetermined' },
  'list-completed': {
    ...LIST,
    prepare: completeCatChore,
  },
  'list-nothing-overdue': {
    ...LIST,
    async prepare(app) {
      await app.press(/^Overdue/, 'radio');
      await app.press('Sign field trip form', 'checkbox');
      await app.getText('Nothing overdue').waitFor();
    },
  },
  home: { prepare: (app) => app.getControl('Pack the soccer bag', 'checkbox').focus() },
  'home-empty': { household: 'empty' },
  'editor-new': NEW_TASK,
  'editor-invalid': { ...NEW_TASK, prepare: (app) => app.press('Save task') },
  'editor-undated': { ...NEW_TASK, prepare: (app) => app.press('No date', 'radio') },
  'editor-repeat-sheet': { ...NEW_TASK, prepare: (app) => app.press('Repeat, Never') },
  'editor-reminder': {
    ...NEW_TASK,
    async prepare(app) {
      await app.press('Reminder, None');
      await app.press('15 minutes before', 'radio');
      await scrollToNotes(app);
    },
  },
  'editor-denied': { ...NEW_TASK, notificationPermission: 'denied', prepare: scrollToNotes },
  'editor-save-failed': {
    ...NEW_TASK,
    databaseFault: 'diskFull',
    async prepare(app) {
      await app.fill('Title', 'Buy stamps');
      await app.press('Save task');
    },
  },
  'editor-away-days': {
    ...LIST,
    household: 'coparenting',
    now: '2027-01-13T09:41',
    prepare: (app) => app.press(/^Feed the cat,/),
  },
  'editor-stress': {
    ...LIST,
    household: 'stress',
    prepare: (app) => app.press(/^Sort the winter/),
  },
  'editor-finished': { ...LIST, prepare: (app) => app.press(/^Call the dentist,/) },
  'editor-delete': {
    ...LIST,
    async prepare(app) {
      await app.press(/^Feed the cat,/);
      await app.press('Delete task');
    },
  },
  'editor-deleted-task': { route: ['TaskEditor', { taskId: 'deleted' }] },
  chart: CHART,
  'chart-past-week': { ...CHART, prepare: (app) => app.press('Previous week') },
  'chart-away-days': { ...CHART, household: 'coparenting' },
  'chart-stress': { ...CHART, household: 'stress' },
  'chart-empty': { ...CHART, household: 'empty' },
  'chart-loading': { ...CHART, databaseFault: 'slowReads' },
  'chart-error': { ...CHART, databaseFault: 'failedReads' },
  finished: FINISHED,
  'finished-empty': { ...FINISHED, household: 'empty' },
  'settings-denied': {
    notificationPermission: 'denied',
    route: ['Settings'],
    prepare: (app) => app.getControl('Open phone settings').focus(),
  },
});
