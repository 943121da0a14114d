import { parseIngredient, type ParseIngredientOptions } from 'parse-ingredient';

import type { Ingredient } from '../ingredients/ingredient';
import { normalizeUnit } from '../ingredients/units';
import { splitLines } from './textLists';

/** Units that parse-ingredient lacks, or knows only by their US spelling. */
const ADDITIONAL_UNITS = `
  bottle cl gr gramme handful jar kilo knob litre millilitre packet pot rasher sachet sheet slice
  stalk tbs tin tub`;

const PARSER_OPTIONS: ParseIngredientOptions = {
  additionalUOMs: Object.fromEntries(
    ADDITIONAL_UNITS.trim()
      .split(/\s+/)
      .map((unit) => [unit, { short: unit, plural: `${unit}s`, alternates: [] }]),
  ),
  // A size belongs to the name: "2 large eggs" are counted.
  ignoreUOMs: ['small', 'medium', 'large', 'sm', 'med', 'lg'],
  leadingQuantityPrefixes: [/(?:about|around|approx\.?|~)(?=\s*\d)/],
};

const HEADING = /^ingredients?$|:$/i;

/** Rewrites forms that parse-ingredient misreads, in order. */
const REWRITES: [pattern: RegExp, replacement: string][] = [
  // A grouping point: "1.000 g".
  [/\b([1-9])\.(\d{3})(?= ?(?:g|ml)\b)/gi, '$1$2'],
  // Decimal commas: "1,5 l", "0,125 l" and "1,250 kg", but not "1,000 g".
  [/(\d),(\d{1,2}(?!\d)|\d{3}(?= ?(?:kg|l)\b))/gi, '$1.$2'],
  // "1-1/2" and "1 and 1/2" are mixed numbers, not ranges.
  [/^(\d+)(?:-| and | & )(\d\/\d|[¼-¾⅐-⅞])/i, '$1 $2'],
  [/^half an? /i, '1/2 '],
  [/^(?:an?|one) (?!few |little |bit |couple |lot )/i, '1 '],
  [/^(?=(?:pinch|dash|handful|bunch|knob) \S|(?:can|tin|jar) of )/i, '1 '],
  // A second measure: "200g/7oz pasta".
  [/^([\d.]+ ?[a-z]+) ?\/ ?[\d.¼-¾]+ ?(?:fl ?)?(?:oz|lbs?|g|ml)\b/i, '$1'],
  // A pack size: "2 x 400g cans tomatoes".
  [/^(\d+) ?[x×] ?([\d.]+ ?(?:g|kg|ml|l|oz)) (.+)/i, '$1 $3 ($2)'],
  [/^(\d+) ?[x×] /i, '$1 '],
  // A note before the name: "1 (14 oz) can tomatoes" and "1 cup (240 ml) milk".
  [/^([\d\s./¼-¾⅐-⅞]+(?:[a-z]+\.? )?)(\([^)]*\)) (.+)/i, '$1$3 $2'],
];

function parseIngredientLine(originalLine: string): Ingredient {
  const line = REWRITES.reduce(
    (text, [pattern, replacement]) => text.replace(pattern, replacement),
    originalLine,
  );
  const unparsedIngredient = { name: originalLine, qty: 0, unit: '' };
  const [parsed] = parseIngredient(line, PARSER_OPTIONS);
  if (!parsed?.quantity) return unparsedIngredient;

  const { description: name, quantity, quantity2, unitOfMeasureID } = parsed;
  // The parser takes any number for a quantity and can drop the words after it, as in "Chinese 5
  // spice" and "2% milk". A dropped word could be an allergen, so such a line stays whole.
  const isMeasureBeforeName = line.endsWith(name) && /^[^-%,/.)]/.test(name);
  const isMeasureAfterName =
    line.startsWith(name) &&
    /^[\s,:]/.test(line.slice(name.length)) &&
    (unitOfMeasureID !== null || /\d$/.test(line));
  if (!isMeasureBeforeName && !isMeasureAfterName) return unparsedIngredient;

  // The top of a range, so that the grocery list has enough.
  return { name, qty: quantity2 ?? quantity, unit: normalizeUnit(unitOfMeasureID ?? '') };
}

/** Reads one ingredient per line and skips headings. A line with no clear quantity is all name. */
export function parseIngredientLines(text: string): Ingredient[] {
  return splitLines(text)
    .filter((line) => !HEADING.test(line))
    .map(parseIngredientLine);
}
