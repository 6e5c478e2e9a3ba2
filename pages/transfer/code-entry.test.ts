import { expect, test } from 'vitest';
import { parseCode, validateCode } from './code-entry';

const CODE = ['plywood', 'cactus', 'unsaid', 'gondola', 'oxidize', 'zoom'];

test.each([
  '  Plywood CACTUS  unsaid\tgondola oxidize zoom. ',
  'plywood-cactus-unsaid-gondola-oxidize-zoom',
  '1. plywood, 2. cactus, 3. unsaid, 4. gondola, 5. oxidize, 6. zoom',
  'plywoodcactusunsaidgondolaoxidizezoom',
  'ｐｌｙｗｏｏｄ\u3000cactus\u00a0unsaid góndola oxidize zoom',
])('parseCode normalizes %j', (input) => {
  expect(parseCode(input)).toEqual(CODE);
});

test('validateCode accepts six words from the list', () => {
  expect(validateCode(CODE)).toBeNull();
});

test('validateCode suggests the closest word for a typo', () => {
  expect(validateCode(['plywood', 'cactsus'])).toBe(
    '“cactsus” is not a code word. Did you mean “cactus”?',
  );
});

test('validateCode reports a wrong word count', () => {
  expect(validateCode(CODE.slice(1))).toBe('The code has 6 words, and this has 5.');
});
