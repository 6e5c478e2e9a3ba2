import { concatBytes } from '../../../base/bytes';
import type { Bytes } from '../../../device/bytes';
import { orientationOnly, textAt, viewOf } from './orientation';

const PICTURE_CHUNKS = new Set(['VP8X', 'VP8 ', 'VP8L', 'ALPH', 'ANIM', 'ANMF', 'ICCP']);
const HAS_EXIF_OR_XMP = 0b1100;

export function cleanWebp(webp: Bytes): Bytes | null {
  const view = viewOf(webp);
  const kept = [webp.subarray(0, 12)];
  for (let at = 12; at < 8 + view.getUint32(4, true);) {
    const size = view.getUint32(at + 4, true);
    const end = at + 8 + size + (size % 2);
    const name = textAt(webp, at, 4);
    if (name === 'EXIF' && orientationOnly(webp.subarray(at + 8, end))) return null;
    if (PICTURE_CHUNKS.has(name)) kept.push(webp.subarray(at, end));
    at = end;
  }
  const clean = concatBytes(kept);
  const cleanView = viewOf(clean);
  cleanView.setUint32(4, clean.length - 8, true);
  if (textAt(clean, 12, 4) === 'VP8X')
    cleanView.setUint8(20, cleanView.getUint8(20) & ~HAS_EXIF_OR_XMP);
  return clean;
}
