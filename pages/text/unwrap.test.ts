import { expect, test } from 'vitest';
import { unwrapLines } from './unwrap';

const LONG_LINE = 'The minister denied that any of the money had';

test('a hard-wrapped sentence becomes one line', () => {
  expect(unwrapLines([`${LONG_LINE} `, 'ever left.'])).toEqual([`${LONG_LINE} ever left.`]);
});

test.each([
  ['after a short line', ['milk', 'eggs']],
  ['after a period', [`${LONG_LINE}.`, 'then this']],
  ['before a blank line', [LONG_LINE, '', 'next paragraph']],
  ['before a capital letter', [LONG_LINE, 'Next item']],
  ['before a list marker', [LONG_LINE, 'b) next item']],
  ['before a URL', [LONG_LINE, 'https://example.org']],
])('a line break %s is kept', (_, lines) => {
  expect(unwrapLines(lines)).toEqual(lines);
});
