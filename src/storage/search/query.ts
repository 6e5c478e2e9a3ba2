import { uniq, uniqBy } from 'es-toolkit';
import { fold } from './fold';
import { quotePhrase, tagOf, type Field, type SearchKind } from './layout';
import {
  DIGIT_JOINT,
  digitsOf,
  letterAt,
  letterBefore,
  MAX_WORD,
  NUMBERS,
  pairsOf,
  runsIn,
  takesParticles,
  WORD_JOINT,
  wordsIn,
} from './words';

/** Index words in a row. The last may be the start of one. */
type Phrase = string[];

/** One thing that the owner typed. */
export interface Term {
  /** A record matches if it holds every phrase of any one reading. */
  readings: Phrase[][];
  /** Finds the term in folded text. */
  pattern: RegExp;
  /** Whether it counts only at the start of a word. */
  startsWord: boolean;
}

const MAX_QUERY = 256;
const SHORTEST_LOCAL_NUMBER = 7;

/** A term that is found as any of `forms`, or as all of its `parts` wherever they stand. */
function jointed(forms: string[], parts: string[], joint: RegExp, startsWord: boolean): Term {
  const readings = [...forms.map((form) => [form]), ...(parts.length > 1 ? [parts] : [])];
  const spelled = forms.map((form) => Array.from(form).join(`(?:${joint.source})?`));
  return {
    readings: readings.map((words) => words.map((word) => [word.slice(0, MAX_WORD)])),
    pattern: new RegExp([...spelled, ...parts].join('|'), 'g'),
    startsWord,
  };
}

function wordTerm(word: string): Term {
  const parts = word.split(WORD_JOINT);
  const whole = parts.join('');
  const withoutArticle = whole.replace(/^ال(?=...)/, '');
  return jointed(uniq([whole, withoutArticle]), parts, WORD_JOINT, !takesParticles(word));
}

/** A number is also found without its leading zeros or its country code, which has 1 to 3 digits. */
function numberTerm(number: string, afterPlus: boolean): Term {
  const digits = digitsOf(number);
  const significant = digits.replace(/^0+(?=\d{5})/, '');
  const local = afterPlus || digits.startsWith('00') ? [1, 2, 3] : [];
  const forms = local
    .map((length) => significant.slice(length))
    .filter((form) => form.length >= SHORTEST_LOCAL_NUMBER);
  const groups = number.split(DIGIT_JOINT);
  return jointed(uniq([digits, significant, ...forms]), groups, DIGIT_JOINT, digits.length < 3);
}

const runTerm = (run: string[]): Term => ({
  readings: [[run.length > 1 ? pairsOf(run).slice(0, -1) : run]],
  pattern: new RegExp(run.join(''), 'g'),
  startsWord: false,
});

/** Terms hold only letters, digits and emoji, so nothing typed can act as an operator. */
export function termsOf(query: string): Term[] {
  const folded = fold(query.trim().slice(0, MAX_QUERY));
  const numbers: Term[] = [];
  const rest = folded.replace(NUMBERS, (number, at: number) => {
    const before = folded.charAt(at - 1);
    const inWord = letterBefore(folded, WORD_JOINT.test(before) ? at - 1 : at);
    if (inWord || letterAt(folded, at + number.length)) return number;
    numbers.push(numberTerm(number, before === '+'));
    return ' ';
  });
  const terms = [...numbers, ...wordsIn(rest).map(wordTerm), ...runsIn(rest).map(runTerm)];
  return uniqBy(terms, (term) => term.pattern.source);
}

const joinWithOr = (expressions: string[]) => `(${expressions.join(' OR ')})`;
const joinWithAnd = (expressions: string[]) => `(${expressions.join(' AND ')})`;

const buildPrefixPhrase = (tag: string, phrase: Phrase) => `${quotePhrase(tag, phrase)}*`;

const buildTermExpression = ({ readings }: Term, tag: string) =>
  joinWithOr(
    readings.map((phrases) => joinWithAnd(phrases.map((phrase) => buildPrefixPhrase(tag, phrase)))),
  );

/** The FTS5 expression for rows of `kinds` whose `field` contains `phrase`. */
export const buildMatchPhrase = (
  phrase: Phrase,
  kinds: readonly SearchKind[],
  field: Field,
): string => joinWithOr(kinds.map((kind) => buildPrefixPhrase(tagOf(kind, field), phrase)));

/** The FTS5 expression for rows of `kinds` whose `field` matches every one of `terms`. */
export function buildMatchAll(terms: Term[], kinds: readonly SearchKind[], field: Field): string {
  const tags = kinds.map((kind) => tagOf(kind, field));
  return joinWithOr(
    tags.map((tag) => joinWithAnd(terms.map((term) => buildTermExpression(term, tag)))),
  );
}

/** The FTS5 expression for rows of `kinds` whose `field` matches at least one of `terms`. */
export const buildMatchAny = (terms: Term[], kinds: readonly SearchKind[], field: Field): string =>
  joinWithOr(terms.map((term) => buildMatchAll([term], kinds, field)));
