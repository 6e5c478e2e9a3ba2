import { inArray, sql } from 'drizzle-orm';
import { closing } from '../../base/closing';
import type { Cipher } from '../../device/cipher';
import type { PickedFile } from '../../device/pickers';
import type { Job } from '../../session/jobs';
import { openPicked } from '../../session/open-picked';
import type { Session } from '../../session/session';
import { stampAge } from '../../storage/age';
import { inBatches } from '../../storage/batches';
import type { BlobRow } from '../../storage/blobs';
import type { Tx } from '../../storage/database';
import migrations from '../../storage/migrations/bundle.json';
import { blobs } from '../../storage/schema/core';
import type { SearchSource } from '../../storage/search';
import { copyBlobs } from './copy-blobs';
import { deriveBackupKey, readHeader } from './file/header';
import { openBackupReader, type BackupReader } from './file/reader';
import { RESTORE_PHASES, startPhase } from './progress';
import { countRecords, diffCounts, type CountDiff } from './records/counts';
import { findMissingBlobIds, mergeRecords } from './records/merge';
import { withStagedRecords, type StagedRecords, type StagingPorts } from './records/staging';
import { hasUnsavedChanges, recordRestore, runTrackedJob } from './status';

interface RestoreRequest {
  file: PickedFile;
  passphrase: string;
  searchSources: SearchSource[];
}

export interface RestoreReport extends CountDiff {
  /** When the backup was exported. */
  createdAt: number;
  /** Notes that differed from the local version, and were added as copies. */
  noteCopyCount: number;
  /** Whether a record of the backup has been moved to Trash since. A restore leaves it there. */
  hasTrashedRecords: boolean;
  /** Rows that were dropped because the backup does not contain their blob. */
  droppedRowCount: number;
}

/** Validates the header of `file`, which needs no passphrase. */
export const inspectBackup = (cipher: Cipher, file: PickedFile): Promise<{ size: number }> =>
  closing(openPicked(file), async (source) => {
    await readHeader(cipher, source);
    return { size: source.size };
  });

/** Adds the records that the space lacks. It is atomic: one final transaction commits everything. */
export function restoreBackup(
  ports: StagingPorts,
  session: Session,
  { file, passphrase, searchSources }: RestoreRequest,
  job: Job,
): Promise<RestoreReport> {
  const { cipher, files } = ports;
  const { space } = session;

  async function commitRecords(
    tx: Tx,
    { manifest }: BackupReader,
    { backupDb, droppedRowCount }: StagedRecords,
    copiedBlobs: Map<string, BlobRow>,
  ): Promise<RestoreReport> {
    const { createdAt } = manifest;
    await tx.run(sql`pragma defer_foreign_keys = on`);
    const hadUnsavedChanges = await hasUnsavedChanges(tx);
    const countsBefore = await countRecords(tx);
    const ageOffset = (await stampAge(tx, space.clock)) - manifest.spaceAge;

    const context = { tx, backupDb, cipher, copiedBlobs, ageOffset, searchSources, job };
    const { unusedBlobIds, ...outcome } = await mergeRecords(context);
    await inBatches(unusedBlobIds, (batch) => tx.delete(blobs).where(inArray(blobs.id, batch)));

    const counts = diffCounts(countsBefore, await countRecords(tx));
    await recordRestore(tx, { createdAt, hadUnsavedChanges });
    return { ...outcome, ...counts, createdAt, droppedRowCount };
  }

  async function restoreStaged(reader: BackupReader, staged: StagedRecords) {
    const missingBlobIds = await findMissingBlobIds(space.db, staged.backupDb);
    const copies = await copyBlobs(files, space.blobs, reader, missingBlobIds, job);
    return space.write((tx) => commitRecords(tx, reader, staged, copies), [...copies.values()]);
  }

  return closing(openPicked(file), async (source) => {
    const onBytes = startPhase(job, RESTORE_PHASES.scan, source.size);
    const backupKey = await deriveBackupKey(cipher, source, passphrase);
    const reader = await openBackupReader(cipher, backupKey, source, {
      signal: job.signal,
      onBytes,
    });
    return runTrackedJob(session, 'restore', () =>
      withStagedRecords(ports, reader, migrations, job, (staged) => restoreStaged(reader, staged)),
    );
  });
}
