import { failure } from '../../base/failure';
import { createQueue } from '../../base/queue';
import { newKey } from '../../crypto/keys';
import { newHeader, streamChunks } from '../../crypto/sealed-stream';
import type { Bytes } from '../../device/bytes';
import type { Cipher } from '../../device/cipher';
import type { ByteSink } from '../../device/files';
import type { BlobRow, Blobs } from '../../storage/blobs';
import { transferFailure } from './failures';

/** The number of chunk indexes, from the first unwritten one, that are accepted. It bounds memory. */
const REORDER_WINDOW = 8;

interface BlobWriter {
  sink: ByteSink;
  /** Syncs and closes the file. With `error`, it deletes the file and rejects with that error. */
  close: (error?: Error) => Promise<BlobRow>;
}

/** Adapts the callback of `storeSealed` to a handle that stays open across requests. */
const openBlobWriter = (blobs: Blobs, key: Bytes, size: number, header: Bytes) =>
  new Promise<BlobWriter>((resolveWriter, rejectWriter) => {
    const storedBlob = blobs.storeSealed(key, size, async (sink) => {
      await sink.write(header);
      await new Promise<void>((commit, abort) => {
        function close(error?: Error) {
          if (error) abort(error);
          else commit();
          return storedBlob;
        }
        resolveWriter({ sink, close });
      });
    });
    storedBlob.catch(rejectWriter);
  });

export type IncomingBlob = Awaited<ReturnType<typeof openIncomingBlob>>;

/** A new blob of `size` bytes whose chunks the browser seals. Each is authenticated, then stored as is. */
export async function openIncomingBlob(cipher: Cipher, blobs: Blobs, size: number) {
  const key = newKey(cipher);
  const header = newHeader(cipher);
  const chunks = streamChunks(cipher, key, header, size);
  const writer = await openBlobWriter(blobs, key, size, header);
  const reorderBuffer = new Map<number, Bytes>();
  const enqueue = createQueue();
  let writtenCount = 0;
  let isClosed = false;

  function closeWriter(error?: Error) {
    isClosed = true;
    reorderBuffer.clear();
    return writer.close(error);
  }

  /** Buffers the chunk, then writes every buffered chunk that is next in order. */
  async function storeChunk(index: number, sealed: Bytes) {
    if (index < writtenCount) return;
    if (isClosed) throw transferFailure('unknownUpload');
    reorderBuffer.set(index, sealed);
    for (let next = reorderBuffer.get(writtenCount); next; next = reorderBuffer.get(writtenCount)) {
      await writer.sink.write(next).catch((error: unknown) => closeWriter(error as Error));
      reorderBuffer.delete(writtenCount);
      writtenCount++;
    }
  }

  return {
    key,
    header,
    getWrittenCount: () => writtenCount,
    getProgress: () => writtenCount / chunks.count,
    isClosed: () => isClosed,
    async addChunk(index: number, sealed: Bytes): Promise<void> {
      if (index >= Math.min(chunks.count, writtenCount + REORDER_WINDOW))
        throw transferFailure('missingChunk');
      await chunks.open(index, sealed).catch(() => {
        throw transferFailure('corruptChunk');
      });
      await enqueue(() => storeChunk(index, sealed));
    },
    finish: (): Promise<BlobRow> =>
      enqueue(() =>
        closeWriter(writtenCount < chunks.count ? transferFailure('missingChunk') : undefined),
      ),
    async discard(): Promise<void> {
      await enqueue(() => closeWriter(failure('cancelled'))).catch(() => undefined);
    },
  };
}
