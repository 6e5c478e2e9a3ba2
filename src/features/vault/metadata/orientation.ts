import type { Bytes } from '../../../device/bytes';

const ORIENTATION_TAG = 0x0112;

export const viewOf = (bytes: Bytes) => new DataView(bytes.buffer, bytes.byteOffset, bytes.length);

export const textAt = (bytes: Bytes, offset: number, length: number): string =>
  String.fromCharCode(...bytes.subarray(offset, offset + length));

function orientationIn(tiff: Bytes): number | null {
  const view = viewOf(tiff);
  const little = textAt(tiff, 0, 2) === 'II';
  const directory = view.getUint32(4, little);
  for (let index = 0; index < view.getUint16(directory, little); index++) {
    const entry = directory + 2 + index * 12;
    if (view.getUint16(entry, little) === ORIENTATION_TAG) return view.getUint16(entry + 8, little);
  }
  return null;
}

/** New Exif data that says only which way up a photo is, or null if it is upright as it is. */
export function orientationOnly(exif: Bytes): Bytes | null {
  const orientation = orientationIn(textAt(exif, 0, 4) === 'Exif' ? exif.subarray(6) : exif);
  if (!orientation || orientation < 2 || orientation > 8) return null;
  const header = [0x4d, 0x4d, 0, 42, 0, 0, 0, 8];
  const oneEntry = [0, 1, 0x01, 0x12, 0, 3, 0, 0, 0, 1, 0, orientation, 0, 0];
  return Uint8Array.of(...header, ...oneEntry, 0, 0, 0, 0);
}
