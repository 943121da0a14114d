import { defineScenes } from '../support/defineScenes';
import type { AppDriver, Route } from '../support/fixtures';

const PAYWALL: Route = ['Paywall'];
const INSIGHTS: Route = ['Insights', { month: '2027-01' }];
const SETTINGS: Route = ['Settings'];
const SUBSCRIBED_INSIGHTS = { subscription: 'yearly', route: INSIGHTS } as const;

function startTrial(app: AppDriver) {
  return app.press('Start 3-day free trial');
}

async function generate(app: AppDriver) {
  await app.press('Generate');
  await app.press('Agree and continue');
}

async function generateResult(app: AppDriver) {
  await generate(app);
  await app.getControl('Generate again').waitFor();
}

function generateUntil(text: string) {
  return async (app: AppDriver) => {
    await generate(app);
    await app.getText(text).waitFor({ timeout: 30_000 });
  };
}

function scrollToPremium(app: AppDriver) {
  return app.getText('Premium').evaluate((heading) => heading.scrollIntoView());
}

async function enableLocation(app: AppDriver) {
  await app.press('Location', 'switch');
  await scrollToPremium(app);
}

defineScenes('premium', {
  paywall: { route: PAYWALL },
  'paywall-no-trial': {
    subscription: 'expired',
    route: PAYWALL,
    prepare: (app) => app.press(/^Monthly/, 'radio'),
  },
  'paywall-loading': { billingOutcome: 'slow', route: PAYWALL },
  'paywall-offline': { isOnline: false, route: PAYWALL },
  'paywall-purchasing': {
    route: PAYWALL,
    async prepare(app) {
      await app.getControl(/^Yearly/, 'radio').waitFor();
      await app.updateOptions({ billingOutcome: 'slow' });
      await startTrial(app);
    },
  },
  'paywall-refused': { billingOutcome: 'refuse', route: PAYWALL, prepare: startTrial },
  'paywall-pending': { billingOutcome: 'pending', route: PAYWALL, prepare: startTrial },
  'paywall-subscribed': { subscription: 'yearly', route: PAYWALL },
  'paywall-paused': {
    subscription: 'yearly',
    route: PAYWALL,
    prepare: (app) => app.updateOptions({ isOnline: false, now: '2027-01-19T09:41' }),
  },
  'insights-locked': { route: INSIGHTS },
  'insights-no-expenses': { ...SUBSCRIBED_INSIGHTS, household: 'empty' },
  'insights-loading': { ...SUBSCRIBED_INSIGHTS, databaseFault: 'slowReads' },
  'insights-consent': { ...SUBSCRIBED_INSIGHTS, prepare: (app) => app.press('Generate') },
  'insights-result': { ...SUBSCRIBED_INSIGHTS, prepare: generateResult },
  'insights-working': { ...SUBSCRIBED_INSIGHTS, serverFault: 'slow', prepare: generate },
  'insights-offline': {
    ...SUBSCRIBED_INSIGHTS,
    async prepare(app) {
      await generateResult(app);
      await app.updateOptions({ isOnline: false });
      await app.press('Generate again');
    },
  },
  'insights-failed': {
    ...SUBSCRIBED_INSIGHTS,
    serverFault: 'serverError',
    prepare: generateUntil('Couldn’t generate, try again'),
  },
  'insights-unconfirmed': {
    ...SUBSCRIBED_INSIGHTS,
    serverFault: 'premiumRequired',
    prepare: generateUntil('We couldn’t confirm Premium'),
  },
  'insights-rate-limited': {
    ...SUBSCRIBED_INSIGHTS,
    serverFault: 'rateLimited',
    prepare: generateUntil('Too many requests just now'),
  },
  'settings-subscribed': { subscription: 'yearly', route: SETTINGS, prepare: enableLocation },
  'settings-location-denied': {
    locationPermission: 'denied',
    route: SETTINGS,
    prepare: enableLocation,
  },
});
