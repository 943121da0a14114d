import fc from 'fast-check';

import {
  addDays,
  addMonths,
  countDaysBetween,
  createLocalInstant,
  getLocalDate,
  getLocalTime,
  getMonthRange,
  getWeekRange,
  listMonthGridWeeks,
} from './dates';

it('dates a late evening on the same local day', () => {
  expect(getLocalDate(new Date(2027, 0, 31, 21, 0))).toBe('2027-01-31');
});

it('dates an early morning on the same local day', () => {
  expect(getLocalDate(new Date(2027, 1, 1, 7, 0))).toBe('2027-02-01');
});

it.each(['2027-03-14', '2027-04-04', '2027-10-03', '2027-11-07'])(
  'keeps the wall-clock time on the DST transition %s',
  (date) => {
    expect(getLocalTime(createLocalInstant(date, '07:30'))).toBe('07:30');
  },
);

it('ends February of a leap year on the 29th', () => {
  expect(getMonthRange('2028-02')).toEqual({ fromDate: '2028-02-01', toDate: '2028-02-29' });
});

it('steps back across a year end', () => {
  expect(addMonths('2027-01', -1)).toBe('2026-12');
});

it('puts Sunday at the end of its week', () => {
  expect(getWeekRange('2027-01-03')).toEqual({ fromDate: '2026-12-28', toDate: '2027-01-03' });
});

it.each([
  [0, '2026-12-27'],
  [1, '2026-12-28'],
  [6, '2026-12-26'],
])('starts a month grid with first weekday %d on %s', (firstWeekday, expectedDate) => {
  expect(listMonthGridWeeks('2027-01', firstWeekday)[0][0]).toBe(expectedDate);
});

it('counts the days that addDays added', () => {
  fc.assert(
    fc.property(fc.integer({ min: -5000, max: 5000 }), (dayCount) => {
      expect(countDaysBetween('2027-01-15', addDays('2027-01-15', dayCount))).toBe(dayCount);
    }),
    { seed: 1 },
  );
});
