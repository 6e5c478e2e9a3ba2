import { getTableColumns, getTableName } from 'drizzle-orm';
import type { SQLiteTable } from 'drizzle-orm/sqlite-core';
import type { SqlConnection, SqlValue } from '../device/sql';
import { inBatches } from './batches';

type Query = SqlConnection['query'];

/** Inserts `rows` of driver values. `tableName` and `columnNames` must be trusted identifiers. */
export function insertValues(
  query: Query,
  tableName: string,
  columnNames: string[],
  rows: SqlValue[][],
  onConflict: 'abort' | 'ignore' | 'replace' = 'abort',
): Promise<void> {
  const target = `"${tableName}" (${columnNames.map((name) => `"${name}"`).join()})`;
  const rowPlaceholders = `(${columnNames.map(() => '?').join()})`;
  const command = onConflict === 'replace' ? 'insert or replace' : 'insert';
  // `insert or ignore` would also skip a row that violates NOT NULL.
  const upsertClause = onConflict === 'ignore' ? ' on conflict do nothing' : '';
  return inBatches(rows, (batch) =>
    query(
      `${command} into ${target} values ${batch.map(() => rowPlaceholders).join()}${upsertClause}`,
      batch.flat(),
    ),
  );
}

/** Inserts complete `rows`. It bypasses drizzle's query builder, which is slow on thousands of rows. */
export type RowInserter = <Table extends SQLiteTable>(
  table: Table,
  rows: readonly Table['$inferSelect'][],
  onConflict?: 'ignore',
) => Promise<void>;

export function createRowInserter(query: Query): RowInserter {
  return (table, rows, onConflict) => {
    const fields = Object.entries(getTableColumns<SQLiteTable>(table));
    const toDriverValues = (row: Record<string, unknown>) =>
      fields.map(([property, column]) =>
        row[property] === null ? null : (column.mapToDriverValue(row[property]) as SqlValue),
      );
    const columnNames = fields.map(([, column]) => column.name);
    return insertValues(
      query,
      getTableName(table),
      columnNames,
      rows.map(toDriverValues),
      onConflict,
    );
  };
}
