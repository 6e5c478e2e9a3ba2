import { countBy } from 'es-toolkit';
import { expect, test } from 'vitest';
import { CODE_WORD_COUNT, generatePairingCode, getWordList } from './pairing-code';

test('the word list has 7,776 distinct lower-case words', () => {
  expect(new Set(getWordList().filter((word) => /^[a-z]+$/.test(word))).size).toBe(7776);
  expect(getWordList()).toHaveLength(7776);
});

test('the word list is prefix-free', () => {
  const words = getWordList().sort();
  expect(words.filter((word, index) => words[index + 1]?.startsWith(word))).toEqual([]);
});

test('generatePairingCode has no modulo bias', () => {
  let nextValue = 0;
  const countingCipher = {
    randomBytes() {
      const value = nextValue++;
      return Uint8Array.of(value >> 8, value & 0xff);
    },
  };
  // The 65,536 two-byte values yield each word 8 times.
  const codeCount = (8 * 7776) / CODE_WORD_COUNT;
  const words = Array.from({ length: codeCount }, () => generatePairingCode(countingCipher)).flat();

  expect(new Set(Object.values(countBy(words, (word) => `word ${word}`)))).toEqual(new Set([8]));
});
