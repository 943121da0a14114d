import { ALLERGENS } from './vocabulary';

// Shorter words are one edit away from too many unrelated ones. An allergen's own names get the
// lower limit, because missing one of them is the likelier harm.
const MIN_NAME_LENGTH = 6;
const MIN_FOOD_LENGTH = 8;

/** Correct words that are one edit away from a word of the vocabulary. */
const SIMILAR_WORDS = `
  barely, beaten, better, bitter, buttered, canellini, finish, grouped, margin, marrow, martin,
  millet, roughly, saison, scalloped, snapped, steamer, waiting, wrinkle`;

interface Dictionary {
  knownWords: Set<string>;
  corrections: string[];
}

let dictionary: Dictionary | undefined;

function listWords(phraseLists: (string | undefined)[]): string[] {
  return phraseLists.join().match(/[a-z]+/g) ?? [];
}

function buildDictionary(): Dictionary {
  const names = listWords(ALLERGENS.flatMap((allergen) => [allergen.names, allergen.sources]));
  const foods = listWords(ALLERGENS.map((allergen) => allergen.foods));
  const falsePositives = listWords(ALLERGENS.map((allergen) => allergen.falsePositives));
  const corrections = new Set([
    ...names.filter((word) => word.length >= MIN_NAME_LENGTH),
    ...foods.filter((word) => word.length >= MIN_FOOD_LENGTH),
  ]);
  return {
    knownWords: new Set([...names, ...foods, ...falsePositives, ...listWords([SIMILAR_WORDS])]),
    corrections: [...corrections],
  };
}

/** An edit adds, removes or replaces a letter, or swaps two. The first letters must be equal. */
function isOneEditAway(word: string, target: string): boolean {
  if (word[0] !== target[0] || Math.abs(word.length - target.length) > 1) return false;
  let index = 0;
  while (index < word.length && word[index] === target[index]) index += 1;
  const wordEnd = word.slice(index);
  const targetEnd = target.slice(index);
  return (
    wordEnd.slice(1) === targetEnd ||
    wordEnd === targetEnd.slice(1) ||
    wordEnd.slice(1) === targetEnd.slice(1) ||
    wordEnd.charAt(1) + wordEnd.charAt(0) + wordEnd.slice(2) === targetEnd
  );
}

function correctWord(word: string): string {
  dictionary ??= buildDictionary();
  const { knownWords, corrections } = dictionary;
  const forms = [word, word.replace(/s$/, ''), word.replace(/ie?s$/, 'y')];
  if (forms.some((form) => knownWords.has(form))) return word;
  return corrections.find((target) => forms.some((form) => isOneEditAway(form, target))) ?? word;
}

/** Returns normalized `text`, followed by its corrected form when it has a misspelled food. */
export function listSpellings(text: string): string[] {
  const correctedText = text.replace(/[a-z]{6,}/g, correctWord);
  return correctedText === text ? [text] : [text, correctedText];
}
