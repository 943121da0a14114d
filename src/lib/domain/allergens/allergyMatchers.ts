import { normalizeName } from '../ingredients/inflection';
import { createAllergenMatcher, type AllergenMatcher } from './allergenMatcher';
import { createPhrasePattern, normalizeFoodText } from './phrases';
import { listSpellings } from './spelling';
import { ALLERGENS } from './vocabulary';
import { CATEGORY_MEMBERS, FILLER_WORDS, GENERIC_WORDS } from './vocabulary/allergyWording';

// Shorter words begin too many unrelated ones: "pea" and "peach", "pear" and "pearl".
const MIN_PREFIX_LENGTH = 5;
const UNSPACED_SCRIPT = /[\u0e00-\u0eff\u1100-\u11ff\u3040-\u9fff]/;
const FILLER_PATTERN = createPhrasePattern(FILLER_WORDS);
const GENERIC_PATTERN = createPhrasePattern(GENERIC_WORDS);

// Compiled on first use, to keep the vocabulary out of the app's startup.
let knownMatchers: AllergenMatcher[] | undefined;
const matchersByAllergy = new Map<string, AllergenMatcher[]>();

function splitWords(text: string): string[] {
  return text.split(' ').filter(Boolean);
}

function listWordForms(word: string): string[] {
  if (UNSPACED_SCRIPT.test(word)) return [`*${word}*`];
  const forms = [word, normalizeName(word), word.replace(/(..)s$/, '$1')];
  return forms.map((form) => (form.length >= MIN_PREFIX_LENGTH ? `${form}*, ${form}` : form));
}

/** Returns the words that identify a food: "kiwi" of "kiwi fruit", but "fruit" when it is alone. */
function listUnknownFoodWords(clause: string, namedMatchers: AllergenMatcher[]): string[] {
  const unknownText = namedMatchers
    .reduce((text, { namePattern }) => text.replace(namePattern, ''), clause)
    .replace(FILLER_PATTERN, '');
  const specificWords = splitWords(unknownText.replace(GENERIC_PATTERN, ''));
  const isIdentified = specificWords.length > 0 || namedMatchers.length > 0;
  return isIdentified ? specificWords : splitWords(unknownText);
}

function createWordMatchers(word: string): AllergenMatcher[] {
  const members = CATEGORY_MEMBERS.get(normalizeName(word));
  const matcher = createAllergenMatcher({ names: listWordForms(word).join(), foods: '' });
  return members ? [matcher, ...getAllergyMatchers(members)] : [matcher];
}

function createClauseMatchers(clause: string): AllergenMatcher[] {
  knownMatchers ??= ALLERGENS.map(createAllergenMatcher);
  const namedMatchers = knownMatchers.filter((matcher) => matcher.isNamedBy(clause));
  const wordMatchers = listUnknownFoodWords(clause, namedMatchers).flatMap(createWordMatchers);
  return [...namedMatchers, ...wordMatchers];
}

/** Returns a matcher for each allergen and each other food that the text `allergy` names. */
export function getAllergyMatchers(allergy: string): AllergenMatcher[] {
  const matchers =
    matchersByAllergy.get(allergy) ??
    listSpellings(normalizeFoodText(allergy))
      .flatMap((text) => text.replace(/ (?:and|or)(?= )/g, ' ,').split(','))
      .flatMap(createClauseMatchers);
  matchersByAllergy.set(allergy, matchers);
  return matchers;
}
