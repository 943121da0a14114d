import { screen } from '@testing-library/react-native';

import { listMeals } from '@/lib/database/repositories/meals';
import { navigationRef } from '@/navigation/rootStack';
import { buildMealEntry, buildRecipe, TEST_TODAY } from '@test/builders';
import type { TestSetup } from '@test/createTestContext';
import { renderApp } from '@test/renderApp';

const JANUARY = { fromDate: '2027-01-01', toDate: '2027-01-31' };
const recipe = buildRecipe({ title: 'Rice bowls', servings: 4 });
const pastaDinner = buildMealEntry({ text: 'Pasta' });

const openMealsTab = (setup?: TestSetup) =>
  renderApp({ route: ['Tabs', { screen: 'Meals' }], ...setup });
const openToday = (setup?: TestSetup) =>
  renderApp({ route: ['MealDay', { date: TEST_TODAY }], ...setup });
const findButton = (name: string | RegExp) => screen.findByRole('button', { name });

describe('quick log', () => {
  it('shows the meal in its slot', async () => {
    const { press, fill } = await openToday();

    await press('Add dinner');
    await fill('What’s on the menu?', ' Pasta ');
    await press('Save meal');

    expect(await findButton('Pasta, Dinner')).toBeOnTheScreen();
  });

  it('rejects blank text', async () => {
    const { press } = await openToday();

    await press('Add lunch');
    await press('Save meal');

    expect(await screen.findByText('Enter what’s on the menu.')).toBeOnTheScreen();
  });

  it('fills the field from a recent meal', async () => {
    const { press } = await openToday({
      rows: { mealEntry: [buildMealEntry({ date: '2027-01-12', text: 'Tacos' })] },
    });

    await press('Add dinner');
    await press('Tacos');

    expect(screen.getByLabelText('What’s on the menu?')).toHaveDisplayValue('Tacos');
  });

  it('keeps the text when the write fails', async () => {
    const { press, fill, options } = await openToday();
    await press('Add dinner');
    await fill('What’s on the menu?', 'Pasta');

    options.update({ databaseFault: 'diskFull' });
    await press('Save meal');

    expect(await screen.findByText(/out of storage/)).toBeOnTheScreen();
    expect(screen.getByLabelText('What’s on the menu?')).toHaveDisplayValue('Pasta');
  });

  it('preselects the next empty slot when opened from Home', async () => {
    const { press } = await renderApp({
      rows: { mealEntry: [buildMealEntry({ slot: 'breakfast' })] },
    });

    await press('Add meal');

    expect(await screen.findByRole('radio', { name: 'Lunch' })).toBeChecked();
  });
});

it('edits a meal', async () => {
  const { press, fill, database } = await openToday({ rows: { mealEntry: [pastaDinner] } });

  await press('Pasta, Dinner');
  await fill('What’s on the menu?', 'Pesto pasta');
  await press('Save meal');

  expect(await listMeals(database, JANUARY)).toMatchObject([{ title: 'Pesto pasta' }]);
});

it('removes a meal after confirmation', async () => {
  const { press } = await openToday({ rows: { mealEntry: [pastaDinner] } });

  await press('Pasta, Dinner');
  await press('Remove meal');
  await press('Remove');

  expect(await findButton('Add dinner')).toBeOnTheScreen();
});

it.each([
  ['Replace', 'Soup'],
  ['Keep it', 'Pasta'],
])('applies "%s" when the slot is occupied', async (choice, expectedTitle) => {
  const { press, fill, database } = await openToday({ rows: { mealEntry: [pastaDinner] } });
  await press('Add lunch');
  await fill('What’s on the menu?', 'Soup');
  await press('Dinner', 'radio');

  await press('Save meal');
  await press(choice);

  expect(await listMeals(database, JANUARY)).toMatchObject([{ title: expectedTitle }]);
});

describe('saved recipes', () => {
  it('attaches a recipe with its servings', async () => {
    const { press } = await openToday({ rows: { recipe: [recipe] } });

    await press('Add dinner');
    await press('Saved recipe', 'tab');
    await press(/^Rice bowls/);
    await press('Decrease servings');
    await press('Save meal');

    expect(await findButton('Rice bowls, Dinner · 3 servings')).toBeOnTheScreen();
  });

  it('links a planned recipe to its detail screen', async () => {
    const { press } = await openToday({
      rows: { recipe: [recipe], mealEntry: [buildMealEntry({ recipeId: recipe.id })] },
    });

    await press('View the recipe for Rice bowls');

    expect(navigationRef.getCurrentRoute()).toMatchObject({
      name: 'RecipeDetail',
      params: { recipeId: recipe.id },
    });
  });

  it('plans a recipe on the first day with an empty dinner by default', async () => {
    const { press, database } = await renderApp({
      route: ['PlanRecipe', { recipeId: recipe.id }],
      rows: { recipe: [recipe], mealEntry: [pastaDinner] },
    });

    await press('Add to plan');

    expect(await listMeals(database, JANUARY)).toMatchObject([
      { title: 'Pasta' },
      { title: 'Rice bowls', date: '2027-01-16', slot: 'dinner', servings: 4 },
    ]);
  });

  it('asks before a planned recipe replaces a meal', async () => {
    const { press } = await renderApp({
      route: ['PlanRecipe', { recipeId: recipe.id }],
      rows: { recipe: [recipe], mealEntry: [pastaDinner] },
    });

    await press(/^Friday, January 15/);
    await press('Add to plan');

    expect(await screen.findByText('Replace this dinner?')).toBeOnTheScreen();
  });
});

describe('copying last week', () => {
  const rows = { mealEntry: [buildMealEntry({ date: '2027-01-08', text: 'Tacos' })] };

  it('fills the same slot of this week', async () => {
    const { press } = await openMealsTab({ rows });

    await press('Copy last week');
    await press('Last week into this week');

    expect(await findButton('Tacos, Today')).toBeOnTheScreen();
  });

  it('removes only the copies on undo', async () => {
    const { press, database } = await openMealsTab({ rows });
    await press('Copy last week');
    await press('Last week into this week');

    await press('Undo');

    expect(await listMeals(database, JANUARY)).toMatchObject([{ date: '2027-01-08' }]);
  });

  it('says when there is nothing to copy', async () => {
    const { press } = await openMealsTab();

    await press('Copy last week');
    await press('Last week into this week');

    expect(await screen.findByText('That week has no meals to copy.')).toBeOnTheScreen();
  });
});

describe('away days', () => {
  it('names the co-parent in the label of the calendar day', async () => {
    await openMealsTab({ household: 'coparenting' });

    expect(await findButton(/^Monday, January 18.*kids with Sam$/)).toBeOnTheScreen();
  });

  it('names the co-parent in the day view', async () => {
    await renderApp({ household: 'coparenting', route: ['MealDay', { date: '2027-01-18' }] });

    expect(await screen.findByText('The kids spend the night with Sam.')).toBeOnTheScreen();
  });
});

it('lists today’s meals on Home', async () => {
  await renderApp({
    rows: { recipe: [recipe], mealEntry: [buildMealEntry({ recipeId: recipe.id })] },
  });

  expect(await findButton('Rice bowls, Dinner · 25 min')).toBeOnTheScreen();
});

it('warns on the day view when a planned recipe matches an allergy', async () => {
  await openToday({
    rows: {
      allergy: [{ position: 0, name: 'Rice' }],
      recipe: [recipe],
      mealEntry: [buildMealEntry({ recipeId: recipe.id })],
    },
  });

  expect(await screen.findByText('Allergy: Rice')).toBeOnTheScreen();
});
