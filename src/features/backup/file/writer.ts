import { concatBytes, sourceOf, toUtf8 } from '../../../base/bytes';
import { pipeline } from '../../../base/pipeline';
import { newKey } from '../../../crypto/keys';
import {
  chunkCount,
  HEADER_BYTES,
  SEAL_OVERHEAD,
  SEALED_CHUNK_BYTES,
  sealStream,
  type StreamOptions,
} from '../../../crypto/sealed-stream';
import type { Bytes } from '../../../device/bytes';
import type { Cipher } from '../../../device/cipher';
import type { ByteSink, ByteSource } from '../../../device/files';
import { sealDescriptor, type EntryDescriptor } from './descriptor';
import type { BackupKey } from './header';

export type BackupWriter = Awaited<ReturnType<typeof createBackupWriter>>;

/** Writes the header to `sink`. Await each call on the result before the next. */
export async function createBackupWriter(cipher: Cipher, backupKey: BackupKey, sink: ByteSink) {
  let entryCount = 0;

  /** Appends the sealed `stream` as an entry, without decrypting it. */
  async function addStream(
    entry: Omit<EntryDescriptor, 'header'>,
    stream: ByteSource,
    { signal, onBytes }: StreamOptions = {},
  ): Promise<void> {
    const header = await stream.read(0, HEADER_BYTES);
    await sink.write(await sealDescriptor(cipher, backupKey, entryCount++, { ...entry, header }));
    await pipeline(
      chunkCount(entry.size),
      (index) => stream.read(HEADER_BYTES + index * SEALED_CHUNK_BYTES, SEALED_CHUNK_BYTES),
      async (chunk) => {
        await sink.write(chunk);
        onBytes?.(chunk.length - SEAL_OVERHEAD);
      },
      signal,
    );
  }

  /** Seals `value` as JSON under a new key, and appends it as an entry. */
  async function addJson(kind: 'manifest' | 'rows', value: unknown): Promise<void> {
    const json = sourceOf(toUtf8(JSON.stringify(value)));
    const key = newKey(cipher);
    const buffers: Bytes[] = [];
    await sealStream(cipher, key, json, {
      write(bytes) {
        buffers.push(bytes);
        return Promise.resolve();
      },
    });
    await addStream({ kind, id: '', size: json.size, key }, sourceOf(concatBytes(buffers)));
  }

  async function finish(): Promise<void> {
    await sink.write(await sealDescriptor(cipher, backupKey, entryCount, { kind: 'end' }));
  }

  await sink.write(backupKey.header);
  return { addStream, addJson, finish };
}
