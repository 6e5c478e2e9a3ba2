/** Turns a question into retrieval terms. Prefixes and character n-grams replace a per-language stemmer. */
import { clamp, uniq, uniqBy, windowed } from 'es-toolkit';
import { fold } from './fold';
import { createStopWordPredicate, removeUnspacedStopWords } from './stop-words';
import {
  bareForms,
  getJoinedForms,
  padUnspacedRuns,
  PHONE_DIGITS,
  runsIn,
  takesParticles,
  WORD_JOINT,
  wordsIn,
} from './words';

export interface RetrievalTerm {
  /** Consecutive index tokens. */
  phrase: string[];
  /** Whether the last token of `phrase` matches as a prefix. */
  isPrefix: boolean;
  /** The substring that a match produces in the output of `normalizePassage`. */
  substring: string;
}

interface ParsedQuestion {
  /** Used both to select candidates from the index and to rank them. */
  terms: RetrievalTerm[];
  /** Word and character n-grams, used only to rank candidates. */
  ngrams: string[];
  /** The substrings of the content words. A passage that contains none of them is off topic. */
  keywords: string[];
}

const MAX_QUESTION_LENGTH = 1000;
const MAX_TERM_COUNT = 120;
const STEM_LENGTH_RATIO = 0.75;
const MIN_PREFIX_LENGTH = 3;
const MAX_STEM_LENGTH = 16;
/** Short enough that "expiration" is on topic for a passage that says "expires". */
const MAX_KEYWORD_LENGTH = 5;
/** Fixed-length prefixes match inflected forms whose suffix is most of the word. */
const ROOT_LENGTHS = [3, 4];
const CHARACTER_NGRAM_LENGTHS = [3, 4];

/** Folds `text`, appends its joined forms, and surrounds each word with single spaces. */
export function normalizePassage(text: string): string {
  const folded = fold(text);
  const words = [padUnspacedRuns(folded), ...getJoinedForms(folded)].join(' ');
  return ` ${words} `.replace(/[^\p{L}\p{M}\p{N}]+/gu, ' ');
}

/** A phone number matches inside a longer number. A shorter number must match exactly. */
function createNumberTerm(number: string): RetrievalTerm {
  const digits = number.replace(/^0+(?=\d{6})/, '').slice(0, MAX_STEM_LENGTH);
  const isPrefix = digits.length >= PHONE_DIGITS;
  return { phrase: [digits], isPrefix, substring: isPrefix ? digits : ` ${digits} ` };
}

function createWordTerm(word: string, prefixLength: number): RetrievalTerm {
  if (/^\d+$/.test(word)) return createNumberTerm(word);
  const token = Array.from(word).slice(0, prefixLength).join('');
  const isPrefix = token.length >= MIN_PREFIX_LENGTH;
  const startBoundary = takesParticles(word) ? '' : ' ';
  const endBoundary = isPrefix ? '' : ' ';
  return { phrase: [token], isPrefix, substring: startBoundary + token + endBoundary };
}

function createStemTerm(word: string, maxLength: number): RetrievalTerm {
  const stemLength = Math.round(word.length * STEM_LENGTH_RATIO);
  return createWordTerm(word, clamp(stemLength, MIN_PREFIX_LENGTH, maxLength));
}

/** Sliding windows over `characters`. An input shorter than `length` is a single window. */
const getWindows = (characters: string[], length: number) =>
  windowed(characters, Math.min(length, characters.length));

const getNgrams = (characters: string[], length: number) =>
  getWindows(characters, length).map((window) => window.join(''));

/** Thai, Lao, Burmese or Khmer. Their characters carry less information than Han, so n-grams are longer. */
const isAbugida = ([first = '']: string[]) =>
  first < '\u1100' || (first >= '\u1780' && first < '\u1800');

const getTermLength = (run: string[]) => (isAbugida(run) ? 3 : 2);

/** The terms of a run of unspaced characters, which the index stores as bigrams. */
const createRunTerms = (run: string[], length = getTermLength(run)): RetrievalTerm[] =>
  getWindows(run, length).map((window) => ({
    phrase: getNgrams(window, 2),
    isPrefix: true,
    substring: window.join(''),
  }));

const splitWords = (text: string) => wordsIn(text).flatMap((word) => word.split(WORD_JOINT));

/** The folded words of `text` that are not stop words, followed by its joined forms. */
function extractContentWords(text: string): string[] {
  const words = splitWords(text);
  const isStopWord = createStopWordPredicate(words);
  // A capitalized word inside a sentence is a name, as in "Who is Will?".
  const names: string[] = text.match(/(?<=\p{L} )\p{Lu}\p{Ll}+/gu) ?? [];
  const contentWords = words.filter((word) => names.includes(word) || !isStopWord(word));
  const textWithoutClitics = fold(text).replace(/'\p{L}{1,2}(?!\p{L})/gu, '');
  return [...splitWords(fold(contentWords.join(' '))), ...getJoinedForms(textWithoutClitics)];
}

export function parseQuestion(question: string): ParsedQuestion {
  const text = question.slice(0, MAX_QUESTION_LENGTH);
  const folded = fold(text);
  const allWords = splitWords(folded);
  const contentWords = extractContentWords(text);
  const baseWords = contentWords.map((word) => bareForms(word).at(-1) ?? word);
  const runs = runsIn(folded);

  // The most specific terms come first, so that MAX_TERM_COUNT drops the least specific.
  const terms = [
    ...[...contentWords, ...baseWords].map((word) => createStemTerm(word, MAX_STEM_LENGTH)),
    ...runs.flatMap((run) => createRunTerms(run)),
    ...baseWords.flatMap((word) => ROOT_LENGTHS.map((length) => createWordTerm(word, length))),
    ...runs.flatMap((run) => (isAbugida(run) ? [] : createRunTerms(run, 1))),
  ];
  const ngrams = [
    ...allWords.map((word) => ` ${word} `),
    ...windowed(allWords, 2).map((pair) => pair.join(' ')),
    ...baseWords.flatMap((word) =>
      CHARACTER_NGRAM_LENGTHS.flatMap((length) => getNgrams(Array.from(` ${word} `), length)),
    ),
    ...runs.flatMap((run) => getNgrams(run, getTermLength(run) + 1)),
  ];
  const keywordTerms = [
    ...baseWords.map((word) => createStemTerm(word, MAX_KEYWORD_LENGTH)),
    ...runsIn(fold(removeUnspacedStopWords(text))).flatMap((run) => createRunTerms(run)),
  ];
  return {
    terms: uniqBy(terms, (term) => term.substring).slice(0, MAX_TERM_COUNT),
    ngrams: uniq(ngrams),
    keywords: uniq(keywordTerms.map((term) => term.substring)),
  };
}
