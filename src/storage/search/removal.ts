/**
 * No part of a removed token may stay in the index. Secure-delete is therefore never turned off:
 * a plain delete writes each token again as a tombstone, which `optimize` does not always drop.
 */
import { inArray, sql, type SQL } from 'drizzle-orm';
import { uniq } from 'es-toolkit';
import type { Db, Tx } from '../database';
import { selectJsonValues } from '../json-values';
import { searchEntries } from '../schema/core';
import {
  deleteFtsRows,
  FTS_COLUMNS,
  hasSpaceToRewrite,
  mergeFtsSegments,
  rebuildFtsTable,
} from './fts-table';
import { requestRebuild } from './pending-rebuild';

/** Securely deleting a token costs about as much as inserting this many. */
const SECURE_DELETE_COST_RATIO = 30;
/** A smaller removal is faster than measuring the whole index. */
const MIN_BULK_TOKEN_BYTES = 50_000;

async function sumTokenBytes(db: Db, where?: SQL): Promise<number> {
  const [row] = await db
    .select({ byteCount: sql<number>`total(length(${searchEntries.words}))` })
    .from(searchEntries)
    .where(where);
  return row?.byteCount ?? 0;
}

async function isRebuildFaster(db: Db, isRemoved: SQL): Promise<boolean> {
  const removedBytes = await sumTokenBytes(db, isRemoved);
  return (
    removedBytes >= MIN_BULK_TOKEN_BYTES &&
    removedBytes * SECURE_DELETE_COST_RATIO >= (await sumTokenBytes(db))
  );
}

/**
 * Whether a page key is a prefix of one of `deletedTokens`, and of no live token. FTS5 keys each
 * leaf page by one byte for its prefix index, then the start of its first token. Secure-delete
 * keeps that key until the page is empty.
 */
async function hasStalePageKey(db: Db, deletedTokens: string[]): Promise<boolean> {
  const rows = await db.values(sql`
    with recursive deleted_prefixes (bytes) as (
      select cast(value as blob) from json_each(${JSON.stringify(deletedTokens)})
      union select substr(bytes, 1, length(bytes) - 1) from deleted_prefixes where length(bytes) > 1
    ),
    page_keys (prefix) as materialized (
      select distinct cast(substr(term, 2) as text) from search_words_idx
      where substr(term, 2) in deleted_prefixes
    )
    select 1 from page_keys where not exists (
      select 1 from search_words_sorted where term >= prefix and term <= prefix || x'ff'
    ) limit 1`);
  return rows.length > 0;
}

/** Deletes the rows `entryIds` of `search_entries`, and erases their tokens from the index. */
export async function removeEntries(tx: Tx, entryIds: number[]): Promise<void> {
  if (entryIds.length === 0) return;
  const isRemoved = inArray(searchEntries.id, selectJsonValues(entryIds));
  if ((await isRebuildFaster(tx, isRemoved)) && (await hasSpaceToRewrite(tx))) {
    await tx.delete(searchEntries).where(isRemoved);
    return rebuildFtsTable(tx);
  }
  const rows = await tx.delete(searchEntries).where(isRemoved).returning(FTS_COLUMNS);
  await deleteFtsRows(tx, rows);
  const deletedTokens = uniq(rows.flatMap(({ words }) => words.match(/[^ ]+/g) ?? []));
  if (!(await hasStalePageKey(tx, deletedTokens))) return;
  // Deleting is how the owner frees space, so it must not fail for want of space to rewrite.
  if (await hasSpaceToRewrite(tx)) await mergeFtsSegments(tx);
  else await requestRebuild(tx);
}
