import { concatBytes } from '../../../base/bytes';
import { failure } from '../../../base/failure';
import { CHUNK_BYTES } from '../../../crypto/sealed-stream';
import type { Bytes } from '../../../device/bytes';
import type { ByteSink } from '../../../device/files';

/**
 * Rejects as soon as `signal` aborts, even if the write is still pending. Rows are written inside a
 * transaction, so a stalled output directory would otherwise keep a lock from closing the database.
 */
const writeAbortably = (sink: ByteSink, bytes: Bytes, signal: AbortSignal) =>
  new Promise<void>((resolve, reject) => {
    const onAbort = () => reject(failure('cancelled'));
    if (signal.aborted) return onAbort();
    signal.addEventListener('abort', onAbort);
    sink
      .write(bytes)
      .finally(() => signal.removeEventListener('abort', onAbort))
      .then(resolve, reject);
  });

/**
 * Calls `fill` with a sink that coalesces small writes into writes of about `CHUNK_BYTES` to `output`.
 * One write runs in the background while `fill` produces the next.
 */
export async function withBufferedSink(
  output: ByteSink,
  signal: AbortSignal,
  fill: (sink: ByteSink) => Promise<void>,
): Promise<void> {
  let buffers: Bytes[] = [];
  let bufferedBytes = 0;
  let pendingWrite = Promise.resolve();

  async function startWrite() {
    const bytes = buffers.length === 1 ? (buffers[0] as Bytes) : concatBytes(buffers);
    buffers = [];
    bufferedBytes = 0;
    await pendingWrite;
    pendingWrite = writeAbortably(output, bytes, signal);
    // The rejection is raised by the next `await pendingWrite`.
    pendingWrite.catch(() => undefined);
  }

  async function write(bytes: Bytes) {
    buffers.push(bytes);
    bufferedBytes += bytes.length;
    if (bufferedBytes >= CHUNK_BYTES) await startWrite();
  }

  try {
    await fill({ write });
    await startWrite();
  } finally {
    await pendingWrite;
  }
}
