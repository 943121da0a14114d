import {
  countOverdueOccurrences,
  getBillAnchorDay,
  getUnpaidBillTotal,
  isBillDueSoon,
  type Bill,
} from './bills';

const rent: Bill = {
  id: 'rent',
  name: 'Rent',
  amount: 100,
  categoryId: 'housing',
  repeat: 'monthly',
  dueDate: '2027-02-28',
  anchorDay: 31,
};

it.each([
  ['a monthly bill once', { dueDate: '2027-01-31' }, 100],
  ['each remaining week of a weekly bill', { repeat: 'weekly', dueDate: '2027-01-17' }, 300],
  ['an occurrence that is overdue from last month', { dueDate: '2026-12-31' }, 200],
  ['nothing for a bill that is next due in a later month', {}, 0],
] as const)('sets aside %s', (_description, overrides, expected) => {
  expect(getUnpaidBillTotal([{ ...rent, ...overrides }], '2027-01')).toBe(expected);
});

it.each([
  ['2027-01-01', true],
  ['2027-01-21', true],
  ['2027-01-22', false],
])('on January 15, a bill due %s is due soon: %s', (dueDate, expected) => {
  expect(isBillDueSoon({ ...rent, dueDate }, '2027-01-15')).toBe(expected);
});

it.each([
  ['2027-02-28', 0],
  ['2027-03-01', 1],
  ['2027-03-31', 1],
  ['2027-05-01', 3],
])('on %s, a monthly bill due February 28 has %d overdue occurrences', (today, expected) => {
  expect(countOverdueOccurrences(rent, today)).toBe(expected);
});

describe('getBillAnchorDay', () => {
  it('keeps the anchor of a clamped due date that was not edited', () => {
    expect(getBillAnchorDay(rent, rent)).toBe(31);
  });

  it('follows an edited due date', () => {
    expect(getBillAnchorDay({ ...rent, dueDate: '2027-03-05' }, rent)).toBe(5);
  });

  it('follows the due date when a weekly bill becomes monthly', () => {
    expect(getBillAnchorDay(rent, { ...rent, repeat: 'weekly' })).toBe(28);
  });
});
