import type { Cipher } from '../device/cipher';
import wordList from './word-list.json';

export const CODE_WORD_COUNT = 6;

/** The smallest number of bits that can index the word list. */
const INDEX_BITS = 13;

/** 7,776 lower-case ASCII words. The list is prefix-free. */
export const getWordList = (): string[] => wordList.words.split(' ');

/** Six uniformly random words: 77 bits of entropy. */
export function generatePairingCode(cipher: Pick<Cipher, 'randomBytes'>): string[] {
  const words = getWordList();
  const code: string[] = [];
  while (code.length < CODE_WORD_COUNT) {
    const [highByte = 0, lowByte = 0] = cipher.randomBytes(2);
    // Rejection sampling: an index past the end is discarded, which avoids modulo bias.
    const word = words[(highByte * 256 + lowByte) % 2 ** INDEX_BITS];
    if (word) code.push(word);
  }
  return code;
}
