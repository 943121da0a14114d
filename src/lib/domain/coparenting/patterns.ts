import { z } from 'zod';

import { addDays, DAYS_PER_WEEK, getWeekday, getWeekRange, type IsoDate } from '../dates';
import { getFirstOccurrenceOnOrAfter } from '../recurrence';
import { CYCLE_NIGHT_COUNT, type ParentingPattern, type ParentingSchedule } from './schedule';

const FRIDAY = 5;

const PRESET_IDS = [
  'alternatingWeeks',
  'everyOtherWeekend',
  'twoTwoThree',
  'twoTwoFiveFive',
] as const;

export const PATTERN_KINDS = [...PRESET_IDS, 'custom'] as const;

type PatternKind = (typeof PATTERN_KINDS)[number];

export const PATTERN_LABELS: Record<PatternKind, { name: string; description: string }> = {
  alternatingWeeks: {
    name: 'Alternating weeks',
    description: 'Seven nights in each home, in turn.',
  },
  everyOtherWeekend: {
    name: 'Every other weekend',
    description: 'Friday and Saturday nights, every two weeks.',
  },
  twoTwoThree: { name: '2-2-3', description: 'Two nights each, then three that alternate.' },
  twoTwoFiveFive: { name: '2-2-5-5', description: 'Two nights each, then five nights each.' },
  custom: { name: 'Custom', description: 'Your own 14-day pattern.' },
};

const NIGHTS_STARTING_AT_HOME = {
  alternatingWeeks: 'HHHHHHHAAAAAAA',
  twoTwoThree: 'HHAAHHHAAHHAAA',
  twoTwoFiveFive: 'HHAAHHHHHAAAAA',
};

export const patternDraftSchema = z.object({
  kind: z.enum(PATTERN_KINDS),
  startDate: z.iso.date(),
  /** Whether a preset's first turn, or the weekend of `everyOtherWeekend`, is the co-parent's. */
  isFirstTurnAway: z.boolean(),
  customNights: z.string().regex(/^[HA]{14}$/),
});

export type PatternDraft = z.infer<typeof patternDraftSchema>;

function invertNights(nights: string): string {
  return [...nights].map((night) => (night === 'H' ? 'A' : 'H')).join('');
}

export function toggleNight(nights: string, nightIndex: number): string {
  const toggledNight = invertNights(nights.charAt(nightIndex));
  return nights.slice(0, nightIndex) + toggledNight + nights.slice(nightIndex + 1);
}

/** The home weekend begins on the first Friday on or after `startDate`. */
function buildWeekendNights(startDate: IsoDate): string {
  const fridayIndex = (FRIDAY - getWeekday(startDate) + DAYS_PER_WEEK) % DAYS_PER_WEEK;
  return `${'A'.repeat(fridayIndex)}HH`.padEnd(CYCLE_NIGHT_COUNT, 'A');
}

export function buildPattern(draft: PatternDraft): ParentingPattern {
  const { kind, startDate, isFirstTurnAway, customNights } = draft;
  if (kind === 'custom') return { startDate, nights: customNights };
  const nights =
    kind === 'everyOtherWeekend' ? buildWeekendNights(startDate) : NIGHTS_STARTING_AT_HOME[kind];
  return { startDate, nights: isFirstTurnAway ? invertNights(nights) : nights };
}

/** The inverse of `buildPattern`. */
export function toPatternDraft({ startDate, nights }: ParentingPattern): PatternDraft {
  const customDraft: PatternDraft = {
    kind: 'custom',
    startDate,
    isFirstTurnAway: false,
    customNights: nights,
  };
  const presetDrafts = PRESET_IDS.flatMap((kind) =>
    [false, true].map((isFirstTurnAway) => ({ ...customDraft, kind, isFirstTurnAway })),
  );
  return presetDrafts.find((draft) => buildPattern(draft).nights === nights) ?? customDraft;
}

/**
 * A first schedule starts on this week's Monday. A change starts with the next cycle of the latest
 * pattern, so saving the draft unedited changes no night.
 */
export function createPatternDraft(patterns: ParentingPattern[], today: IsoDate): PatternDraft {
  const latestPattern = patterns.at(-1);
  if (!latestPattern) {
    const startDate = getWeekRange(today).fromDate;
    return toPatternDraft({ startDate, nights: NIGHTS_STARTING_AT_HOME.alternatingWeeks });
  }
  const startDate = getFirstOccurrenceOnOrAfter(
    { dueDate: latestPattern.startDate, repeat: 'biweekly', anchorDay: 1 },
    today,
  );
  return toPatternDraft({ ...latestPattern, startDate });
}

/** Returns `schedule` as it will be once `pattern` is saved. */
export function applyPattern(
  schedule: ParentingSchedule,
  pattern: ParentingPattern,
): ParentingSchedule {
  const earlierPatterns = schedule.patterns.filter(
    ({ startDate }) => startDate < pattern.startDate,
  );
  return { ...schedule, patterns: [...earlierPatterns, pattern] };
}

export function listCycleNights({ startDate, nights }: ParentingPattern) {
  return [...nights].map((night, nightIndex) => ({
    date: addDays(startDate, nightIndex),
    isAway: night === 'A',
  }));
}
