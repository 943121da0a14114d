import { getAllergyMatchers } from './allergyMatchers';
import { normalizeFoodText } from './phrases';
import { listSpellings } from './spelling';

/**
 * Returns the `ingredientNames` that contain, or commonly contain, any of `allergies`. An allergy
 * is free text. Ambiguous cases match, because a false negative is the harmful error.
 */
export function findAllergenMatches(
  ingredientNames: readonly string[],
  allergies: readonly string[],
): string[] {
  const matchers = allergies.flatMap(getAllergyMatchers);
  return ingredientNames.filter((name) =>
    listSpellings(normalizeFoodText(name)).some((text) =>
      matchers.some((matcher) => matcher.isFoundIn(text)),
    ),
  );
}
