import { diffArrays } from 'diff';
import { sumBy } from 'es-toolkit';
import type { Correction } from '../../notes';

/** Below this share of unchanged characters, the model has answered or rewritten the text. */
const MIN_SIMILARITY = 0.6;

/** One CJK character, a word, a run of whitespace, or any other single character. */
const DIFF_TOKEN = /[\u3040-\u9fff]|(?:(?![\u3040-\u9fff])[\p{L}\p{M}\p{N}'’])+|\s+|[^]/gu;

const splitIntoTokens = (text: string): string[] => text.match(DIFF_TOKEN) ?? [];
const joinNumbers = (text: string) => text.match(/\p{N}+(?:[.,:]\p{N}+)*/gu)?.join(' ');
const straightenQuotes = (text: string) => text.replace(/[‘’]/g, "'").replace(/[“”]/g, '"');

function isSimilarText(original: string, corrected: string): boolean {
  const before = Array.from(original.toLowerCase());
  const after = Array.from(corrected.toLowerCase());
  const maxLength = Math.max(before.length, after.length);
  const hunks = diffArrays(before, after, { maxEditLength: maxLength }) ?? [];
  const unchangedCount = sumBy(hunks, (hunk) => (hunk.added || hunk.removed ? 0 : hunk.count));
  return unchangedCount >= maxLength * MIN_SIMILARITY;
}

/** Edits separated only by whitespace are merged: two swapped words make sense only together. */
function diffWords(original: string, corrected: string): Correction[] {
  const corrections: Correction[] = [];
  let offset = 0;
  for (const hunk of diffArrays(splitIntoTokens(original), splitIntoTokens(corrected))) {
    const hunkText = hunk.value.join('');
    const start = offset;
    if (!hunk.added) offset += hunkText.length;
    if (!hunk.added && !hunk.removed) continue;

    const replacement = hunk.added ? hunkText : '';
    const previous = corrections.at(-1);
    const separator = original.slice(previous?.end, start);
    if (previous && separator.trim() === '') {
      previous.end = offset;
      previous.replacement += separator + replacement;
    } else {
      corrections.push({ start, end: offset, replacement });
    }
  }
  return corrections;
}

/** `corrections` must be sorted by `start` and must not overlap. */
export const applyCorrections = (text: string, corrections: Correction[]): string =>
  corrections.reduceRight(
    (result, { start, end, replacement }) =>
      result.slice(0, start) + replacement + result.slice(end),
    text,
  );

/**
 * Returns the word-level edits from `original` to `corrected`, or null if `corrected` is a different
 * text. Edits that change a number, or only the style of a quote mark, are dropped.
 */
export function findCorrections(original: string, corrected: string): Correction[] | null {
  if (!isSimilarText(original, corrected)) return null;
  return diffWords(original, corrected).filter((correction) => {
    const edited = applyCorrections(original, [correction]);
    return (
      joinNumbers(edited) === joinNumbers(original) &&
      straightenQuotes(edited) !== straightenQuotes(original)
    );
  });
}
