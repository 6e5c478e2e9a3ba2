/**
 * A restore first loads the backup's rows into a temporary database, at the schema version that they
 * were exported from. The app's own migrations then upgrade them, so old backups need no extra code.
 */
import { hex } from '@scure/base';
import { sql } from 'drizzle-orm';
import { closing } from '../../../base/closing';
import { failureIn } from '../../../base/failure';
import { newKey, newName } from '../../../crypto/keys';
import type { Device } from '../../../device';
import type { Files } from '../../../device/files';
import type { SqlConnection } from '../../../device/sql';
import type { Job } from '../../../session/jobs';
import { inBatches } from '../../../storage/batches';
import { drizzleOver, type Db, type WritableDb } from '../../../storage/database';
import { explainWriteError } from '../../../storage/disk';
import { inTransaction, migrate } from '../../../storage/migrate';
import { sealingQuery } from '../../../storage/sealed-columns';
import { backupFailure } from '../failures';
import type { BackupReader } from '../file/reader';
import { RESTORE_PHASES, startPhase } from '../progress';
import { insertRowPage } from './row-pages';
import { backedUpTables, getBlobFields } from './tables';

const STAGING_DIRECTORY = 'staging';

export type StagingPorts = Pick<Device, 'cipher' | 'files' | 'sql'>;

export interface StagedRecords {
  backupDb: Db;
  /** Rows that were dropped because the backup does not contain their blob. */
  droppedRowCount: number;
}

/** Deletes staging databases left by a crash. They are unreadable: their keys were never stored. */
export const removeStagingDirectory = (files: Files): Promise<void> =>
  files.remove(STAGING_DIRECTORY);

/** Nulls each dangling blob reference, or deletes its row if the column is NOT NULL. */
async function removeDanglingReferences(db: WritableDb): Promise<number> {
  let droppedRowCount = 0;
  for (const table of backedUpTables) {
    for (const [property, column] of getBlobFields(table)) {
      const isDangling = sql`${column} is not null and ${column} not in (select id from blobs)`;
      if (column.notNull) {
        droppedRowCount += await db.$count(table, isDangling);
        await db.delete(table).where(isDangling);
      } else {
        const nullReference = { [property]: null };
        await db.update(table).set(nullReference).where(isDangling);
      }
    }
  }
  return droppedRowCount;
}

async function loadRecords(
  connection: SqlConnection,
  reader: BackupReader,
  migrations: string[],
  job: Job,
): Promise<StagedRecords> {
  const backupDb = drizzleOver(connection.query);
  const reportPages = startPhase(job, RESTORE_PHASES.stage, reader.rowPages.length);
  await connection.exec(`
    pragma journal_mode = memory; pragma synchronous = off;
    pragma temp_store = memory; pragma foreign_keys = off; pragma cache_size = -16384`);
  await migrate(connection, migrations.slice(0, reader.manifest.schemaVersion));
  await inTransaction(connection, async () => {
    // Only foreign keys read these rows, so an empty key saves one encryption per blob.
    await inBatches(reader.blobs, (batch) =>
      connection.query(
        `insert into blobs (id, key, size) values ${batch.map(() => "(?, x'', ?)").join()}`,
        batch.flatMap(({ id, size }) => [id, size]),
      ),
    );
    for (const page of reader.rowPages) {
      await insertRowPage(connection.query, await reader.readJson(page));
      reportPages(1);
    }
  });
  await migrate(connection, migrations);
  await connection.exec('pragma foreign_keys = on');
  return { backupDb, droppedRowCount: await removeDanglingReferences(backupDb) };
}

/** Runs `work` on the rows of `reader`, upgraded through all of `migrations`. */
export async function withStagedRecords<Result>(
  { cipher, files, sql: databases }: StagingPorts,
  reader: BackupReader,
  migrations: string[],
  job: Job,
  work: (staged: StagedRecords) => Promise<Result>,
): Promise<Result> {
  if (reader.manifest.schemaVersion > migrations.length) throw backupFailure('newerBackup');
  const directory = `${STAGING_DIRECTORY}/${newName(cipher)}`;

  async function throwStagingFailure(error: unknown): Promise<never> {
    throw failureIn(await explainWriteError(files, error)) ?? backupFailure('stagingFailed');
  }

  async function openDatabase() {
    await files.makeFolder(directory);
    return databases.open(`${directory}/records.db`);
  }

  async function stageRecords(connection: SqlConnection) {
    await connection.exec(`pragma key = "x'${hex.encode(newKey(cipher))}'"`);
    const query = sealingQuery(cipher, newKey(cipher), connection);
    return loadRecords({ ...connection, query }, reader, migrations, job);
  }

  try {
    return await closing(openDatabase().catch(throwStagingFailure), async (connection) =>
      work(await stageRecords(connection).catch(throwStagingFailure)),
    );
  } finally {
    await files.remove(directory).catch(() => undefined);
  }
}
