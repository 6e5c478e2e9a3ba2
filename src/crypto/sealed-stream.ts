/**
 * The sealed stream: the one format of vault files, thumbnails, voice clips, backups and transfers.
 * docs/formats.md specifies it.
 */
import { concatBytes, sameBytes, toUtf8 } from '../base/bytes';
import { failure } from '../base/failure';
import { pipeline } from '../base/pipeline';
import type { Bytes } from '../device/bytes';
import type { Cipher } from '../device/cipher';
import type { ByteSink, ByteSource } from '../device/files';

const MAGIC = toUtf8('PTKS');
const VERSION = 1;
const ID_BYTES = 16;

export const HEADER_BYTES = MAGIC.length + 1 + ID_BYTES;
export const CHUNK_BYTES = 1024 * 1024;
/** The IV and the tag. */
export const SEAL_OVERHEAD = 12 + 16;
export const SEALED_CHUNK_BYTES = CHUNK_BYTES + SEAL_OVERHEAD;

export type StreamCipher = Pick<Cipher, 'seal' | 'open' | 'randomBytes'>;

export interface StreamOptions {
  signal?: AbortSignal;
  /** Called with the count of plain bytes that were just finished. */
  onBytes?: (count: number) => void;
}

/** An empty stream still has one chunk, so that a stream cut down to its header does not open. */
export const chunkCount = (plainSize: number): number =>
  Math.max(1, Math.ceil(plainSize / CHUNK_BYTES));

export const sealedSize = (plainSize: number): number =>
  HEADER_BYTES + plainSize + chunkCount(plainSize) * SEAL_OVERHEAD;

/** Ties a chunk to its stream, to its place in it, and to whether the stream ends there. */
function associatedData(header: Bytes, index: number, count: number): Bytes {
  const data = new Uint8Array(HEADER_BYTES + 5);
  data.set(header);
  new DataView(data.buffer).setUint32(HEADER_BYTES, index);
  data[HEADER_BYTES + 4] = index === count - 1 ? 1 : 0;
  return data;
}

export const newHeader = (cipher: StreamCipher): Bytes =>
  concatBytes([MAGIC, Uint8Array.of(VERSION), cipher.randomBytes(ID_BYTES)]);

/** Seals and opens single chunks of one stream, in any order. */
export function streamChunks(cipher: StreamCipher, key: Bytes, header: Bytes, plainSize: number) {
  const known =
    header.length === HEADER_BYTES &&
    sameBytes(header.subarray(0, MAGIC.length), MAGIC) &&
    header[MAGIC.length] === VERSION;
  if (!known) throw failure('damaged');
  const count = chunkCount(plainSize);
  const lengthOf = (index: number) => Math.min(CHUNK_BYTES, plainSize - index * CHUNK_BYTES);
  return {
    count,
    lengthOf,
    async seal(index: number, plain: Bytes): Promise<Bytes> {
      if (plain.length !== lengthOf(index)) throw failure('unreadable');
      return cipher.seal(key, plain, associatedData(header, index, count));
    },
    async open(index: number, sealed: Bytes): Promise<Bytes> {
      const plain = await cipher.open(key, sealed, associatedData(header, index, count));
      if (plain?.length !== lengthOf(index)) throw failure('damaged');
      return plain;
    },
  };
}

/** Seals all of `source` into `sink`. Fails as `unreadable` if it is not the size that it claims. */
export async function sealStream(
  cipher: StreamCipher,
  key: Bytes,
  source: ByteSource,
  sink: ByteSink,
  { signal, onBytes }: StreamOptions = {},
): Promise<void> {
  const header = newHeader(cipher);
  const chunks = streamChunks(cipher, key, header, source.size);
  await sink.write(header);
  await pipeline(
    chunks.count,
    async (index) => {
      // Asking for one byte past the end catches a source that is longer than it claims.
      const length = chunks.lengthOf(index) + (index === chunks.count - 1 ? 1 : 0);
      return chunks.seal(index, await source.read(index * CHUNK_BYTES, length));
    },
    async (sealed, index) => {
      await sink.write(sealed);
      onBytes?.(chunks.lengthOf(index));
    },
    signal,
  );
}

/** The plain bytes of a sealed stream. Every read is authenticated, and fails as `damaged`. */
export interface OpenStream extends ByteSource {
  /** Writes the whole stream to `sink`. Success proves that none of it was changed or cut. */
  copyTo(sink: ByteSink, options?: StreamOptions): Promise<void>;
}

export async function openStream(
  cipher: StreamCipher,
  key: Bytes,
  sealed: ByteSource,
): Promise<OpenStream> {
  const body = sealed.size - HEADER_BYTES;
  const size = body - Math.ceil(body / SEALED_CHUNK_BYTES) * SEAL_OVERHEAD;
  if (size < 0 || sealedSize(size) !== sealed.size) throw failure('damaged');

  // Most streams are one small chunk, which then comes with the header in a single read.
  const single = size <= CHUNK_BYTES;
  const start = await sealed.read(0, single ? sealed.size : HEADER_BYTES);
  const chunks = streamChunks(cipher, key, start.subarray(0, HEADER_BYTES), size);
  const whole = single ? await chunks.open(0, start.subarray(HEADER_BYTES)) : null;
  const chunkAt = async (index: number) =>
    whole ??
    chunks.open(
      index,
      await sealed.read(HEADER_BYTES + index * SEALED_CHUNK_BYTES, SEALED_CHUNK_BYTES),
    );

  return {
    size,
    async read(offset, length) {
      const end = Math.min(size, offset + length);
      if (end <= offset) return new Uint8Array(0);
      const first = Math.floor(offset / CHUNK_BYTES);
      const count = Math.ceil(end / CHUNK_BYTES) - first;
      const partOf = async (index: number) => {
        const at = index * CHUNK_BYTES;
        return (await chunkAt(index)).subarray(Math.max(0, offset - at), end - at);
      };
      if (count === 1) return partOf(first);
      const bytes = new Uint8Array(end - offset);
      await pipeline(
        count,
        (step) => partOf(first + step),
        (part, step) => bytes.set(part, Math.max(0, (first + step) * CHUNK_BYTES - offset)),
      );
      return bytes;
    },
    copyTo: (sink, { signal, onBytes } = {}) =>
      pipeline(
        chunks.count,
        chunkAt,
        async (plain) => {
          await sink.write(plain);
          onBytes?.(plain.length);
        },
        signal,
      ),
  };
}
