import { and, eq, getTableColumns, gte, lt, lte, max } from 'drizzle-orm';
import { concatBytes, NO_BYTES, toUtf8 } from '../../../base/bytes';
import { failure } from '../../../base/failure';
import type { Bytes } from '../../../device/bytes';
import type { FileReader } from '../../../device/files';
import type { Db } from '../../../storage/database';
import { blobs } from '../../../storage/schema/core';
import { voiceClipParts } from '../../../storage/schema/notes';
import type { Space } from '../../../storage/space';
import { BYTES_PER_SAMPLE, type Clip } from './clips';

export const WAV_MIME_TYPE = 'audio/wav';

export function buildWavHeader({ size, sampleRate }: Pick<Clip, 'size' | 'sampleRate'>): Bytes {
  const header = toUtf8('RIFF....WAVEfmt ....................data....');
  const fields = new DataView(header.buffer, header.byteOffset);
  fields.setUint32(4, header.length - 8 + size, true); // RIFF chunk size
  fields.setUint32(16, 16, true); // fmt chunk size
  fields.setUint16(20, 1, true); // Format: PCM
  fields.setUint16(22, 1, true); // Channel count
  fields.setUint32(24, sampleRate, true);
  fields.setUint32(28, sampleRate * BYTES_PER_SAMPLE, true); // Byte rate
  fields.setUint16(32, BYTES_PER_SAMPLE, true); // Block alignment
  fields.setUint16(34, BYTES_PER_SAMPLE * 8, true); // Bits per sample
  fields.setUint32(40, size, true); // data chunk size
  return header;
}

/** Returns, in order, the parts that overlap the byte range from `start` to `end`. */
function listPartsInRange(db: Db, clipId: string, start: number, end: number) {
  const belongsToClip = eq(voiceClipParts.clipId, clipId);
  const firstPartStart = db
    .select({ start: max(voiceClipParts.start) })
    .from(voiceClipParts)
    .where(and(belongsToClip, lte(voiceClipParts.start, start)));
  return db
    .select({ start: voiceClipParts.start, ...getTableColumns(blobs) })
    .from(voiceClipParts)
    .innerJoin(blobs, eq(blobs.id, voiceClipParts.blobId))
    .where(
      and(belongsToClip, gte(voiceClipParts.start, firstPartStart), lt(voiceClipParts.start, end)),
    )
    .orderBy(voiceClipParts.start);
}

async function readPcm(space: Space, clipId: string, start: number, end: number): Promise<Bytes> {
  if (start >= end) return NO_BYTES;
  const parts = await listPartsInRange(space.db, clipId, start, end);
  const slices = await Promise.all(
    parts.map(async (part) => {
      const partPcm = await space.blobs.read(part);
      return partPcm.subarray(Math.max(0, start - part.start), end - part.start);
    }),
  );
  const pcm = concatBytes(slices);
  if (pcm.length !== end - start) throw failure('damaged');
  return pcm;
}

/** Presents the sealed parts of `clip` as one WAV file. A read decrypts only the parts in its range. */
export function createWavReader(space: Space, clip: Clip): FileReader {
  const header = buildWavHeader(clip);
  return {
    size: header.length + clip.size,
    async read(offset, length) {
      const pcmStart = Math.max(0, offset - header.length);
      const pcmEnd = Math.min(clip.size, offset + length - header.length);
      const pcm = await readPcm(space, clip.id, pcmStart, pcmEnd);
      return concatBytes([header.subarray(offset, offset + length), pcm]);
    },
    close: () => Promise.resolve(),
  };
}
