import { act, fireEvent, screen } from '@testing-library/react-native';
import { Linking } from 'react-native';

import { navigationRef } from '@/navigation/rootStack';
import type { DeveloperOptions } from '@dev/options';
import type { TestSetup } from '@test/createTestContext';
import { flushUpdates, renderApp, simulateForeground } from '@test/renderApp';

const TRIAL_LABEL = 'Start 3-day free trial';
const HOUR_MS = 3_600_000;
const destination = { name: 'Insights', params: { month: '2026-12' } };

async function openPaywall(setup: TestSetup = {}, params?: { destination: typeof destination }) {
  const app = await renderApp({ route: ['Paywall', params], ...setup });
  async function updateOptions(changes: Partial<DeveloperOptions>) {
    await act(async () => app.options.update(changes));
    await flushUpdates();
  }
  return { ...app, updateOptions };
}

function listRouteNames() {
  return navigationRef.getRootState().routes.map(({ name }) => name);
}

describe('the offer', () => {
  it('preselects the yearly plan and states its renewal price', async () => {
    await openPaywall();

    const name = 'Yearly, $39.99 a year, 3 days free, Save 33%';
    expect(await screen.findByRole('radio', { name })).toBeChecked();
    expect(screen.getByText('Then $39.99 a year until you cancel.')).toBeOnTheScreen();
  });

  it('mentions no trial to a former subscriber', async () => {
    await openPaywall({ subscription: 'expired' });

    expect(await screen.findByRole('button', { name: 'Subscribe' })).toBeEnabled();
    expect(screen.queryByText(/days free|free trial/)).toBeNull();
  });

  it('loads the plans again after a failure', async () => {
    const { press, updateOptions } = await openPaywall({ billingOutcome: 'networkError' });
    await screen.findByText('We couldn’t load the plans');

    await updateOptions({ billingOutcome: 'succeed' });
    await press('Try again');

    expect(await screen.findAllByRole('radio')).toHaveLength(2);
  });

  it.each([
    ['Terms', 'https://example.com/terms'],
    ['Privacy', 'https://example.com/privacy'],
  ])('links to %s', async (label, expectedUrl) => {
    const openUrl = jest.spyOn(Linking, 'openURL').mockResolvedValue(true);
    const { press } = await openPaywall();

    await press(label, 'link');

    expect(openUrl).toHaveBeenLastCalledWith(expectedUrl);
  });

  it('is not shown to a subscriber', async () => {
    await openPaywall({ subscription: 'monthly' });

    expect(await screen.findByText('Monthly Premium')).toBeOnTheScreen();
    expect(screen.queryByRole('radio')).toBeNull();
  });

  it('is replaced by links to the features for a subscriber', async () => {
    const { press } = await openPaywall({ subscription: 'monthly' });

    await press('Category caps');

    expect(listRouteNames()).toEqual(['Tabs', 'CategoryCaps']);
  });
});

describe('a purchase', () => {
  it('buys the selected plan', async () => {
    const { press, options } = await openPaywall();

    await press(/^Monthly/, 'radio');
    await press(TRIAL_LABEL);

    expect(options.get().subscription).toBe('monthly');
  });

  it('replaces the paywall with the screen that was tapped', async () => {
    const { press } = await openPaywall({}, { destination });

    await press(TRIAL_LABEL);

    expect(navigationRef.getRootState().routes).toMatchObject([{ name: 'Tabs' }, destination]);
  });

  it('closes a paywall that has no destination', async () => {
    const { press } = await openPaywall();

    await press(TRIAL_LABEL);

    expect(listRouteNames()).toEqual(['Tabs']);
  });

  it('starts once on a double tap', async () => {
    const { services } = await openPaywall();
    const purchase = jest.spyOn(services.billing, 'purchase');
    const button = await screen.findByRole('button', { name: TRIAL_LABEL });

    await act(async () => {
      fireEvent.press(button);
      fireEvent.press(button);
    });
    await flushUpdates();

    expect(purchase).toHaveBeenCalledTimes(1);
  });

  it('disables the buttons while the store is slow', async () => {
    const { press, updateOptions } = await openPaywall();
    await updateOptions({ billingOutcome: 'slow' });

    await press(TRIAL_LABEL);

    expect(screen.getByRole('button', { name: TRIAL_LABEL, busy: true })).toBeDisabled();
    expect(screen.getByRole('button', { name: 'Restore' })).toBeDisabled();
    expect(screen.getByRole('radio', { name: /^Monthly/ })).toBeDisabled();
  });

  it.each<[Partial<DeveloperOptions>, RegExp]>([
    [{ billingOutcome: 'cancel' }, /You weren’t charged/],
    [{ billingOutcome: 'refuse' }, /Check your payment method/],
    [{ billingOutcome: 'networkError' }, /couldn’t reach the store/],
    [{ billingOutcome: 'pending' }, /waiting for approval/],
    [{ databaseFault: 'diskFull' }, /Free up some space, then tap Restore/],
  ])('stays on the paywall with a message for %j', async (changes, expectedMessage) => {
    const { press, updateOptions } = await openPaywall();
    await updateOptions(changes);

    await press(TRIAL_LABEL);

    expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
  });

  it('continues when a pending payment is approved', async () => {
    const { press, updateOptions } = await openPaywall(
      { billingOutcome: 'pending' },
      { destination },
    );
    await press(TRIAL_LABEL);

    await updateOptions({ subscription: 'yearly' });

    expect(listRouteNames()).toEqual(['Tabs', 'Insights']);
  });
});

describe('Restore', () => {
  it('unlocks a subscription that only a restore finds', async () => {
    const { press, services } = await openPaywall({}, { destination });
    jest
      .spyOn(services.billing, 'restore')
      .mockResolvedValue({ premium: true, plan: 'yearly', expiresAt: null, proof: null });

    await press('Restore');

    expect(listRouteNames()).toEqual(['Tabs', 'Insights']);
  });

  it('says when the account has no subscription', async () => {
    const { press } = await openPaywall();

    await press('Restore');

    expect(await screen.findByText(/no active subscription/)).toBeOnTheScreen();
  });

  it('keeps the cached entitlement when the store is unreachable', async () => {
    const { press } = await openPaywall({ subscription: 'yearly', billingOutcome: 'networkError' });

    await press('Restore');

    expect(await screen.findByText(/couldn’t reach the store/)).toBeOnTheScreen();
    expect(screen.getByText('You have Premium')).toBeOnTheScreen();
  });
});

describe('the offline grace, from 2027-01-15T09:00', () => {
  it.each<[Partial<DeveloperOptions>, string]>([
    [{ isOnline: false, now: '2027-01-18T08:59' }, 'You have Premium'],
    [{ isOnline: false, now: '2027-01-18T09:01' }, 'Premium is paused'],
    [{ isOnline: false, now: '2027-01-14T09:00' }, 'Premium is paused'],
    [{ billingOutcome: 'networkError', now: '2027-01-18T09:01' }, 'Premium is paused'],
    [{ now: '2027-01-25T09:00' }, 'You have Premium'],
  ])('with %j shows "%s"', async (changes, expectedTitle) => {
    const { updateOptions } = await openPaywall({ subscription: 'yearly' });

    await updateOptions(changes);
    await simulateForeground();

    expect(screen.getByText(expectedTitle)).toBeOnTheScreen();
  });

  it('is not extended by a launch without a connection', async () => {
    const { updateOptions } = await openPaywall({ subscription: 'yearly', isOnline: false });
    await updateOptions({ now: '2027-01-17T09:00' });
    await simulateForeground();

    await updateOptions({ now: '2027-01-19T09:00' });
    await simulateForeground();

    expect(screen.getByText('Premium is paused')).toBeOnTheScreen();
  });

  it('ends while the app stays open', async () => {
    const { updateOptions } = await openPaywall({ subscription: 'yearly', isOnline: false });
    await updateOptions({ now: '2027-01-18T09:30' });

    await act(() => jest.advanceTimersByTimeAsync(HOUR_MS));
    await flushUpdates();

    expect(screen.getByText('Premium is paused')).toBeOnTheScreen();
  });

  it('unlocks on reconnecting', async () => {
    const { updateOptions } = await openPaywall({ subscription: 'yearly' });
    await updateOptions({ isOnline: false, now: '2027-01-19T09:00' });
    await screen.findByText('Premium is paused');

    await updateOptions({ isOnline: true });

    expect(screen.getByText('You have Premium')).toBeOnTheScreen();
  });
});
