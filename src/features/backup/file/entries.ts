import { concatBytes, fromUtf8 } from '../../../base/bytes';
import { failure, throwIfCancelled } from '../../../base/failure';
import { pipeline } from '../../../base/pipeline';
import {
  HEADER_BYTES,
  SEAL_OVERHEAD,
  SEALED_CHUNK_BYTES,
  sealedSize,
  streamChunks,
} from '../../../crypto/sealed-stream';
import type { Bytes } from '../../../device/bytes';
import type { Cipher } from '../../../device/cipher';
import type { ByteSource } from '../../../device/files';
import { backupFailure } from '../failures';
import { DESCRIPTOR_BYTES, openDescriptor, type EntryDescriptor } from './descriptor';
import type { BackupKey } from './header';

/** A row page is about 1 MiB, unless a single row is larger. */
const MAX_JSON_BYTES = 64 * 1024 * 1024;
const MAX_ENTRY_COUNT = 2_000_000;

export interface Entry extends EntryDescriptor {
  /** The file offset of the entry's first chunk. */
  offset: number;
}

/** Reads and authenticates the entries of the backup in `source`. */
export function createEntryReader(
  cipher: Cipher,
  backupKey: BackupKey,
  source: ByteSource,
  signal?: AbortSignal,
) {
  /** Passes each entry to `onEntry` in file order, the manifest first. It reads only the descriptors. */
  async function scanEntries(onEntry: (entry: Entry) => Promise<void> | void): Promise<void> {
    let offset = backupKey.header.length;
    for (let index = 0; index < MAX_ENTRY_COUNT; index++) {
      throwIfCancelled(signal);
      if (offset + DESCRIPTOR_BYTES > source.size) throw backupFailure('truncatedBackup');
      const sealed = await source.read(offset, DESCRIPTOR_BYTES);
      const descriptor = await openDescriptor(cipher, backupKey, index, sealed);
      if (index === 0 && descriptor.kind !== 'manifest') throw backupFailure('corruptBackup');
      offset += DESCRIPTOR_BYTES;
      if (descriptor.kind === 'end') {
        if (offset !== source.size) throw backupFailure('corruptBackup');
        return;
      }
      await onEntry({ ...descriptor, offset });
      offset += sealedSize(descriptor.size) - HEADER_BYTES;
    }
    throw backupFailure('corruptBackup');
  }

  /** Authenticates the chunks of `entry`, and passes their `output` form to `onChunk` in order. */
  async function readChunks(
    entry: Entry,
    output: 'sealed' | 'plaintext',
    onChunk: (chunk: Bytes) => Promise<void> | void,
  ): Promise<void> {
    try {
      const chunks = streamChunks(cipher, entry.key, entry.header, entry.size);
      const readChunk = async (index: number) => {
        const length = chunks.lengthOf(index) + SEAL_OVERHEAD;
        const sealed = await source.read(entry.offset + index * SEALED_CHUNK_BYTES, length);
        const plaintext = await chunks.open(index, sealed);
        return output === 'sealed' ? sealed : plaintext;
      };
      await pipeline(chunks.count, readChunk, onChunk, signal);
    } catch (error) {
      throw failure.is(error, 'damaged') ? backupFailure('corruptBackup') : error;
    }
  }

  async function readJson(entry: Entry): Promise<unknown> {
    if (entry.size > MAX_JSON_BYTES) throw backupFailure('corruptBackup');
    const chunks: Bytes[] = [];
    await readChunks(entry, 'plaintext', (chunk) => void chunks.push(chunk));
    try {
      return JSON.parse(fromUtf8(concatBytes(chunks)));
    } catch {
      throw backupFailure('corruptBackup');
    }
  }

  return { scanEntries, readChunks, readJson };
}
