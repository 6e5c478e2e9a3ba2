import { closing } from '../../base/closing';
import { wasStopped } from '../../base/failure';
import type { PickedFile } from '../../device/pickers';
import type { Job } from '../../session/jobs';
import { openPicked } from '../../session/open-picked';
import { inBatches } from '../../storage/batches';
import { pendingImports } from '../../storage/schema/vault';
import { commitFiles, stageFile, type StagedFile } from './adding';
import type { Vault } from './vault';

/** Small files are committed together, since each commit waits for the disk. */
const COMMIT_AFTER = { files: 32, milliseconds: 500 };

export interface ImportedFile {
  picked: PickedFile;
  blobId: string;
}

export interface ImportReport {
  imported: ImportedFile[];
  failed: { name: string; error: unknown }[];
  /** The notes of files not imported. Until they are dismissed, every unlock names those files. */
  unfinishedIds: string[];
}

/** Imports what it can. A file that fails is named in the report, and the rest go in. */
export async function importFiles(
  vault: Vault,
  files: PickedFile[],
  folderId: string | null,
  { signal, progress }: Job,
): Promise<ImportReport> {
  const { space } = vault;
  const entries = files.map((picked) => ({
    picked,
    note: { id: space.newId(), folderId, name: picked.name },
  }));
  await space.write((tx) =>
    inBatches(entries, (batch) => tx.insert(pendingImports).values(batch.map(({ note }) => note))),
  );

  const imported: ImportedFile[] = [];
  const failed: ImportReport['failed'] = [];
  const unfinished = new Set(entries.map(({ note }) => note.id));
  const staged: (StagedFile & { picked: PickedFile })[] = [];
  let committedAt = space.clock.elapsed();

  const fail = (picked: PickedFile, error: unknown) => {
    if (!wasStopped(error)) failed.push({ name: picked.name, error });
  };

  async function commit() {
    const batch = staged.splice(0);
    try {
      await commitFiles(space, batch);
      for (const { picked, row } of batch) {
        imported.push({ picked, blobId: row.blobId });
        unfinished.delete(row.id);
      }
    } catch (error) {
      for (const { picked } of batch) fail(picked, error);
    }
    committedAt = space.clock.elapsed();
  }

  for (const [index, { picked, note }] of entries.entries()) {
    if (signal.aborted) break;
    await closing(openPicked(picked), async (source) => {
      let stored = 0;
      const onBytes = (count: number) => {
        stored += count;
        progress(
          (index + stored / Math.max(1, source.size)) / files.length,
          `${index + 1} of ${files.length}`,
        );
      };
      const blob = await space.blobs.store(source, { signal, onBytes });
      staged.push({ ...(await stageFile(vault, note, blob, source)), picked });
    }).catch((error: unknown) => fail(picked, error));
    await picked.release().catch(() => undefined);

    const overdue = space.clock.elapsed() - committedAt >= COMMIT_AFTER.milliseconds;
    if (staged.length >= (overdue ? 1 : COMMIT_AFTER.files)) await commit();
  }
  if (staged.length > 0) await commit();
  return { imported, failed, unfinishedIds: [...unfinished] };
}
