import { partition } from 'es-toolkit';
import { CHUNK_BYTES } from '../../crypto/sealed-stream';

/** A single-chunk blob is dominated by open and fsync latency, which overlaps well. */
const SMALL_BLOB_WORKERS = 16;
/** A larger blob already has several chunks in flight, so this limit bounds memory. */
const LARGE_BLOB_WORKERS = 3;

async function runWorkers<Item>(
  items: Item[],
  workerCount: number,
  task: (item: Item) => Promise<void>,
) {
  const remaining = items.values();
  const errors: unknown[] = [];
  async function runWorker() {
    for (let next = remaining.next(); !next.done && errors.length === 0; next = remaining.next())
      await task(next.value).catch((error: unknown) => errors.push(error));
  }
  await Promise.all(Array.from({ length: workerCount }, runWorker));
  if (errors.length > 0) throw errors[0];
}

/**
 * Runs `task` for each of `blobs`, concurrently and in no fixed order. After a rejection it starts no
 * more tasks, waits for those in flight, and rejects with the first error.
 */
export async function forEachBlob<Item extends { size: number }>(
  blobs: Item[],
  task: (blob: Item) => Promise<void>,
): Promise<void> {
  const [smallBlobs, largeBlobs] = partition(blobs, (blob) => blob.size <= CHUNK_BYTES);
  await runWorkers(smallBlobs, SMALL_BLOB_WORKERS, task);
  await runWorkers(largeBlobs, LARGE_BLOB_WORKERS, task);
}
