/** The JSON form of rows in a backup. Pages contain insights, so no library validates them. */
import { hex } from '@scure/base';
import { getTableName, sql } from 'drizzle-orm';
import type { SQLiteColumn } from 'drizzle-orm/sqlite-core';
import { fromUtf8, toUtf8 } from '../../../base/bytes';
import type { SqlConnection, SqlValue } from '../../../device/sql';
import type { Db } from '../../../storage/database';
import { insertValues } from '../../../storage/insert-rows';
import { backupFailure } from '../failures';
import { getFields, MAX_PAGE_ROWS, type PageRange } from './tables';

/** `raw` is SQLite's own value. The others are the plaintext of a sealed column, as a string. */
const ENCODINGS = ['raw', 'text', 'json', 'hex'] as const;
type Encoding = (typeof ENCODINGS)[number];

type Cell = string | number | null;

interface RowPage {
  table: string;
  columns: string[];
  encodings: Encoding[];
  rows: Cell[][];
}

/** All sealed columns have the SQL type `blob`, so they are told apart by how they decode a probe. */
function getEncoding(column: SQLiteColumn): Encoding {
  if (column.getSQLType() !== 'blob') return 'raw';
  const decoded = column.mapFromDriverValue(toUtf8('0'));
  if (typeof decoded === 'string') return 'text';
  return typeof decoded === 'number' ? 'json' : 'hex';
}

function encodeCell(value: SqlValue, encoding: Encoding | undefined): Cell {
  if (!(value instanceof Uint8Array)) return value;
  return encoding === 'hex' ? hex.encode(value) : fromUtf8(value);
}

function decodeCell(cell: Cell, encoding: Encoding | undefined): SqlValue {
  if (typeof cell !== 'string' || encoding === 'raw') return cell;
  return encoding === 'hex' ? new Uint8Array(hex.decode(cell)) : toUtf8(cell);
}

export async function readRowPage(db: Db, { table, filter }: PageRange): Promise<RowPage> {
  const columns = getFields(table).map(([, column]) => column);
  const encodings = columns.map(getEncoding);
  const rows = await db.values<SqlValue[]>(
    sql`select ${sql.join(columns, sql`, `)} from ${table} where ${filter} order by rowid`,
  );
  return {
    table: getTableName(table),
    columns: columns.map((column) => column.name),
    encodings,
    rows: rows.map((row) => row.map((value, index) => encodeCell(value, encodings[index]))),
  };
}

const isIdentifier = (value: unknown) => typeof value === 'string' && /^\w+$/.test(value);
const isEncoding = (value: unknown) => ENCODINGS.includes(value as Encoding);
const isCell = (value: unknown) => value === null || ['string', 'number'].includes(typeof value);

function isRowPage(value: unknown): value is RowPage {
  const { table, columns, encodings, rows } = (value ?? {}) as Record<string, unknown>;
  if (!Array.isArray(columns) || !Array.isArray(rows) || rows.length > MAX_PAGE_ROWS) return false;
  const hasItemPerColumn = (list: unknown, isValidItem: (item: unknown) => boolean) =>
    Array.isArray(list) && list.length === columns.length && list.every(isValidItem);
  return (
    isIdentifier(table) &&
    columns.every(isIdentifier) &&
    hasItemPerColumn(encodings, isEncoding) &&
    rows.every((row) => hasItemPerColumn(row, isCell))
  );
}

/** Validates an untrusted `page`, and inserts its rows. */
export function insertRowPage(query: SqlConnection['query'], page: unknown): Promise<void> {
  if (!isRowPage(page)) throw backupFailure('corruptBackup');
  const { table, columns, encodings, rows } = page;
  const values = rows.map((row) => row.map((cell, index) => decodeCell(cell, encodings[index])));
  return insertValues(query, table, columns, values, 'replace');
}
