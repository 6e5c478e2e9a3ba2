import { uniq } from 'es-toolkit';
import { fold } from '../../../storage/search';

const LIST_MARKER = /^\d+[.)] /gm;

const extractNumbers = (text: string): string[] => fold(text).match(/\d+(?:[.,]\d+)*/g) ?? [];

/** Ignores leading zeros, thousands separators and the choice of decimal mark. */
const normalizeNumber = (number: string) =>
  number
    .replace(/^0+(?=\d)/, '')
    .replace(/[.,](?=\d{3}(?!\d))/g, '')
    .replaceAll(',', '.');

/** Returns the numbers in `reply` that `source` lacks, which the model computed or invented. */
export function findUnsourcedNumbers(reply: string, source: string): string[] {
  const sourceNumbers = new Set(extractNumbers(source).map(normalizeNumber));
  return uniq(extractNumbers(reply.replace(LIST_MARKER, ''))).filter(
    (number) => !sourceNumbers.has(normalizeNumber(number)),
  );
}
