import { failure } from '../../base/failure';
import { createQueue } from '../../base/queue';
import type { Bytes } from '../../device/bytes';
import type { Cipher } from '../../device/cipher';
import type { FileInfo } from '../../engines/transfer-messages';
import { addSealedFile, type Vault } from '../vault';
import { transferFailure } from './failures';
import { openIncomingBlob, type IncomingBlob } from './incoming-blob';
import type { TransferStore } from './store';

/** Interrupted uploads stay open for resumption. Past this count, the least recently used is evicted. */
const MAX_OPEN_UPLOADS = 8;

interface Upload {
  file: FileInfo;
  blob: IncomingBlob;
}

export type Uploads = ReturnType<typeof createUploads>;

/** Every operation is idempotent, because the browser cannot tell a lost request from a lost response. */
export function createUploads(cipher: Cipher, vault: Vault, store: TransferStore) {
  /** In least-recently-used order. */
  const openUploads = new Map<string, Upload>();
  const finishedUploads = new Map<string, Upload & { commit: Promise<void> }>();
  const enqueue = createQueue();
  let isClosed = false;

  async function discardUpload(id: string) {
    const upload = openUploads.get(id);
    openUploads.delete(id);
    store.removeActiveUpload(id);
    await upload?.blob.discard();
  }

  const discardOpenUploads = () => Promise.all([...openUploads.keys()].map(discardUpload));

  async function openUpload(file: FileInfo): Promise<Upload> {
    if (isClosed) throw failure('cancelled');
    const [oldestId] = openUploads.keys();
    if (oldestId !== undefined && openUploads.size >= MAX_OPEN_UPLOADS)
      await discardUpload(oldestId);
    const upload = { file, blob: await openIncomingBlob(cipher, vault.space.blobs, file.size) };
    openUploads.set(file.id, upload);
    store.setUploadProgress(file, 0);
    return upload;
  }

  function removeOpenUpload(id: string): Upload {
    const upload = openUploads.get(id);
    if (!upload) throw transferFailure('unknownUpload');
    openUploads.delete(id);
    return upload;
  }

  async function commitUpload({ file, blob }: Upload) {
    try {
      const { id: folderId, hidden } = store.state.getState().destination;
      await addSealedFile(vault, { name: file.name, folderId }, await blob.finish());
      store.markUploaded(file, hidden);
    } catch (error) {
      finishedUploads.delete(file.id);
      throw error;
    } finally {
      store.removeActiveUpload(file.id);
    }
  }

  return {
    beginUpload: (file: FileInfo) =>
      enqueue(async () => {
        const { blob } =
          finishedUploads.get(file.id) ?? openUploads.get(file.id) ?? (await openUpload(file));
        return { key: blob.key, header: blob.header, writtenCount: blob.getWrittenCount() };
      }),
    async writeChunk(id: string, index: number, sealed: Bytes): Promise<void> {
      // Reinserting marks the upload as the most recently used.
      const upload = removeOpenUpload(id);
      openUploads.set(id, upload);
      try {
        await upload.blob.addChunk(index, sealed);
        if (openUploads.has(id)) store.setUploadProgress(upload.file, upload.blob.getProgress());
      } catch (error) {
        if (upload.blob.isClosed() && openUploads.get(id) === upload) await discardUpload(id);
        throw error;
      }
    },
    async finishUpload(id: string): Promise<void> {
      if (!finishedUploads.has(id)) {
        const upload = removeOpenUpload(id);
        finishedUploads.set(id, { ...upload, commit: commitUpload(upload) });
      }
      await finishedUploads.get(id)?.commit;
    },
    cancelUpload: (id: string) => enqueue(() => discardUpload(id)),
    cancelAll: () => enqueue(discardOpenUploads),
    /** Deletes partial uploads, and waits for the commits that are in progress. */
    close: () =>
      enqueue(async () => {
        isClosed = true;
        const commits = [...finishedUploads.values()].map((upload) => upload.commit);
        await Promise.allSettled([discardOpenUploads(), ...commits]);
      }),
  };
}
