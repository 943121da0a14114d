import type { Allergen } from './allergen';
import {
  containsPattern,
  createAlternation,
  createPhrasePattern,
  createWordPattern,
  getPhraseSource,
  maskPattern,
} from './phrases';

/** Consecutive words up to a comma or a conjunction, which is as far as a label applies. */
const CLAUSE_SOURCE =
  '(?: (?!(?:,|and|or|with|w|plus|in|on|over|for|from|but|contain[^ ]*) )[^ ]+)*';

/** Wording that allows the ordinary food too: "whole or oat milk", "preferably gluten-free". */
const OPTIONAL_SUBSTITUTE = createPhrasePattern(`
  regular or, normal or, ordinary or, standard or, traditional or, real or, plain or, whole or,
  skim or, skimmed or, fat or, heavy or, double or, single or, salted or, unsalted or, greek or,
  goat or, 2 or, white or, purpose or, or regular, or normal, or ordinary, or whole, or plain, not, non vegan,
  non gluten, preferably, ideally, optionally, if`);

// In "free-range" and "free of", the word before "free" is present rather than absent.
const LABEL_END_SOURCE = '(?= )(?! (?:range|ranging|run|roaming|from|of) )';
const ABSENT_INGREDIENT = createWordPattern(`[^ ,]+ free${LABEL_END_SOURCE}`);
const COMMA_BETWEEN_LABELS = /( free) ,(?= [^ ]+ free )/g;

function getSubstituteSource({ substitutes = [] }: Allergen): string {
  return createAlternation(
    substitutes.map(({ bases, foods }) => `${getPhraseSource(bases)} ?${getPhraseSource(foods)}`),
  );
}

/** Both functions take the output of `normalizeFoodText`. */
export function createAllergenMatcher(allergen: Allergen) {
  const { names, sources = '', foods, freeFromLabels = '', falsePositives } = allergen;
  const sourcePattern = createPhrasePattern(sources);
  const namePattern = createPhrasePattern(`${names}, ${sources}`);
  const foodPattern = createPhrasePattern(`${names}, ${foods}`);
  const falsePositivePattern = createPhrasePattern(falsePositives);
  const substitutePattern = createWordPattern(getSubstituteSource(allergen));
  const labelSource = `${getPhraseSource(freeFromLabels)}${LABEL_END_SOURCE}`;
  // "gluten-free pasta"
  const leadingLabelPattern = createWordPattern(`${labelSource}${CLAUSE_SOURCE}`);
  // "pasta (gluten-free)"
  const trailingLabelPattern = new RegExp(`${CLAUSE_SOURCE}(?: ,)? ${labelSource}(?=[ ,]*$)`);
  const exemptionPatterns = [trailingLabelPattern, leadingLabelPattern, substitutePattern];

  return {
    namePattern,

    isNamedBy(allergy: string): boolean {
      const text = maskPattern(maskPattern(allergy, falsePositivePattern), substitutePattern);
      return containsPattern(text, namePattern);
    },

    isFoundIn(ingredient: string): boolean {
      const text = maskPattern(ingredient, falsePositivePattern);
      const presentText = maskPattern(text, ABSENT_INGREDIENT);
      if (containsPattern(presentText, sourcePattern)) return true;
      if (!containsPattern(presentText, foodPattern)) return false;
      if (containsPattern(text, OPTIONAL_SUBSTITUTE)) return true;

      const remainingText = exemptionPatterns.reduce(
        maskPattern,
        text.replace(COMMA_BETWEEN_LABELS, '$1'),
      );
      return containsPattern(maskPattern(remainingText, ABSENT_INGREDIENT), foodPattern);
    },
  };
}

export type AllergenMatcher = ReturnType<typeof createAllergenMatcher>;
