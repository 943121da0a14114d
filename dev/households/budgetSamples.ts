import type { CategoryId } from '@/lib/domain/categories';

type Purchase = readonly [dayOfMonth: number, categoryId: CategoryId, amount: number, note: string];

/** The first half of the current month, apart from its bills. */
export const CURRENT_MONTH_PURCHASES: readonly Purchase[] = [
  [2, 'groceries', 6420, 'Weekly shop'],
  [2, 'transportation', 3450, 'Gas'],
  [3, 'diningOut', 1275, 'Pancakes with the kids'],
  [4, 'kids', 4500, 'Soccer registration'],
  [4, 'groceries', 845, 'Milk and bread'],
  [5, 'transportation', 275, 'Bus fare'],
  [6, 'groceries', 1630, 'Lunchbox snacks'],
  [6, 'diningOut', 525, 'Café with Ana'],
  [7, 'kids', 1800, 'Field trip'],
  [8, 'diningOut', 2450, 'Pizza night'],
  [8, 'transportation', 600, 'Parking'],
  [9, 'groceries', 7185, 'Weekly shop'],
  [9, 'kids', 3899, 'Winter boots'],
  [10, 'groceries', 1240, 'Farmers market'],
  [11, 'kids', 1501, 'Birthday present'],
  [11, 'transportation', 4095, 'Gas'],
  [12, 'groceries', 2310, ''],
  [13, 'kids', 2500, 'Swim lessons'],
  [13, 'diningOut', 875, 'Lunch at work'],
  [14, 'groceries', 4705, 'Pantry staples'],
  [14, 'groceries', 1190, 'Fruit'],
  [15, 'groceries', 3090, 'Dinner ingredients'],
];

/** The kinds of generated purchase. A kind that is listed twice is twice as frequent. */
export const PURCHASE_KINDS: readonly { categoryId: CategoryId; amount: number; note: string }[] = [
  { categoryId: 'groceries', amount: 8800, note: 'Weekly shop' },
  { categoryId: 'groceries', amount: 7400, note: 'Weekly shop' },
  { categoryId: 'groceries', amount: 1400, note: 'Milk and bread' },
  { categoryId: 'groceries', amount: 2600, note: '' },
  { categoryId: 'diningOut', amount: 2400, note: 'Pizza night' },
  { categoryId: 'diningOut', amount: 700, note: 'Café' },
  { categoryId: 'kids', amount: 2500, note: 'Swim lessons' },
  { categoryId: 'kids', amount: 1600, note: 'Art supplies' },
  { categoryId: 'childcare', amount: 5500, note: 'Babysitter' },
  { categoryId: 'education', amount: 1800, note: 'Book fair' },
  { categoryId: 'transportation', amount: 3900, note: 'Gas' },
  { categoryId: 'health', amount: 2200, note: 'Pharmacy' },
  { categoryId: 'clothing', amount: 3200, note: 'School clothes' },
  { categoryId: 'entertainment', amount: 2100, note: 'Movie tickets' },
  { categoryId: 'personalCare', amount: 2400, note: 'Haircuts' },
];

/** Monthly bills. */
export const BILLS = [
  { name: 'Rent', categoryId: 'housing', amount: 75_000, anchorDay: 1 },
  { name: 'Electricity', categoryId: 'utilities', amount: 9200, anchorDay: 18 },
  { name: 'Phone', categoryId: 'utilities', amount: 4500, anchorDay: 24 },
  { name: 'Car insurance', categoryId: 'insurance', amount: 8800, anchorDay: 27 },
] as const;

export const CAPS = [
  { categoryId: 'groceries', amount: 60_000 },
  { categoryId: 'kids', amount: 12_000 },
  { categoryId: 'diningOut', amount: 10_000 },
] as const;
