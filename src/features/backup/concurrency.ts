import { partition } from 'es-toolkit';
import { CHUNK_BYTES } from '../../crypto/sealed-stream';

/**
 * Writing a single-chunk blob is dominated by fsync latency, which overlaps well. Reading one is
 * CPU-bound, and further workers only make its buffers outlive a minor garbage collection.
 */
const SMALL_BLOB_WORKERS = { write: 16, read: 4 };
/** A larger blob already has several chunks in flight, so this limit bounds memory. */
const LARGE_BLOB_WORKERS = 3;

/**
 * Runs `task` for each of `blobs`, concurrently and in no fixed order. After a rejection it starts no
 * more tasks, waits for those in flight, and rejects with the first error.
 */
export async function forEachBlob<Item extends { size: number }>(
  blobs: Item[],
  workload: keyof typeof SMALL_BLOB_WORKERS,
  task: (blob: Item) => Promise<void>,
): Promise<void> {
  const errors: unknown[] = [];

  async function runWorker(stack: Item[]) {
    for (let blob = stack.pop(); blob && errors.length === 0; blob = stack.pop())
      await task(blob).catch((error: unknown) => errors.push(error));
  }

  // Reversed, so that the workers pop the blobs in file order.
  const [smallBlobs, largeBlobs] = partition(
    [...blobs].reverse(),
    ({ size }) => size <= CHUNK_BYTES,
  );
  await Promise.all([
    ...Array.from({ length: SMALL_BLOB_WORKERS[workload] }, () => runWorker(smallBlobs)),
    ...Array.from({ length: LARGE_BLOB_WORKERS }, () => runWorker(largeBlobs)),
  ]);
  if (errors.length > 0) throw errors[0];
}
