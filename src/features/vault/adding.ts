import { inArray } from 'drizzle-orm';
import { readAll, sourceOf } from '../../base/bytes';
import { closing } from '../../base/closing';
import type { StreamOptions } from '../../crypto/sealed-stream';
import type { ByteSource } from '../../device/files';
import type { Jpeg } from '../../device/media';
import type { BlobRow } from '../../storage/blobs';
import { pendingImports, vaultItems } from '../../storage/schema/vault';
import { reindex } from '../../storage/search';
import type { Space } from '../../storage/space';
import { typeOf, type FileType } from './file-types';
import { reviveFolder } from './folder-tree';
import { fileSearch } from './search';
import { MAX_PHOTO_BYTES, type Vault } from './vault';

const THUMBNAIL = { maxSide: 400, quality: 0.7 };

export interface NewFile {
  name: string;
  folderId: string | null;
  /** Text by which search finds the file, besides its name. */
  text?: string;
}

/** A file whose blobs are on disk, and which only lacks its row. */
export interface StagedFile {
  row: typeof vaultItems.$inferSelect;
  blobs: BlobRow[];
}

async function drawThumbnail(
  { space, images, loopback }: Vault,
  type: FileType,
  blob: BlobRow,
  plain: ByteSource,
): Promise<Jpeg | null> {
  if (type.kind === 'photo' && blob.size <= MAX_PHOTO_BYTES)
    return images.toJpeg(await readAll(plain), THUMBNAIL);
  if (type.kind !== 'video') return null;
  const address = await loopback.publish(type.mime, () => space.blobs.open(blob));
  return images.videoFrame(address.url, THUMBNAIL).finally(() => address.revoke());
}

/** Works out the type and the thumbnail of a new blob. If that fails, the blob is deleted. */
export async function stageFile(
  vault: Vault,
  file: NewFile & { id: string; createdAt?: number },
  blob: BlobRow,
  plain: ByteSource,
): Promise<StagedFile> {
  const { blobs, clock } = vault.space;
  try {
    const type = await typeOf(plain);
    // A file that cannot be drawn is still stored whole.
    const jpeg = await drawThumbnail(vault, type, blob, plain).catch(() => null);
    const thumbnail = jpeg && (await blobs.store(sourceOf(jpeg.bytes)));
    return {
      row: {
        ...file,
        ...type,
        size: blob.size,
        blobId: blob.id,
        thumbnailId: thumbnail?.id ?? null,
        createdAt: file.createdAt ?? clock.now(),
        trashedAt: null,
        text: file.text ?? null,
      },
      blobs: thumbnail ? [blob, thumbnail] : [blob],
    };
  } catch (error) {
    await blobs.discard([blob.id]);
    throw error;
  }
}

/** Makes staged files part of the vault, all or none. */
export function commitFiles(space: Space, staged: StagedFile[]): Promise<void> {
  const rows = staged.map((file) => file.row);
  const ids = rows.map((row) => row.id);
  return space.write(
    async (tx) => {
      // The owner may have deleted a folder while files were on their way into it.
      for (const folderId of new Set(rows.map((row) => row.folderId)))
        if (folderId) await reviveFolder(tx, folderId);
      await tx.insertRows(vaultItems, rows);
      await tx.delete(pendingImports).where(inArray(pendingImports.id, ids));
      await reindex(tx, fileSearch, ids);
    },
    staged.flatMap((file) => file.blobs),
  );
}

async function addBlob(
  vault: Vault,
  file: NewFile,
  blob: BlobRow,
  plain: ByteSource,
): Promise<string> {
  const id = vault.space.newId();
  await commitFiles(vault.space, [await stageFile(vault, { ...file, id }, blob, plain)]);
  return id;
}

/** Puts one file into the vault. Resolves to its id. */
export const addFile = async (
  vault: Vault,
  file: NewFile,
  source: ByteSource,
  options?: StreamOptions,
): Promise<string> => addBlob(vault, file, await vault.space.blobs.store(source, options), source);

/** Puts a new blob that arrived sealed, and has been authenticated, into the vault. */
export const addSealedFile = (vault: Vault, file: NewFile, blob: BlobRow): Promise<string> =>
  closing(vault.space.blobs.open(blob), (plain) => addBlob(vault, file, blob, plain));
