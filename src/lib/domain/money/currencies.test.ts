import { searchCurrencies } from './currencies';

it.each([
  ['  EURO ', 'EUR'],
  ['cad', 'CAD'],
  ['pound british', 'GBP'],
  ['₹', 'INR'],
])('finds %j', (query, expectedCode) => {
  expect(searchCurrencies(query)).toMatchObject([{ code: expectedCode }]);
});

it('lists the matches by name', () => {
  const names = searchCurrencies('dollar').map(({ name }) => name);

  expect(names).toEqual([...names].sort((first, second) => first.localeCompare(second)));
});
