import { countries } from 'countries-list';
import { Platform } from 'react-native';

import { DEVICE_ADAPTERS } from '@/createDeviceServices';
import type { Services } from '@/lib/services';

import { createFakeBilling } from './billing.fake';
import { createFakeClock } from './clock.fake';
import { addDatabaseFaults } from './databaseFaults';
import { browserFiles } from './files.browser';
import { createFakeNetwork } from './network.fake';
import { createFakeNotifications } from './notifications.fake';
import type { OptionsStore } from './options';
import { TextDatePicker } from './TextDatePicker';

function createBrowserStandIns(options: OptionsStore): Partial<Services> {
  return {
    notifications: createFakeNotifications(options),
    files: browserFiles,
    DatePicker: TextDatePicker,
    getLocale() {
      const locale = DEVICE_ADAPTERS.getLocale();
      // A browser does not report the region's currency.
      const country = Object.entries(countries).find(([code]) => code === locale.regionCode)?.[1];
      return { ...locale, currencyCode: country?.currency[0] ?? null };
    },
  };
}

export function createDevServices(options: OptionsStore): Services {
  const clock = createFakeClock(options);
  return {
    ...DEVICE_ADAPTERS,
    databaseFile: addDatabaseFaults(DEVICE_ADAPTERS.databaseFile, options),
    clock,
    network: createFakeNetwork(options),
    billing: createFakeBilling(options, { ...DEVICE_ADAPTERS, clock }),
    ...(Platform.OS === 'web' && createBrowserStandIns(options)),
  };
}
