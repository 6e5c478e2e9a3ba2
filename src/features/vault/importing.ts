import { limitAsync, noop } from 'es-toolkit';
import { closing } from '../../base/closing';
import { wasStopped } from '../../base/failure';
import { runOrderedPool, type StartTask } from '../../base/ordered-pool';
import type { FileReader } from '../../device/files';
import type { PickedFile } from '../../device/pickers';
import type { Job } from '../../session/jobs';
import { openPicked } from '../../session/open-picked';
import { pendingImports } from '../../storage/schema/vault';
import type { Space } from '../../storage/space';
import { commitFiles, stageFile, type StagedFile } from './adding';
import type { Vault } from './vault';

/**
 * Small files overlap their fsync latency. The size limit bounds memory, and is below the disk's
 * reserve, because each file checks the free space on its own.
 */
export const IMPORT_LIMITS = { maxTaskCount: 16, maxTotalSize: 12 * 1024 * 1024 };
/** HEIC and video thumbnails use hardware decoders, of which a phone has few. */
const MAX_CONCURRENT_THUMBNAILS = 2;
const COMMIT_THRESHOLD = { fileCount: 250, elapsedMs: 500 };

export interface ImportedFile {
  picked: PickedFile;
  blobId: string;
}

export interface ImportReport {
  imported: ImportedFile[];
  failed: { name: string; error: unknown }[];
  /** The remaining rows of `pendingImports`. Until they are dismissed, every unlock names them. */
  unfinishedIds: string[];
}

/** The state of one picked file. `blobId` is set once it is committed. */
interface ImportEntry {
  id: string;
  picked: PickedFile;
  blobId?: string;
  error?: unknown;
}

type StagedEntry = StagedFile & { entry: ImportEntry };

/** Commits staged files in batches, one transaction at a time, while later files are being stored. */
function createCommitter(space: Space) {
  const waitingFiles: StagedEntry[] = [];
  let runningCommit = Promise.resolve();
  let lastCommitTime = space.clock.elapsed();

  async function commitBatch(batch: StagedEntry[]) {
    try {
      await commitFiles(space, batch);
      for (const { entry, row } of batch) entry.blobId = row.blobId;
    } catch (error) {
      for (const { entry } of batch) entry.error = error;
    }
  }

  async function startCommit() {
    await runningCommit;
    lastCommitTime = space.clock.elapsed();
    runningCommit = commitBatch(waitingFiles.splice(0));
  }

  return {
    async addFile(file: StagedEntry) {
      waitingFiles.push(file);
      const isOverdue = space.clock.elapsed() - lastCommitTime >= COMMIT_THRESHOLD.elapsedMs;
      if (isOverdue || waitingFiles.length >= COMMIT_THRESHOLD.fileCount) await startCommit();
    },
    async commitRemaining() {
      if (waitingFiles.length > 0) await startCommit();
      await runningCommit;
    },
  };
}

/** Stores `entries` concurrently, commits them in order, and records each outcome on its entry. */
async function importEntries(
  vault: Vault,
  entries: ImportEntry[],
  folderId: string | null,
  { signal, progress }: Job,
) {
  const { space } = vault;
  const committer = createCommitter(space);
  const stageBlob = limitAsync(stageFile, MAX_CONCURRENT_THUMBNAILS);
  let settledCount = 0;
  let storedFraction = 0;

  async function settleEntry(file: StagedEntry | null) {
    settledCount++;
    if (file) await committer.addFile(file);
  }

  async function storeEntry(entry: ImportEntry, source: FileReader): Promise<StagedEntry> {
    // The time is read before any await, so that the order by date is the order of the pick.
    const file = { id: entry.id, name: entry.picked.name, folderId, createdAt: space.clock.now() };
    const onBytes = (byteCount: number) => {
      storedFraction += (source.size > 0 ? byteCount / source.size : 1) / entries.length;
      progress(storedFraction, `${settledCount + 1} of ${entries.length}`);
    };
    const blob = await space.blobs.store(source, { signal, onBytes });
    return { ...(await stageBlob(vault, file, blob, source)), entry };
  }

  async function startEntries(startTask: StartTask<StagedEntry | null>) {
    for (const entry of entries) {
      if (signal.aborted) break;
      const recordError = (error: unknown) => {
        entry.error = error;
        return null;
      };
      const source = await openPicked(entry.picked).catch(recordError);
      await startTask(source?.size ?? 0, async () => {
        const file =
          source && (await closing(source, () => storeEntry(entry, source)).catch(recordError));
        await entry.picked.release().catch(noop);
        return file;
      });
    }
  }

  await runOrderedPool(IMPORT_LIMITS, startEntries, settleEntry);
  await committer.commitRemaining();
}

/** Imports as many of `files` as possible. The report lists those that failed. */
export async function importFiles(
  vault: Vault,
  files: PickedFile[],
  folderId: string | null,
  job: Job,
): Promise<ImportReport> {
  const { space } = vault;
  const entries = files.map((picked): ImportEntry => ({ id: space.newId(), picked }));
  const pendingRows = entries.map(({ id, picked }) => ({ id, folderId, name: picked.name }));
  await space.write((tx) => tx.insertRows(pendingImports, pendingRows));
  await importEntries(vault, entries, folderId, job);

  const report: ImportReport = { imported: [], failed: [], unfinishedIds: [] };
  for (const { id, picked, blobId, error } of entries) {
    if (blobId) report.imported.push({ picked, blobId });
    else report.unfinishedIds.push(id);
    if (error && !wasStopped(error)) report.failed.push({ name: picked.name, error });
  }
  return report;
}
