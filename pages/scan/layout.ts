/** Recognized text with its geometry, in page pixels. */
import { sumBy } from 'es-toolkit';
import { unwrapLines } from '../text/unwrap';

export interface Word {
  text: string;
  /** From 0 to 100. */
  confidence: number;
  left: number;
  right: number;
  height: number;
}

export interface Line {
  /** In reading order. */
  words: Word[];
  height: number;
  /** The baseline is `y = intercept + slope * x`. */
  intercept: number;
  slope: number;
}

export type Paragraph = Line[];

/** The minimum confidence of a word that is accepted without confirmation by another pass. */
export const RELIABLE_CONFIDENCE = 70;

export const RIGHT_TO_LEFT_SCRIPT = /(?=\p{L})\p{sc=Arabic}/u;
const UNSPACED_SCRIPT = /[\p{scx=Han}\p{scx=Hiragana}\p{scx=Katakana}\uff00-\uffef]/u;

/** In Arabic and CJK scripts, Tesseract's word boxes overlap and can be out of order. */
export const hasAccurateBoxes = (words: Word[]): boolean =>
  !words.some(({ text }) => RIGHT_TO_LEFT_SCRIPT.test(text) || UNSPACED_SCRIPT.test(text));

export const getBaselineY = ({ intercept, slope }: Line, x: number): number =>
  intercept + slope * x;

export const listWords = (paragraphs: Paragraph[]): Word[] =>
  paragraphs.flat().flatMap((line) => line.words);

/** Weighted by word length. Returns 0 if `words` is empty. */
export function getMeanConfidence(words: Word[]): number {
  const characterCount = sumBy(words, (word) => word.text.length);
  if (characterCount === 0) return 0;
  return sumBy(words, (word) => word.confidence * word.text.length) / characterCount;
}

/** Tesseract splits Chinese and Japanese into words, but those scripts have no word separator. */
function getSeparator(word: Word, nextWord: Word | undefined): string {
  if (!nextWord) return '';
  return UNSPACED_SCRIPT.test(word.text.slice(-1) + nextWord.text.slice(0, 1)) ? '' : ' ';
}

export const formatLine = ({ words }: Line): string =>
  words.map((word, index) => word.text + getSeparator(word, words[index + 1])).join('');

export const formatText = (paragraphs: Paragraph[]): string =>
  paragraphs.map((lines) => unwrapLines(lines.map(formatLine)).join('\n')).join('\n\n');
