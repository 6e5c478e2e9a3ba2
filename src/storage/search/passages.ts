/** The most text that is unsealed to show or to rank one result. */
const MAX_PASSAGE = 1200;

/** Where to end a passage, the best first: after a line, a sentence, a word. */
const BREAKS = [/^[^]*\n/, /^[^]*(?:[.!?؟।]\s|[。！？])/, /^[^]*[\s，、]/];

/** `at`, or the place after it if it is in the middle of a character. */
export function wholeCharacter(text: string, at: number): number {
  const code = text.charCodeAt(at);
  return code >= 0xdc00 && code <= 0xdfff ? at + 1 : at;
}

/** A text in pieces that can be read alone. There is always at least one. */
export function passagesOf(text: string): string[] {
  const passages: string[] = [];
  let start = 0;
  while (text.length - start > MAX_PASSAGE) {
    const middle = start + MAX_PASSAGE / 2;
    const secondHalf = text.slice(middle, start + MAX_PASSAGE);
    const kept = BREAKS.find((end) => end.test(secondHalf))?.exec(secondHalf)?.[0] ?? secondHalf;
    const end = wholeCharacter(text, middle + kept.length);
    passages.push(text.slice(start, end));
    start = end;
  }
  return [...passages, text.slice(start)];
}
