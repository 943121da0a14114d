import { createDateFormatter } from './dateFormatter';

const createFormatter = (overrides = {}) =>
  createDateFormatter({ regionCode: 'US', uses24HourClock: null, ...overrides });

it.each([
  ['2027-01-14', 'Yesterday'],
  ['2027-01-15', 'Today'],
  ['2027-01-16', 'Tomorrow'],
  ['2027-01-31', 'Jan 31'],
  ['2026-12-31', 'Dec 31, 2026'],
])('describes %s on 15 January 2027 as %s', (date, expectedText) => {
  expect(createFormatter().formatRelativeDate(date, '2027-01-15')).toBe(expectedText);
});

it.each([
  ['2027-01-11', '2027-01-17', 'Jan 11 – Jan 17'],
  ['2027-01-11', '2027-01-11', 'Jan 11'],
  ['2026-12-28', '2027-01-03', 'Dec 28, 2026 – Jan 3'],
])('describes the range from %s to %s as %s', (fromDate, toDate, expectedText) => {
  expect(createFormatter().formatDateRange({ fromDate, toDate }, '2027-01-15')).toBe(expectedText);
});

it('orders day and month as the region does', () => {
  expect(createFormatter({ regionCode: 'GB' }).formatDate('2027-01-31', 'short')).toBe('31 Jan');
});

it('formats a month in its own calendar month', () => {
  expect(createFormatter().formatDate('2027-01', 'monthWithYear')).toBe('January 2027');
});

it.each([
  [true, /^17:05$/],
  [false, /^5:05\sPM$/],
])('follows uses24HourClock = %s', (uses24HourClock, expectedPattern) => {
  expect(createFormatter({ uses24HourClock }).formatTime('17:05')).toMatch(expectedPattern);
});
