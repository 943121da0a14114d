import { countries } from 'countries-list';
import { Platform } from 'react-native';

import { DEVICE_ADAPTERS } from '@/createDeviceServices';
import type { Services } from '@/lib/services';

import { createFakeBilling } from './billing.fake';
import { createFakeClock } from './clock.fake';
import { createDevAiClient } from './createDevAiClient';
import { addDatabaseFaults } from './databaseFaults';
import { SAMPLE_DISCLOSURES } from './disclosures';
import { browserFiles } from './files.browser';
import { createFakeLocation } from './location.fake';
import { createFakeNetwork } from './network.fake';
import { createFakeNotifications } from './notifications.fake';
import type { OptionsStore } from './options';
import { TextDatePicker } from './TextDatePicker';

/** TypeScript's ES2022 library and some browsers lack `getWeekInfo`. */
type LocaleWithWeekInfo = Intl.Locale & { getWeekInfo?(): { firstDay: number } };

function getFirstWeekday(languageTag: string): number {
  const locale: LocaleWithWeekInfo = new Intl.Locale(languageTag);
  // `firstDay` runs from 1 (Monday) to 7 (Sunday).
  return (locale.getWeekInfo?.().firstDay ?? 1) % 7;
}

function createBrowserStandIns(options: OptionsStore): Partial<Services> {
  return {
    notifications: createFakeNotifications(options),
    location: createFakeLocation(options),
    files: browserFiles,
    DatePicker: TextDatePicker,
    getLocale() {
      const locale = DEVICE_ADAPTERS.getLocale();
      // A browser does not report the region's currency or first weekday.
      const country = Object.entries(countries).find(([code]) => code === locale.regionCode)?.[1];
      return {
        ...locale,
        currencyCode: country?.currency[0] ?? null,
        firstWeekday: getFirstWeekday(locale.languageTag),
      };
    },
  };
}

export function createDevServices(options: OptionsStore): Services {
  const clock = createFakeClock(options);
  const network = createFakeNetwork(options);
  return {
    ...DEVICE_ADAPTERS,
    databaseFile: addDatabaseFaults(DEVICE_ADAPTERS.databaseFile, options),
    clock,
    network,
    billing: createFakeBilling(options, { ...DEVICE_ADAPTERS, clock }),
    aiClient: createDevAiClient(options, network),
    disclosures: SAMPLE_DISCLOSURES,
    ...(Platform.OS === 'web' && createBrowserStandIns(options)),
  };
}
