import type { Measure } from '../../storage/schema/insights';
import type { Decimal } from './decimal';
import type { Adherence } from './doses';
import type { ReadingType } from './measures';
import { writeNumber, type NumberLocale } from './numbers';

export const READING_NAMES: Record<ReadingType, string> = {
  bp: 'Blood pressure',
  weight: 'Weight',
  sleep: 'Sleep',
  mood: 'Mood',
};

/** ISO 4217 gives every other currency two. */
const NO_MINOR_DIGITS = 'BIF CLP DJF GNF ISK JPY KMF KRW PYG RWF UGX VND VUV XAF XOF XPF'.split(
  ' ',
);
const THREE_MINOR_DIGITS = 'BHD IQD JOD KWD LYD OMR TND'.split(' ');

export function writeMoney(amount: Decimal, currency: string, locale: NumberLocale): string {
  const digits = NO_MINOR_DIGITS.includes(currency)
    ? 0
    : THREE_MINOR_DIGITS.includes(currency)
      ? 3
      : 2;
  return `${writeNumber(amount, locale, digits)} ${currency}`;
}

/** "120/80 mmHg", "72.5 kg", "4 of 5". */
export const writeMeasure = ({ values, unit }: Measure, locale: NumberLocale): string =>
  `${values.map((value) => writeNumber(value, locale)).join('/')} ${unit}`;

/** Rounded down, so that 100% means that none was left out. */
export const percentTaken = ({ taken, total }: Adherence): string =>
  `${Math.floor((100 * taken) / total)}%`;
