/** Words around a food in a typed allergy, as in "my son is severely allergic to kiwi". */
export const FILLER_WORDS = `
  allerg*, alerg*, intoleran*, sensitiv*, anaphyla*, reaction, react, disease, syndrome, severe*,
  mild*, very, highly, possibl*, suspected, avoid*, free, no, none, not, non, without, cant,
  cannot, can, eat, have, has, had, is, am, are, im, i, we, my, our, he, she, they, their, son,
  daughter, kid, child, children, baby, a, an, the, to, of, for, in, with, from, all, any,
  anything, other, also, both, etc, including, especially, except, but, only, contain*, product,
  food, derivative, trace, kind, type, diet`;

/** Words that describe a food without identifying it. */
export const GENERIC_WORDS = `
  fruit, seed, oil, juice, sauce, paste, powder, flour, milk, butter, meat, protein, extract,
  leaf, root, kernel, raw, fresh, cooked, uncooked, dried, ground, whole, sweet, hot, red, green,
  yellow, white, black, brown, water`;

/** The allergies that a generic word stands for when it is typed alone. */
export const CATEGORY_MEMBERS = new Map([
  ['seed', 'sesame, mustard, sunflower, flax, pepita, chia, poppy, hemp'],
  ['meat', 'red meat, poultry'],
  [
    'fruit',
    'citrus, berry, stone fruit, melon, apple, grape, banana, kiwi, mango, pear, pineapple, fig, date',
  ],
]);
