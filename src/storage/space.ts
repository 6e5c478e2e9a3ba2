import { v4 as uuid } from 'uuid';
import type { SpaceKey } from '../crypto/slot';
import type { Clock } from '../device/clock';
import type { Unsubscribe } from '../device/system';
import { BLOB_TRIGGERS, takeReleasedBlobs } from './blob-owners';
import { createBlobs, type BlobRow, type Blobs } from './blobs';
import { openDatabase, type Db, type Tx } from './database';
import { explainWriteError } from './disk';
import { blobFolder } from './paths';
import type { StoragePorts } from './ports';
import { blobs as blobRows } from './schema/core';

/** One unlocked set of data. Nothing in it says whether a PIN or a duress PIN opened it. */
export interface Space {
  id: string;
  /** For `storage/` and the PIN rules. Other features never need it. */
  key: SpaceKey;
  clock: Clock;
  /** Sees only what has been committed. Inside `write`, use `tx`: this would wait forever. */
  db: Db;
  blobs: Blobs;
  newId(): string;
  /**
   * Runs one transaction, and resolves once it is on disk. `newBlobs` are committed with it, or
   * deleted if it fails.
   */
  write<Result>(work: (tx: Tx) => Promise<Result>, newBlobs?: BlobRow[]): Promise<Result>;
  /** Calls back after each committed write. */
  onWrite(listener: () => void): Unsubscribe;
  /** Finishes the writes already asked for, then drops the keys. */
  close(): Promise<void>;
}

/** Takes the same time however much the space holds, so that timing does not give a decoy away. */
export async function openSpace(ports: StoragePorts, { id, dataKey }: SpaceKey): Promise<Space> {
  const { cipher, clock, files } = ports;
  const key = { id, dataKey: dataKey.slice() };
  await files.makeFolder(blobFolder(id));
  const database = await openDatabase(ports, key, BLOB_TRIGGERS);
  const blobs = createBlobs(ports, id, database.db);
  const listeners = new Set<() => void>();

  async function commit<Result>(work: (tx: Tx) => Promise<Result>, newBlobs: BlobRow[]) {
    try {
      return await database.transaction(async (tx) => {
        if (newBlobs.length > 0) await files.syncFolder(blobFolder(id));
        await tx.insertRows(blobRows, newBlobs);
        return { result: await work(tx), released: await takeReleasedBlobs(tx) };
      });
    } catch (error) {
      const explained = await explainWriteError(files, error);
      await blobs.discardUnowned(newBlobs.map((blob) => blob.id)).catch(() => undefined);
      throw explained;
    }
  }

  return {
    id,
    key,
    clock,
    db: database.db,
    blobs,
    newId: () => uuid({ random: cipher.randomBytes(16) }),
    async write(work, newBlobs = []) {
      const { result, released } = await commit(work, newBlobs);
      for (const listener of [...listeners]) listener();
      await blobs.discard(released);
      return result;
    },
    onWrite(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    async close() {
      listeners.clear();
      await database.close();
      key.dataKey.fill(0);
    },
  };
}
