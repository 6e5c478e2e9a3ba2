import { sameBytes } from '../../base/bytes';
import { closing } from '../../base/closing';
import { failure } from '../../base/failure';
import { runOrderedPool, type StartTask } from '../../base/ordered-pool';
import { CHUNK_BYTES, SEALED_CHUNK_BYTES } from '../../crypto/sealed-stream';
import type { Cipher } from '../../device/cipher';
import type { ByteSink, ByteSource } from '../../device/files';
import type { Job } from '../../session/jobs';
import type { BlobRow } from '../../storage/blobs';
import type { Space } from '../../storage/space';
import { backupFailure } from './failures';
import { DESCRIPTOR_BYTES } from './file/descriptor';
import { createEntryReader, type Entry } from './file/entries';
import type { BackupKey } from './file/header';
import { parseManifest } from './file/manifest';
import { addReadWindow } from './file/read-window';
import { EXPORT_PHASES, startPhase } from './progress';

const READ_WINDOW_BYTES = DESCRIPTOR_BYTES + SEALED_CHUNK_BYTES;
const VERIFY_LIMITS = { maxTaskCount: 8, maxTotalSize: 4 * CHUNK_BYTES };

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
 * Authenticates all of `file` in one sequential pass. Resolves to the ids of the blobs that fail
 * because they are corrupt in `space` too, and rejects on any other corruption.
 */
export async function verifyBackup(
  cipher: Cipher,
  space: Space,
  backupKey: BackupKey,
  file: ByteSource,
  job: Job,
): Promise<string[]> {
  const reportBytes = startPhase(job, EXPORT_PHASES.verify, file.size);
  const source = addReadWindow(file, READ_WINDOW_BYTES);
  const reader = createEntryReader(cipher, backupKey, source, job.signal);
  const corruptBlobIds: string[] = [];

  async function verifyBlob(blob: Entry) {
    try {
      await reader.readChunks(blob, 'sealed', (chunk) => reportBytes(chunk.length));
    } catch (error) {
      if (!backupFailure.is(error, 'corruptBackup')) throw error;
      if (!(await isSourceBlobCorrupt(space, blob, job.signal))) throw error;
      corruptBlobIds.push(blob.id);
    }
  }

  async function verifyJson(entry: Entry) {
    const json = await reader.readJson(entry);
    if (entry.kind === 'manifest') parseManifest(json);
    reportBytes(entry.size);
  }

  function verifyEntry(entry: Entry, startTask: StartTask<void>) {
    if (entry.kind !== 'blob') return verifyJson(entry);
    // The scan waits for a blob of several chunks, so that the read offsets keep ascending.
    if (entry.size > CHUNK_BYTES) return verifyBlob(entry);
    return startTask(entry.size, () => verifyBlob(entry));
  }

  if (!sameBytes(await source.read(0, backupKey.header.length), backupKey.header))
    throw backupFailure('corruptBackup');
  await runOrderedPool(VERIFY_LIMITS, (startTask) =>
    reader.scanEntries((entry) => verifyEntry(entry, startTask)),
  );
  return corruptBlobIds;
}
