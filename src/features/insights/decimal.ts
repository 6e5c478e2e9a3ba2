/** An exact number as text, such as `-1234.5`: ASCII digits, a point, and no needless zeros. */
export type Decimal = string;

export const MAX_FRACTION_DIGITS = 8;

export function decimalOf(negative: boolean, whole: string, fraction: string): Decimal {
  const rest = fraction.replace(/0+$/, '');
  const digits = (whole.replace(/^0+/, '') || '0') + (rest && `.${rest}`);
  return negative && digits !== '0' ? `-${digits}` : digits;
}

export const isNegative = (value: Decimal): boolean => value.startsWith('-');
export const magnitude = (value: Decimal): Decimal => value.replace('-', '');

export function digitsOf(value: Decimal): { whole: string; fraction: string } {
  const [whole = '0', fraction = ''] = magnitude(value).split('.');
  return { whole, fraction };
}

export function sum(values: Decimal[]): Decimal {
  let total = 0n;
  for (const value of values) {
    const { whole, fraction } = digitsOf(value);
    const units = BigInt(whole + fraction.padEnd(MAX_FRACTION_DIGITS, '0'));
    total += isNegative(value) ? -units : units;
  }
  const digits = magnitude(total.toString()).padStart(MAX_FRACTION_DIGITS, '0');
  const point = digits.length - MAX_FRACTION_DIGITS;
  return decimalOf(total < 0n, digits.slice(0, point), digits.slice(point));
}
