import { maxBy, once } from 'es-toolkit';
import * as stopword from 'stopword';
import { fold } from './fold';

/** Common in requests to an assistant, and missing from the library's English list. */
const EXTRA_ENGLISH_WORDS =
  'when why whose does will not s t tell show find please know anything something'.split(' ');

/** One match does not identify a language: many names are a stop word in some language. */
const MIN_MATCHES_FOR_DETECTION = 2;

/** Latin-script words keep their accents: Vietnamese "so" is a stop word, and "số" is not. */
function normalizeWord(word: string): string {
  const folded = fold(word);
  return /[a-z]/.test(folded) ? word.normalize().toLowerCase() : folded;
}

const createWordSet = (words: string[]) =>
  new Set(words.map(normalizeWord).filter((word) => !/\d/.test(word)));

const getEnglishSet = once(() => createWordSet([...stopword.eng, ...EXTRA_ENGLISH_WORDS]));

const getLanguageSets = once(() =>
  Object.values(stopword)
    .filter((value): value is string[] => Array.isArray(value))
    .map(createWordSet),
);

/** Detects the language of `words`, defaulting to English, and returns its stop word predicate. */
export function createStopWordPredicate(words: string[]): (word: string) => boolean {
  const normalizedWords = words.map(normalizeWord);
  const countMatches = (set: Set<string>) => normalizedWords.filter((word) => set.has(word)).length;
  const detectedSets = getLanguageSets().filter(
    (set) => countMatches(set) >= MIN_MATCHES_FOR_DETECTION,
  );
  const stopWords = maxBy([getEnglishSet(), ...detectedSets], countMatches);
  return (word) => stopWords.has(normalizeWord(word));
}

/** Matches those of `words` that are in an unspaced script, longest first. */
function buildUnspacedPattern(words: string[]): RegExp {
  const unspacedWords = words.filter((word) => /^[\u0e00-\ud7a3]+$/.test(word));
  return new RegExp(unspacedWords.sort((a, b) => b.length - a.length).join('|'), 'g');
}

const getJapanesePattern = once(() => buildUnspacedPattern(stopword.jpn));

const getDefaultUnspacedPattern = once(() =>
  buildUnspacedPattern([
    ...stopword.zho,
    // The shortest stop words of these languages are also syllables of many content words.
    ...[...stopword.tha, ...stopword.mya].filter((word) => word.length > 2),
    ...stopword.kor.filter((word) => word.length > 1),
  ]),
);

/** Replaces each Chinese, Japanese, Korean, Thai or Burmese stop word in `text` with a space. */
export function removeUnspacedStopWords(text: string): string {
  const hasHiragana = /[\u3041-\u3096]/.test(text);
  return text.replace(hasHiragana ? getJapanesePattern() : getDefaultUnspacedPattern(), ' ');
}
