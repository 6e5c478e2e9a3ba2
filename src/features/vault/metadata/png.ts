import { concatBytes } from '../../../base/bytes';
import type { Bytes } from '../../../device/bytes';
import { MAX_SEGMENT_COUNT } from './limits';
import { orientationOnly, textAt, viewOf } from './orientation';

const PICTURE_CHUNKS = new Set(
  'IHDR PLTE IDAT IEND tRNS gAMA cHRM sRGB cICP sBIT bKGD pHYs acTL fcTL fdAT'.split(' '),
);

export function cleanPng(png: Bytes): Bytes | null {
  const outputParts = [png.subarray(0, 8)];
  for (let offset = 8; ;) {
    if (outputParts.length > MAX_SEGMENT_COUNT) return null;
    const end = offset + 12 + viewOf(png).getUint32(offset);
    const name = textAt(png, offset + 4, 4);
    if (name === 'eXIf' && orientationOnly(png.subarray(offset + 8, end))) return null;
    if (PICTURE_CHUNKS.has(name)) outputParts.push(png.subarray(offset, end));
    if (name === 'IEND') return concatBytes(outputParts);
    offset = end;
  }
}
