import { and, eq, lt } from 'drizzle-orm';
import { concatBytes, sourceOf } from '../../../base/bytes';
import { SECOND } from '../../../base/calendar';
import type { Bytes } from '../../../device/bytes';
import type { PcmBuffer } from '../../../device/microphone';
import { notes, voiceClipParts, voiceClips } from '../../../storage/schema/notes';
import type { Space } from '../../../storage/space';
import { ensureNote } from '../notes';
import { getDurationMs, type Clip } from './clips';

/** Bounds the audio that is held in memory, and so the audio that a kill can lose. */
const PART_DURATION_MS = 3 * SECOND;

/** `clip.size` already includes `pcm`. */
async function commitPart(space: Space, clip: Clip, pcm: Bytes) {
  const { id, noteId, size, createdAt } = clip;
  const blob = await space.blobs.store(sourceOf(pcm));
  await space.write(
    async (tx) => {
      await ensureNote(tx, noteId, createdAt);
      await tx
        .insert(voiceClips)
        .values(clip)
        .onConflictDoUpdate({ target: voiceClips.id, set: { size } });
      await tx
        .insert(voiceClipParts)
        .values({ clipId: id, start: size - pcm.length, blobId: blob.id });
      await tx
        .update(notes)
        .set({ updatedAt: createdAt })
        .where(and(eq(notes.id, noteId), lt(notes.updatedAt, createdAt)));
    },
    [blob],
  );
}

/**
 * Writes a new clip as a sequence of sealed parts. After a part fails, `onError` is called and no
 * later part is committed, so the clip has no gaps.
 */
export function createClipWriter(space: Space, noteId: string, onError: () => void) {
  const clip = { id: space.newId(), noteId, createdAt: space.clock.now(), sampleRate: 0, size: 0 };
  let pendingBuffers: Bytes[] = [];
  let flushedSize = 0;
  let lastCommit = Promise.resolve();

  /** Resolves when all appended audio is on disk. Rejects if any part has failed. */
  function flushBuffers(): Promise<void> {
    if (clip.size > flushedSize) {
      const snapshot = { ...clip };
      const pcm = concatBytes(pendingBuffers);
      pendingBuffers = [];
      flushedSize = clip.size;
      lastCommit = lastCommit.then(() => commitPart(space, snapshot, pcm));
    }
    return lastCommit;
  }

  /** Returns the clip's total duration in milliseconds. */
  function appendBuffer({ pcm, sampleRate }: PcmBuffer): number {
    pendingBuffers.push(pcm);
    clip.sampleRate = sampleRate;
    clip.size += pcm.length;
    const pendingMs = getDurationMs({ sampleRate, size: clip.size - flushedSize });
    if (pendingMs >= PART_DURATION_MS) flushBuffers().catch(onError);
    return getDurationMs(clip);
  }

  return { appendBuffer, flushBuffers };
}
