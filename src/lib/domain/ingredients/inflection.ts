import pluralize from 'pluralize';

// The rules below correct pluralize, whose defaults give "cooky", "molass", "quich" and "raman".
const INVARIANT_WORDS = `
  anis bitters broccoli calvados cassis celery corn cos garlic gnocchi gras grits haggis molasses
  pastis ravioli rooibos sassafras schnapps speculoos spinach squid tofu`;

const SINGULAR_RULES: [RegExp, string][] = [
  [/(a|men|dice)$/i, '$1'],
  [/(cookie|brownie|blondie|smoothie|veggie|hoagie|krispie|twinkie|potpie|bowtie)s$/i, '$1'],
  [/(chill?i|pierogi)e?s$/i, '$1'],
  [/(quiche|brioche|ganache|ceviche|mousse|bouillabaisse|bivalve)s$/i, '$1'],
  [/(rutabaga|moringa|tinga|puri|daiquiri|tandoori|tiramisu|tofu|yuzu)s$/i, '$1'],
  [/(avocado|tomatillo|jalape[nñ]o|pimento|pimiento|taco|burrito)es$/i, '$1'],
];

for (const word of INVARIANT_WORDS.trim().split(/\s+/)) pluralize.addUncountableRule(word);
for (const [pattern, replacement] of SINGULAR_RULES) {
  pluralize.addSingularRule(pattern, replacement);
}
pluralize.addPluralRule(/(chill?i)$/i, '$1es');
pluralize.addPluralRule(/(a)$/i, '$1s');

const PREPARATION_SOURCE =
  '(?:\\w+ly )?(?:beaten|(?:chopp|crush|cub|dic|grat|halv|juic|mash|minc|peel|quarter|slic)ed)';

// The last word before any qualifier: "tomatoes, diced", "beans (canned)", "hearts of palm",
// "onions finely chopped".
const HEAD_NOUN_PATTERN = new RegExp(
  `[\\p{L}\\p{M}]+(?=\\s*[,(]|\\s+(?:of|in|with|for|from|at)\\s|$|` +
    `(?: ${PREPARATION_SOURCE} and)? ${PREPARATION_SOURCE}$)`,
  'u',
);

export function singularizeName(name: string): string {
  return name.replace(HEAD_NOUN_PATTERN, (noun) => pluralize.singular(noun));
}

export function pluralizeName(name: string): string {
  return name.replace(HEAD_NOUN_PATTERN, (noun) => pluralize.plural(pluralize.singular(noun)));
}

/** Returns `name` lowercase, single-spaced and singular. */
export function normalizeName(name: string): string {
  return singularizeName(name.toLowerCase().replace(/\s+/g, ' ').trim());
}
