import { chooseEmptyDate, chooseEmptySlot, suggestMeals, type MealEntry } from './meal';
import { mealFormSchema } from './mealForm';

type Slot = MealEntry['slot'];

describe('chooseEmptySlot', () => {
  it.each<[string | null, Slot[], Slot]>([
    ['07:00', [], 'breakfast'],
    ['07:00', ['breakfast'], 'lunch'],
    ['12:00', [], 'lunch'],
    ['17:00', [], 'dinner'],
    ['17:00', ['dinner'], 'snack'],
    ['17:00', ['dinner', 'snack'], 'lunch'],
    [null, [], 'dinner'],
    [null, ['dinner'], 'lunch'],
    ['12:00', ['breakfast', 'lunch', 'dinner', 'snack'], 'dinner'],
  ])('at %s with %j occupied chooses %s', (currentTime, occupiedSlots, expected) => {
    const meals = occupiedSlots.map((slot) => ({ slot }));

    expect(chooseEmptySlot(meals, currentTime)).toBe(expected);
  });
});

it('chooses the first date on which the slot is empty', () => {
  const entry = { id: '', text: 'Soup', recipeId: null, servings: null };
  const meals: MealEntry[] = [
    { ...entry, date: '2027-01-31', slot: 'dinner' },
    { ...entry, date: '2027-02-01', slot: 'lunch' },
  ];

  expect(chooseEmptyDate(meals, 'dinner', '2027-01-31')).toBe('2027-02-01');
});

describe('suggestMeals', () => {
  const recentMeals = [
    { title: 'Pasta', slot: 'dinner' },
    { title: 'Crêpes', slot: 'breakfast' },
    { title: 'pasta', slot: 'dinner' },
    { title: 'Tacos', slot: 'dinner' },
  ] as const;

  it('lists each recent meal of the slot once', () => {
    expect(suggestMeals(recentMeals, { slot: 'dinner', text: '' })).toEqual(['Pasta', 'Tacos']);
  });

  it('matches typed text in any slot, ignoring case and accents', () => {
    expect(suggestMeals(recentMeals, { slot: 'dinner', text: 'CREP' })).toEqual(['Crêpes']);
  });

  it('omits a meal that is already typed in full', () => {
    expect(suggestMeals(recentMeals, { slot: 'dinner', text: 'tacos ' })).toEqual([]);
  });
});

it('drops the recipe of a meal that was switched to quick log', () => {
  const values = { date: '2027-01-15', slot: 'lunch', text: ' Soup ', recipeId: 'a', servings: 2 };

  expect(mealFormSchema.parse({ ...values, kind: 'text' })).toMatchObject({
    text: 'Soup',
    recipeId: null,
    servings: null,
  });
});
