import { createHash } from 'node:crypto';
import { createReadStream, statSync } from 'node:fs';
import { mkdir, open, rename, rm } from 'node:fs/promises';
import { dirname, join } from 'node:path';
import { pipeline } from 'node:stream/promises';
import { closing } from '../../src/base/closing';
import type { PinnedFile } from './pins';

const MAX_ATTEMPTS = 3;

type ProgressListener = (byteCount: number) => void;

const getFileSize = (path: string) => statSync(path, { throwIfNoEntry: false })?.size ?? 0;

export async function matchesChecksum(
  path: string,
  { size, sha256 }: PinnedFile,
): Promise<boolean> {
  if (getFileSize(path) !== size) return false;
  const hash = createHash('sha256');
  await pipeline(createReadStream(path), hash);
  return hash.digest('hex') === sha256;
}

/** Appends the missing bytes of `file` to `partialPath`. */
async function resumeDownload(partialPath: string, file: PinnedFile, onProgress: ProgressListener) {
  const offset = getFileSize(partialPath);
  if (offset >= file.size) return;
  const { ok, status, body } = await fetch(file.url, {
    headers: offset > 0 ? { range: `bytes=${offset}-` } : {},
  });
  if (!ok || !body) throw new Error(`HTTP status ${status}`);

  // A server that ignores the Range header responds with status 200 and the whole file.
  let byteCount = status === 206 ? offset : 0;
  await closing(open(partialPath, byteCount > 0 ? 'a' : 'w'), async (handle) => {
    for await (const chunk of body) {
      await handle.appendFile(chunk);
      byteCount += chunk.length;
      if (byteCount > file.size) break;
      onProgress(byteCount);
    }
  });
}

/**
 * Downloads `file` into `outputDirectory`, unless it is already there. The data is written to a
 * `.part` file, which is renamed only when its checksum matches.
 */
export async function downloadFile(
  outputDirectory: string,
  file: PinnedFile,
  onProgress: ProgressListener,
): Promise<void> {
  const path = join(outputDirectory, file.path);
  const partialPath = `${path}.part`;
  if (await matchesChecksum(path, file)) return;
  await rm(path, { force: true });
  await mkdir(dirname(path), { recursive: true });

  for (let attempt = 1; ; attempt++) {
    try {
      await resumeDownload(partialPath, file, onProgress);
      if (await matchesChecksum(partialPath, file)) return await rename(partialPath, path);
      await rm(partialPath);
      throw new Error(`checksum mismatch, expected sha256 ${file.sha256}`);
    } catch (error) {
      if (attempt < MAX_ATTEMPTS) continue;
      const reason = (error as Error).message;
      throw new Error(`Download of ${file.url} failed: ${reason}`, { cause: error });
    }
  }
}
