import { failure } from '../base/failure';
import type { SqlConnection } from '../device/sql';

/** Runs `work` in a transaction: all of it is stored, or none. */
export async function inTransaction<Result>(
  connection: SqlConnection,
  work: () => Promise<Result>,
): Promise<Result> {
  await connection.exec('begin immediate');
  try {
    const result = await work();
    await connection.exec('commit');
    return result;
  } catch (error) {
    // After some errors, such as a full disk, SQLite has rolled back already.
    await connection.exec('rollback').catch(() => undefined);
    throw error;
  }
}

/**
 * Applies the migrations that a database lacks, each in its own transaction. `user_version` counts
 * those applied. A database from a newer app is refused untouched.
 */
export async function migrate(connection: SqlConnection, migrations: string[]): Promise<void> {
  const [row] = await connection.query('pragma user_version', []);
  const applied = Number(row?.[0]);
  if (applied > migrations.length) throw failure('newerVersion');
  for (const [index, migration] of migrations.entries()) {
    if (index < applied) continue;
    await inTransaction(connection, () =>
      connection.exec(`${migration};\npragma user_version = ${index + 1}`),
    );
  }
}
