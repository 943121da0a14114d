import { addDays, getLocalDate } from '@/lib/domain/dates';

import { HOUSEHOLD_NAMES } from '../households/sampleContext';
import {
  BILLING_OUTCOMES,
  DATABASE_FAULTS,
  POSITIONS,
  SERVER_FAULTS,
  SUBSCRIPTIONS,
  type DeveloperOptions,
} from '../options';

type Switch = {
  [Key in keyof DeveloperOptions]: {
    key: Key;
    label: string;
    hint?: string;
    options: { value: DeveloperOptions[Key]; label: string }[];
  };
}[keyof DeveloperOptions];

function labelValues<const Value extends string>(values: readonly Value[]) {
  return values.map((value) => ({ value, label: value }));
}

export function listSwitches(): Switch[] {
  const today = getLocalDate(new Date());
  return [
    {
      key: 'pendingHousehold',
      label: 'Sample household',
      hint: 'Replaces the stored data at the next restart.',
      options: [{ value: null, label: 'Keep data' }, ...labelValues(HOUSEHOLD_NAMES)],
    },
    {
      key: 'now',
      label: 'Clock',
      hint: 'The app reads the clock once a minute and at restart.',
      options: [
        { value: null, label: 'Real time' },
        { value: `${today}T23:59`, label: 'Before midnight' },
        ...[1, 4, 7, 31].map((dayCount) => ({
          value: `${addDays(today, dayCount)}T09:00`,
          label: `+${dayCount} d`,
        })),
      ],
    },
    {
      key: 'notificationPermission',
      label: 'Notification permission (browser)',
      options: labelValues(['undetermined', 'granted', 'denied']),
    },
    {
      key: 'locationPermission',
      label: 'Location permission (browser)',
      options: labelValues(['undetermined', 'granted', 'denied']),
    },
    { key: 'position', label: 'Position (browser)', options: labelValues(POSITIONS) },
    {
      key: 'isOnline',
      label: 'Connectivity',
      options: [
        { value: true, label: 'online' },
        { value: false, label: 'offline' },
      ],
    },
    { key: 'subscription', label: 'Subscription', options: labelValues(SUBSCRIPTIONS) },
    {
      key: 'billingOutcome',
      label: 'Store outcome',
      hint: 'With slow, a call waits until another outcome is chosen.',
      options: labelValues(BILLING_OUTCOMES),
    },
    { key: 'serverFault', label: 'Server fault', options: labelValues(SERVER_FAULTS) },
    { key: 'databaseFault', label: 'Database fault', options: labelValues(DATABASE_FAULTS) },
  ];
}
