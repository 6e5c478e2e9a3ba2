import { and, inArray, isNull, sql } from 'drizzle-orm';
import { notes } from '../../storage/schema/notes';
import type { SearchSource } from '../../storage/search';
import { plainText } from './plain-text';

/** These notes, unless they are in Trash. The plus keeps SQLite from walking a list's index instead. */
export const untrashed = (ids: string[]) =>
  and(inArray(notes.id, ids), isNull(sql`+${notes.trashedAt}`));

export const noteSearch: SearchSource = {
  kind: 'note',
  async read(db, ids) {
    const rows = await db
      .select({ id: notes.id, title: notes.title, body: notes.body })
      .from(notes)
      .where(untrashed(ids));
    return rows.map((row) => ({ ...row, body: plainText(row.body) }));
  },
};
