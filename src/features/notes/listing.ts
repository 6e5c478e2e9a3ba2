import { and, desc, eq, exists, getTableColumns, isNull, sql } from 'drizzle-orm';
import { keyBy, omit } from 'es-toolkit';
import { inBatches } from '../../storage/batches';
import type { Db } from '../../storage/database';
import type { Page } from '../../storage/paging';
import { searchEntries } from '../../storage/schema/core';
import { notes, voiceClips } from '../../storage/schema/notes';
import { search, searchIds, type SearchHit } from '../../storage/search';
import type { Space } from '../../storage/space';
import type { Note, NoteColor } from './notes';
import { PREVIEW_LENGTH } from './plain-text';
import { untrashed } from './search';

/** A note without its body. */
export interface NoteSummary extends Omit<Note, 'body'> {
  clipCount: number;
  /** Set only in search results. */
  hit?: SearchHit;
}

export const selectSummaryRows = (db: Db) =>
  db
    .select({
      ...omit(getTableColumns(notes), ['body']),
      clipCount: db.$count(voiceClips, eq(voiceClips.noteId, notes.id)),
    })
    .from(notes);

/** Returns the stored values of note `id`, even if it is in Trash. */
export async function findSummaryRow(db: Db, id: string): Promise<NoteSummary | null> {
  const [row] = await selectSummaryRows(db).where(eq(notes.id, id));
  return row ?? null;
}

/** Prepares `row` for display. An empty title is replaced by the first line of the preview. */
export function formatSummary(row: NoteSummary): NoteSummary {
  const ellipsis = row.preview.length === PREVIEW_LENGTH ? '…' : '';
  const lines = (row.preview + ellipsis).split('\n');
  const defaultTitle = row.clipCount > 0 ? 'Voice note' : 'Untitled note';
  const title = row.title.trim() || (lines.shift() ?? '') || defaultTitle;
  return { ...row, title, preview: lines.join(' · ') };
}

/** Returns the summaries in the order of `ids`, without the notes in Trash. */
export async function findSummaries(db: Db, ids: string[]): Promise<NoteSummary[]> {
  const summariesById = new Map<string, NoteSummary>();
  await inBatches(ids, async (batch) => {
    for (const row of await selectSummaryRows(db).where(untrashed(batch)))
      summariesById.set(row.id, formatSummary(row));
  });
  return ids.flatMap((id) => summariesById.get(id) ?? []);
}

const buildListFilter = (color?: NoteColor) =>
  and(isNull(notes.trashedAt), color && eq(notes.color, color));

/** Orders pinned notes first, then by `updatedAt` descending. */
export async function listNotes(
  { db }: Space,
  { offset, limit }: Page,
  color?: NoteColor,
): Promise<NoteSummary[]> {
  const rows = await selectSummaryRows(db)
    .where(buildListFilter(color))
    .orderBy(desc(notes.pinned), desc(notes.updatedAt), desc(sql`${notes}.rowid`))
    .limit(limit)
    .offset(offset);
  return rows.map(formatSummary);
}

function buildSearchOptions(db: Db, color?: NoteColor) {
  const where =
    color &&
    exists(
      db
        .select({ id: notes.id })
        .from(notes)
        .where(and(eq(notes.id, searchEntries.recordId), eq(notes.color, color))),
    );
  return { kind: 'note', where } as const;
}

export async function searchNotes(
  { db }: Space,
  page: Page,
  query: string,
  color?: NoteColor,
): Promise<NoteSummary[]> {
  const hits = await search(db, query, { ...page, ...buildSearchOptions(db, color) });
  const hitsById = keyBy(hits, (hit) => hit.id);
  const ids = hits.map((hit) => hit.id);
  const summaries = await findSummaries(db, ids);
  return summaries.map((summary) => ({ ...summary, hit: hitsById[summary.id] }));
}

/** Returns the id of every note that matches `query` and `color`, without paging. */
export async function listNoteIds({ db }: Space, query = '', color?: NoteColor): Promise<string[]> {
  if (query) return searchIds(db, query, buildSearchOptions(db, color));
  const rows = await db.select({ id: notes.id }).from(notes).where(buildListFilter(color));
  return rows.map((row) => row.id);
}
