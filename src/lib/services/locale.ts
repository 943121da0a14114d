import { getCalendars, getLocales } from 'expo-localization';

import type { Locale } from '@/lib/domain/locale';

export function getDeviceLocale(): Locale {
  const [{ languageTag, regionCode, currencyCode }] = getLocales();
  const [{ firstWeekday, uses24hourClock }] = getCalendars();
  return {
    languageTag,
    regionCode,
    currencyCode,
    // expo-localization numbers weekdays from 1 (Sunday).
    firstWeekday: firstWeekday === null ? 1 : firstWeekday - 1,
    uses24HourClock: uses24hourClock,
  };
}
