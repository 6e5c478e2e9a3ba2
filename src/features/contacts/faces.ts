import { fromBase64, toBase64 } from '@exodus/bytes/base64.js';
import type { Bytes } from '../../device/bytes';
import type { Images } from '../../device/media';
import type { Space } from '../../storage/space';
import { findItems } from '../vault';

/** Sets the face to the vault photo `itemId` or to `jpeg` from `createFaceJpeg`. With neither, removes it. */
export interface FaceUpdate {
  itemId?: string;
  jpeg?: Bytes;
}

/** A `FaceUpdate` as JSON, for the form draft that a lock stores. */
export interface SerializedFace {
  itemId?: string;
  jpegBase64?: string;
}

export const serializeFace = ({ itemId, jpeg }: FaceUpdate): SerializedFace =>
  jpeg ? { jpegBase64: toBase64(jpeg) } : { itemId };

export const parseFace = ({ itemId, jpegBase64 }: SerializedFace): FaceUpdate =>
  jpegBase64 ? { jpeg: fromBase64(jpegBase64) } : { itemId };

/** Scales `picture` down, applies its rotation and drops its metadata. Null if it cannot be decoded. */
export const createFaceJpeg = async (images: Images, picture: Bytes): Promise<Bytes | null> =>
  (await images.toJpeg(picture, { maxSide: 720, quality: 0.8 }))?.bytes ?? null;

/** Thumbnail blob ids by vault item id. Omits photos in Trash and, unless `revealed`, hidden ones. */
export async function findVaultFaces(
  space: Space,
  itemIds: string[],
  revealed: boolean,
): Promise<Map<string, string | null>> {
  const items = await findItems(space, itemIds, revealed);
  return new Map(items.map((item) => [item.id, item.thumbnailId]));
}
