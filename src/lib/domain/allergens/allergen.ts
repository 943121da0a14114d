/**
 * Comma-separated phrases. A phrase matches whole words, singular or plural, with or without the
 * spaces between them. `*` stands for any letters, so `*fish` matches "swordfish".
 */
export type PhraseList = string;

export interface Allergen {
  /** What people call the allergy. An ingredient with one of these names matches too. */
  names: PhraseList;
  /**
   * Foods that are the allergen, whatever their label says. Naming one as an allergy selects the
   * whole allergen, because related species cross-react.
   */
  sources?: PhraseList;
  /** Foods that usually or often contain the allergen. */
  foods: PhraseList;
  /** Labels that clear the names and foods after them, as in "gluten-free pasta". */
  freeFromLabels?: PhraseList;
  /** Versions of `foods` that are made from one of `bases`, as in "rice flour". */
  substitutes?: readonly { bases: PhraseList; foods: PhraseList }[];
  /** Unrelated foods whose names contain a listed phrase, as in "water chestnut". */
  falsePositives?: PhraseList;
}
