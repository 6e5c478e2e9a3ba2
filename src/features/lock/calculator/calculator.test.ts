import fc from 'fast-check';
import { expect, test } from 'vitest';
import { CLEARED, press, readDisplay, typedPin } from '..';

const after = (keys) => Array.from(keys).reduce(press, CLEARED);

test.each([
  ['2+2=', '4'],
  ['0.1+0.2=', '0.3'],
  ['1000000.1−1000000=', '0.1'],
  ['2−5=', '−3'],
  ['2÷3=', '0.666666666667'],
  ['1÷3×3−1=', '0'],
  ['2+3×4=', '14'],
  ['2+3×', '3'],
  ['2+3×4−', '14'],
  ['20−8÷2÷2−1=', '17'],
  ['2+3+×4=', '14'],
  ['2+3=×4=', '20'],
  ['2+3===', '11'],
  ['2+3=7=', '7'],
  ['5×=', '25'],
  ['50%', '0.5'],
  ['200+10%=', '220'],
  ['200×10%=', '20'],
  ['5±×±2=', '10'],
  ['2+3=±', '−5'],
  ['±=', '0'],
  ['007', '7'],
  ['.50.', '0.50'],
  ['5.+1=', '6'],
  ['123⌫⌫9', '19'],
  ['8×⌫+1=', '9'],
  ['8×2⌫3=', '24'],
  ['1234567890123', '123,456,789,012'],
  ['999999999999+1=', '1e12'],
  ['1÷30000000=', '3.3333333e−8'],
  ['1÷0=', 'Error'],
  ['0÷0+', 'Error'],
  ['1÷0=7+1=', '8'],
  ['999999999999×========', 'Error'],
])('%s shows %s', (keys, number) => {
  expect(readDisplay(after(keys), '.').number).toBe(number);
});

test('the display writes the sum and its answer as the phone’s locale does', () => {
  expect(readDisplay(after('1234.5×2='), ',')).toEqual({
    sum: '1\u00a0234,5 × 2',
    number: '2\u00a0469',
  });
});

test.each([
  ['4821', '4821'],
  ['004821', '004821'],
  ['000000000000', '000000000000'],
  ['009⌫4821', '004821'],
  ['2+2=4821', '4821'],
  ['1÷0=4821', '4821'],
  ['9+C4821', '4821'],
  ['482', null],
  ['1234567890123', null],
  ['1+4821', null],
  ['48.21', null],
  ['4821±', null],
  ['4821=', null],
  ['4820+1=', null],
])('after %s, "=" tries %s as a PIN', (keys, pin) => {
  expect(typedPin(after(keys))).toBe(pin);
});

test('any run of keys shows a number that fits, or an error', () => {
  const keys = fc.array(fc.constantFrom(...'0019.+−×÷=±%⌫'), { maxLength: 60, size: 'max' });
  fc.assert(
    fc.property(keys, (run) => {
      expect(readDisplay(after(run), '.').number).toMatch(/^(Error|−?[\d,.]{1,19}(e−?\d+)?)$/);
    }),
    { seed: 1, numRuns: 1000 },
  );
});
