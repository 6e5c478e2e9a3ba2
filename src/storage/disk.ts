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

/** The text of SQLITE_FULL. The phone's driver exposes no result code. */
const SQLITE_FULL_TEXT = 'database or disk is full';

export const isSqliteFull = (error: unknown): boolean =>
  error instanceof Error && (error.message.includes(SQLITE_FULL_TEXT) || isSqliteFull(error.cause));

/** Each system words a full disk differently, so after a failed write the disk itself is asked. */
export async function explainWriteError(files: Files, error: unknown): Promise<unknown> {
  if (error instanceof Failure) return error;
  // A rollback has already freed the space that the transaction used up.
  if (isSqliteFull(error)) return failure('diskFull');
  return (await files.freeBytes()) < RESERVE_BYTES ? failure('diskFull') : error;
}

const SYNC_INTERVAL_BYTES = 16 * 1024 * 1024;

/** Wraps `writer` so that a growing file is synced in the background, which keeps the drive busy. */
export function addBackgroundSync(writer: FileWriter): FileWriter {
  let backgroundSync: Promise<void> | null = null;
  let unsyncedBytes = 0;
  return {
    async write(bytes) {
      await writer.write(bytes);
      unsyncedBytes += bytes.length;
      if (backgroundSync || unsyncedBytes < SYNC_INTERVAL_BYTES) return;
      unsyncedBytes = 0;
      backgroundSync = writer.sync().then(() => {
        backgroundSync = null;
      });
      // A rejection stays in `backgroundSync`, and `sync` raises it.
      backgroundSync.catch(() => undefined);
    },
    async sync() {
      await backgroundSync;
      await writer.sync();
    },
    close: () => writer.close(),
  };
}

/** Fills a file, syncs it and closes it. */
export async function writeDurably(
  opening: Promise<FileWriter>,
  fill: (sink: ByteSink) => Promise<void>,
): Promise<void> {
  await closing(addBackgroundSync(await opening), async (writer) => {
    await fill(writer);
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
