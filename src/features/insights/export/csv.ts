import type { Decimal } from '../decimal';

/** Text, or a number that a spreadsheet should add up. */
export type Cell = string | { number: Decimal };

/**
 * Where a spreadsheet would start a formula: at the start of a cell, and after any mark that it may
 * split cells at, such as the semicolon where the decimal mark is a comma.
 */
const FORMULA = /(^|[;\t\r\n])(?=[\p{Zs}\p{Cf}"]*[=+\-@\uff1d\uff0b\uff0d\uff20])/gu;

function write(cell: Cell): string {
  if (typeof cell !== 'string') return cell.number;
  const text = cell.replace(FORMULA, "$1'");
  return /[",;\t\r\n]/.test(text) ? `"${text.replace(/"/g, '""')}"` : text;
}

/** RFC 4180 lines. */
export const csvLines = (rows: Cell[][]): string =>
  rows.map((row) => `${row.map(write).join(',')}\r\n`).join('');
