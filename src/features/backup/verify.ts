import { sameBytes } from '../../base/bytes';
import { closing } from '../../base/closing';
import { failure } from '../../base/failure';
import type { Cipher } from '../../device/cipher';
import type { ByteSink, ByteSource } from '../../device/files';
import type { Job } from '../../session/jobs';
import type { BlobRow } from '../../storage/blobs';
import type { Space } from '../../storage/space';
import { forEachBlob } from './concurrency';
import { backupFailure } from './failures';
import type { BackupKey } from './file/header';
import { openBackupReader } from './file/reader';
import { createProgressReporter } from './progress';

const VERIFY_PHASE = { label: 'Reading it back', start: 0.5, end: 1 };

const NULL_SINK: ByteSink = { write: () => Promise.resolve() };

async function isSourceBlobCorrupt(space: Space, blob: BlobRow, signal: AbortSignal) {
  try {
    await closing(space.blobs.open(blob), (stream) => stream.copyTo(NULL_SINK, { signal }));
    return false;
  } catch (error) {
    if (failure.is(error, 'damaged')) return true;
    throw error;
  }
}

/**
 * Authenticates all of `source`, as a restore does. Resolves to the ids of the blobs that fail
 * because they are corrupt in `space` too, and rejects on any other corruption.
 */
export async function verifyBackup(
  cipher: Cipher,
  space: Space,
  backupKey: BackupKey,
  source: ByteSource,
  job: Job,
): Promise<string[]> {
  if (!sameBytes(await source.read(0, backupKey.header.length), backupKey.header))
    throw backupFailure('corruptBackup');
  const reader = await openBackupReader(cipher, backupKey, source, job.signal);
  for (const page of reader.rowPages) await reader.readJson(page);

  const reportBytes = createProgressReporter(job, reader.blobs, VERIFY_PHASE);
  const corruptBlobIds: string[] = [];
  await forEachBlob(reader.blobs, 'read', async (blob) => {
    try {
      await reader.readChunks(blob, ({ plaintext }) => reportBytes(plaintext.length));
    } catch (error) {
      if (!backupFailure.is(error, 'corruptBackup')) throw error;
      if (!(await isSourceBlobCorrupt(space, blob, job.signal))) throw error;
      corruptBlobIds.push(blob.id);
    }
  });
  return corruptBlobIds;
}
