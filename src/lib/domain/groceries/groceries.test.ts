import { formatIngredient, type Ingredient } from '../ingredients/ingredient';
import { createGroceryItemSchema, getRangeErrorMessage } from './groceryForms';
import {
  createGroceryItem,
  editGroceryItem,
  formatGroceryText,
  rebuildItems,
  removePurchasedItems,
  type GroceryItem,
} from './groceryList';
import { getPlannedText, planGroceries } from './planGroceries';

const RICE = { name: 'rice', qty: 400, unit: 'g' };

function planRecipe(ingredients: Ingredient[], servings = 4) {
  return { recipe: { servings: 4, ingredients }, servings };
}

function formatPlan(...plannedRecipes: ReturnType<typeof planRecipe>[]) {
  return planGroceries(plannedRecipes).map((line) => formatIngredient(line, 'en-US'));
}

describe('planGroceries', () => {
  it('counts each planned meal', () => {
    const soup = planRecipe([{ name: 'carrots', qty: 2, unit: '' }]);
    const salad = planRecipe([{ name: 'Carrot', qty: 1, unit: '' }]);

    expect(formatPlan(soup, soup, salad)).toEqual(['carrots 5']);
  });

  it('scales quantities to the planned servings', () => {
    expect(formatPlan(planRecipe([RICE], 3), planRecipe([RICE], 1))).toEqual(['rice 400 g']);
  });

  it('rounds counted items up after merging', () => {
    const meal = planRecipe([{ name: 'onion', qty: 0.4, unit: '' }]);

    expect(formatPlan(meal, meal, meal)).toEqual(['onions 2']);
  });

  it('does not round up a binary rounding error', () => {
    const meals = [0.1, 2.7, 0.2].map((qty) => planRecipe([{ name: 'lime', qty, unit: '' }]));

    expect(formatPlan(...meals)).toEqual(['limes 3']);
  });

  it.each([
    ['can', 'beans 2 cans'],
    ['cup', 'beans 1½ cups'],
  ])('rounds up a quantity in %s only when it is bought whole', (unit, expected) => {
    expect(formatPlan(planRecipe([{ name: 'beans', qty: 1.5, unit }]))).toEqual([expected]);
  });

  it('expresses a small fraction of a cup in spoons', () => {
    const meal = planRecipe([{ name: 'oil', qty: 0.17, unit: 'cup' }], 1);

    expect(formatPlan(meal)).toEqual(['oil 2 tsp']);
  });

  it('omits an unspecified quantity when another recipe measures the ingredient', () => {
    const toTaste = planRecipe([{ name: 'Salt', qty: 0, unit: '' }]);
    const measured = planRecipe([{ name: 'salt', qty: 1, unit: 'tsp' }]);

    expect(formatPlan(toTaste, measured)).toEqual(['salt 1 tsp']);
  });
});

describe('rebuildItems', () => {
  /** Builds a list of RICE, applies `changes` to its item, then rebuilds it for `servings`. */
  function rebuildRice(changes: Partial<GroceryItem>, servings: number) {
    const lines = planGroceries([planRecipe([RICE])]);
    const items = lines.map((line) => ({ ...createGroceryItem('rice', line), ...changes }));
    const newLines = planGroceries([planRecipe([RICE], servings)]);
    return rebuildItems(newLines, { items, plannedText: getPlannedText(lines) }, () => 'new');
  }

  it('keeps the checked state when the quantity and its unit change', () => {
    expect(rebuildRice({ checked: true }, 12)).toMatchObject([{ unit: 'kg', checked: true }]);
  });

  it('clears the price when the quantity changes', () => {
    expect(rebuildRice({ estPrice: 189 }, 8)).toMatchObject([{ qty: 800, estPrice: null }]);
  });

  it('keeps edits while the plan needs the same quantity', () => {
    expect(rebuildRice({ name: 'basmati' }, 4)).toMatchObject([{ name: 'basmati' }]);
  });

  it('keeps only the manual items when no recipe is planned', () => {
    const items = [
      createGroceryItem('planned', { ...RICE, sourceKey: 'rice' }),
      createGroceryItem('manual', RICE),
    ];

    expect(rebuildItems([], { items, plannedText: '' }, () => 'new')).toEqual([items[1]]);
  });
});

describe('removePurchasedItems', () => {
  const openItem = createGroceryItem('open', RICE);
  const list = {
    id: 'list',
    fromDate: '2027-01-11',
    toDate: '2027-01-17',
    items: [{ ...createGroceryItem('checked', RICE), checked: true }, openItem],
    plannedText: '',
    priceLabel: null,
  };

  it('keeps only the unchecked items for different days', () => {
    const range = { fromDate: '2027-01-18', toDate: '2027-01-24' };

    expect(removePurchasedItems(list, range).items).toEqual([openItem]);
  });

  it('keeps every item when the ranges share a day', () => {
    const range = { fromDate: '2027-01-17', toDate: '2027-01-23' };

    expect(removePurchasedItems(list, range)).toEqual(list);
  });
});

describe('editGroceryItem', () => {
  const item = { ...createGroceryItem('rice', RICE), estPrice: 189 };

  it('keeps the estimate of an unchanged item', () => {
    expect(editGroceryItem(item, { ...RICE, enteredPrice: null })).toEqual(item);
  });

  it('clears the estimate when the quantity changes', () => {
    expect(editGroceryItem(item, { ...RICE, qty: 900, enteredPrice: null }).estPrice).toBeNull();
  });
});

it('reads a unit without a quantity as one of that unit', () => {
  const schema = createGroceryItemSchema({ locale: 'en-US', fractionDigits: 2 });

  const draft = schema.parse({ name: 'bread', qty: '', unit: 'Loaves', enteredPrice: '' });

  expect(formatIngredient(draft, 'en-US')).toBe('bread 1 loaf');
});

it('shares open items before checked ones', () => {
  const items = [
    { ...createGroceryItem('rice', RICE), checked: true },
    createGroceryItem('salt', { name: 'salt', qty: 0, unit: '' }),
  ];

  expect(formatGroceryText('Groceries', items, 'en-US')).toBe(
    'Groceries\n\n☐ salt\n\n✓ rice 400 g',
  );
});

it.each([
  ['2026-12-31', 'Choose a last day on or after the first.'],
  ['2027-01-01', undefined],
  ['2027-01-31', undefined],
  ['2027-02-01', 'Choose 31 days or fewer.'],
])('validates the range from 2027-01-01 to %s', (toDate, expected) => {
  expect(getRangeErrorMessage({ fromDate: '2027-01-01', toDate })).toBe(expected);
});
