import { closest } from 'fastest-levenshtein';
import { CODE_WORD_COUNT, getWordList } from '../../src/crypto/pairing-code';

const WORD_LIST = getWordList();
const WORD_SET = new Set(WORD_LIST);

export const isCodeWord = (word: string): boolean => WORD_SET.has(word);

/** Splits concatenated code words, which is unambiguous. Returns `[letters]` if they do not split. */
function splitConcatenatedWords(letters: string): string[] {
  const words: string[] = [];
  let prefix = '';
  for (const letter of letters) {
    prefix += letter;
    if (!isCodeWord(prefix)) continue;
    words.push(prefix);
    prefix = '';
  }
  return prefix === '' ? words : [letters];
}

/** Extracts the words of `input`, ignoring case, accents, numbering and separators. */
export function parseCode(input: string): string[] {
  const normalized = input.normalize('NFKD').replace(/\p{M}/gu, '').toLowerCase();
  return (normalized.match(/\p{L}+/gu) ?? []).flatMap(splitConcatenatedWords);
}

/** Returns an error message if `words` cannot be a code, so that a typo uses no pairing attempt. */
export function validateCode(words: string[]): string | null {
  const unknownWord = words.find((word) => !isCodeWord(word));
  if (unknownWord)
    return `“${unknownWord}” is not a code word. Did you mean “${closest(unknownWord, WORD_LIST)}”?`;
  if (words.length !== CODE_WORD_COUNT)
    return `The code has ${CODE_WORD_COUNT} words, and this has ${words.length}.`;
  return null;
}
