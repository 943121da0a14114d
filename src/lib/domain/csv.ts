import { unparse } from 'papaparse';

// Without it, Excel reads UTF-8 in the system's legacy code page.
const BYTE_ORDER_MARK = '\ufeff';
const FORMULA_PATTERN = /^\s*[=+\-@＝＋－＠]|^[\t\r]/;

/** Marks a number, which may start with a minus sign and must not be escaped as text. */
interface CsvNumber {
  digits: string;
}

type CsvCell = string | CsvNumber;

/** Formats minor units with a decimal point and no grouping, whatever the locale. */
export function formatCsvAmount(amount: number, fractionDigits: number): CsvNumber {
  return { digits: (amount / 10 ** fractionDigits).toFixed(fractionDigits) };
}

function formatCell(cell: CsvCell): string {
  if (typeof cell !== 'string') return cell.digits;
  // A leading apostrophe stops a spreadsheet from evaluating the text as a formula.
  return FORMULA_PATTERN.test(cell) ? `'${cell}` : cell;
}

export function formatCsv(rows: readonly (readonly CsvCell[])[]): string {
  return `${BYTE_ORDER_MARK}${unparse(rows.map((row) => row.map(formatCell)))}\r\n`;
}
