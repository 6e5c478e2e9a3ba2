/** Table metadata is read from the schema, so a new table is backed up with no change here. */
import { and, getTableColumns, notLike, sql, type SQL } from 'drizzle-orm';
import { getTableConfig, type SQLiteColumn, type SQLiteTable } from 'drizzle-orm/sqlite-core';
import type { Db } from '../../../storage/database';
import { tables } from '../../../storage/schema';
import { blobs, preferences, searchEntries } from '../../../storage/schema/core';
import { pendingImports } from '../../../storage/schema/vault';

/** Blob rows are stored as descriptors, the index is rebuilt, and pending imports are local state. */
const EXCLUDED_TABLES: SQLiteTable[] = [blobs, searchEntries, pendingImports];

export const backedUpTables = tables.filter((table) => !EXCLUDED_TABLES.includes(table));

/**
 * LIKE patterns for the preferences that are local to one space. `idle-minutes` is among them because
 * a restore needs no PIN, and so must not weaken auto-lock.
 */
const LOCAL_PREFERENCES = [
  'age',
  'idle-minutes',
  'unlocks',
  'local.%',
  'backup.%',
  'notes.pendingImports',
];

export const isPortablePreference = and(
  ...LOCAL_PREFERENCES.map((pattern) => notLike(preferences.name, pattern)),
);

export type Row = Record<string, unknown>;
type Field = [property: string, column: SQLiteColumn];

export const getFields = (table: SQLiteTable): Field[] => Object.entries(getTableColumns(table));

const findFields = (table: SQLiteTable, columns: { name: string }[]) =>
  columns.flatMap(({ name }) => getFields(table).filter(([, column]) => column.name === name));

export function getPrimaryKeyFields(table: SQLiteTable): Field[] {
  const { primaryKeys, columns } = getTableConfig(table);
  return findFields(table, primaryKeys[0]?.columns ?? columns.filter((column) => column.primary));
}

/** The fields of `table` that reference a blob. */
export function getBlobFields(table: SQLiteTable): Field[] {
  return getTableConfig(table)
    .foreignKeys.map((foreignKey) => foreignKey.reference())
    .filter((reference) => reference.foreignTable === blobs)
    .flatMap((reference) => findFields(table, reference.columns));
}

export const MAX_PAGE_ROWS = 500;
const TARGET_PAGE_BYTES = 1024 * 1024;

export interface PageRange {
  table: SQLiteTable;
  /** The WHERE condition that selects the page's rows. */
  filter: SQL | undefined;
}

/** A page ends at `MAX_PAGE_ROWS` rows, or with the row that brings it to `TARGET_PAGE_BYTES`. */
async function listTablePages(db: Db, table: SQLiteTable): Promise<PageRange[]> {
  const columnSizes = getFields(table).map(([, column]) => sql`coalesce(length(${column}), 0)`);
  const tableFilter = table === preferences ? isPortablePreference : undefined;
  const pages: PageRange[] = [];
  let firstRowid = Number.MIN_SAFE_INTEGER;
  for (;;) {
    const rowSizes = await db.values<[number, number]>(
      sql`select rowid as row_id, ${sql.join(columnSizes, sql` + `)} from ${table}
          where rowid >= ${firstRowid} order by rowid limit ${MAX_PAGE_ROWS}`,
    );
    if (rowSizes.length === 0) return pages;
    let pageBytes = 0;
    for (const [index, [rowid, rowBytes]] of rowSizes.entries()) {
      pageBytes += rowBytes;
      if (pageBytes < TARGET_PAGE_BYTES && index < rowSizes.length - 1) continue;
      pages.push({
        table,
        filter: and(sql`rowid between ${firstRowid} and ${rowid}`, tableFilter),
      });
      firstRowid = rowid + 1;
      pageBytes = 0;
    }
  }
}

/** Splits each of `pagedTables` into pages by rowid. */
export async function listPages(db: Db, pagedTables: SQLiteTable[]): Promise<PageRange[]> {
  const pages: PageRange[] = [];
  for (const table of pagedTables) pages.push(...(await listTablePages(db, table)));
  return pages;
}
