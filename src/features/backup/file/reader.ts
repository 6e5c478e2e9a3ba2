import * as v from 'valibot';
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

const Manifest = v.object({
  /** The number of migrations that the exported database had applied. */
  schemaVersion: v.pipe(v.number(), v.integer(), v.minValue(1)),
  createdAt: v.pipe(v.number(), v.minValue(0), v.maxValue(Date.UTC(9999, 0))),
  /** The age of the exported space, which is the time base of its `trashed_at` columns. */
  spaceAge: v.pipe(v.number(), v.safeInteger()),
});
export type Manifest = v.InferOutput<typeof Manifest>;

export interface Entry extends EntryDescriptor {
  /** The file offset of the entry's first chunk. */
  offset: number;
}

interface Chunk {
  sealed: Bytes;
  plaintext: Bytes;
}

export type BackupReader = Awaited<ReturnType<typeof openBackupReader>>;

/** Seeks from descriptor to descriptor, so that truncation is detected before any content is read. */
async function scanEntries(
  cipher: Cipher,
  backupKey: BackupKey,
  source: ByteSource,
  signal: AbortSignal,
): Promise<Entry[]> {
  const entries: Entry[] = [];
  let offset = backupKey.header.length;
  while (entries.length < MAX_ENTRY_COUNT) {
    throwIfCancelled(signal);
    if (offset + DESCRIPTOR_BYTES > source.size) throw backupFailure('truncatedBackup');
    const sealed = await source.read(offset, DESCRIPTOR_BYTES);
    const descriptor = await openDescriptor(cipher, backupKey, entries.length, sealed);
    offset += DESCRIPTOR_BYTES;
    if (descriptor.kind === 'end') {
      if (offset !== source.size) throw backupFailure('corruptBackup');
      return entries;
    }
    entries.push({ ...descriptor, offset });
    offset += sealedSize(descriptor.size) - HEADER_BYTES;
  }
  throw backupFailure('corruptBackup');
}

export async function openBackupReader(
  cipher: Cipher,
  backupKey: BackupKey,
  source: ByteSource,
  signal: AbortSignal,
) {
  /** Authenticates the chunks of `entry`, and passes them to `onChunk` in order. */
  async function readChunks(entry: Entry, onChunk: (chunk: Chunk) => Promise<void> | void) {
    try {
      const chunks = streamChunks(cipher, entry.key, entry.header, entry.size);
      const readChunk = async (index: number): Promise<Chunk> => {
        const length = chunks.lengthOf(index) + SEAL_OVERHEAD;
        const sealed = await source.read(entry.offset + index * SEALED_CHUNK_BYTES, length);
        return { sealed, plaintext: await chunks.open(index, sealed) };
      };
      await pipeline(chunks.count, readChunk, onChunk, signal);
    } catch (error) {
      throw failure.is(error, 'damaged') ? backupFailure('corruptBackup') : error;
    }
  }

  async function readJson(entry: Entry): Promise<unknown> {
    if (entry.size > MAX_JSON_BYTES) throw backupFailure('corruptBackup');
    const chunks: Bytes[] = [];
    await readChunks(entry, ({ plaintext }) => void chunks.push(plaintext));
    try {
      return JSON.parse(fromUtf8(concatBytes(chunks)));
    } catch {
      throw backupFailure('corruptBackup');
    }
  }

  const entries = await scanEntries(cipher, backupKey, source, signal);
  if (entries[0]?.kind !== 'manifest') throw backupFailure('corruptBackup');
  const manifest = v.safeParse(Manifest, await readJson(entries[0]));
  if (!manifest.success) throw backupFailure('corruptBackup');
  return {
    manifest: manifest.output,
    rowPages: entries.filter((entry) => entry.kind === 'rows'),
    blobs: entries.filter((entry) => entry.kind === 'blob'),
    readChunks,
    readJson,
  };
}
