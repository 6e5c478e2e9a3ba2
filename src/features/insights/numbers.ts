import type { Locale } from '../../device/system';
import { decimalOf, digitsOf, isNegative, MAX_FRACTION_DIGITS, type Decimal } from './decimal';

export type NumberLocale = Pick<Locale, 'decimalSeparator'>;

export interface TypedNumber {
  value: Decimal;
  /** What the mark was taken for, where only the locale could tell, as in "1,234". */
  assumed?: 'decimal' | 'thousands';
}

const MAX_LENGTH = 64;
const MAX_WHOLE_DIGITS = 15;

/** The zeros of Arabic, Persian, Devanagari, Bengali and Thai. */
const ZEROS = [0x660, 0x6f0, 0x966, 0x9e6, 0xe50];
const ARABIC_POINT = '\u066b';
/** Threes, or twos and then a three as in India, with one kind of mark between them. */
const GROUPED = /^[1-9]\d{0,2}([., ])(?:(?:\d{3}\1)*|(?:\d{2}\1)+)\d{3}$/;

const pointOf = (locale: NumberLocale) => (locale.decimalSeparator === ',' ? ',' : '.');

function latinDigit(digit: string): string {
  const code = digit.charCodeAt(0);
  const zero = ZEROS.find((start) => code >= start && code < start + 10);
  return zero === undefined ? digit : String(code - zero);
}

const plain = (text: string) =>
  text
    .replace(/\p{Cf}/gu, '')
    .replace(/^(\D*)\p{Sc}|\p{Sc}\s*$/u, '$1')
    .replace(/[\uff0b-\uff19]/g, (wide) => wide.normalize('NFKC'))
    .replace(/\p{Nd}/gu, latinDigit)
    .replace(/[\u2212\u2013]/g, '-')
    .replace(/\u060c/g, ',')
    .replace(/[\s'\u2019\u066c]/g, ' ')
    .trim();

/** Where the fraction's mark is, or the end of the text if there is none. */
function findPoint(digits: string, locale: NumberLocale) {
  const at = Math.max(...['.', ',', ARABIC_POINT].map((mark) => digits.lastIndexOf(mark)));
  const mark = digits.charAt(at);
  if (at < 0 || digits.indexOf(mark) < at) return { at: digits.length };
  if (!GROUPED.test(digits)) return { at };
  return mark === pointOf(locale)
    ? { at, assumed: 'decimal' as const }
    : { at: digits.length, assumed: 'thousands' as const };
}

/** Reads a number as people type it, with either mark and in several scripts. Null if it is none. */
export function readNumber(text: string, locale: NumberLocale): TypedNumber | null {
  if (text.length > MAX_LENGTH) return null;
  const signed = plain(text);
  const digits = signed.replace(/^[+-] */, '');
  const { at, ...doubt } = findPoint(digits, locale);
  const grouped = digits.slice(0, at);
  const whole = GROUPED.test(grouped) ? grouped.replace(/\D/g, '') : grouped;
  const fraction = digits.slice(at + 1);
  if (!/^\d+$/.test(whole + fraction)) return null;
  if (whole.length > MAX_WHOLE_DIGITS || fraction.length > MAX_FRACTION_DIGITS) return null;
  return { value: decimalOf(signed.startsWith('-'), whole, fraction), ...doubt };
}

/** A number for reading. No digit is ever rounded away. */
export function writeNumber(value: Decimal, locale: NumberLocale, fractionDigits = 0): string {
  const { whole, fraction } = digitsOf(value);
  const point = pointOf(locale);
  const grouped = whole.replace(/\B(?=(?:\d{3})+$)/g, point === '.' ? ',' : '\u202f');
  const rest = fraction.padEnd(fractionDigits, '0');
  return `${isNegative(value) ? '\u2212' : ''}${grouped}${rest && point + rest}`;
}

/** A number for a field, which `readNumber` reads back unchanged. */
export const editableNumber = (value: Decimal, locale: NumberLocale): string =>
  value.replace('.', pointOf(locale));

/** Rounds a non-negative `value` half up, to `fractionDigits` digits. */
export function roundToDecimal(value: number, fractionDigits: number): Decimal {
  const scale = 10 ** fractionDigits;
  // `toPrecision` removes the floating-point error that would round 7.05 down.
  return String(Math.round(Number((value * scale).toPrecision(12))) / scale);
}
