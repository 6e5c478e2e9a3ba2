import fc from 'fast-check';
import { expect, test } from 'vitest';
import { localeFor } from '../../../dev/stand-ins/simulation/locale';
import { sum } from './decimal';
import { editableNumber, readNumber, roundToDecimal } from './numbers';
import { writeMoney } from './wording';

const [english, german, arabic] = ['en-GB', 'de-DE', 'ar-EG'].map(localeFor);

test.each([
  ['1,5', '1.5'],
  ['1.5', '1.5'],
  ['.5', '0.5'],
  [',5', '0.5'],
  ['5.', '5'],
  ['0,125', '0.125'],
  ['1234,567', '1234.567'],
  ['1.234,56', '1234.56'],
  ['1,234.56', '1234.56'],
  ['1,234.567', '1234.567'],
  ['1.234.567', '1234567'],
  ['1\u202f234,5', '1234.5'],
  ["1'234.50", '1234.5'],
  ['12,34,567.8', '1234567.8'],
  ['١٢٣٫٤٥', '123.45'],
  ['١٫٢٣٤', '1.234'],
  ['١٬٢٣٤', '1234'],
  ['\u200f۱۲،۵', '12.5'],
  ['１２．５', '12.5'],
  [' −007.10 ', '-7.1'],
  ['-€ 3', '-3'],
  ['-0', '0'],
  ['100', '100'],
])('%j is %s in any locale', (text, value) => {
  for (const locale of [english, german, arabic])
    expect(readNumber(text, locale)).toEqual({ value });
});

test('only the locale can tell what "1,234" is, and the reading says that it had to', () => {
  expect(readNumber('1,234', english)).toEqual({ value: '1234', assumed: 'thousands' });
  expect(readNumber('1,234', german)).toEqual({ value: '1.234', assumed: 'decimal' });
  expect(readNumber('1.234', german)).toEqual({ value: '1234', assumed: 'thousands' });
  expect(readNumber('1.234', arabic)).toEqual({ value: '1.234', assumed: 'decimal' });
});

test.each([
  '',
  '.',
  '-',
  'abc',
  '1e3',
  '0x10',
  '1..5',
  '1.2.3',
  '1,23.4',
  '12 5',
  '1,234.567,8',
  '1½',
  '2²',
  '3€50',
  '5-',
  '0.123456789',
  '1'.repeat(16),
])('%j is no number', (text) => expect(readNumber(text, english)).toBe(null));

test('what a locale writes is read back in that locale', () => {
  const formats = [
    'en-US',
    'de-DE',
    'fr-FR',
    'de-CH',
    'en-IN',
    'ar-EG',
    'fa-IR',
    'bn-BD',
    'sv-SE',
  ].map((tag) => [new Intl.NumberFormat(tag), localeFor(tag)]);
  fc.assert(
    fc.property(fc.integer(), fc.constantFrom(1, 100, 1000), (units, scale) => {
      for (const [format, locale] of formats)
        expect(readNumber(format.format(units / scale), locale).value).toBe(String(units / scale));
    }),
    { seed: 5, numRuns: 300 },
  );
});

test('any text is refused, or gives a number that survives an edit', () => {
  const text = fc.string({ unit: fc.constantFrom(...'0012345.,- ٣٫٬e€'), maxLength: 12 });
  fc.assert(
    fc.property(text, fc.constantFrom(english, german), (typed, locale) => {
      const value = readNumber(typed, locale)?.value ?? '0';
      expect(value).toMatch(/^-?(0|[1-9]\d*)(\.\d*[1-9])?$/);
      expect(readNumber(editableNumber(value, locale), locale).value).toBe(value);
    }),
    { seed: 5, numRuns: 3000 },
  );
});

test('sums are exact', () => {
  expect(sum(['0.1', '0.2'])).toBe('0.3');
  expect(sum(['999999999999999.99', '0.02'])).toBe('1000000000000000.01');
  expect(sum(['10', '-10.00000001'])).toBe('-0.00000001');
  expect(sum(['2.5', '-2.5'])).toBe('0');
});

test('money has the digits of its currency, and loses none', () => {
  expect(writeMoney('-1234.5', 'GBP', english)).toBe('−1,234.50 GBP');
  expect(writeMoney('1234', 'JPY', english)).toBe('1,234 JPY');
  expect(writeMoney('1.5', 'KWD', english)).toBe('1.500 KWD');
  expect(writeMoney('1234.567', 'EUR', german)).toBe('1\u202f234,567 EUR');
});

test.each([
  [(6 + 7 + 8 + 7.2) / 4, '7.1'],
  [7.04, '7'],
  [8.25, '8.3'],
])('the average %d rounds half up to %s', (value, expected) => {
  expect(roundToDecimal(value, 1)).toBe(expected);
});
