import { maxBy, uniq, uniqBy } from 'es-toolkit';
import * as lists from 'stopword';
import { fold } from './fold';
import { bareForms, pairsOf, runsIn, WORD_JOINT, wordsIn } from './words';

/** A piece of a question to look up in the index. */
export interface Clue {
  word: string;
  /** Whether longer words that begin with it count too. */
  prefix: boolean;
}

const STEM = 4;

function tellingWords(words: string[]): string[] {
  const languages = Object.values(lists)
    .filter((list) => Array.isArray(list))
    .map((list) => new Set(fold(list.join(' ')).split(' ')));
  const common = maxBy(languages, (list) => words.filter((word) => list.has(word)).length);
  return words.filter((word) => !common?.has(word));
}

export function cluesOf(question: string): Clue[] {
  const folded = fold(question.slice(0, 500));
  const words = tellingWords(wordsIn(folded).flatMap((word) => word.split(WORD_JOINT)));
  const stems = words
    .flatMap((word) => uniq([word, ...bareForms(word)]))
    .flatMap((word) => [word.slice(0, STEM), word.slice(0, Math.max(STEM, word.length - 2))]);
  const clues = [
    ...stems.map((word) => ({ word, prefix: word.length >= 3 })),
    ...runsIn(folded)
      .flatMap(pairsOf)
      .map((word) => ({ word, prefix: true })),
  ];
  return uniqBy(clues, (clue) => clue.word);
}
