import { failure, throwIfCancelled } from '../../src/base/failure';
import { pipeline } from '../../src/base/pipeline';
import { CHUNK_BYTES, streamChunks } from '../../src/crypto/sealed-stream';
import type { ByteSource } from '../../src/device/files';
import type { StreamParams } from '../../src/engines/transfer-messages';
import { webCrypto } from '../web-crypto';
import { decodeHex, type CallRpc } from './client';

export interface TransferOptions {
  signal: AbortSignal;
  /** `fraction` is from 0 to 1. */
  onProgress: (fraction: number) => void;
}

const createChunkCipher = ({ key, header }: StreamParams, size: number) =>
  streamChunks(webCrypto, decodeHex(key), decodeHex(header), size);

/** Seals and uploads `file`. A second call with the same `id` resumes after the last stored chunk. */
export async function uploadFile(
  callRpc: CallRpc,
  id: string,
  file: ByteSource & { name: string },
  { signal, onProgress }: TransferOptions,
): Promise<void> {
  const { name, size } = file;
  try {
    // Not abortable: an aborted request could reach the phone after `cancelUpload`.
    const { result } = await callRpc({ type: 'beginUpload', id, name, size });
    const { writtenCount } = result;
    const chunks = createChunkCipher(result, size);
    await pipeline(
      chunks.count - writtenCount,
      async (step) => {
        const index = writtenCount + step;
        const plaintext = await file.read(index * CHUNK_BYTES, CHUNK_BYTES);
        const attachment = await chunks.seal(index, plaintext);
        await callRpc({ type: 'writeChunk', id, index }, { attachment, signal });
        return index;
      },
      (index) => onProgress((index + 1) / chunks.count),
    );
    throwIfCancelled(signal);
  } catch (error) {
    // After any other error, the partial upload stays on the phone so that a retry can resume it.
    if (signal.aborted || failure.is(error, 'unreadable'))
      await callRpc({ type: 'cancelUpload', id }).catch(() => undefined);
    throw error;
  }
  await callRpc({ type: 'finishUpload', id });
}

/** Downloads the offered file `id`. It resolves only if every chunk authenticates. */
export async function downloadFile(
  callRpc: CallRpc,
  id: string,
  { signal, onProgress }: TransferOptions,
): Promise<File> {
  const { result } = await callRpc({ type: 'beginDownload', id }, { signal });
  const chunks = createChunkCipher(result, result.size);
  // A browser can move Blobs out of memory, which it cannot do with typed arrays.
  const parts: Blob[] = [];
  await pipeline(
    chunks.count,
    async (index) => {
      const { attachment } = await callRpc({ type: 'readChunk', id, index }, { signal });
      return chunks.open(index, attachment);
    },
    (plaintext) => {
      parts.push(new Blob([plaintext]));
      onProgress(parts.length / chunks.count);
    },
  );
  await callRpc({ type: 'finishDownload', id }).catch(() => undefined);
  // This type makes a browser save the file and never render it.
  return new File(parts, result.name, { type: 'application/octet-stream' });
}
