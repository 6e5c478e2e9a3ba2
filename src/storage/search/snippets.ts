import type { Span } from '../../base/spans';
import { fold } from './fold';
import { wholeCharacter } from './passages';
import type { Term } from './query';
import { letterBefore } from './words';

type Range = [start: number, end: number];

const SNIPPET_LENGTH = 160;
/** Little enough that the match stays on the first line of a narrow screen. */
const LEAD = 24;

function nextMatch(folded: string, { pattern, startsWord }: Term, from: number): Range | null {
  pattern.lastIndex = from;
  for (let match = pattern.exec(folded); match; match = pattern.exec(folded)) {
    if (!startsWord || !letterBefore(folded, match.index)) return [match.index, pattern.lastIndex];
    pattern.lastIndex = match.index + 1;
  }
  return null;
}

function allMatches(folded: string, terms: Term[]): Range[] {
  const ranges: Range[] = [];
  for (const term of terms) {
    for (let at = nextMatch(folded, term, 0); at; at = nextMatch(folded, term, at[1]))
      ranges.push(at);
  }
  return ranges.sort((a, b) => a[0] - b[0]);
}

/** Where each term that a text holds first stands in the text's fold. */
export function firstMatches(text: string, terms: Term[]): number[] {
  const folded = fold(text);
  return terms.flatMap((term) => nextMatch(folded, term, 0)?.[0] ?? []);
}

/** Returns a function that turns rising places in a text's fold into places in the text. */
function createLocator(text: string): (place: number) => number {
  let at = 0;
  let reached = 0;
  return (place) => {
    let step = place - reached;
    while (at < text.length && (reached < place || /\p{M}/u.test(text.charAt(at)))) {
      const end = wholeCharacter(text, at + Math.max(step, 1));
      const length = fold(text.slice(at, end)).length;
      if (step > 1 && reached + length > place) step >>= 1;
      else {
        at = end;
        reached += length;
        step = place - reached;
      }
    }
    return at;
  };
}

/** A whole text, with every match marked. */
export function highlight(text: string, terms: Term[]): Span[] {
  const locate = createLocator(text);
  const spans: Span[] = [];
  let done = 0;
  function addUpTo(end: number, marked: boolean) {
    if (end <= done) return;
    const last = spans.at(-1);
    if (last?.marked === marked) last.text += text.slice(done, end);
    else spans.push({ text: text.slice(done, end), marked });
    done = end;
  }
  for (const [start, end] of allMatches(fold(text), terms)) {
    addUpTo(locate(start), false);
    addUpTo(locate(end), true);
  }
  addUpTo(text.length, false);
  return spans;
}

/** The start of the line or, failing that, of a word a little before `match`. */
function leadIn(text: string, match: number): number {
  const earliest = Math.max(0, match - LEAD);
  const lead = text.slice(earliest, match);
  if (earliest === 0 || lead.includes('\n')) return earliest + lead.lastIndexOf('\n') + 1;
  if (lead.includes(' ')) return earliest + lead.indexOf(' ') + 1;
  return wholeCharacter(text, match - LEAD / 3);
}

/** One line of a passage, from just before its first match, or from its start if it has none. */
export function snippetOf(passage: string, terms: Term[]): Span[] {
  const places = firstMatches(passage, terms);
  const start = places.length ? leadIn(passage, createLocator(passage)(Math.min(...places))) : 0;
  const end = wholeCharacter(passage, start + SNIPPET_LENGTH);
  const line = passage
    .slice(start, end)
    .trim()
    .replace(/\s*\n\s*/g, ' · ');
  const before = start > 0 && passage[start - 1] !== '\n' ? '…' : '';
  return highlight(before + line + (end < passage.length ? '…' : ''), terms);
}
