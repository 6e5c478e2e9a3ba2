import type { FileReader } from '../../device/files';
import type { PickedFile } from '../../device/pickers';
import { openPicked } from '../../session/open-picked';
import type { Space } from '../../storage/space';
import { findItems } from '../vault';

/** An input of the scanner or the QR decoder. */
export interface SourceImage {
  name: string;
  open: () => Promise<FileReader>;
  /** Undefined for an image from the gallery. */
  itemId?: string;
  /** True if the image is in a hidden folder. */
  hidden: boolean;
}

export const getGalleryImages = (files: PickedFile[]): SourceImage[] =>
  files.map((file) => ({ name: file.name, open: () => openPicked(file), hidden: false }));

/** Keeps the order of `itemIds`. */
export async function getVaultImages(space: Space, itemIds: string[]): Promise<SourceImage[]> {
  const visibleIds = new Set((await findItems(space, itemIds, false)).map(({ id }) => id));
  return (await findItems(space, itemIds, true)).map(({ id, name, blobId }) => ({
    name,
    open: () => space.blobs.open(blobId),
    itemId: id,
    hidden: !visibleIds.has(id),
  }));
}
