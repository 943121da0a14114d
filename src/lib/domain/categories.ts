export const CATEGORY_IDS = [
  'groceries',
  'diningOut',
  'kids',
  'childcare',
  'education',
  'housing',
  'utilities',
  'transportation',
  'health',
  'insurance',
  'clothing',
  'debtPayments',
  'entertainment',
  'personalCare',
  'other',
] as const;

export type CategoryId = (typeof CATEGORY_IDS)[number];

export const CATEGORY_NAMES: Record<CategoryId, string> = {
  groceries: 'Groceries',
  diningOut: 'Dining Out',
  kids: 'Kids',
  childcare: 'Childcare',
  education: 'Education',
  housing: 'Housing',
  utilities: 'Utilities',
  transportation: 'Transportation',
  health: 'Health',
  insurance: 'Insurance',
  clothing: 'Clothing',
  debtPayments: 'Debt Payments',
  entertainment: 'Entertainment',
  personalCare: 'Personal Care',
  other: 'Other',
};
