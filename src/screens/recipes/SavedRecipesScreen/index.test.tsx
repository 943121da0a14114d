import { screen } from '@testing-library/react-native';

import { listRecipes } from '@/lib/database/repositories/recipes';
import type { Database } from '@/lib/database/schema';
import { buildRecipe } from '@test/builders';
import type { TestSetup } from '@test/createTestContext';
import { renderApp } from '@test/renderApp';

const pestoPasta = buildRecipe({
  title: 'Pesto pasta',
  ingredients: JSON.stringify([{ name: 'pesto', qty: 3, unit: 'tbsp' }]),
});
const dairyAllergy = { position: 0, name: 'Dairy' };

function openSavedRecipes(setup: TestSetup = {}) {
  return renderApp({ route: ['SavedRecipes'], ...setup });
}

async function openPestoPasta(rows: TestSetup['rows'] = {}) {
  const app = await openSavedRecipes({ rows: { recipe: [pestoPasta], ...rows } });
  await app.press(/^Pesto pasta/);
  return app;
}

async function openNewRecipe(ingredientLines: string) {
  const app = await openSavedRecipes();
  await app.press('Write a recipe');
  await app.fill('Recipe name', 'Soup');
  await app.fill('Add ingredients', ingredientLines);
  return app;
}

async function listSavedRecipes(database: Database) {
  return (await listRecipes(database, { searchText: '', limit: 10 })).recipes;
}

describe('list', () => {
  it('shows only the recipes that match the search', async () => {
    const { fill } = await openSavedRecipes({ rows: { recipe: [pestoPasta, buildRecipe()] } });

    await fill('Search recipes', 'PESTO');

    expect(await screen.findByText('Pesto pasta')).toBeOnTheScreen();
    expect(screen.queryByText('Rice bowls')).toBeNull();
  });

  it('says so when nothing matches the search', async () => {
    const { fill } = await openSavedRecipes({ rows: { recipe: [pestoPasta] } });

    await fill('Search recipes', 'tacos');

    expect(await screen.findByText('No recipes match')).toBeOnTheScreen();
  });

  it.each([
    ['chosen', 'Dairy', ''],
    ['typed', 'Soy', 'lactose'],
  ])('flags a recipe once a %s allergy is saved, without Premium', async (_, chip, otherText) => {
    const { press, fill } = await openSavedRecipes({ rows: { recipe: [pestoPasta] } });

    await press('Allergies, None saved');
    await press(chip, 'checkbox');
    await fill('Other allergies', otherText);
    await press('Save');

    expect(await screen.findByText(`Allergy: ${otherText || chip}`)).toBeOnTheScreen();
  });

  it('rejects an allergy that is too long to send', async () => {
    const { press, fill } = await renderApp({ route: ['AllergyEditor'] });

    await fill('Other allergies', 'x'.repeat(61));
    await press('Save');

    expect(await screen.findByText(/each allergy to 60 characters/)).toBeOnTheScreen();
  });
});

describe('detail', () => {
  it('reminds the parent to check labels', async () => {
    await openPestoPasta();

    expect(await screen.findByText(/Always check the labels/)).toBeOnTheScreen();
  });

  it('warns of a matching allergy above the recipe and on the ingredient', async () => {
    await openPestoPasta({ allergy: [dairyAllergy] });

    expect(await screen.findAllByText('Allergy: Dairy')).toHaveLength(2);
  });

  it('warns on a step that names an allergen', async () => {
    const recipe = buildRecipe({ steps: JSON.stringify(['Serve with parmesan.']) });
    await renderApp({
      route: ['RecipeDetail', { recipeId: recipe.id }],
      rows: { recipe: [recipe], allergy: [dairyAllergy] },
    });

    expect(await screen.findAllByText('Allergy: Dairy')).toHaveLength(2);
  });

  it('adds the recipe to the plan', async () => {
    const { press, database } = await openPestoPasta();

    await press('Add to plan');
    await press('Add to plan');

    expect(await database.selectFrom('mealEntry').select('recipeId').execute()).toEqual([
      { recipeId: pestoPasta.id },
    ]);
  });

  it('returns to the list after a deletion', async () => {
    const { press } = await openPestoPasta();

    await press('Delete recipe');
    await press('Delete');

    expect(await screen.findByText('Keep your family’s favorites')).toBeOnTheScreen();
  });

  it('explains a recipe that no longer exists', async () => {
    await renderApp({ route: ['RecipeDetail', { recipeId: 'missing' }] });

    expect(await screen.findByText('This recipe was deleted')).toBeOnTheScreen();
  });

  it('shows an edit after it is saved', async () => {
    const { press, fill } = await openPestoPasta();

    await press('Edit recipe');
    await fill('Recipe name', 'Green pasta');
    await press('Save');

    expect(await screen.findByRole('heading', { name: 'Green pasta' })).toBeOnTheScreen();
  });
});

describe('editor', () => {
  it('saves pasted lines as corrected in their rows', async () => {
    const { press, fill, database } = await openNewRecipe('1 1/2 cups rice\r\n2 onions\r\nsalt');

    await press('Add to the list');
    await press('Remove salt');
    await press('Edit 2 onions');
    await fill('Quantity', '3/4');
    await press('Save');

    expect((await listSavedRecipes(database))[0]?.ingredients).toEqual([
      { name: 'rice', qty: 1.5, unit: 'cup' },
      { name: 'onions', qty: 0.75, unit: '' },
    ]);
  });

  it('saves lines that were not added to the list', async () => {
    const { press, database } = await openNewRecipe('200g pasta');

    await press('Save');

    expect(await listSavedRecipes(database)).toMatchObject([
      { title: 'Soup', ingredients: [{ name: 'pasta', qty: 200, unit: 'g' }] },
    ]);
  });

  it('requires an ingredient', async () => {
    const { press } = await openNewRecipe('');

    await press('Save');

    expect(await screen.findByText('Add at least one ingredient.')).toBeOnTheScreen();
  });

  it('clears the missing-ingredient error once one is added', async () => {
    const { press, fill } = await openNewRecipe('');
    await press('Save');

    await fill('Add ingredients', 'salt');
    await press('Add to the list');

    expect(screen.queryByText('Add at least one ingredient.')).toBeNull();
  });

  it('rejects more than 60 ingredients', async () => {
    const { press } = await openNewRecipe('salt\n'.repeat(61));

    await press('Save');

    expect(await screen.findByText(/60 ingredients or fewer/)).toBeOnTheScreen();
  });

  it('shows the error of a pasted line in its row', async () => {
    const { press } = await openNewRecipe(`2 ${'carrot '.repeat(20)}`);

    await press('Save');

    expect(await screen.findByText(/100 characters or fewer/)).toBeOnTheScreen();
  });

  it('asks before discarding an added row', async () => {
    const { press, fill } = await renderApp({ route: ['RecipeEditor'] });
    await fill('Add ingredients', 'salt');
    await press('Add to the list');

    await press('Close');

    expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
  });

  it('keeps the ingredients when the write fails', async () => {
    const { press, options } = await openNewRecipe('2 onions');

    options.update({ databaseFault: 'diskFull' });
    await press('Save');

    expect(await screen.findByText(/out of storage/)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Edit 2 onions' })).toBeOnTheScreen();
  });
});
