import { hex } from '@scure/base';
import { DrizzleQueryError } from 'drizzle-orm';
import { drizzle, type SqliteRemoteDatabase } from 'drizzle-orm/sqlite-proxy';
import { failure } from '../base/failure';
import { createQueue } from '../base/queue';
import { deriveKey } from '../crypto/keys';
import type { SpaceKey } from '../crypto/slot';
import type { Bytes } from '../device/bytes';
import type { SqlConnection, SqlValue } from '../device/sql';
import { explainWriteError } from './disk';
import { createRowInserter, type RowInserter } from './insert-rows';
import { inTransaction, migrate } from './migrate';
import migrations from './migrations/bundle.json';
import { databasePath } from './paths';
import type { StoragePorts } from './ports';
import { sealingQuery } from './sealed-columns';

/** Reads. Both a space's `db` and a `Tx` are one. */
export type Db = Pick<SqliteRemoteDatabase, 'select' | 'selectDistinct' | 'values' | '$count'>;

export interface WritableDb
  extends Db, Pick<SqliteRemoteDatabase, 'insert' | 'update' | 'delete' | 'run'> {
  insertRows: RowInserter;
}

/** Reads and writes inside one transaction. */
export interface Tx extends WritableDb {
  /** The disk space that is left for the journal and for new pages. */
  getFreeBytes(): Promise<number>;
}

export interface Database {
  db: Db;
  transaction<Result>(work: (tx: Tx) => Promise<Result>): Promise<Result>;
  /** Lets what was asked for finish, and fails all later calls as `locked`. */
  close(): Promise<void>;
}

export function drizzleOver(query: SqlConnection['query']): WritableDb {
  const builder = drizzle(async (sql, params: SqlValue[], method) => {
    const rows = await query(sql, params);
    return { rows: method === 'get' ? (rows[0] as SqlValue[]) : rows };
  });
  return Object.assign(builder, { insertRows: createRowInserter(query) });
}

async function prepare(connection: SqlConnection, key: Bytes, setUp: string) {
  await connection.exec(`pragma key = "x'${hex.encode(key)}'"`);
  // Plain SQLite ignores the key, and would store everything in the clear.
  const [version] = await connection.query('pragma cipher_version', []);
  if (!version) throw new Error('SQLite was built without SQLCipher');
  // Foreign keys stay off while migrating, or rebuilding a table would delete its children.
  await connection.exec('pragma temp_store = memory; pragma foreign_keys = off');
  await migrate(connection, migrations);
  // The rollback journal, unlike a write-ahead log, keeps no old page once a delete has committed.
  await connection.exec(`
    pragma journal_mode = truncate;
    pragma synchronous = full;
    pragma secure_delete = on;
    pragma foreign_keys = on;
    pragma cache_size = -32768;
    ${setUp}`);
}

/** Opens a space's database, bringing it up to date. `setUp` is SQL to run on the connection. */
export async function openDatabase(
  { cipher, files, sql }: StoragePorts,
  key: SpaceKey,
  setUp: string,
): Promise<Database> {
  const [fileKey, columnKey] = await Promise.all([
    deriveKey(cipher, key.dataKey, 'database'),
    deriveKey(cipher, key.dataKey, 'columns'),
  ]);
  const connection = await sql.open(databasePath(key.id));
  try {
    await prepare(connection, fileKey, setUp);
  } catch (error) {
    await connection.close();
    throw await explainWriteError(files, error);
  }

  // There is one connection, so a statement run during a transaction would become part of it.
  const queue = createQueue();
  let closed = false;
  const inTurn = <Result>(task: () => Promise<Result>) =>
    closed ? Promise.reject(failure('locked')) : queue(task);
  const query = sealingQuery(cipher, columnKey, connection);
  const tx = Object.assign(drizzleOver(query), { getFreeBytes: () => files.freeBytes() });

  return {
    db: drizzleOver((statement, params) => inTurn(() => query(statement, params))),
    transaction: (work) =>
      inTurn(() => inTransaction(connection, () => work(tx))).catch((error: unknown) => {
        // Drizzle's wrapper quotes the statement's values, unsealed.
        throw error instanceof DrizzleQueryError ? (error.cause ?? error) : error;
      }),
    async close() {
      if (closed) return;
      closed = true;
      await queue(() => connection.close());
      fileKey.fill(0);
      columnKey.fill(0);
    },
  };
}
