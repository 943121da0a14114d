import fc from 'fast-check';

import { addDays, getDayOfMonth } from './dates';
import { getFirstOccurrenceOnOrAfter, getNextDueDate, listOccurrences } from './recurrence';

it.each([
  ['daily', '2027-03-14', '2027-03-15'],
  ['weekly', '2027-12-28', '2028-01-04'],
  ['biweekly', '2028-02-20', '2028-03-05'],
])('advances a %s repeat from %s to %s', (repeat, dueDate, expectedDate) => {
  expect(getNextDueDate({ dueDate, repeat, anchorDay: 1 })).toBe(expectedDate);
});

it('clamps a monthly repeat without drifting', () => {
  const recurrence = { dueDate: '2027-01-31', repeat: 'monthly', anchorDay: 31 };

  expect(listOccurrences(recurrence, { fromDate: '2027-01-01', toDate: '2027-04-30' })).toEqual([
    '2027-01-31',
    '2027-02-28',
    '2027-03-31',
    '2027-04-30',
  ]);
});

it('finds the same first occurrence as advancing one interval at a time', () => {
  fc.assert(
    fc.property(
      fc.nat(800),
      fc.integer({ min: -30, max: 200 }),
      fc.constantFrom('daily', 'weekly', 'biweekly', 'monthly'),
      (startOffset, targetOffset, repeat) => {
        const dueDate = addDays('2027-01-01', startOffset);
        const recurrence = { dueDate, repeat, anchorDay: getDayOfMonth(dueDate) };
        const targetDate = addDays(dueDate, targetOffset);
        let expectedDate = dueDate;
        while (expectedDate < targetDate) {
          expectedDate = getNextDueDate({ ...recurrence, dueDate: expectedDate });
        }
        expect(getFirstOccurrenceOnOrAfter(recurrence, targetDate)).toBe(expectedDate);
      },
    ),
    { seed: 1 },
  );
});
