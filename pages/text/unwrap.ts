import { mergeAdjacent } from './merge-adjacent';

const MID_SENTENCE_END = /[\p{L}\p{N},]$/u;
const LOWERCASE_FIRST_WORD = /^\p{Ll}[\p{L}'’-]*[,.;:!?]?(?:\s|$)/u;
/** A shorter line is a list item, an address or a verse, and its line break is intentional. */
const MIN_WRAPPED_LINE_LENGTH = 40;

const isHardWrapped = (line: string, nextLine: string) =>
  line.length >= MIN_WRAPPED_LINE_LENGTH &&
  LOWERCASE_FIRST_WORD.test(nextLine) &&
  MID_SENTENCE_END.test(line);

/** Joins the lines of a sentence that is hard-wrapped, as in an email or on a printed page. */
export function unwrapLines(lines: string[]): string[] {
  const trimmedLines = lines.map((line) => line.trimEnd());
  return mergeAdjacent(trimmedLines, isHardWrapped, ' ');
}
