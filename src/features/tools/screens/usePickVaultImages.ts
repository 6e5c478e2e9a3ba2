import type { FileReader } from '../../../device/files';
import { useServices } from '../../../shell/services';
import { useSpace } from '../../../shell/session';
import { findItems } from '../../vault';

export interface PickedImage {
  name: string;
  open: () => Promise<FileReader>;
  /** True if the image is in a hidden folder. */
  hidden?: boolean;
}

export function usePickVaultImages() {
  const space = useSpace();
  const { pickVaultFiles } = useServices();
  return async (options: { title: string; multiple: boolean }): Promise<PickedImage[]> => {
    const ids = await pickVaultFiles({ ...options, photosOnly: true });
    const visibleIds = (await findItems(space, ids, false)).map(({ id }) => id);
    const items = await findItems(space, ids, true);
    // The order of selection becomes the page order.
    items.sort((a, b) => ids.indexOf(a.id) - ids.indexOf(b.id));
    return items.map(({ id, name, blobId }) => ({
      name,
      open: () => space.blobs.open(blobId),
      hidden: !visibleIds.includes(id),
    }));
  };
}
