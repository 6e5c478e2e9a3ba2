import { closing } from '../../base/closing';
import type { Pickers } from '../../device/pickers';
import type { Job } from '../../session/jobs';
import type { Space } from '../../storage/space';
import type { ImportedFile } from './importing';

/** Reads the stored copies back from disk. Fails as `damaged` unless every byte authenticates. */
export async function verifyImported(
  { blobs }: Space,
  files: ImportedFile[],
  { signal, progress }: Job,
): Promise<void> {
  for (const [index, { blobId }] of files.entries()) {
    await closing(blobs.open(blobId), (blob) =>
      blob.copyTo({ write: () => Promise.resolve() }, { signal }),
    );
    progress((index + 1) / files.length);
  }
}

/** Deletes gallery originals. Resolves to the names of those that are still there. */
export async function deleteOriginals(pickers: Pickers, files: ImportedFile[]): Promise<string[]> {
  const originals = files.flatMap(({ picked }) => picked.original ?? []);
  const gone = new Set<string | null>(await pickers.deleteOriginals(originals).catch(() => []));
  return files.filter(({ picked }) => !gone.has(picked.original)).map(({ picked }) => picked.name);
}
