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

const BUFFER_BYTES = 4 * CHUNK_BYTES;

/**
 * Calls `fill` with a sink that coalesces writes below `CHUNK_BYTES` into larger writes to `output`.
 * One write runs in the background while `fill` produces the next, so two buffers alternate.
 */
export async function withBufferedSink(
  output: ByteSink,
  signal: AbortSignal,
  fill: (sink: ByteSink) => Promise<void>,
): Promise<void> {
  let buffer = new Uint8Array(BUFFER_BYTES);
  let spareBuffer = new Uint8Array(BUFFER_BYTES);
  let bufferedBytes = 0;
  let pendingWrite = Promise.resolve();

  async function startWrite(bytes: Bytes) {
    await pendingWrite;
    pendingWrite = writeAbortably(output, bytes, signal);
    // The rejection is raised by the next `await pendingWrite`.
    pendingWrite.catch(() => undefined);
  }

  async function flushBuffer() {
    if (bufferedBytes === 0) return;
    await startWrite(buffer.subarray(0, bufferedBytes));
    [buffer, spareBuffer] = [spareBuffer, buffer];
    bufferedBytes = 0;
  }

  async function write(bytes: Bytes) {
    const isLarge = bytes.length >= CHUNK_BYTES;
    if (isLarge || bufferedBytes + bytes.length > BUFFER_BYTES) await flushBuffer();
    if (isLarge) return startWrite(bytes);
    buffer.set(bytes, bufferedBytes);
    bufferedBytes += bytes.length;
  }

  try {
    await fill({ write });
    await flushBuffer();
  } finally {
    await pendingWrite;
  }
}
