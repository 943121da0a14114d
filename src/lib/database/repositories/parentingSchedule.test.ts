import { buildCoparent } from '@test/coparentingBuilders';
import { createTestDatabase } from '@test/sqlite';

import { setCoparentingEnabled } from './coparent';
import {
  deleteSchedule,
  listAwayDates,
  listPatterns,
  savePattern,
  swapNights,
} from './parentingSchedule';

const PATTERN = { startDate: '2027-01-11', nights: 'HHAAHHHAAHHAAA' };
const FIRST_WEEK = { fromDate: '2027-01-11', toDate: '2027-01-17' };
const PATTERN_AWAY_DATES = ['2027-01-13', '2027-01-14'];

function createScheduledDatabase() {
  return createTestDatabase({ coparent: [buildCoparent()], parentingPattern: [PATTERN] });
}

it('lists no away date before the first pattern', async () => {
  const database = await createScheduledDatabase();

  expect(await listAwayDates(database, { ...FIRST_WEEK, fromDate: '2026-12-01' })).toEqual(
    PATTERN_AWAY_DATES,
  );
});

it('lists no away date while co-parenting is off', async () => {
  const database = await createScheduledDatabase();

  await setCoparentingEnabled(database, false);

  expect(await listAwayDates(database, FIRST_WEEK)).toEqual([]);
});

it('overrides the pattern with the latest of two overlapping swaps', async () => {
  const database = await createScheduledDatabase();

  await swapNights(database, { ...FIRST_WEEK, assignment: 'away' });
  await swapNights(database, { fromDate: '2027-01-12', toDate: '2027-01-16', assignment: 'home' });

  expect(await listAwayDates(database, FIRST_WEEK)).toEqual(['2027-01-11', '2027-01-17']);
});

it('returns swapped nights to the pattern', async () => {
  const database = await createScheduledDatabase();
  await swapNights(database, { ...FIRST_WEEK, assignment: 'away' });

  await swapNights(database, { ...FIRST_WEEK, assignment: 'pattern' });

  expect(await listAwayDates(database, FIRST_WEEK)).toEqual(PATTERN_AWAY_DATES);
});

it('keeps a swapped range when the pattern changes', async () => {
  const database = await createScheduledDatabase();
  await swapNights(database, { ...FIRST_WEEK, assignment: 'home' });

  await savePattern(database, { ...PATTERN, nights: 'AAAAAAAHHHHHHH' });

  expect(await listAwayDates(database, FIRST_WEEK)).toEqual([]);
});

it('replaces only the patterns that start on or after a new one', async () => {
  const database = await createScheduledDatabase();
  await savePattern(database, { startDate: '2027-03-01', nights: 'AAAAAAAHHHHHHH' });
  const newPattern = { startDate: '2027-02-01', nights: 'HHHHHHHAAAAAAA' };

  await savePattern(database, newPattern);

  expect(await listPatterns(database)).toEqual([PATTERN, newPattern]);
});

it('carries no swap of a deleted schedule into the next one', async () => {
  const database = await createScheduledDatabase();
  await swapNights(database, { ...FIRST_WEEK, assignment: 'home' });

  await deleteSchedule(database);
  await savePattern(database, PATTERN);

  expect(await listAwayDates(database, FIRST_WEEK)).toEqual(PATTERN_AWAY_DATES);
});
