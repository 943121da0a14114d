import type { RecipeContent } from '@/lib/domain/recipes/recipe';

function buildIngredients(rows: [qty: number, unit: string, name: string][]) {
  return rows.map(([qty, unit, name]) => ({ name, qty, unit }));
}

/** The recipes of every sample family, by id. */
export const SAMPLE_RECIPES = {
  chickenRiceBowls: {
    title: 'Chicken rice bowls',
    servings: 3,
    prepMinutes: 25,
    ingredients: buildIngredients([
      [200, 'g', 'rice'],
      [400, 'g', 'chicken thighs'],
      [1, 'head', 'broccoli'],
      [2, '', 'carrots'],
      [3, 'tbsp', 'soy sauce'],
      [1, 'tbsp', 'honey'],
    ]),
    steps: [
      'Start the rice. Slice the carrots, and cut the broccoli and chicken into bite-size pieces.',
      'Brown the chicken in a hot pan for about 8 minutes, until it’s cooked through.',
      'Add the vegetables and a splash of water, cover, and steam for 4 minutes.',
      'Stir in the soy sauce and honey, bubble until glossy, and spoon over the rice.',
    ],
    tags: ['Weeknight', 'Kid favorite'],
  },
  bananaPancakes: {
    title: 'Banana oat pancakes',
    servings: 3,
    prepMinutes: 15,
    ingredients: buildIngredients([
      [2, '', 'bananas'],
      [2, '', 'eggs'],
      [1, 'cup', 'rolled oats'],
      [0.5, 'cup', 'milk'],
      [1, 'tsp', 'baking powder'],
    ]),
    steps: [
      'Blend everything until smooth, and let it thicken for 5 minutes.',
      'Cook spoonfuls in a lightly oiled pan over medium heat, about 2 minutes a side.',
    ],
    tags: ['Breakfast'],
  },
  beanTacos: {
    title: 'Black bean tacos',
    servings: 3,
    prepMinutes: 20,
    ingredients: buildIngredients([
      [2, 'can', 'black beans'],
      [1, '', 'onion'],
      [2, 'tsp', 'ground cumin'],
      [8, '', 'corn tortillas'],
      [100, 'g', 'cheddar'],
      [1, '', 'avocado'],
    ]),
    steps: [
      'Chop the onion and soften it in a little oil with the cumin.',
      'Add the drained beans and a splash of water. Simmer for 5 minutes, then mash lightly.',
      'Warm the tortillas and let everyone fill their own.',
    ],
    tags: ['Vegetarian'],
  },
  lentilSoup: {
    title: 'Tomato lentil soup',
    servings: 4,
    prepMinutes: 35,
    ingredients: buildIngredients([
      [1, '', 'onion'],
      [2, '', 'carrots'],
      [1, 'cup', 'red lentils'],
      [1, 'can', 'chopped tomatoes'],
      [1, 'l', 'vegetable broth'],
      [0, '', 'salt'],
    ]),
    steps: [
      'Dice the onion and carrots, and soften them in a large pot.',
      'Add the rinsed lentils, tomatoes and broth. Simmer for 25 minutes.',
      'Blend until smooth and season. It freezes well.',
    ],
    tags: ['Vegetarian', 'Freezer'],
  },
  peanutNoodles: {
    title: 'Quick satay noodles',
    servings: 3,
    prepMinutes: 15,
    ingredients: buildIngredients([
      [250, 'g', 'rice noodles'],
      [3, 'tbsp', 'peanut butter'],
      [2, 'tbsp', 'soy sauce'],
      [1, '', 'lime'],
      [1, '', 'cucumber'],
    ]),
    steps: [
      'Cook the noodles, and keep a cup of the water.',
      'Whisk the peanut butter, soy sauce and lime juice with enough of the water to make it pour.',
      'Toss with the noodles and top with sliced cucumber.',
    ],
    tags: ['Weeknight'],
  },
  sheetPanSalmon: {
    title: 'Sheet pan salmon',
    servings: 3,
    prepMinutes: 40,
    ingredients: buildIngredients([
      [600, 'g', 'potatoes'],
      [3, '', 'salmon fillets'],
      [200, 'g', 'green beans'],
      [2, 'tbsp', 'olive oil'],
      [1, '', 'lemon'],
    ]),
    steps: [
      'Heat the oven to 425°F. Cube the potatoes, toss with the oil and roast for 20 minutes.',
      'Add the salmon and beans, and roast for 12 minutes more, until the fish flakes.',
      'Squeeze the lemon over everything.',
    ],
    tags: ['One pan'],
  },
} satisfies Record<string, RecipeContent>;

/** The `stress` household's additional recipe, whose id is `stressRecipe`. */
export const STRESS_RECIPE: RecipeContent = {
  title:
    'Aunt Wilhelmina’s extraordinarily slow-cooked Sunday lasagna with three cheeses and a walnut topping',
  servings: 20,
  prepMinutes: 585,
  ingredients: buildIngredients([
    [
      9999.75,
      'tbsp',
      'finely grated Parmigiano-Reggiano from the little shop on the corner, plus a little more for serving',
    ],
    [1.5, 'kg', 'fresh egg lasagna sheets'],
    [0.25, 'cup', 'walnuts'],
    [2, 'tbsp', 'Worcestershire sauce'],
    [0, '', 'freshly ground black pepper'],
  ]),
  steps: Array.from({ length: 12 }, () =>
    'Spread a thin layer of sauce right to the edges, then cover it with pasta. '.repeat(3).trim(),
  ),
  tags: ['Special occasions and holidays', 'Freezer', 'Make ahead', 'Sunday'],
};
