import { eq, inArray, sql } from 'drizzle-orm';
import { failure } from '../../base/failure';
import { inBatches } from '../../storage/batches';
import type { Db, Tx } from '../../storage/database';
import { notes } from '../../storage/schema/notes';
import { reindex } from '../../storage/search';
import type { Space } from '../../storage/space';
import { fromPlainText, previewOf } from './plain-text';
import { noteSearch } from './search';

export type Note = typeof notes.$inferSelect;
export type NoteColor = Note['color'];
export type NoteContent = Pick<Note, 'title' | 'body'>;
export type NoteLabels = Pick<Note, 'color' | 'pinned'>;

/** Finds a note in Trash too. */
export async function findNote(db: Db, id: string): Promise<Note | null> {
  const [note] = await db.select().from(notes).where(eq(notes.id, id));
  return note ?? null;
}

/** A note without its formatting, a line for each paragraph. Null when it is gone or in Trash. */
export async function readNoteText(
  { db }: Space,
  id: string,
): Promise<{ title: string; text: string } | null> {
  const [note] = await noteSearch.read(db, [id]);
  return note ? { title: note.title, text: note.body } : null;
}

export async function insertNotes(
  tx: Tx,
  added: (NoteContent & { id: string })[],
  updatedAt: number,
): Promise<void> {
  await inBatches(added, (batch) =>
    tx
      .insert(notes)
      .values(batch.map((note) => ({ ...note, updatedAt, preview: previewOf(note.body) }))),
  );
  await reindex(
    tx,
    noteSearch,
    added.map((note) => note.id),
  );
}

/** Makes a note of text that stays text, whatever it looks like. Resolves to its id. */
export async function createTextNote(
  space: Space,
  { title, text }: { title: string; text: string },
): Promise<string> {
  const note = { id: space.newId(), title, body: fromPlainText(text) };
  await space.write((tx) => insertNotes(tx, [note], space.clock.now()));
  return note.id;
}

/** Resolves to the note's new revision. */
export async function changeContent(
  tx: Tx,
  id: string,
  { title, body }: Partial<NoteContent>,
  updatedAt: number,
): Promise<number> {
  const [changed] = await tx
    .update(notes)
    .set({
      title,
      body,
      preview: body && previewOf(body),
      updatedAt,
      revision: sql`${notes.revision} + 1`,
    })
    .where(eq(notes.id, id))
    .returning({ revision: notes.revision });
  if (!changed) throw failure('gone');
  await reindex(tx, noteSearch, [id]);
  return changed.revision;
}

/** Pins or colours notes. That does not count as editing them. */
export const labelNotes = (
  space: Space,
  ids: string[],
  labels: Partial<NoteLabels>,
): Promise<void> =>
  space.write((tx) =>
    inBatches(ids, (batch) => tx.update(notes).set(labels).where(inArray(notes.id, batch))),
  );
