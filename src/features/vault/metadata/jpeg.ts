import { concatBytes, toUtf8 } from '../../../base/bytes';
import type { Bytes } from '../../../device/bytes';
import { MAX_SEGMENT_COUNT } from './limits';
import { orientationOnly, textAt, viewOf } from './orientation';

const [START_OF_SCAN, END_OF_IMAGE, APP0, APP1, APP14] = [0xda, 0xd9, 0xe0, 0xe1, 0xee];
const JFIF_BYTES = 12;

function createSegment(marker: number, ...parts: Bytes[]): Bytes {
  const data = concatBytes(parts);
  return concatBytes([Uint8Array.of(0xff, marker, 0, data.length + 2), data]);
}

/** Returns the part of `segment` that a decoder needs, or null if it needs none. */
function filterSegment(marker: number, segment: Bytes): Bytes | null {
  const hasIdentifier = (identifier: string) =>
    textAt(segment, 4, identifier.length) === identifier;
  if (marker < APP0 || (marker === APP14 && hasIdentifier('Adobe'))) return segment;
  // JFIF can hold a thumbnail, which may show what has since been cropped away.
  if (marker === APP0 && hasIdentifier('JFIF'))
    return createSegment(APP0, segment.subarray(4, 4 + JFIF_BYTES), Uint8Array.of(0, 0));
  const orientation =
    marker === APP1 && hasIdentifier('Exif') ? orientationOnly(segment.subarray(4)) : null;
  return orientation && createSegment(APP1, toUtf8('Exif\0\0'), orientation);
}

/** Coded data ends at the first marker that is not an escaped byte or a restart. */
function endOfScan(jpeg: Bytes, from: number): number {
  for (let at = jpeg.indexOf(0xff, from); at >= 0; at = jpeg.indexOf(0xff, at + 1)) {
    const next = jpeg[at + 1] ?? 0;
    if (next !== 0 && (next < 0xd0 || next > 0xd7)) return at;
  }
  return jpeg.length;
}

/** Also drops all that follows the picture: motion-photo video, depth maps, makers' trailers. */
export function cleanJpeg(jpeg: Bytes): Bytes | null {
  const view = viewOf(jpeg);
  const outputParts = [jpeg.subarray(0, 2)];
  for (let offset = 2; jpeg[offset] === 0xff;) {
    if (outputParts.length > MAX_SEGMENT_COUNT) return null;
    const marker = view.getUint8(offset + 1);
    if (marker === END_OF_IMAGE)
      return concatBytes([...outputParts, jpeg.subarray(offset, offset + 2)]);
    if (marker === 0xff) {
      offset++;
      continue;
    }
    const headerEnd = offset + 2 + view.getUint16(offset + 2);
    const end = marker === START_OF_SCAN ? endOfScan(jpeg, headerEnd) : headerEnd;
    const part = filterSegment(marker, jpeg.subarray(offset, end));
    if (part) outputParts.push(part);
    offset = end;
  }
  return null;
}
