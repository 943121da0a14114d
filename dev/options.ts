import type { NotificationPermission } from '@/lib/services/notifications';

import type { HouseholdName } from './households/sampleContext';

export const DATABASE_FAULTS = [
  'none',
  'slowReads',
  'failedReads',
  'diskFull',
  'failedOpen',
] as const;

export const SUBSCRIPTIONS = ['none', 'monthly', 'yearly', 'expired'] as const;

export const BILLING_OUTCOMES = [
  'succeed',
  'cancel',
  'pending',
  'refuse',
  'networkError',
  'slow',
] as const;

export const SERVER_FAULTS = [
  'none',
  'slow',
  'serverError',
  'malformed',
  'premiumRequired',
  'rateLimited',
] as const;

export const POSITIONS = ['columbus', 'midAtlantic', 'unavailable'] as const;

/** The switches that the stand-ins read. */
export interface DeveloperOptions {
  /** Local `YYYY-MM-DDTHH:mm` from which the clock runs, or null for the real time. */
  now: string | null;
  /** Replaces the stored data at the next start. */
  pendingHousehold: HouseholdName | null;
  notificationPermission: NotificationPermission;
  isOnline: boolean;
  databaseFault: (typeof DATABASE_FAULTS)[number];
  /** What the store account owns. A purchase changes it. */
  subscription: (typeof SUBSCRIPTIONS)[number];
  /** With `slow`, a store call waits until this option changes. */
  billingOutcome: (typeof BILLING_OUTCOMES)[number];
  serverFault: (typeof SERVER_FAULTS)[number];
  /** Read at startup. Null selects port 3000 on Metro's host. */
  serverUrl: string | null;
  locationPermission: 'undetermined' | 'granted' | 'denied';
  position: (typeof POSITIONS)[number];
  isPanelVisible: boolean;
}

const DEFAULT_OPTIONS: DeveloperOptions = {
  now: null,
  pendingHousehold: null,
  notificationPermission: 'undetermined',
  isOnline: true,
  databaseFault: 'none',
  subscription: 'none',
  billingOutcome: 'succeed',
  serverFault: 'none',
  serverUrl: null,
  locationPermission: 'undetermined',
  position: 'columbus',
  isPanelVisible: true,
};

export const OPTIONS_STORAGE_KEY = 'nestkeep.dev.options';

export function createOptionsStore(initialOptions: Partial<DeveloperOptions> = {}) {
  let options = { ...DEFAULT_OPTIONS, ...initialOptions };
  const listeners = new Set<(previousOptions: DeveloperOptions) => void>();
  return {
    get: () => options,
    update(changes: Partial<DeveloperOptions>) {
      const previousOptions = options;
      options = { ...options, ...changes };
      for (const listener of listeners) listener(previousOptions);
    },
    subscribe(listener: (previousOptions: DeveloperOptions) => void) {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
  };
}

export type OptionsStore = ReturnType<typeof createOptionsStore>;
