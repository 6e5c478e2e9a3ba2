import { concatBytes } from '../../../base/bytes';
import type { Bytes } from '../../../device/bytes';
import { orientationOnly, textAt, viewOf } from './orientation';

const PICTURE_CHUNKS = new Set(
  'IHDR PLTE IDAT IEND tRNS gAMA cHRM sRGB iCCP cICP sBIT bKGD pHYs acTL fcTL fdAT'.split(' '),
);

export function cleanPng(png: Bytes): Bytes | null {
  const kept = [png.subarray(0, 8)];
  for (let at = 8; ;) {
    const end = at + 12 + viewOf(png).getUint32(at);
    const name = textAt(png, at + 4, 4);
    if (name === 'eXIf' && orientationOnly(png.subarray(at + 8, end))) return null;
    if (PICTURE_CHUNKS.has(name)) kept.push(png.subarray(at, end));
    if (name === 'IEND') return concatBytes(kept);
    at = end;
  }
}
