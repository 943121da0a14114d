import { countries } from 'countries-list';
import { Platform } from 'react-native';

import { createDeviceServices } from '@/createDeviceServices';
import type { Services } from '@/lib/services';

import { createFakeClock } from './clock.fake';
import { addDatabaseFaults } from './databaseFaults';
import { browserFiles } from './files.browser';
import { createFakeNetwork } from './network.fake';
import { createFakeNotifications } from './notifications.fake';
import type { OptionsStore } from './options';
import { TextDatePicker } from './TextDatePicker';

function createBrowserStandIns(device: Services, options: OptionsStore): Partial<Services> {
  return {
    notifications: createFakeNotifications(options),
    files: browserFiles,
    DatePicker: TextDatePicker,
    getLocale() {
      const locale = device.getLocale();
      // A browser does not report the region's currency.
      const country = Object.entries(countries).find(([code]) => code === locale.regionCode)?.[1];
      return { ...locale, currencyCode: country?.currency[0] ?? null };
    },
  };
}

export function createDevServices(options: OptionsStore): Services {
  const device = createDeviceServices();
  return {
    ...device,
    databaseFile: addDatabaseFaults(device.databaseFile, options),
    clock: createFakeClock(options),
    network: createFakeNetwork(options),
    ...(Platform.OS === 'web' && createBrowserStandIns(device, options)),
  };
}
