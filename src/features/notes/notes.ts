import { eq, inArray, sql } from 'drizzle-orm';
import { failure } from '../../base/failure';
import { inBatches } from '../../storage/batches';
import type { Db, Tx } from '../../storage/database';
import { notes } from '../../storage/schema/notes';
import { reindex } from '../../storage/search';
import type { Space } from '../../storage/space';
import { buildPreview, fromPlainText } from './plain-text';
import { noteSearch } from './search';

export type Note = typeof notes.$inferSelect;
export type NoteColor = Note['color'];
export type NoteContent = Pick<Note, 'title' | 'body'>;
export type NoteLabels = Pick<Note, 'color' | 'pinned'>;

export const EMPTY_CONTENT: NoteContent = { title: '', body: fromPlainText('') };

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
  newNotes: (NoteContent & { id: string })[],
  updatedAt: number,
): Promise<void> {
  const rows = newNotes.map((note) => ({ ...note, updatedAt, preview: buildPreview(note.body) }));
  const ids = newNotes.map((note) => note.id);
  await inBatches(rows, (batch) => tx.insert(notes).values(batch));
  await reindex(tx, noteSearch, ids);
}

/** Inserts an empty note with this `id`, unless one exists. */
export async function ensureNote(tx: Tx, id: string, updatedAt: number): Promise<void> {
  await tx
    .insert(notes)
    .values({ ...EMPTY_CONTENT, id, preview: '', updatedAt })
    .onConflictDoNothing();
}

/** Creates a note from `text` without parsing it as Markdown. Resolves to the note's id. */
export async function createTextNote(
  space: Space,
  { id = space.newId(), title, text }: { id?: string; title: string; text: string },
): Promise<string> {
  const note = { id, title, body: fromPlainText(text) };
  await space.write((tx) => insertNotes(tx, [note], space.clock.now()));
  return note.id;
}

/** Resolves to the note's new revision. The search index is updated later, by `indexEditedNotes`. */
export async function updateContent(
  tx: Tx,
  id: string,
  { title, body }: Partial<NoteContent>,
  updatedAt: number,
): Promise<number> {
  const [updatedRow] = await tx
    .update(notes)
    .set({
      title,
      body,
      preview: body && buildPreview(body),
      updatedAt,
      unindexed: true,
      revision: sql`${notes.revision} + 1`,
    })
    .where(eq(notes.id, id))
    .returning({ revision: notes.revision });
  if (!updatedRow) throw failure('gone');
  return updatedRow.revision;
}

/**
 * Reindexes the notes that are flagged `unindexed`. Indexing a long note is much slower than saving
 * it, so this runs when a draft closes and at unlock, not on every autosave.
 */
export async function indexEditedNotes(space: Space): Promise<void> {
  const isUnindexed = eq(notes.unindexed, true);
  if ((await space.db.$count(notes, isUnindexed)) === 0) return;
  await space.write(async (tx) => {
    const rows = await tx
      .update(notes)
      .set({ unindexed: false })
      .where(isUnindexed)
      .returning({ id: notes.id });
    const ids = rows.map((row) => row.id);
    await reindex(tx, noteSearch, ids);
  });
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
