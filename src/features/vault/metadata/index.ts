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
 * Returns `photo` with only the segments on its format's allowlist. The ICC profile is not on it,
 * because it names the device's maker, and in a screenshot can hold the display's serial number.
 * Returns null if the photo must be re-encoded: it has another format or an invalid structure, or
 * would lose its orientation.
 */
export function withoutMetadata(photo: Bytes, mime: string): Bytes | null {
  try {
    return CLEANERS[mime]?.(photo) ?? null;
  } catch (error) {
    if (error instanceof RangeError) return null;
    throw error;
  }
}
