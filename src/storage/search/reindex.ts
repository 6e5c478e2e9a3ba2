import { and, eq, inArray, max, sql } from 'drizzle-orm';
import { inBatches } from '../batches';
import type { Db, Tx } from '../database';
import { searchEntries } from '../schema/core';
import { wordsOf } from './words';

export type SearchKind = typeof searchEntries.$inferSelect.kind;

export interface SearchDocument {
  id: string;
  title: string;
  body: string;
}

/** What a feature provides so that search and the assistant can find its records. */
export interface SearchSource {
  kind: SearchKind;
  /** Those of the given records that may be found now: none that is missing, hidden or trashed. */
  read(db: Db, ids: string[]): Promise<SearchDocument[]>;
}

async function forget(tx: Tx, kind: SearchKind, ids: string[]) {
  const entries = await tx
    .delete(searchEntries)
    .where(and(eq(searchEntries.kind, kind), inArray(searchEntries.recordId, ids)))
    .returning({ id: searchEntries.id, words: searchEntries.words });
  if (entries.length === 0) return;
  const rows = entries.map(({ id, words }) => sql`('delete', ${id}, ${words})`);
  await tx.run(
    sql`insert into search_words (search_words, rowid, words) values ${sql.join(rows, sql`, `)}`,
  );
}

async function remember(tx: Tx, kind: SearchKind, documents: SearchDocument[]) {
  if (documents.length === 0) return;
  const [last] = await tx.select({ id: max(searchEntries.id) }).from(searchEntries);
  const entries = documents.map(({ id, title, body }, index) => ({
    id: (last?.id ?? 0) + index + 1,
    kind,
    recordId: id,
    title,
    body,
    words: wordsOf(`${title}\n${body}`).join(' '),
  }));
  await tx.insert(searchEntries).values(entries);
  const rows = entries.map(({ id, words }) => sql`(${id}, ${words})`);
  await tx.run(sql`insert into search_words (rowid, words) values ${sql.join(rows, sql`, `)}`);
}

/** Brings the index in line with these records. Call it after any change to them, deletes included. */
export function reindex(tx: Tx, source: SearchSource, ids: readonly string[]): Promise<void> {
  return inBatches(ids, async (batch) => {
    await forget(tx, source.kind, batch);
    await remember(tx, source.kind, await source.read(tx, batch));
  });
}
