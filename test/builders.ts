import { randomUUID } from 'node:crypto';

import type { Tables } from '@/lib/database/schema';
import { getDayOfMonth } from '@/lib/domain/dates';
import { normalizeSearchText } from '@/lib/domain/text';

export const TEST_TODAY = '2027-01-15';
const CREATED_AT = '2027-01-01T12:00:00.000Z';

type Overrides<TableName extends keyof Tables> = Partial<Tables[TableName]>;

export function buildChild(overrides: Overrides<'person'> = {}): Tables['person'] {
  return { id: randomUUID(), name: 'Mia', isSelf: 0, colorIndex: 1, ...overrides };
}

export function buildMonthBudget(overrides: Overrides<'monthBudget'> = {}): Tables['monthBudget'] {
  return { id: randomUUID(), month: '2027-01', amount: 200_000, ...overrides };
}

export function buildExpense(overrides: Overrides<'expense'> = {}): Tables['expense'] {
  return {
    id: randomUUID(),
    amount: 1000,
    categoryId: 'groceries',
    date: TEST_TODAY,
    note: '',
    searchText: normalizeSearchText(overrides.note ?? ''),
    createdAt: CREATED_AT,
    ...overrides,
  };
}

export function buildTask(overrides: Overrides<'task'> = {}): Tables['task'] {
  const { dueDate = TEST_TODAY } = overrides;
  return {
    id: randomUUID(),
    title: 'Water plants',
    notes: '',
    dueDate,
    dueTime: null,
    reminderMinutes: null,
    assigneeId: 'self',
    repeat: 'none',
    anchorDay: dueDate === null ? null : getDayOfMonth(dueDate),
    status: 'open',
    completedAt: null,
    createdAt: CREATED_AT,
    ...overrides,
  };
}

export function buildRecipe(overrides: Overrides<'recipe'> = {}): Tables['recipe'] {
  return {
    id: randomUUID(),
    title: 'Rice bowls',
    searchText: normalizeSearchText(overrides.title ?? 'Rice bowls'),
    servings: 4,
    prepMinutes: 25,
    ingredients: JSON.stringify([{ name: 'rice', qty: 200, unit: 'g' }]),
    steps: JSON.stringify(['Cook the rice.']),
    tags: '[]',
    createdAt: CREATED_AT,
    ...overrides,
  };
}

export function buildMealEntry(overrides: Overrides<'mealEntry'> = {}): Tables['mealEntry'] {
  return {
    id: randomUUID(),
    date: TEST_TODAY,
    slot: 'dinner',
    text: overrides.recipeId ? null : 'Pasta',
    recipeId: null,
    servings: null,
    ...overrides,
  };
}
