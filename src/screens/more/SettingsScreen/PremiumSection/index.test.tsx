import { screen } from '@testing-library/react-native';

import { loadSettings } from '@/store/settings';
import type { TestSetup } from '@test/createTestContext';
import { renderApp, simulateForeground } from '@test/renderApp';

const LOCATION_ON: TestSetup = {
  locationPermission: 'granted',
  settings: { locationEnabled: true, approxRegion: 'Leeds, United Kingdom' },
};

function openSettings(setup: TestSetup = {}) {
  return renderApp({ route: ['Settings'], ...setup });
}

it.each([
  ['none', 'Free plan, See what Premium adds'],
  ['yearly', 'Yearly Premium, Active through Jan 15, 2028'],
  ['expired', 'Premium has ended, What you saved is still here'],
] as const)('describes the subscription %s', async (subscription, name) => {
  await openSettings({ subscription });

  expect(await screen.findByRole('button', { name })).toBeOnTheScreen();
});

it('opens the store to manage a subscription', async () => {
  const { press, services } = await openSettings({ subscription: 'monthly' });
  const openStore = jest.spyOn(services.billing, 'openSubscriptionSettings');

  await press(/^Manage subscription/, 'link');

  expect(openStore).toHaveBeenCalled();
});

it('shows the nearest city when location is turned on', async () => {
  const { press } = await openSettings();

  await press('Location', 'switch');

  expect(await screen.findByText('Near Columbus, OH, United States')).toBeOnTheScreen();
});

it('says when no city is near', async () => {
  const { press } = await openSettings({ position: 'midAtlantic' });

  await press('Location', 'switch');

  expect(await screen.findByText(/^No city found/)).toBeOnTheScreen();
});

it('deletes the region when location is turned off', async () => {
  const { press, context } = await openSettings(LOCATION_ON);

  await press('Location', 'switch');

  expect(await loadSettings(context)).toMatchObject({ locationEnabled: false, approxRegion: null });
});

it('leaves location off and explains when the permission is denied', async () => {
  const { press } = await openSettings({ locationPermission: 'denied' });

  await press('Location', 'switch');

  expect(await screen.findByText('Location is off for Nestkeep')).toBeOnTheScreen();
  expect(screen.getByRole('switch', { name: 'Location' })).not.toBeChecked();
});

it('turns location on after the permission is granted in system settings', async () => {
  const { press } = await openSettings({ locationPermission: 'denied' });
  await press('Location', 'switch');

  await press('Open settings');

  expect(await screen.findByText(/^Near Columbus/)).toBeOnTheScreen();
});

it('turns location off after the permission is revoked in system settings', async () => {
  const { options } = await openSettings(LOCATION_ON);

  options.update({ locationPermission: 'denied' });
  await simulateForeground();

  expect(screen.getByRole('switch', { name: 'Location' })).not.toBeChecked();
});

it('withdraws AI consent', async () => {
  const { press, context } = await openSettings({ settings: { aiConsentGiven: true } });

  await press('AI features', 'switch');

  expect(await loadSettings(context)).toMatchObject({ aiConsentGiven: false });
});

it('gives AI consent through the consent sheet', async () => {
  const { press } = await openSettings();

  await press('AI features', 'switch');
  await press('Agree and continue');

  expect(
    await screen.findByRole('switch', { name: 'AI features', checked: true }),
  ).toBeOnTheScreen();
});
