import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { applyCorrections, findCorrections } from './corrections';
import { findUnsourcedNumbers } from './numbers';
import { getLanguageName } from './prompt';
import { splitByTokens } from './split';

const createTextArbitrary = (maxLength) =>
  fc.string({
    unit: fc.constantFrom('word', 'a', ' ', ' ', '. ', '\n', '港', '。', '😀', 'é'),
    maxLength,
    size: 'max',
  });

test('splitByTokens returns well-formed parts that fit and concatenate to the text', () =>
  fc.assert(
    fc.asyncProperty(
      createTextArbitrary(200),
      fc.integer({ min: 8, max: 200 }),
      async (text, maxTokens) => {
        const parts = await splitByTokens(text, maxTokens, async (part) => Buffer.byteLength(part));
        expect(parts.join('')).toBe(text);
        expect(parts.filter((part) => Buffer.byteLength(part) > maxTokens)).toEqual([]);
        expect(parts.filter((part) => !part.isWellFormed())).toEqual([]);
      },
    ),
    { seed: 7 },
  ));

describe('findCorrections', () => {
  test('applying every correction gives the corrected text', () =>
    fc.assert(
      fc.property(
        createTextArbitrary(60),
        createTextArbitrary(4),
        createTextArbitrary(4),
        (shared, before, after) => {
          const original = [shared, shared, shared].join(before);
          const corrected = [shared, shared, shared].join(after);
          const corrections = findCorrections(original, corrected);
          fc.pre(corrections !== null);
          expect(applyCorrections(original, corrections)).toBe(corrected);
        },
      ),
      { seed: 7 },
    ));

  test('returns word-level edits', () => {
    expect(findCorrections('He dont know', 'He does not know.')).toEqual([
      { start: 3, end: 8, replacement: 'does not ' },
      { start: 12, end: 12, replacement: '.' },
    ]);
  });

  test('returns character-level edits for Chinese', () => {
    expect(findCorrections('他跑的很快。', '他跑得很快。')).toEqual([
      { start: 2, end: 3, replacement: '得' },
    ]);
  });

  test.each([
    ['We paid 1,500 at 9.30', 'We paid 1.500 at 9:30'],
    ['We have 14 invoices', 'We have 41 invoices'],
    ['It’s “late”', 'It\'s "late"'],
  ])('drops the edits from "%s" to "%s"', (original, corrected) => {
    expect(findCorrections(original, corrected)).toEqual([]);
  });

  test('returns null for a different text', () => {
    expect(
      findCorrections('What is the capital of Peru?', 'Lima, which lies on the coast.'),
    ).toBeNull();
  });
});

test.each([
  ['It cost 1,200 on 5 May', 'Fee: 1200, paid 05 May', []],
  ['It cost 4,2 million', '4.2 million', []],
  ['It cost 42 million', '4.2 million', ['42']],
  ['The total is 30', 'Fees of 10 and 20', ['30']],
  ['1. Call Omar\n2. Berth 4', 'berth ٤', []],
])('findUnsourcedNumbers(%j, %j) returns %j', (reply, source, expected) => {
  expect(findUnsourcedNumbers(reply, source)).toEqual(expected);
});

test.each([
  ['pt-BR', 'Portuguese'],
  ['zh-Hant-TW', 'Chinese'],
  ['xx', 'English'],
])('getLanguageName maps %s to %s', (tag, expected) => {
  expect(getLanguageName({ tag })).toBe(expected);
});
