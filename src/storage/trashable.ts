import { desc, inArray, isNotNull, lte, sql } from 'drizzle-orm';
import type { AnySQLiteColumn, SQLiteTable } from 'drizzle-orm/sqlite-core';
import { stampAge } from './age';
import { inBatches } from './batches';
import type { Tx } from './database';
import { reindex, type SearchSource } from './search';
import type { Space } from './space';
import type { TrashSource } from './trash';

type TextColumn = AnySQLiteColumn<{ data: string; notNull: true }>;
type TrashableTable = SQLiteTable & { id: TextColumn; trashedAt: AnySQLiteColumn };

export interface Trashable extends TrashSource {
  /** Moves records to Trash. Resolves to an undo. */
  put: (space: Space, ids: string[]) => Promise<() => Promise<void>>;
}

/** Trash for a searchable table that has a `trashedAt` column, and nothing hidden. */
export function trashable(
  table: TrashableTable,
  title: TextColumn,
  search: SearchSource,
): Trashable {
  async function mark(tx: Tx, ids: string[], trashedAt: number | null) {
    await inBatches(ids, (batch) =>
      tx.update(table).set({ trashedAt }).where(inArray(table.id, batch)),
    );
    await reindex(tx, search, ids);
  }

  return {
    async put(space, ids) {
      await space.write(async (tx) => mark(tx, ids, await stampAge(tx, space.clock)));
      return () => space.write((tx) => mark(tx, ids, null));
    },
    list: (db, { limit }) =>
      db
        .select({ id: table.id, title, trashedAt: sql<number>`${table.trashedAt}` })
        .from(table)
        .where(isNotNull(table.trashedAt))
        .orderBy(desc(table.trashedAt))
        .limit(limit),
    restore: (tx, ids) => mark(tx, ids, null),
    async deleteForever(tx, ids) {
      await inBatches(ids, (batch) => tx.delete(table).where(inArray(table.id, batch)));
      await reindex(tx, search, ids);
    },
    async expired(db, age) {
      const rows = await db.select({ id: table.id }).from(table).where(lte(table.trashedAt, age));
      return rows.map((row) => row.id);
    },
  };
}
