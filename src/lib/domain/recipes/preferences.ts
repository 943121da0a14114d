import { z } from 'zod';

import { MEAL_SLOTS } from '../mealSlots';
import { normalizeSearchText } from '../text';
import { createTextListSchema, removeDuplicates, splitCommaList } from './textLists';

// The limits in this file are those of RecipeRequest in server/openapi.json.
export const MAX_HOUSEHOLD_SIZE = 12;
const PREP_MINUTE_STEPS = [5, 10, 15, 20, 25, 30, 40, 50, 60, 75, 90, 120, 180, 240];

export const COMMON_DIETS = [
  'Vegetarian',
  'Vegan',
  'Pescatarian',
  'Halal',
  'Kosher',
  'Low sugar',
  'Low cost',
  'Picky eaters',
];

export const COMMON_ALLERGIES = [
  'Dairy',
  'Eggs',
  'Peanuts',
  'Tree nuts',
  'Wheat',
  'Gluten',
  'Soy',
  'Fish',
  'Shellfish',
  'Sesame',
  'Mustard',
  'Celery',
  'Lupin',
  'Sulfites',
];

/** A multi-select with free text. It parses to one list. */
const selectionSchema = z.object({ options: z.array(z.string()), otherText: z.string() });

export type Selection = z.infer<typeof selectionSchema>;

const selectedEntriesSchema = selectionSchema.transform(({ options, otherText }) =>
  removeDuplicates([...options, ...splitCommaList(otherText)]),
);

/** The inverse of parsing a `Selection` whose choices are `allOptions`. */
export function toSelection(entries: readonly string[], allOptions: readonly string[]): Selection {
  const findOption = (entry: string) =>
    allOptions.find((option) => normalizeSearchText(option) === normalizeSearchText(entry));
  return {
    options: entries.flatMap((entry) => findOption(entry) ?? []),
    otherText: entries.filter((entry) => !findOption(entry)).join(', '),
  };
}

export const allergyFormSchema = z.object({
  allergies: selectedEntriesSchema.pipe(
    createTextListSchema({ maxCount: 40, maxLength: 60, entryName: 'allergy' }),
  ),
});

export const preferenceFormSchema = z.object({
  diets: selectedEntriesSchema.pipe(
    createTextListSchema({ maxCount: 30, maxLength: 60, entryName: 'preference' }),
  ),
  maxPrepMinutes: z.int().min(5).max(240),
  householdSize: z.int().min(1).max(MAX_HOUSEHOLD_SIZE),
  mealType: z.enum(MEAL_SLOTS),
});

export type RecipePreferences = z.output<typeof preferenceFormSchema>;

export function createDefaultPreferences(personCount: number): RecipePreferences {
  return {
    diets: [],
    maxPrepMinutes: 30,
    householdSize: Math.min(personCount, MAX_HOUSEHOLD_SIZE),
    mealType: 'dinner',
  };
}

/** Returns the neighbor of `minutes` in `PREP_MINUTE_STEPS`, or `minutes` when there is none. */
export function stepPrepMinutes(minutes: number, direction: -1 | 1): number {
  const nextMinutes =
    direction === 1
      ? PREP_MINUTE_STEPS.find((step) => step > minutes)
      : PREP_MINUTE_STEPS.filter((step) => step < minutes).pop();
  return nextMinutes ?? minutes;
}
