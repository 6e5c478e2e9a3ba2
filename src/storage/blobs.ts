import { eq, sql } from 'drizzle-orm';
import { readAll } from '../base/bytes';
import { closing } from '../base/closing';
import { failure } from '../base/failure';
import { newKey, newName } from '../crypto/keys';
import {
  openStream,
  sealedSize,
  sealStream,
  type OpenStream,
  type StreamOptions,
} from '../crypto/sealed-stream';
import type { Bytes } from '../device/bytes';
import type { ByteSink, ByteSource, FileReader } from '../device/files';
import { inBatches } from './batches';
import type { Db } from './database';
import { explainWriteError, requireFreeSpace, writeDurably } from './disk';
import { blobFolder } from './paths';
import type { StoragePorts } from './ports';
import { blobs } from './schema/core';

/** A sealed file's name, its own key and its plain size. */
export type BlobRow = typeof blobs.$inferSelect;

export type OpenBlob = OpenStream & FileReader;

type FillBlob = (sink: ByteSink) => Promise<void>;

export type Blobs = ReturnType<typeof createBlobs>;

/**
 * A space's sealed files. A new blob is on disk and synced, but belongs to nothing until it is
 * passed to `space.write` along with the row that points to it.
 */
export function createBlobs({ cipher, files }: StoragePorts, spaceId: string, db: Db) {
  const folder = blobFolder(spaceId);
  const pathOf = (id: string) => `${folder}/${id}`;
  const madeInThisRun = new Set<string>();

  async function discard(ids: string[]): Promise<void> {
    // A file that stays is harmless without its key, and the next sweep takes it.
    for (const id of ids) await files.remove(pathOf(id)).catch(() => undefined);
  }

  const discardUnowned = (ids: string[]) =>
    inBatches(ids, async (batch) => {
      // One JSON parameter in, and usually no row out: the sweep passes every blob at each unlock.
      const orphans = await db.values<[string]>(sql`
        select value from json_each(${JSON.stringify(batch)})
        where value not in (select ${blobs.id} from ${blobs})`);
      await discard(orphans.flat());
    });

  async function writeSealed(key: Bytes, size: number, fill: FillBlob): Promise<BlobRow> {
    const id = newName(cipher);
    madeInThisRun.add(id);
    try {
      await writeDurably(files.openWrite(pathOf(id), 'replace'), fill);
      return { id, key, size };
    } catch (error) {
      const explained = await explainWriteError(files, error);
      await discard([id]);
      throw explained;
    }
  }

  async function storeSealed(key: Bytes, size: number, fill: FillBlob): Promise<BlobRow> {
    await requireFreeSpace(files, sealedSize(size));
    return writeSealed(key, size, fill);
  }

  async function find(id: string): Promise<BlobRow> {
    const [row] = await db.select().from(blobs).where(eq(blobs.id, id));
    if (!row) throw failure('gone');
    return row;
  }

  async function openSealed(blob: BlobRow): Promise<FileReader> {
    const file = await files.openRead(pathOf(blob.id)).catch(() => null);
    if (file?.size === sealedSize(blob.size)) return file;
    await file?.close();
    throw failure('damaged');
  }

  async function open(which: string | BlobRow): Promise<OpenBlob> {
    const blob = typeof which === 'string' ? await find(which) : which;
    const file = await openSealed(blob);
    try {
      return { ...(await openStream(cipher, blob.key, file)), close: () => file.close() };
    } catch (error) {
      await file.close();
      throw error;
    }
  }

  return {
    /** Seals plain bytes into a new blob. */
    store(source: ByteSource, options?: StreamOptions): Promise<BlobRow> {
      const key = newKey(cipher);
      return storeSealed(key, source.size, (sink) =>
        sealStream(cipher, key, source, sink, options),
      );
    },
    /** Makes a new blob of a stream that is sealed already. The caller authenticates it. */
    storeSealed,
    /** Like `storeSealed`, for a caller that has checked the free space for many blobs at once. */
    writeSealed,
    /** Deletes the files of blobs that have no row. */
    discard,
    /** Like `discard`, but asks the database first: a commit that reports failure may have held. */
    discardUnowned,
    find,
    /** A blob's plain bytes. Close it after use. */
    open,
    /** A blob's file as it is on disk. Close it after use. */
    openSealed,
    read: (which: string | BlobRow): Promise<Bytes> => closing(open(which), readAll),
    /** Deletes the files that an earlier run wrote but never committed. */
    async sweep(): Promise<void> {
      const names = (await files.list(folder)).filter((name) => !madeInThisRun.has(name));
      await discardUnowned(names);
    },
  };
}
