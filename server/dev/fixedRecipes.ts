import type { RecipeInput, RecipeReply } from '../src/endpoints/recipe.js';

// Every second recipe has none of the major allergens, so one regeneration always finds a safe one.
const RECIPES: Omit<RecipeReply, 'servings'>[] = [
  {
    title: 'Veggie Egg Fried Rice',
    prepMinutes: 25,
    ingredients: [
      { name: 'rice', qty: 200, unit: 'g' },
      { name: 'egg', qty: 3, unit: null },
      { name: 'carrot', qty: 2, unit: null },
      { name: 'frozen peas', qty: 150, unit: 'g' },
      { name: 'garlic', qty: 2, unit: 'clove' },
      { name: 'soy sauce', qty: 2, unit: 'tbsp' },
      { name: 'olive oil', qty: 1, unit: 'tbsp' },
    ],
    steps: [
      'Boil the rice for 12 minutes, then drain it and spread it on a plate to dry.',
      'Meanwhile, dice the carrots and chop the garlic. Fry them in the oil for 4 minutes.',
      'Push the vegetables aside, crack in the eggs and stir until they are set.',
      'Add the rice, peas and soy sauce. Toss over high heat for 3 minutes, until steaming.',
    ],
    tags: ['vegetarian', 'kid favorite'],
  },
  {
    title: 'One-Pot Chicken and Rice',
    prepMinutes: 30,
    ingredients: [
      { name: 'rice', qty: 0.3, unit: 'kg' },
      { name: 'chicken thigh', qty: 450, unit: 'g' },
      { name: 'onion', qty: 1, unit: null },
      { name: 'carrot', qty: 1, unit: null },
      { name: 'paprika', qty: 2, unit: 'tsp' },
      { name: 'olive oil', qty: 1, unit: 'tbsp' },
      { name: 'salt', qty: 1, unit: 'tsp' },
    ],
    steps: [
      'Cut the chicken into bite-size pieces and toss it with the paprika and salt.',
      'Brown it in the oil for 4 minutes. Add the chopped onion and carrot and cook for 3 more.',
      'Stir in the rice and 600 ml of water. Cover and simmer on low for 15 minutes.',
      'Check that the chicken has reached 165°F (74°C), then fluff the rice and serve.',
    ],
    tags: ['one pot', 'good leftovers'],
  },
  {
    title: 'Creamy Tomato Pasta',
    prepMinutes: 20,
    ingredients: [
      { name: 'pasta', qty: 300, unit: 'g' },
      { name: 'crushed tomatoes', qty: 400, unit: 'g' },
      { name: 'cream cheese', qty: 80, unit: 'g' },
      { name: 'spinach', qty: 100, unit: 'g' },
      { name: 'garlic', qty: 2, unit: 'clove' },
      { name: 'olive oil', qty: 1, unit: 'tbsp' },
    ],
    steps: [
      'Boil the pasta until just tender, and save a mug of the water before draining.',
      'Soften the chopped garlic in the oil, add the tomatoes and simmer for 8 minutes.',
      'Stir in the cream cheese and spinach until the sauce is smooth and the leaves wilt.',
      'Toss with the pasta, adding a splash of the saved water if it looks dry.',
    ],
    tags: ['vegetarian', 'quick'],
  },
  {
    title: 'Sweet Potato and Black Bean Skillet',
    prepMinutes: 25,
    ingredients: [
      { name: 'sweet potato', qty: 2, unit: null },
      { name: 'black beans', qty: 400, unit: 'g' },
      { name: 'bell pepper', qty: 1, unit: null },
      { name: 'avocado', qty: 1, unit: null },
      { name: 'cumin', qty: 1, unit: 'tsp' },
      { name: 'olive oil', qty: 2, unit: 'tbsp' },
    ],
    steps: [
      'Cut the sweet potatoes into small cubes and fry them in the oil for 5 minutes.',
      'Add the diced pepper, the cumin and a splash of water. Cover and cook for 10 minutes.',
      'Stir in the drained beans and heat through, then top with sliced avocado.',
    ],
    tags: ['vegan', 'one pan'],
  },
  {
    title: 'Peanut Butter Banana Oatmeal',
    prepMinutes: 10,
    ingredients: [
      { name: 'rolled oats', qty: 150, unit: 'g' },
      { name: 'milk', qty: 600, unit: 'ml' },
      { name: 'banana', qty: 2, unit: null },
      { name: 'peanut butter', qty: 3, unit: 'tbsp' },
      { name: 'cinnamon', qty: 0.5, unit: 'tsp' },
    ],
    steps: [
      'Simmer the oats, milk and cinnamon for 5 minutes, stirring often.',
      'Mash one banana and stir it in with the peanut butter.',
      'Spoon into bowls and slice the other banana on top.',
    ],
    tags: ['vegetarian', 'quick'],
  },
  {
    title: 'Turkey and Potato Hash',
    prepMinutes: 30,
    ingredients: [
      { name: 'ground turkey', qty: 450, unit: 'g' },
      { name: 'potato', qty: 600, unit: 'g' },
      { name: 'zucchini', qty: 1, unit: null },
      { name: 'onion', qty: 1, unit: null },
      { name: 'olive oil', qty: 2, unit: 'tbsp' },
      { name: 'salt', qty: 0, unit: null },
    ],
    steps: [
      'Dice the potatoes and fry them in the oil, covered, for 12 minutes.',
      'Add the turkey and chopped onion. Cook for 8 minutes, until the meat reaches 165°F (74°C).',
      'Stir in the grated zucchini, cook for 2 minutes and season with salt.',
    ],
    tags: ['one pan', 'hidden veggies'],
  },
];

/** Quantities are not scaled to `servings`, so that browser flows can assert on them. */
export function getFixedRecipe(index: number, { servings, maxMinutes }: RecipeInput): RecipeReply {
  const recipe = RECIPES[index % RECIPES.length];
  if (!recipe) throw new RangeError(`index must be a non-negative integer, received ${index}`);
  return { ...recipe, servings, prepMinutes: Math.min(recipe.prepMinutes, maxMinutes) };
}
