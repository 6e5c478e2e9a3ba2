import { failure } from '../../base/failure';
import type { RichNode, RichText } from '../../base/rich-text';
import type { Space } from '../../storage/space';
import { noteFailure } from './failures';
import { findNote, indexEditedNotes, updateContent } from './notes';
import { plainText, textBlocksOf, textOf } from './plain-text';

/** Puts `replacement` in the place of `text.slice(start, end)`. */
export interface Correction {
  start: number;
  end: number;
  replacement: string;
}

/** A stretch of the plain text that has one formatting. */
interface Run {
  node: RichNode;
  start: number;
  end: number;
}

function runsOf(blocks: RichNode[]): Run[] {
  const runs: Run[] = [];
  let start = 0;
  for (const block of blocks) {
    for (const node of block.content ?? []) {
      const end = start + textOf(node).length;
      if (node.type === 'text') runs.push({ node, start, end });
      start = end;
    }
    start += '\n'.length;
  }
  return runs;
}

/** Leaves out what a correction keeps at both ends, so that it keeps its formatting too. */
function narrowed(text: string, { start, end, replacement }: Correction): Correction {
  const old = Array.from(text.slice(start, end));
  const next = Array.from(replacement);
  while (old.length > 0 && old[0] === next[0]) {
    start += old.shift()?.length ?? 0;
    next.shift();
  }
  while (old.length > 0 && old.at(-1) === next.at(-1)) {
    end -= old.pop()?.length ?? 0;
    next.pop();
  }
  return { start, end, replacement: next.join('') };
}

/** Changes `body` in place. New text takes the formatting of the first character that it replaces. */
function applyCorrections(body: RichText, text: string, corrections: Correction[]): void {
  const blocks = textBlocksOf(body);
  const runs = runsOf(blocks);
  // Last first, so that the positions of the others hold.
  for (const whole of [...corrections].sort((a, b) => b.start - a.start || b.end - a.end)) {
    const { start, end, replacement } = narrowed(text, whole);
    const touched = runs.filter((run) => run.start <= end && run.end >= start);
    const taker =
      touched.find((run) => run.end > start && run.start < end) ??
      touched.find((run) => run.end > whole.start && run.start < whole.end) ??
      touched[0];
    for (const run of touched) {
      const old = textOf(run.node);
      run.node.text =
        old.slice(0, Math.max(0, start - run.start)) +
        (run === taker ? replacement.replaceAll('\n', ' ') : '') +
        old.slice(Math.min(end, run.end) - run.start);
    }
  }
  for (const block of blocks) block.content = block.content?.filter((node) => node.text !== '');
}

/**
 * Applies non-overlapping `corrections` to note `id`, preserving marks, line breaks and images.
 * Throws `noteChanged` if the note's plain text no longer equals `expectedText`.
 */
export async function correctNote(
  space: Space,
  id: string,
  expectedText: string,
  corrections: Correction[],
): Promise<void> {
  await space.write(async (tx) => {
    const note = await findNote(tx, id);
    if (!note) throw failure('gone');
    if (plainText(note.body) !== expectedText) throw noteFailure('noteChanged');
    applyCorrections(note.body, expectedText, corrections);
    await updateContent(tx, id, { body: note.body }, space.clock.now());
  });
  await indexEditedNotes(space);
}
