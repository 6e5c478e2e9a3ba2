import { sql } from 'drizzle-orm';
import type { Db } from '../database';
import { searchEntries } from '../schema/core';

export type Entry = Omit<typeof searchEntries.$inferSelect, 'words'>;

/** The rows with these ids, in that order. */
export async function readEntries(db: Db, ids: number[]): Promise<Entry[]> {
  if (ids.length === 0) return [];
  const { id, kind, recordId, long, title, passage } = searchEntries;
  const entries = await db
    .select({ id, kind, recordId, long, title, passage })
    .from(searchEntries)
    .where(sql`${id} in (select value from json_each(${JSON.stringify(ids)}))`);
  const byId = new Map(entries.map((entry) => [entry.id, entry]));
  return ids.flatMap((wanted) => byId.get(wanted) ?? []);
}
