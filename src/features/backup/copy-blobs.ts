import { sumBy } from 'es-toolkit';
import { runOrderedPool } from '../../base/ordered-pool';
import { CHUNK_BYTES, SEAL_OVERHEAD, sealedSize } from '../../crypto/sealed-stream';
import type { ByteSink, Files } from '../../device/files';
import type { Job } from '../../session/jobs';
import type { BlobRow, Blobs } from '../../storage/blobs';
import { requireFreeSpace } from '../../storage/disk';
import type { Entry } from './file/entries';
import type { BackupReader } from './file/reader';
import { RESTORE_PHASES, startPhase } from './progress';

/** Small blobs overlap their fsync latency. The size limit bounds memory. */
export const COPY_LIMITS = { maxTaskCount: 16, maxTotalSize: 12 * CHUNK_BYTES };

/**
 * Authenticates every blob of the backup, and copies those in `missingBlobIds` into `blobs`, still
 * uncommitted. Resolves to the copies, keyed by their id in the backup.
 */
export async function copyBlobs(
  files: Files,
  blobs: Blobs,
  reader: BackupReader,
  missingBlobIds: Set<string>,
  job: Job,
): Promise<Map<string, BlobRow>> {
  const isMissing = (entry: Entry) => missingBlobIds.has(entry.id);
  const requiredBytes = sumBy(reader.blobs.filter(isMissing), (entry) => sealedSize(entry.size));
  await requireFreeSpace(files, requiredBytes);

  const totalBytes = sumBy(reader.blobs, (entry) => entry.size);
  const reportBytes = startPhase(job, RESTORE_PHASES.copy, totalBytes);
  const copies = new Map<string, BlobRow>();

  const readBlob = (entry: Entry, sink?: ByteSink) =>
    reader.readChunks(entry, 'sealed', async (chunk) => {
      await sink?.write(chunk);
      reportBytes(chunk.length - SEAL_OVERHEAD);
    });

  async function copyBlob(entry: Entry) {
    const copy = await blobs.writeSealed(entry.key, entry.size, async (sink) => {
      await sink.write(entry.header);
      await readBlob(entry, sink);
    });
    copies.set(entry.id, copy);
  }

  try {
    await runOrderedPool(COPY_LIMITS, async (startTask) => {
      for (const entry of reader.blobs)
        await startTask(entry.size, () => (isMissing(entry) ? copyBlob(entry) : readBlob(entry)));
    });
    return copies;
  } catch (error) {
    await blobs.discard([...copies.values()].map((copy) => copy.id));
    throw error;
  }
}
