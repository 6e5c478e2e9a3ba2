/** The most text that is unsealed to show or to rank one result. */
const MAX_PASSAGE_LENGTH = 1200;

/** Where to end a passage, the best first: after a line, a sentence, a word, a group of digits. */
const BREAKS = [/\n/g, /[.!?؟।]\s|[。！？]/g, /[^\d\s()./-]\s|[，、]/g, /\s/g];
const BREAK_KEY_LENGTH = 16;

/** `at`, or the place after it if it is in the middle of a character. */
export function wholeCharacter(text: string, at: number): number {
  const code = text.charCodeAt(at);
  return code >= 0xdc00 && code <= 0xdfff ? at + 1 : at;
}

/**
 * Of equally good breaks, picks the one whose following text sorts last. That choice depends on
 * content and not on offsets, so an edit changes only the passages next to it.
 */
function findPassageEnd(text: string, start: number): number {
  const minEnd = start + MAX_PASSAGE_LENGTH / 2;
  const maxEnd = start + MAX_PASSAGE_LENGTH;
  const getKey = (end: number) => text.slice(end, end + BREAK_KEY_LENGTH);
  for (const pattern of BREAKS) {
    const matches = text.slice(minEnd, maxEnd).matchAll(pattern);
    const ends = Array.from(matches, (match) => minEnd + match.index + match[0].length);
    if (ends.length > 0) return ends.reduce((a, b) => (getKey(a) > getKey(b) ? a : b));
  }
  return wholeCharacter(text, maxEnd);
}

/** A text in pieces that can be read alone. There is always at least one. */
export function splitPassages(text: string): string[] {
  const passages: string[] = [];
  let start = 0;
  while (text.length - start > MAX_PASSAGE_LENGTH) {
    const end = findPassageEnd(text, start);
    passages.push(text.slice(start, end));
    start = end;
  }
  return [...passages, text.slice(start)];
}
