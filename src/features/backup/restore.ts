import { inArray, sql } from 'drizzle-orm';
import { sumBy } from 'es-toolkit';
import { closing } from '../../base/closing';
import { sealedSize } from '../../crypto/sealed-stream';
import type { Cipher } from '../../device/cipher';
import type { PickedFile } from '../../device/pickers';
import type { Job } from '../../session/jobs';
import { openPicked } from '../../session/open-picked';
import type { Session } from '../../session/session';
import { stampAge } from '../../storage/age';
import { inBatches } from '../../storage/batches';
import type { BlobRow } from '../../storage/blobs';
import type { Tx } from '../../storage/database';
import { requireFreeSpace } from '../../storage/disk';
import migrations from '../../storage/migrations/bundle.json';
import { blobs } from '../../storage/schema/core';
import type { SearchSource } from '../../storage/search';
import type { Space } from '../../storage/space';
import { forEachBlob } from './concurrency';
import { deriveBackupKey, readHeader } from './file/header';
import { openBackupReader, type BackupReader, type Entry } from './file/reader';
import { createProgressReporter } from './progress';
import { countRecords, diffCounts, type CountDiff } from './records/counts';
import { findMissingBlobIds, mergeRecords } from './records/merge';
import { withStagedRecords, type StagedRecords, type StagingPorts } from './records/staging';
import { hasUnsavedChanges, recordRestore, runTrackedJob } from './status';

const COPY_PHASE = { label: 'Files', start: 0.05, end: 0.9 };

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

/**
 * Authenticates every blob of the backup, and copies those in `missingBlobIds` into `space`, still
 * uncommitted. Resolves to the copies, keyed by their id in the backup.
 */
async function copyBlobs(
  space: Space,
  reader: BackupReader,
  missingBlobIds: Set<string>,
  job: Job,
) {
  const copies = new Map<string, BlobRow>();
  const reportBytes = createProgressReporter(job, reader.blobs, COPY_PHASE);

  const verifyBlob = (entry: Entry) =>
    reader.readChunks(entry, ({ plaintext }) => reportBytes(plaintext.length));

  async function copyBlob(entry: Entry) {
    const copy = await space.blobs.storeSealed(entry.key, entry.size, async (sink) => {
      await sink.write(entry.header);
      await reader.readChunks(entry, async ({ sealed, plaintext }) => {
        await sink.write(sealed);
        reportBytes(plaintext.length);
      });
    });
    copies.set(entry.id, copy);
  }

  try {
    await forEachBlob(reader.blobs, 'write', (entry) =>
      missingBlobIds.has(entry.id) ? copyBlob(entry) : verifyBlob(entry),
    );
    return copies;
  } catch (error) {
    await space.blobs.discard([...copies.values()].map((copy) => copy.id));
    throw error;
  }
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
  const { signal } = job;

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

    const context = { tx, backupDb, cipher, copiedBlobs, ageOffset, searchSources, signal };
    const { unusedBlobIds, ...outcome } = await mergeRecords(context);
    await inBatches(unusedBlobIds, (batch) => tx.delete(blobs).where(inArray(blobs.id, batch)));

    const counts = diffCounts(countsBefore, await countRecords(tx));
    await recordRestore(tx, { createdAt, hadUnsavedChanges });
    return { ...outcome, ...counts, createdAt, droppedRowCount };
  }

  async function restoreStaged(reader: BackupReader, staged: StagedRecords) {
    const missingBlobIds = await findMissingBlobIds(space.db, staged.backupDb);
    const missingBlobs = reader.blobs.filter((entry) => missingBlobIds.has(entry.id));
    const requiredBytes = sumBy(missingBlobs, (entry) => sealedSize(entry.size));
    await requireFreeSpace(files, requiredBytes);
    const copies = await copyBlobs(space, reader, missingBlobIds, job);
    job.progress(COPY_PHASE.end, 'Records');
    return space.write((tx) => commitRecords(tx, reader, staged, copies), [...copies.values()]);
  }

  job.progress(0, 'Checking');
  return closing(openPicked(file), async (source) => {
    const backupKey = await deriveBackupKey(cipher, source, passphrase);
    const reader = await openBackupReader(cipher, backupKey, source, signal);
    return runTrackedJob(session, 'restore', () =>
      withStagedRecords(ports, reader, migrations, (staged) => restoreStaged(reader, staged)),
    );
  });
}
