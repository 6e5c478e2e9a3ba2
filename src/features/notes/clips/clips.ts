import { asc, eq, sql } from 'drizzle-orm';
import { SECOND } from '../../../base/calendar';
import { voiceClips } from '../../../storage/schema/notes';
import type { Space } from '../../../storage/space';

export const BYTES_PER_SAMPLE = 2;

export type Clip = typeof voiceClips.$inferSelect;

export const getDurationMs = ({ size, sampleRate }: Pick<Clip, 'size' | 'sampleRate'>): number =>
  (size * SECOND) / (sampleRate * BYTES_PER_SAMPLE);

export const listClips = ({ db }: Space, noteId: string): Promise<Clip[]> =>
  db
    .select()
    .from(voiceClips)
    .where(eq(voiceClips.noteId, noteId))
    .orderBy(asc(voiceClips.createdAt), asc(sql`rowid`));

export async function deleteClip(space: Space, id: string): Promise<void> {
  await space.write((tx) => tx.delete(voiceClips).where(eq(voiceClips.id, id)));
}
