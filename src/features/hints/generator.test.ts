import { createCipheriv } from 'node:crypto';
import { countBy, range, sumBy } from 'es-toolkit';
import { expect, test } from 'vitest';
import { calculateEntropyBits, CHARACTER_SETS, generatePassword } from '.';

const ALL_SETS = Object.keys(CHARACTER_SETS);
/** The 15 non-empty subsets of `ALL_SETS`. */
const SET_COMBINATIONS = range(1, 16).map((mask) =>
  ALL_SETS.filter((_set, bit) => mask & (1 << bit)),
);

/** Uses an AES-CTR keystream with a fixed key as the random source, so that results are reproducible. */
function generatePasswords(count, recipe) {
  const keystream = createCipheriv('aes-128-ctr', Buffer.alloc(16), Buffer.alloc(16));
  const cipher = { randomBytes: (length) => keystream.update(Buffer.alloc(length)) };
  return range(count).map(() => generatePassword(cipher, recipe));
}

const findUsedSets = (password) =>
  ALL_SETS.filter((set) =>
    [...password].some((character) => CHARACTER_SETS[set].includes(character)),
  );

/** Pearson's statistic for `samples` against a uniform distribution over `categories`. */
function calculateChiSquared(samples, categories) {
  const counts = countBy(samples, (sample) => sample);
  const expected = samples.length / categories.length;
  return sumBy(categories, (category) => ((counts[category] ?? 0) - expected) ** 2 / expected);
}

test('generates every length from 8 to 64', () => {
  const lengths = range(8, 65);
  const passwords = lengths.flatMap((length) => generatePasswords(1, { length, sets: ALL_SETS }));
  expect(passwords.map((password) => password.length)).toEqual(lengths);
});

test.each([7, 65, 20.5, NaN])('rejects the length %d', (length) => {
  expect(() => generatePasswords(1, { length, sets: ALL_SETS })).toThrow('from 8 to 64');
});

test('rejects an empty list of sets', () => {
  expect(() => generatePasswords(1, { length: 20, sets: [] })).toThrow('at least one');
});

test('every password contains each selected set and no other', () => {
  for (const sets of SET_COMBINATIONS) {
    for (const password of generatePasswords(100, { length: 8, sets }))
      expect(findUsedSets(password), password).toEqual(sets);
  }
});

test('characters have no modulo bias', () => {
  const characters = [...generatePasswords(2000, { length: 64, sets: ['lower'] }).join('')];
  // The critical value for 25 degrees of freedom at p = 0.001.
  expect(calculateChiSquared(characters, [...CHARACTER_SETS.lower])).toBeLessThan(52.6);
});

test('a required set is equally likely at every index', () => {
  const digitIndexes = generatePasswords(5000, { length: 8, sets: ALL_SETS }).flatMap((password) =>
    Array.from(password.matchAll(/\d/g), (match) => match.index),
  );
  // The critical value for 7 degrees of freedom at p = 0.001.
  expect(calculateChiSquared(digitIndexes, range(8))).toBeLessThan(24.3);
});

test('the entropy excludes passwords that lack a set', () => {
  const entropyBits = calculateEntropyBits({ length: 8, sets: ['lower', 'digits'] });
  expect(entropyBits).toBeCloseTo(Math.log2(36 ** 8 - 26 ** 8 - 10 ** 8), 10);
});
