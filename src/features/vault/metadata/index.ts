import type { Bytes } from '../../../device/bytes';
import { cleanJpeg } from './jpeg';
import { cleanPng } from './png';
import { cleanWebp } from './webp';

const CLEANERS: Record<string, (photo: Bytes) => Bytes | null> = {
  'image/jpeg': cleanJpeg,
  'image/png': cleanPng,
  'image/webp': cleanWebp,
};

/**
 * A photo with the same pixels and nothing else: each cleaner keeps a short list of parts and drops
 * all others. Null when the photo has to be drawn anew: it has another format or a broken
 * structure, or would lie on its side without its metadata.
 */
export function withoutMetadata(photo: Bytes, mime: string): Bytes | null {
  try {
    return CLEANERS[mime]?.(photo) ?? null;
  } catch (error) {
    if (error instanceof RangeError) return null;
    throw error;
  }
}
