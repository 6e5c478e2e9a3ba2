import { sumBy } from 'es-toolkit';
import { closing } from '../../base/closing';
import { wasStopped } from '../../base/failure';
import type { Bytes } from '../../device/bytes';
import type { PickedFolder } from '../../device/pickers';
import type { Job } from '../../session/jobs';
import { openOutbox } from '../../storage/outbox';
import type { FileFailure } from './concealment';
import { vaultFailure } from './failures';
import type { VaultItem } from './items';
import { withoutMetadata } from './metadata';
import { replaceExtension } from './names';
import { MAX_PHOTO_BYTES, type Vault } from './vault';

export type ExportMode = 'clean' | 'original';

const REDRAWN = { maxSide: 8192, quality: 0.95 };

/** Whether location and device metadata can be taken out of a file. Drawing a GIF anew would stop it moving. */
export const canClean = ({ kind, mime, size }: VaultItem): boolean =>
  kind === 'photo' && mime !== 'image/gif' && size <= MAX_PHOTO_BYTES;

/** What leaves the app in a file's place, or null when the file leaves as it is. */
export async function cleanedCopy(
  { space, images }: Vault,
  item: VaultItem,
  mode: ExportMode,
): Promise<{ name: string; mime: string; bytes: Bytes } | null> {
  if (mode === 'original' || !canClean(item)) return null;
  const photo = await space.blobs.read(item.blobId);
  const bytes = withoutMetadata(photo, item.mime);
  if (bytes) return { name: item.name, mime: item.mime, bytes };
  const jpeg = await images.toJpeg(photo, REDRAWN);
  // The system's encoder adds metadata of its own.
  const cleanJpeg = jpeg && withoutMetadata(jpeg.bytes, 'image/jpeg');
  if (!cleanJpeg) throw vaultFailure('metadataStays');
  return { name: replaceExtension(item.name, '.jpg'), mime: 'image/jpeg', bytes: cleanJpeg };
}

/** Exports what it can. A file that fails is named in the report, and the rest go out. */
export async function exportItems(
  vault: Vault,
  items: VaultItem[],
  folder: PickedFolder,
  mode: ExportMode,
  { signal, progress }: Job,
) {
  const write = await openOutbox(folder);
  const total = Math.max(
    1,
    sumBy(items, (item) => item.size),
  );
  const failed: FileFailure[] = [];
  let exported = 0;
  let written = 0;
  const onBytes = (count: number) => progress((written += count) / total);

  async function exportItem(item: VaultItem) {
    const copy = await cleanedCopy(vault, item, mode);
    if (copy)
      return write(copy.name, copy.mime, (sink) =>
        sink.write(copy.bytes).then(() => onBytes(item.size)),
      );
    return closing(vault.space.blobs.open(item.blobId), (blob) =>
      write(item.name, item.mime, (sink) => blob.copyTo(sink, { signal, onBytes })),
    );
  }

  for (const item of items) {
    if (signal.aborted) break;
    try {
      await exportItem(item);
      exported++;
    } catch (error) {
      if (!wasStopped(error)) failed.push({ itemId: item.id, name: item.name, error });
    }
  }
  return { exported, failed };
}
