import type { Allergen } from '../allergen';

import { DAIRY } from './dairy';
import { EGG } from './egg';
import { FOOD_FAMILIES } from './foodFamilies';
import { GLUTEN, WHEAT } from './grains';
import { PEANUT, TREE_NUT } from './nuts';
import { CELERY, LUPIN, MUSTARD, SESAME, SOY, SULFITES } from './plants';
import { CRUSTACEAN, FISH, MOLLUSC } from './seafood';

/**
 * The 14 allergens of EU labelling law, which with wheat include the 9 of US law, then other foods
 * that go by several names. The lists are model-labelled and have had no clinical review.
 */
export const ALLERGENS: readonly Allergen[] = [
  DAIRY,
  EGG,
  GLUTEN,
  WHEAT,
  PEANUT,
  TREE_NUT,
  FISH,
  CRUSTACEAN,
  MOLLUSC,
  SOY,
  SESAME,
  MUSTARD,
  CELERY,
  LUPIN,
  SULFITES,
  ...FOOD_FAMILIES,
];
