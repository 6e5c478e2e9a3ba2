import { concatBytes } from '../../../base/bytes';
import type { Bytes } from '../../../device/bytes';
import { MAX_SEGMENT_COUNT } from './limits';
import { orientationOnly, textAt, viewOf } from './orientation';

const PICTURE_CHUNKS = new Set(['VP8X', 'VP8 ', 'VP8L', 'ALPH', 'ANIM', 'ANMF']);
const ICC_EXIF_XMP_FLAGS = 0b10_1100;

export function cleanWebp(webp: Bytes): Bytes | null {
  const view = viewOf(webp);
  const outputParts = [webp.subarray(0, 12)];
  for (let offset = 12; offset < 8 + view.getUint32(4, true);) {
    if (outputParts.length > MAX_SEGMENT_COUNT) return null;
    const size = view.getUint32(offset + 4, true);
    const end = offset + 8 + size + (size % 2);
    const name = textAt(webp, offset, 4);
    if (name === 'EXIF' && orientationOnly(webp.subarray(offset + 8, end))) return null;
    if (PICTURE_CHUNKS.has(name)) outputParts.push(webp.subarray(offset, end));
    offset = end;
  }
  const clean = concatBytes(outputParts);
  const cleanView = viewOf(clean);
  cleanView.setUint32(4, clean.length - 8, true);
  if (textAt(clean, 12, 4) === 'VP8X')
    cleanView.setUint8(20, cleanView.getUint8(20) & ~ICC_EXIF_XMP_FLAGS);
  return clean;
}
