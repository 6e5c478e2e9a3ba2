/**
 * Removed tokens must not stay in the index file. FTS5's secure-delete option erases them one at a
 * time. For a large share of the index, it is faster to delete normally and then merge all segments.
 */
import { and, eq, inArray, sql } from 'drizzle-orm';
import { inBatches } from '../batches';
import type { Tx } from '../database';
import { searchEntries } from '../schema/core';
import type { SearchKind } from './layout';

/** Securely deleting one entry costs about as much as merging this many. */
const SECURE_DELETE_COST_RATIO = 100;
const MIN_BULK_ENTRY_COUNT = 20;

async function deleteEntries(tx: Tx, entryIds: number[]) {
  const entries = await tx
    .delete(searchEntries)
    .where(inArray(searchEntries.id, entryIds))
    .returning({ id: searchEntries.id, words: searchEntries.words });
  // FTS5 flushes its pending changes whenever a rowid is lower than the previous one.
  const rows = entries
    .sort((a, b) => a.id - b.id)
    .map(({ id, words }) => sql`('delete', ${id}, ${words})`);
  await tx.run(
    sql`insert into search_words (search_words, rowid, words) values ${sql.join(rows, sql`, `)}`,
  );
}

async function findEntryIds(tx: Tx, kind: SearchKind, recordIds: string[]): Promise<number[]> {
  const entryIds: number[] = [];
  await inBatches(recordIds, async (batch) => {
    const rows = await tx
      .select({ id: searchEntries.id })
      .from(searchEntries)
      .where(and(eq(searchEntries.kind, kind), inArray(searchEntries.recordId, batch)));
    for (const { id } of rows) entryIds.push(id);
  });
  return entryIds;
}

const isBulkRemoval = async (tx: Tx, entryCount: number) =>
  entryCount >= MIN_BULK_ENTRY_COUNT &&
  entryCount * SECURE_DELETE_COST_RATIO >= (await tx.$count(searchEntries));

/** Removes the entries of `recordIds` from the index, and erases their tokens. */
export async function removeRecords(tx: Tx, kind: SearchKind, recordIds: string[]): Promise<void> {
  const entryIds = await findEntryIds(tx, kind, recordIds);
  const deleteAllEntries = () => inBatches(entryIds, (batch) => deleteEntries(tx, batch));
  if (!(await isBulkRemoval(tx, entryIds.length))) return deleteAllEntries();

  // The option is stored in the database, so a rollback also restores it.
  await tx.run(sql`insert into search_words (search_words, rank) values ('secure-delete', 0)`);
  await deleteAllEntries();
  await tx.run(sql`insert into search_words (search_words) values ('optimize')`);
  await tx.run(sql`insert into search_words (search_words, rank) values ('secure-delete', 1)`);
}
