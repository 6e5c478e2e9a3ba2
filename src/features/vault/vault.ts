import type { Images } from '../../device/media';
import type { Loopback } from '../../http/loopback';
import type { Space } from '../../storage/space';

/** What it takes to put files into a space, and to get them out. */
export interface Vault {
  space: Space;
  images: Images;
  loopback: Loopback;
}

/** A larger photo is stored and exported like any file, but never decoded: it would not fit in memory. */
export const MAX_PHOTO_BYTES = 80 * 1024 * 1024;
