// Column definitions shared by the tables of schema version 1.

export const ID_COLUMN = 'id TEXT PRIMARY KEY NOT NULL';

export const MONTH_COLUMN = `month TEXT NOT NULL CHECK (month || '-01' IS date(month || '-01'))`;

export const CATEGORY_COLUMN = `categoryId TEXT NOT NULL CHECK (categoryId IN (
  'groceries', 'diningOut', 'kids', 'childcare', 'education', 'housing', 'utilities',
  'transportation', 'health', 'insurance', 'clothing', 'debtPayments', 'entertainment',
  'personalCare', 'other'))`;

export const AMOUNT_COLUMN = 'amount INTEGER NOT NULL CHECK (amount > 0)';

export const NOTE_COLUMN = 'note TEXT NOT NULL CHECK (length(note) <= 200)';

/** The modifier makes date() normalize values such as 2027-02-30, which then fail the check. */
export function defineDateColumn(name: string, nullability: 'NULL' | 'NOT NULL' = 'NOT NULL') {
  return `${name} TEXT ${nullability} CHECK (${name} IS date(${name}, '+0 days'))`;
}

export function defineInstantColumn(name: string, nullability: 'NULL' | 'NOT NULL' = 'NOT NULL') {
  return `${name} TEXT ${nullability} CHECK (${name} IS strftime('%Y-%m-%dT%H:%M:%fZ', ${name}))`;
}

export function defineBooleanColumn(name: string) {
  return `${name} INTEGER NOT NULL CHECK (${name} IN (0, 1))`;
}

export function defineJsonArrayColumn(name: string) {
  return `${name} TEXT NOT NULL CHECK (json_type(${name}) = 'array')`;
}
