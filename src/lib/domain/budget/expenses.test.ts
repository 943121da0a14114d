import { createExpenseSchema, groupExpensesByDay, type Expense } from './expenses';

const schema = createExpenseSchema({ locale: 'en-US', fractionDigits: 2 }, '2027-01-15');
const input = { amount: '12.50', categoryId: 'kids', date: '2027-01-15', note: '' };

it('accepts an expense dated today', () => {
  expect(schema.parse(input)).toMatchObject({ amount: 1250, date: '2027-01-15' });
});

it('rejects an expense dated tomorrow', () => {
  expect(schema.safeParse({ ...input, date: '2027-01-16' }).error?.issues).toMatchObject([
    { path: ['date'], message: 'Pick today or an earlier date.' },
  ]);
});

it('rejects a note of 201 characters', () => {
  expect(schema.safeParse({ ...input, note: 'a'.repeat(201) }).error?.issues).toMatchObject([
    { path: ['note'] },
  ]);
});

it('totals the expenses of each day', () => {
  const expenses = [
    { date: '2027-01-15', amount: 100 },
    { date: '2027-01-15', amount: 250 },
    { date: '2027-01-02', amount: 40 },
  ] as Expense[];

  expect(groupExpensesByDay(expenses)).toMatchObject([
    { date: '2027-01-15', amount: 350 },
    { date: '2027-01-02', amount: 40 },
  ]);
});
