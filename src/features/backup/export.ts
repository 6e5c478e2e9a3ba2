import { and, eq, inArray } from 'drizzle-orm';
import { once } from 'es-toolkit';
import { closing } from '../../base/closing';
import { wasStopped } from '../../base/failure';
import { requireValid } from '../../base/fields';
import { datedName } from '../../base/file-names';
import type { Cipher } from '../../device/cipher';
import type { ByteSink } from '../../device/files';
import type { CreatedFile, PickedFolder } from '../../device/pickers';
import type { Job } from '../../session/jobs';
import type { Session } from '../../session/session';
import { inBatches } from '../../storage/batches';
import { openOutbox } from '../../storage/outbox';
import { blobs } from '../../storage/schema/core';
import { folders, vaultItems } from '../../storage/schema/vault';
import type { Space } from '../../storage/space';
import { inPlainSight } from '../vault';
import { backupFailure } from './failures';
import { createBackupKey } from './file/header';
import { withBufferedSink } from './file/output-sink';
import { createBackupWriter } from './file/writer';
import { checkPassphrase, type PassphraseDraft } from './passphrase';
import { recordBackup, runTrackedJob } from './status';
import { verifyBackup } from './verify';
import { writeSpace } from './write-space';

interface ExportRequest extends PassphraseDraft {
  outputDirectory: PickedFolder;
}

export interface BackupReport {
  fileName: string;
  size: number;
  /** Blobs omitted because they are corrupt on this phone. `names` lists only visible vault files. */
  skipped: { count: number; names: string[] };
}

/** Writes one file and reads it back. On any failure, the file is deleted. */
async function writeAndVerify(
  cipher: Cipher,
  space: Space,
  { outputDirectory, passphrase }: ExportRequest,
  skippedBlobIds: Set<string>,
  job: Job,
) {
  // The key is derived on another thread, while this one reads the first rows.
  const pendingKey = createBackupKey(cipher, passphrase);
  // A rejection is raised by `getWriter`.
  pendingKey.catch(() => undefined);
  const writeFile = await openOutbox(outputDirectory);
  const fileName = `${datedName('Backup', space.clock)}.ptkb`;
  const result = { size: 0, corruptBlobIds: [] as string[] };

  const fill = (output: ByteSink) =>
    withBufferedSink(output, job.signal, (sink) => {
      const getWriter = once(async () => createBackupWriter(cipher, await pendingKey, sink));
      return writeSpace(space, getWriter, skippedBlobIds, job);
    });

  const verify = (file: CreatedFile) =>
    closing(file.open(), async (source) => {
      result.size = source.size;
      result.corruptBlobIds = await verifyBackup(cipher, space, await pendingKey, source, job);
    }).catch((error: unknown) => {
      throw wasStopped(error) ? error : backupFailure('verificationFailed');
    });

  const file = await writeFile(fileName, 'application/octet-stream', fill, verify);
  return { file, ...result };
}

/** A blob that was deleted during the export has no row any more, so it is not reported. */
async function describeSkippedBlobs({ db }: Space, blobIds: string[]) {
  const skipped: BackupReport['skipped'] = { count: 0, names: [] };
  await inBatches(blobIds, async (batch) => {
    skipped.count += await db.$count(blobs, inArray(blobs.id, batch));
    const items = await db
      .select({ name: vaultItems.name })
      .from(vaultItems)
      .leftJoin(folders, eq(folders.id, vaultItems.folderId))
      .where(and(inArray(vaultItems.blobId, batch), inPlainSight));
    skipped.names.push(...items.map((item) => item.name));
  });
  return skipped;
}

/** Writes the whole space to one file, and resolves only after every byte has been read back. */
export async function exportBackup(
  cipher: Cipher,
  session: Session,
  request: ExportRequest,
  job: Job,
): Promise<BackupReport> {
  requireValid(checkPassphrase(request));
  const { space } = session;
  const createdAt = space.clock.now();

  return runTrackedJob(session, 'backup', async () => {
    const skippedBlobIds = new Set<string>();
    let output = await writeAndVerify(cipher, space, request, skippedBlobIds, job);
    // A restore rejects a file with any corrupt chunk, so the export is repeated without those blobs.
    while (output.corruptBlobIds.length > 0) {
      for (const id of output.corruptBlobIds) skippedBlobIds.add(id);
      await output.file.remove();
      output = await writeAndVerify(cipher, space, request, skippedBlobIds, job);
    }
    // The backup is valid even if the disk is too full to record its date.
    await space.write((tx) => recordBackup(tx, createdAt)).catch(() => undefined);
    return {
      fileName: output.file.name,
      size: output.size,
      skipped: await describeSkippedBlobs(space, [...skippedBlobIds]),
    };
  });
}
