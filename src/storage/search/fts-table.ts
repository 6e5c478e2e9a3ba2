/** The statements that write to the FTS5 table `search_words`. */
import { gt, sql } from 'drizzle-orm';
import { sortBy } from 'es-toolkit';
import { inBatches } from '../batches';
import type { Tx } from '../database';
import { searchEntries } from '../schema/core';
import { LONG } from './layout';

interface FtsRow {
  id: number;
  /** Space-separated tokens. */
  words: string;
}

export const FTS_COLUMNS = { id: searchEntries.id, words: searchEntries.words };

const REBUILD_BATCH_SIZE = 500;
/** A rewrite journals the old pages and adds the new ones, and pages are larger than their blocks. */
const REWRITE_SPACE_RATIO = 3;

/** FTS5 flushes its pending changes whenever a rowid is lower than the previous one. */
const sortById = (rows: FtsRow[]) => sortBy(rows, ['id']);

export const insertFtsRows = (tx: Tx, rows: FtsRow[]): Promise<void> =>
  inBatches(sortById(rows), (batch) => {
    const values = batch.map(({ id, words }) => sql`(${id}, ${words})`);
    return tx.run(sql`insert into search_words (rowid, words) values ${sql.join(values, sql`, `)}`);
  });

/** The table's secure-delete option erases each token from its leaf page. */
export const deleteFtsRows = (tx: Tx, rows: FtsRow[]): Promise<void> =>
  inBatches(sortById(rows), (batch) => {
    const values = batch.map(({ id, words }) => sql`('delete', ${id}, ${words})`);
    return tx.run(
      sql`insert into search_words (search_words, rowid, words) values ${sql.join(values, sql`, `)}`,
    );
  });

/** Whether the disk can hold what `mergeFtsSegments` or `rebuildFtsTable` writes. */
export async function hasSpaceToRewrite(tx: Tx): Promise<boolean> {
  const [row] = await tx.values<[number]>(sql`select total(length(block)) from search_words_data`);
  return (await tx.getFreeBytes()) >= REWRITE_SPACE_RATIO * (row?.[0] ?? 0);
}

/** Rewrites every page and every page key from the live tokens. */
export async function mergeFtsSegments(tx: Tx): Promise<void> {
  // `optimize` skips an index of one segment, so a temporary row adds another.
  const temporaryRows = [{ id: 0, words: LONG }];
  await insertFtsRows(tx, temporaryRows);
  await tx.run(sql`insert into search_words (search_words) values ('optimize')`);
  await deleteFtsRows(tx, temporaryRows);
}

/** Empties the table, and inserts every row of `search_entries` again. */
export async function rebuildFtsTable(
  tx: Tx,
  onProgress?: (rowCount: number) => void,
): Promise<void> {
  await tx.run(sql`insert into search_words (search_words) values ('delete-all')`);
  let lastId: number | undefined = 0;
  let rowCount = 0;
  while (lastId !== undefined) {
    const rows: FtsRow[] = await tx
      .select(FTS_COLUMNS)
      .from(searchEntries)
      .where(gt(searchEntries.id, lastId))
      .orderBy(searchEntries.id)
      .limit(REBUILD_BATCH_SIZE);
    await insertFtsRows(tx, rows);
    rowCount += rows.length;
    onProgress?.(rowCount);
    lastId = rows.at(-1)?.id;
  }
}
