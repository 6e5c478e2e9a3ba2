import { readAll, sourceOf } from '../../base/bytes';
import { closing } from '../../base/closing';
import { failure, throwIfCancelled } from '../../base/failure';
import { pipeline } from '../../base/pipeline';
import { CHUNK_BYTES } from '../../crypto/sealed-stream';
import type { FileReader } from '../../device/files';
import type { Job } from '../../session/jobs';
import { spaceAge } from '../../storage/age';
import type { BlobRow } from '../../storage/blobs';
import migrations from '../../storage/migrations/bundle.json';
import { blobs as blobTable } from '../../storage/schema/core';
import type { Space } from '../../storage/space';
import type { Manifest } from './file/reader';
import type { BackupWriter } from './file/writer';
import { createProgressReporter } from './progress';
import { readRowPage } from './records/row-pages';
import { backedUpTables, forEachPage } from './records/tables';

const WRITE_PHASE = { label: 'Writing', start: 0, end: 0.5 };

/** Writes the manifest and all rows from one transaction's snapshot. Resolves to its blob rows. */
const writeRecords = (space: Space, writer: BackupWriter, signal: AbortSignal) =>
  space.write(async (tx) => {
    const manifest: Manifest = {
      schemaVersion: migrations.length,
      createdAt: space.clock.now(),
      spaceAge: await spaceAge(tx, space.clock),
    };
    await writer.addJson('manifest', manifest);
    for (const table of backedUpTables) {
      await forEachPage(tx, table, async (pageFilter) => {
        throwIfCancelled(signal);
        await writer.addJson('rows', await readRowPage(tx, table, pageFilter));
      });
    }
    const blobs: BlobRow[] = [];
    await forEachPage(tx, blobTable, async (pageFilter) => {
      blobs.push(...(await tx.select().from(blobTable).where(pageFilter)));
    });
    return blobs;
  });

/**
 * Writes all of `space` except the blobs in `skippedBlobIds`. A blob whose file is missing or has the
 * wrong size is added to that set.
 */
export async function writeSpace(
  space: Space,
  writer: BackupWriter,
  skippedBlobIds: Set<string>,
  job: Job,
): Promise<void> {
  const { signal } = job;
  const allBlobs = await writeRecords(space, writer, signal);
  const blobs = allBlobs.filter((blob) => !skippedBlobIds.has(blob.id));
  const options = { signal, onBytes: createProgressReporter(job, blobs, WRITE_PHASE) };

  async function openOrSkip(blob: BlobRow): Promise<FileReader | null> {
    try {
      return await space.blobs.openSealed(blob);
    } catch (error) {
      if (!failure.is(error, 'damaged')) throw error;
      skippedBlobIds.add(blob.id);
      return null;
    }
  }

  /** Reads a single-chunk blob into memory while earlier blobs are still being written. */
  async function prefetchBlob(index: number) {
    const blob = blobs[index] as BlobRow;
    const file = blob.size <= CHUNK_BYTES ? await openOrSkip(blob) : null;
    return { blob, prefetched: file && sourceOf(await closing(file, readAll)) };
  }

  async function writeBlob({ blob, prefetched }: Awaited<ReturnType<typeof prefetchBlob>>) {
    if (skippedBlobIds.has(blob.id)) return;
    const stream = prefetched ?? (await openOrSkip(blob));
    if (stream)
      await closing(stream, () => writer.addStream({ kind: 'blob', ...blob }, stream, options));
  }

  await pipeline(blobs.length, prefetchBlob, writeBlob, signal);
  await writer.finish();
}
