import fc from 'fast-check';

import { createDateFormatter } from '../dateFormatter';
import { addDays, type IsoDate } from '../dates';
import { describeParentingStatus, getParentingStatus } from './parentingStatus';
import { buildPattern, createPatternDraft, toPatternDraft, type PatternDraft } from './patterns';
import { listNights, type ParentingPattern, type ParentingSchedule } from './schedule';
import { applySwap, nightSwapSchema } from './swaps';

const MONDAY = '2027-01-11';
const ALTERNATING_WEEKS = 'HHHHHHHAAAAAAA';

const dateArbitrary = fc
  .integer({ min: 0, max: 4000 })
  .map((index) => addDays('2020-01-01', index));
const nightsArbitrary = fc.stringMatching(/^[HA]{14}$/);

function buildDraft(overrides: Partial<PatternDraft>): PatternDraft {
  return { ...toPatternDraft({ startDate: MONDAY, nights: ALTERNATING_WEEKS }), ...overrides };
}

function buildSchedule(...patterns: ParentingPattern[]): ParentingSchedule {
  return { patterns, swaps: {} };
}

function formatNights(schedule: ParentingSchedule, fromDate: IsoDate, toDate: IsoDate): string {
  return listNights(schedule, { fromDate, toDate })
    .map(({ isAway }) => (isAway ? 'A' : 'H'))
    .join('');
}

describe('buildPattern', () => {
  it.each([
    ['alternatingWeeks', 'HHHHHHHAAAAAAA'],
    ['everyOtherWeekend', 'AAAAHHAAAAAAAA'],
    ['twoTwoThree', 'HHAAHHHAAHHAAA'],
    ['twoTwoFiveFive', 'HHAAHHHHHAAAAA'],
  ] as const)('builds %s from a Monday', (kind, expectedNights) => {
    expect(buildPattern(buildDraft({ kind })).nights).toBe(expectedNights);
  });

  it('inverts a preset whose first turn is away', () => {
    const draft = buildDraft({ kind: 'twoTwoThree', isFirstTurnAway: true });

    expect(buildPattern(draft).nights).toBe('AAHHAAAHHAAHHH');
  });

  it('puts every other weekend on Friday and Saturday whatever the start date', () => {
    fc.assert(
      fc.property(dateArbitrary, (startDate) => {
        const draft = buildDraft({ kind: 'everyOtherWeekend', isFirstTurnAway: true, startDate });
        const range = { fromDate: startDate, toDate: addDays(startDate, 13) };

        const awayWeekdays = listNights(buildSchedule(buildPattern(draft)), range)
          .filter(({ isAway }) => isAway)
          .map(({ date }) => new Date(date).getUTCDay());

        expect(awayWeekdays).toEqual([5, 6]);
      }),
      { seed: 1 },
    );
  });

  it('recognizes the preset of a stored pattern', () => {
    expect(toPatternDraft({ startDate: MONDAY, nights: 'AAHHAAAAAHHHHH' })).toMatchObject({
      kind: 'twoTwoFiveFive',
      isFirstTurnAway: true,
    });
  });
});

describe('createPatternDraft', () => {
  it('starts a first schedule on this week’s Monday', () => {
    expect(createPatternDraft([], '2027-01-15').startDate).toBe(MONDAY);
  });

  it('changes no night of an existing schedule until it is edited', () => {
    fc.assert(
      fc.property(dateArbitrary, dateArbitrary, nightsArbitrary, (startDate, today, nights) => {
        const savedPattern = { startDate, nights };
        const newPattern = buildPattern(createPatternDraft([savedPattern], today));
        const range = [addDays(today, -20), addDays(today, 40)] as const;

        expect(formatNights(buildSchedule(savedPattern, newPattern), ...range)).toBe(
          formatNights(buildSchedule(savedPattern), ...range),
        );
      }),
      { seed: 1 },
    );
  });
});

describe('listNights', () => {
  it.each([
    ['the start of DST in New York', '2027-03-08', '2027-03-22'],
    ['the end of DST in New York', '2027-11-01', '2027-11-15'],
    ['the start of DST in London', '2027-03-22', '2027-04-05'],
    ['the skipped midnight in Santiago', '2027-08-30', '2027-09-13'],
    ['the half-hour change on Lord Howe Island', '2027-03-29', '2027-04-12'],
    ['a leap day', '2028-02-21', '2028-03-06'],
    ['the end of February in a common year', '2027-02-22', '2027-03-08'],
    ['the end of a year with 53 ISO weeks', '2026-12-28', '2027-01-11'],
  ])('keeps seven-night turns across %s', (_, startDate, nextCycleDate) => {
    const schedule = buildSchedule({ startDate, nights: ALTERNATING_WEEKS });

    expect(formatNights(schedule, startDate, nextCycleDate)).toBe(`${ALTERNATING_WEEKS}H`);
  });

  it('does not drift over ten years', () => {
    const schedule = buildSchedule({ startDate: '2017-01-09', nights: ALTERNATING_WEEKS });

    expect(formatNights(schedule, '2017-01-09', '2027-01-10')).toBe(ALTERNATING_WEEKS.repeat(261));
  });

  it('omits the dates before the first pattern', () => {
    const schedule = buildSchedule({ startDate: MONDAY, nights: ALTERNATING_WEEKS });

    expect(listNights(schedule, { fromDate: '2027-01-01', toDate: '2027-01-10' })).toEqual([]);
  });

  it('applies a new pattern only from its start date', () => {
    const schedule = buildSchedule(
      { startDate: MONDAY, nights: ALTERNATING_WEEKS },
      { startDate: '2027-01-14', nights: 'AAHHAAAHHAAHHH' },
    );

    expect(formatNights(schedule, MONDAY, '2027-01-18')).toBe('HHHAAHHA');
  });

  it('marks a swap only where it differs from the pattern', () => {
    const schedule = {
      patterns: [{ startDate: MONDAY, nights: ALTERNATING_WEEKS }],
      swaps: { '2027-01-17': true, '2027-01-18': true },
    };

    expect(listNights(schedule, { fromDate: '2027-01-17', toDate: '2027-01-18' })).toEqual([
      { date: '2027-01-17', isAway: true, isSwapped: true },
      { date: '2027-01-18', isAway: true, isSwapped: false },
    ]);
  });
});

describe('applySwap', () => {
  const schedule = {
    patterns: [{ startDate: MONDAY, nights: ALTERNATING_WEEKS }],
    swaps: { '2027-01-17': true },
  };

  it.each([
    ['home', 'HHHA'],
    ['away', 'AAAA'],
    ['pattern', 'HHAA'],
  ] as const)('previews three nights assigned to %s', (assignment, expectedNights) => {
    const swap = { fromDate: '2027-01-16', toDate: '2027-01-18', assignment };

    const preview = applySwap(schedule, swap, '2027-01');

    expect(formatNights(preview, '2027-01-16', '2027-01-19')).toBe(expectedNights);
  });
});

describe('nightSwapSchema', () => {
  it.each([
    ['ends before it starts', '2027-01-10'],
    ['is longer than 366 nights', '2028-01-12'],
  ])('rejects a range that %s', (_, toDate) => {
    const result = nightSwapSchema.safeParse({ fromDate: MONDAY, toDate, assignment: 'home' });

    expect(result.error?.issues).toMatchObject([{ path: ['toDate'] }]);
  });
});

describe('describeParentingStatus', () => {
  const dates = createDateFormatter({
    languageTag: 'en-US',
    regionCode: 'US',
    currencyCode: 'USD',
    firstWeekday: 0,
    uses24HourClock: false,
  });

  function describeOnDate(today: IsoDate, nights: string, swaps = {}) {
    const status = getParentingStatus({ patterns: [{ startDate: MONDAY, nights }], swaps }, today);
    return status && describeParentingStatus(status, { today, coparentName: 'Sam', dates });
  }

  it.each([
    ['2027-01-08', 'Your schedule starts on Monday', undefined],
    ['2027-01-12', 'Kids are with you until Monday', 'Then with Sam'],
    ['2027-01-17', 'Kids are with you until tomorrow', 'Then with Sam'],
    ['2027-01-18', 'Back on Jan 25', 'Kids go to Sam today'],
    ['2027-01-19', 'Back on Monday', 'Kids are with Sam'],
    ['2027-01-24', 'Back tomorrow', 'Kids are with Sam'],
    ['2027-01-25', 'Kids are with you until Feb 1', 'Back from Sam today'],
  ])('on %s says "%s"', (today, title, detail) => {
    expect(describeOnDate(today, ALTERNATING_WEEKS)).toEqual({ title, detail });
  });

  it('follows a swap', () => {
    expect(describeOnDate('2027-01-12', ALTERNATING_WEEKS, { '2027-01-14': true })?.title).toBe(
      'Kids are with you until Thursday',
    );
  });

  it('names no day when the pattern has no handover', () => {
    expect(describeOnDate('2027-01-12', 'H'.repeat(14))).toEqual({ title: 'Kids are with you' });
  });
});
