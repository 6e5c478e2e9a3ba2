/** How folded text is cut into words. The index and queries share these rules. */
import { fold } from './fold';

/** Thai, Lao, Burmese, Korean, Khmer, Japanese and Chinese, in which a word can begin anywhere. */
const UNSPACED = String.raw`[\u0e00-\u0eff\u1000-\u109f\u1100-\u11ff\u1780-\u17ff\u3005-\u30ff\u3400-\u9fff\u{20000}-\u{323af}]`;
/** A Korean syllable, or a letter with its marks. */
const CHARACTER = String.raw`[\u1100-\u115f][\u1160-\u11ff]*|(?=${UNSPACED})[\p{L}\p{N}]\p{M}*`;
const LETTER = String.raw`(?!${UNSPACED})[\p{L}\p{M}\p{N}]`;

/** Longer words and numbers are found by their first characters. */
export const MAX_WORD = 40;

const CHARACTERS = new RegExp(CHARACTER, 'gu');
const RUNS = new RegExp(`(?:${CHARACTER})+`, 'gu');
const WORDS = new RegExp(
  String.raw`(?:${LETTER})+(?:['\u2010-](?:${LETTER})+)*|\p{Extended_Pictographic}`,
  'gu',
);
const FIRST_LETTER = new RegExp(`^${LETTER}`, 'u');
const LAST_LETTER = new RegExp(`${LETTER}$`, 'u');

/** What may stand inside a word, as in "O'Brien" and "Wi-Fi". */
export const WORD_JOINT = /['\u2010-]/;
/** What may stand between the digits of a phone number. */
export const DIGIT_JOINT = /[ ()./\u2010-\u2015\u2212-]{1,3}/;
export const NUMBERS = new RegExp(String.raw`\d+(?:${DIGIT_JOINT.source}\d+)*`, 'g');

export const letterAt = (folded: string, at: number): boolean =>
  FIRST_LETTER.test(folded.substring(at, at + 2));
export const letterBefore = (folded: string, at: number): boolean =>
  LAST_LETTER.test(folded.substring(at - 2, at));

/** The words of scripts that have spaces, joints included, and emoji. */
export const wordsIn = (folded: string): string[] => folded.match(WORDS) ?? [];

/** Each stretch of a script without spaces, as its characters. */
export const runsIn = (folded: string): string[][] =>
  (folded.match(RUNS) ?? []).map((run) => run.match(CHARACTERS) ?? []);

/** Surrounds each unspaced run with spaces, so that an adjacent word or number gets a boundary. */
export const padUnspacedRuns = (folded: string): string => folded.replace(RUNS, ' $& ');

/** Each character with the next one. The last stands alone, so every character begins a word. */
export const pairsOf = (run: string[]): string[] =>
  run.map((character, index) => character + (run[index + 1] ?? ''));

/** A number's digits. The 0 in "+44 (0)20" is not dialled. */
export const digitsOf = (number: string): string => number.replace(/\(0\)|\D/g, '');

/** The words and numbers of `folded` that contain separators, with those removed: "wi-fi" gives "wifi". */
export const getJoinedForms = (folded: string): string[] => [
  ...wordsIn(folded)
    .filter((word) => WORD_JOINT.test(word))
    .map((word) => word.split(WORD_JOINT).join('')),
  ...(folded.match(NUMBERS) ?? []).filter((number) => DIGIT_JOINT.test(number)).map(digitsOf),
];

/** Arabic and Hebrew write "and", "in", "for" and "the" as part of the next word. */
const PARTICLES = [
  /^[وفו](?=...)/,
  /^[وفו]?[بكلבכלמש](?=...)/,
  /^[وف]?(?:[بك]?ال|لل)(?=..)|^ו?[מש]?ה(?=...)/,
];

export const takesParticles = (word: string): boolean => word >= '\u05d0' && word < '\u0700';

/** What a word could be without its particles, the barest last. */
export const bareForms = (word: string): string[] =>
  takesParticles(word)
    ? PARTICLES.map((particle) => word.replace(particle, '')).filter((form) => form !== word)
    : [];

/** A number this long can be a phone number, and is found by any three or more of its digits. */
export const PHONE_DIGITS = 6;
const MAX_PHONE_DIGITS = 20;

function addNumber(found: Set<string>, number: string) {
  const digits = digitsOf(number);
  for (const group of number.split(DIGIT_JOINT)) found.add(group.slice(0, MAX_WORD));
  const lastStart = digits.length < PHONE_DIGITS ? 0 : digits.length - 3;
  found.add(digits.slice(0, MAX_WORD));
  for (let start = 1; start <= lastStart; start++)
    found.add(digits.slice(start, start + MAX_PHONE_DIGITS));
}

/** All by which a text is found. Only pairs keep their order, since only they are matched as phrases. */
export function indexWords(text: string): string[] {
  const folded = fold(text);
  const found = new Set<string>();
  for (const word of new Set(wordsIn(folded))) {
    const parts = word.split(WORD_JOINT);
    if (parts.length > 1) parts.push(parts.join(''));
    for (const part of parts) {
      found.add(part.slice(0, MAX_WORD));
      for (const form of bareForms(part)) found.add(form.slice(0, MAX_WORD));
    }
  }
  for (const number of new Set(folded.match(NUMBERS))) addNumber(found, number);
  return [...found].concat(runsIn(folded).flatMap(pairsOf));
}
