import { inArray, sql, type SQL } from 'drizzle-orm';
import type { Db } from '../database';
import { selectJsonValues } from '../json-values';
import { searchEntries } from '../schema/core';

export type Entry = Omit<typeof searchEntries.$inferSelect, 'words'>;

/** The rows with these ids, in that order. */
export async function readEntries(db: Db, ids: number[]): Promise<Entry[]> {
  if (ids.length === 0) return [];
  const { id, kind, recordId, long, title, passage } = searchEntries;
  const entries = await db
    .select({ id, kind, recordId, long, title, passage })
    .from(searchEntries)
    .where(inArray(id, selectJsonValues(ids)));
  const entriesById = new Map(entries.map((entry) => [entry.id, entry]));
  return ids.flatMap((entryId) => entriesById.get(entryId) ?? []);
}

/** A subquery of the lowest or highest id among the rows of the outer `search_entries` row's record. */
export const selectSiblingId = (aggregate: 'min' | 'max'): SQL =>
  sql`(
    select ${sql.raw(aggregate)}(id) from search_entries as sibling
    where sibling.kind = search_entries.kind and sibling.record_id = search_entries.record_id
  )`;
