import { sumBy } from 'es-toolkit';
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
import type { Manifest } from './file/manifest';
import type { BackupWriter } from './file/writer';
import { EXPORT_PHASES, startPhase } from './progress';
import { readRowPage } from './records/row-pages';
import { backedUpTables, listPages, type PageRange } from './records/tables';

/** Resolves once the backup key has been derived, and always to the same writer. */
type GetWriter = () => Promise<BackupWriter>;

/** Writes the manifest and all rows from one transaction's snapshot. Resolves to its blob rows. */
const writeRecords = (space: Space, getWriter: GetWriter, job: Job) =>
  space.write(async (tx) => {
    const blobs: BlobRow[] = [];
    for (const { filter } of await listPages(tx, [blobTable])) {
      throwIfCancelled(job.signal);
      blobs.push(...(await tx.select().from(blobTable).where(filter)));
    }
    const manifest: Manifest = {
      schemaVersion: migrations.length,
      createdAt: space.clock.now(),
      spaceAge: await spaceAge(tx, space.clock),
    };
    const pages = await listPages(tx, backedUpTables);
    const entryCount = 1 + pages.length;
    const reportEntries = startPhase(job, EXPORT_PHASES.records, entryCount);

    const readEntry = async (index: number) =>
      index === 0 ? manifest : readRowPage(tx, pages[index - 1] as PageRange);

    async function writeEntry(json: unknown, index: number) {
      const writer = await getWriter();
      await writer.addJson(index === 0 ? 'manifest' : 'rows', json);
      reportEntries(1);
    }

    await pipeline(entryCount, readEntry, writeEntry, job.signal);
    return blobs;
  });

/**
 * Writes all of `space` except the blobs in `skippedBlobIds`. A blob whose file is missing or has the
 * wrong size is added to that set.
 */
export async function writeSpace(
  space: Space,
  getWriter: GetWriter,
  skippedBlobIds: Set<string>,
  job: Job,
): Promise<void> {
  const allBlobs = await writeRecords(space, getWriter, job);
  const blobs = allBlobs.filter((blob) => !skippedBlobIds.has(blob.id));
  const writer = await getWriter();
  const totalBytes = sumBy(blobs, (blob) => blob.size);
  const options = { signal: job.signal, onBytes: startPhase(job, EXPORT_PHASES.blobs, totalBytes) };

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

  await pipeline(blobs.length, prefetchBlob, writeBlob, job.signal);
  await writer.finish();
}
