import fc from 'fast-check';
import { parse } from 'papaparse';

import { formatCsv, formatCsvAmount } from './csv';

const parseRows = (csv) => parse(csv, { delimiter: ',', newline: '\r\n' }).data.slice(0, -1);

it('starts with a byte order mark', () => {
  expect(formatCsv([['Date']])).toBe('\ufeffDate\r\n');
});

it('keeps commas, quotes, line breaks and accents in one field', () => {
  const note = 'Café, "crème"\nbrûlée';

  expect(parseRows(formatCsv([['a', note, 'b']]))).toEqual([['a', note, 'b']]);
});

it.each(['=1+1', '+1', '-5', '@SUM(A1)', ' =1', '=1\n+2'])('escapes the formula %j', (note) => {
  expect(parseRows(formatCsv([['a', note]]))).toEqual([['a', `'${note}`]]);
});

it.each([
  [123456, 2, '1234.56'],
  [-5, 2, '-0.05'],
  [3200, 0, '3200'],
  [999_999_998_999, 3, '999999998.999'],
])('writes %d with %d fraction digits as %s', (amount, fractionDigits, expectedText) => {
  const csv = formatCsv([['a', formatCsvAmount(amount, fractionDigits)]]);

  expect(parseRows(csv)).toEqual([['a', expectedText]]);
});

it('reads back any text that starts with a letter', () => {
  fc.assert(
    fc.property(fc.fullUnicodeString(), fc.constantFrom('\r\n', '"', ',', '\n'), (text, mark) => {
      const note = `x${mark}${text}`;
      expect(parseRows(formatCsv([['a', note]]))).toEqual([['a', note]]);
    }),
    { seed: 1 },
  );
});
