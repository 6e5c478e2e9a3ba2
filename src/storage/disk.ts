import { readAll } from '../base/bytes';
import { closing } from '../base/closing';
import { Failure, failure } from '../base/failure';
import type { Bytes } from '../device/bytes';
import type { ByteSink, Files, FileWriter } from '../device/files';

/** Kept free, so that the database and the key store can still write, and deleting still works. */
const RESERVE_BYTES = 16 * 1024 * 1024;

export async function requireFreeSpace(files: Files, bytes: number): Promise<void> {
  if ((await files.freeBytes()) < bytes + RESERVE_BYTES) throw failure('diskFull');
}

/** Each system words a full disk differently, so after a failed write the disk itself is asked. */
export async function explainWriteError(files: Files, error: unknown): Promise<unknown> {
  if (error instanceof Failure) return error;
  return (await files.freeBytes()) < RESERVE_BYTES ? failure('diskFull') : error;
}

const FLUSH_BYTES = 16 * 1024 * 1024;

/** Fills a file, syncs it and closes it. A large one is synced as it grows, so the disk works meanwhile. */
export function writeDurably(
  opening: FileWriter | Promise<FileWriter>,
  fill: (sink: ByteSink) => Promise<void>,
): Promise<void> {
  return closing(opening, async (writer) => {
    const flush = { last: Promise.resolve(), running: false, behind: 0 };
    async function write(bytes: Bytes) {
      await writer.write(bytes);
      flush.behind += bytes.length;
      if (flush.running || flush.behind < FLUSH_BYTES) return;
      Object.assign(flush, { running: true, behind: 0 });
      flush.last = writer.sync().then(() => {
        flush.running = false;
      });
      // A sync that failed stays the last one, and is raised below.
      flush.last.catch(() => undefined);
    }
    await fill({ write }).finally(() => flush.last);
    await writer.sync();
  });
}

/** A small file's content, or null when there is no such file. */
export async function readFile(files: Files, path: string): Promise<Bytes | null> {
  return (await files.size(path)) === null ? null : closing(files.openRead(path), readAll);
}

/** After a kill, the file holds either all of its old content or all of the new. */
export async function replaceFile(files: Files, path: string, bytes: Bytes): Promise<void> {
  const folder = path.slice(0, path.lastIndexOf('/'));
  const draft = `${path}.new`;
  try {
    await files.makeFolder(folder);
    await writeDurably(files.openWrite(draft, 'replace'), (sink) => sink.write(bytes));
    await files.rename(draft, path);
    await files.syncFolder(folder);
  } catch (error) {
    throw await explainWriteError(files, error);
  }
}
