import { and, desc, eq, isNull, sql } from 'drizzle-orm';
import { inBatches } from '../../storage/batches';
import type { Db } from '../../storage/database';
import type { Page } from '../../storage/paging';
import { notes, voiceClips } from '../../storage/schema/notes';
import { search } from '../../storage/search';
import type { Space } from '../../storage/space';
import type { Note, NoteColor } from './notes';
import { untrashed } from './search';

/** A note as a list shows it. Its title is never empty. */
export interface NoteSummary extends Pick<
  Note,
  'id' | 'title' | 'preview' | 'color' | 'pinned' | 'updatedAt'
> {
  clips: number;
}

type Heading = Pick<Note, 'title' | 'preview'>;

/** A note with no title goes by its first line. */
export function headingOf({ title, preview }: Heading): Heading {
  const lines = preview.split('\n');
  return {
    title: title.trim() || (lines.shift() ?? '') || 'Untitled note',
    preview: lines.join(' '),
  };
}

const summaries = (db: Db) =>
  db
    .select({
      id: notes.id,
      title: notes.title,
      preview: notes.preview,
      color: notes.color,
      pinned: notes.pinned,
      updatedAt: notes.updatedAt,
      clips: db.$count(voiceClips, eq(voiceClips.noteId, notes.id)),
    })
    .from(notes);

const ofColor = (color?: NoteColor | null) => (color ? eq(notes.color, color) : undefined);
const listed = (color?: NoteColor | null) => and(isNull(notes.trashedAt), ofColor(color));

/** Pinned notes first, then the last edited. */
export async function listNotes(
  { db }: Space,
  { offset, limit }: Page,
  color?: NoteColor | null,
): Promise<NoteSummary[]> {
  const rows = await summaries(db)
    .where(listed(color))
    .orderBy(desc(notes.pinned), desc(notes.updatedAt), desc(sql`${notes}.rowid`))
    .limit(limit)
    .offset(offset);
  return rows.map((row) => ({ ...row, ...headingOf(row) }));
}

export async function searchNotes(
  { db }: Space,
  { offset, limit }: Page,
  query: string,
): Promise<NoteSummary[]> {
  const hits = await search(db, query, { kind: 'note', limit: offset + limit });
  const ids = hits.slice(offset).map((hit) => hit.id);
  const found = new Map<string, NoteSummary>();
  await inBatches(ids, async (batch) => {
    for (const row of await summaries(db).where(untrashed(batch)))
      found.set(row.id, { ...row, ...headingOf(row) });
  });
  return ids.flatMap((id) => found.get(id) ?? []);
}
