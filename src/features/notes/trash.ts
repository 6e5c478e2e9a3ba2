import { desc, isNotNull } from 'drizzle-orm';
import { notes } from '../../storage/schema/notes';
import type { Space } from '../../storage/space';
import { trashable, type Trashable } from '../../storage/trashable';
import { formatSummary, selectSummaryRows } from './listing';
import { noteSearch } from './search';

export const noteTrash: Trashable = {
  ...trashable(notes, notes.title, noteSearch),
  /** Overridden so that an untitled note has the same title as in the notes list. */
  async list(db, { limit }) {
    const rows = await selectSummaryRows(db)
      .where(isNotNull(notes.trashedAt))
      .orderBy(desc(notes.trashedAt))
      .limit(limit);
    return rows.map((row) => ({ ...formatSummary(row), trashedAt: row.trashedAt ?? 0 }));
  },
};

/** Bypasses Trash, where the text of a hidden file would stay readable. */
export function deleteNotesForever(space: Space, deletedNotes: { id: string }[]): Promise<void> {
  const ids = deletedNotes.map((note) => note.id);
  return space.write((tx) => noteTrash.deleteForever(tx, ids));
}
