import { getAllergyMatchers } from './allergyMatchers';
import {
  createPhrasePattern,
  createWordPattern,
  getPhraseSource,
  maskPattern,
  normalizeFoodText,
} from './phrases';
import { COOKING_TERMS, HOMEMADE_DISHES } from './vocabulary/recipeWording';

const COOKING_TERM_PATTERN = createPhrasePattern(COOKING_TERMS);
const DISH_PATTERN = createPhrasePattern(HOMEMADE_DISHES);
const REFERENCE_PREFIX_SOURCE = 'the(?: (?:cooked|drained|remaining|warm|hot))?';

interface RecipeText {
  title: string;
  ingredientNames: readonly string[];
  steps: readonly string[];
}

/** Returns "milk" for "coconut milk, shaken". */
function getLastNoun(ingredientName: string): string {
  const [firstClause = ''] = normalizeFoodText(ingredientName).split(',');
  return firstClause.trim().split(' ').pop() ?? '';
}

/** Returns a `PhraseList` that matches each of `words` in the singular too. */
function createPhraseList(words: readonly string[]): string {
  return words.flatMap((word) => [word, word.replace(/s$/, '')]).join();
}

/**
 * Finds `allergy` in the title and steps, as in "serve with parmesan". Words that add no food are
 * skipped: cooking terms, the dish that the title names, and a reference to a listed ingredient,
 * such as "the milk" for coconut milk. The ingredients themselves are not checked.
 */
export function findUnlistedAllergens(
  { title, ingredientNames, steps }: RecipeText,
  allergy: string,
) {
  const matchers = getAllergyMatchers(allergy);
  const hasAllergen = (text: string) => matchers.some((matcher) => matcher.isFoundIn(text));

  const titleText = normalizeFoodText(title);
  const dishPattern = createPhrasePattern(createPhraseList(titleText.match(DISH_PATTERN) ?? []));
  // Masking any other noun could split a phrase: "sauce" would hide "soy sauce" from wheat.
  const nouns = ingredientNames.map(getLastNoun).filter((noun) => hasAllergen(` ${noun} `));
  const nounSource = getPhraseSource(createPhraseList(nouns));
  const referencePattern = createWordPattern(`${REFERENCE_PREFIX_SOURCE} ${nounSource}`);

  const hasUnlistedAllergen = (text: string, ingredientPattern: RegExp) =>
    hasAllergen([ingredientPattern, COOKING_TERM_PATTERN, dishPattern].reduce(maskPattern, text));

  return {
    isInTitle: hasUnlistedAllergen(titleText, createWordPattern(nounSource)),
    steps: steps.filter((step) => hasUnlistedAllergen(normalizeFoodText(step), referencePattern)),
  };
}
