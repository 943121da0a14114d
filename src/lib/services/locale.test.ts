import { getCalendars } from 'expo-localization';

import { getDeviceLocale } from './locale';

jest.mock('expo-localization', () => ({
  getLocales: () => [{ languageTag: 'de-DE', regionCode: 'DE', currencyCode: 'EUR' }],
  getCalendars: jest.fn(),
}));

it.each([
  [1, 0],
  [2, 1],
  [7, 6],
  [null, 1],
])('converts firstWeekday %s to %d', (firstWeekday, expected) => {
  getCalendars.mockReturnValue([{ firstWeekday, uses24hourClock: true }]);

  expect(getDeviceLocale()).toEqual({
    languageTag: 'de-DE',
    regionCode: 'DE',
    currencyCode: 'EUR',
    firstWeekday: expected,
    uses24HourClock: true,
  });
});
