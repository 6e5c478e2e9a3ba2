import { expect, test } from 'vitest';
import { parseLinkInput } from './links';

test.each([
  [' example.org/a?b ', 'https://example.org/a?b'],
  ['Https://example.org', 'https://example.org'],
  ['ana@example.org', 'mailto:ana@example.org'],
  ['+44 (20) 7946-0000', 'tel:+442079460000'],
])('parseLinkInput converts "%s"', (input, expectedHref) => {
  expect(parseLinkInput(input)).toBe(expectedHref);
});

test.each(['', 'two words', 'javascript:alert(1.0)', 'file:///a.txt'])(
  'parseLinkInput rejects "%s"',
  (input) => {
    expect(() => parseLinkInput(input)).toThrow('Enter a web address');
  },
);
