import { closing } from '../../base/closing';
import { newKey } from '../../crypto/keys';
import {
  CHUNK_BYTES,
  chunkCount,
  HEADER_BYTES,
  newHeader,
  SEALED_CHUNK_BYTES,
  streamChunks,
} from '../../crypto/sealed-stream';
import type { Bytes } from '../../device/bytes';
import type { Cipher } from '../../device/cipher';
import type { FileInfo } from '../../engines/transfer-messages';
import type { Blobs } from '../../storage/blobs';
import { cleanedCopy, findItems, type ExportMode, type Vault, type VaultItem } from '../vault';
import { transferFailure } from './failures';
import type { TransferStore } from './store';

interface OutgoingStream {
  info: { name: string; size: number; key: Bytes; header: Bytes };
  readChunk: (index: number) => Promise<Bytes>;
}

/** Serves the item's blob as it is stored. The browser gets that blob's key, which opens no other. */
async function openStoredStream(blobs: Blobs, item: VaultItem): Promise<OutgoingStream> {
  const blob = await blobs.find(item.blobId);
  const readRange = (offset: number, length: number) =>
    closing(blobs.openSealed(blob), (file) => file.read(offset, length));
  const header = await readRange(0, HEADER_BYTES);
  return {
    info: { name: item.name, size: blob.size, key: blob.key, header },
    readChunk: (index) => readRange(HEADER_BYTES + index * SEALED_CHUNK_BYTES, SEALED_CHUNK_BYTES),
  };
}

/** Serves in-memory `bytes`, sealed on demand under a new key. */
function createMemoryStream(cipher: Cipher, name: string, bytes: Bytes): OutgoingStream {
  const info = { name, size: bytes.length, key: newKey(cipher), header: newHeader(cipher) };
  const chunks = streamChunks(cipher, info.key, info.header, info.size);
  return {
    info,
    readChunk: (index) =>
      chunks.seal(index, bytes.subarray(index * CHUNK_BYTES, (index + 1) * CHUNK_BYTES)),
  };
}

export type Downloads = ReturnType<typeof createDownloads>;

/** One download is active at a time, so at most one photo without metadata is held in memory. */
export function createDownloads(
  cipher: Cipher,
  vault: Vault,
  store: TransferStore,
  isRevealed: () => boolean,
) {
  const { space } = vault;
  const getOffers = () => store.state.getState().offers;
  let active: { id: string; mode: ExportMode; stream: OutgoingStream } | null = null;

  /** Runs for every chunk, so that withdrawing, hiding or deleting a file stops its download. */
  async function requireOffer(id: string) {
    const mode = getOffers().get(id);
    const [item] = mode ? await findItems(space, [id], isRevealed()) : [];
    if (!mode || !item) throw transferFailure('notOffered');
    return { item, mode };
  }

  return {
    async listFiles(): Promise<FileInfo[]> {
      const items = await findItems(space, [...getOffers().keys()], isRevealed());
      return items.map(({ id, name, size }) => ({ id, name, size }));
    },
    async beginDownload(id: string): Promise<OutgoingStream['info']> {
      const { item, mode } = await requireOffer(id);
      const copy = await cleanedCopy(vault, item, mode);
      const stream = copy
        ? createMemoryStream(cipher, copy.name, copy.bytes)
        : await openStoredStream(space.blobs, item);
      active = { id, mode, stream };
      return stream.info;
    },
    async readChunk(id: string, index: number): Promise<Bytes> {
      const { mode } = await requireOffer(id);
      if (active?.id !== id || active.mode !== mode) throw transferFailure('notOffered');
      if (index >= chunkCount(active.stream.info.size)) throw transferFailure('invalidRequest');
      return active.stream.readChunk(index);
    },
    finishDownload(id: string): void {
      if (active?.id !== id) return;
      active = null;
      store.markDownloaded(id);
    },
  };
}
