import { DAY } from '../../base/calendar';
import { spaceAge, stampAge } from '../../storage/age';
import type { Page } from '../../storage/paging';
import type { Space } from '../../storage/space';
import type { TrashedRecord, TrashSource } from '../../storage/trash';

export const TRASH_DAYS = 30;

export interface TrashEntry extends TrashedRecord {
  source: TrashSource;
  daysLeft: number;
}

/** The records of every source, last deleted first. */
export async function listTrash(
  space: Space,
  sources: TrashSource[],
  { offset, limit }: Page,
  revealed: boolean,
): Promise<TrashEntry[]> {
  const age = await spaceAge(space.db, space.clock);
  const entries: TrashEntry[] = [];
  for (const source of sources) {
    for (const record of await source.list(space.db, { revealed, limit: offset + limit })) {
      entries.push({
        ...record,
        source,
        daysLeft: Math.max(0, Math.ceil(TRASH_DAYS - (age - record.trashedAt) / DAY)),
      });
    }
  }
  return entries.sort((a, b) => b.trashedAt - a.trashedAt).slice(offset, offset + limit);
}

export const restoreEntry = (space: Space, { source, id }: TrashEntry): Promise<void> =>
  space.write((tx) => source.restore(tx, [id]));

export const deleteEntry = (space: Space, { source, id }: TrashEntry): Promise<void> =>
  space.write((tx) => source.deleteForever(tx, [id]));

/** Deletes all that Trash shows. What came from a hidden folder stays unless that is revealed. */
export const emptyTrash = (
  space: Space,
  sources: TrashSource[],
  revealed: boolean,
): Promise<void> =>
  space.write(async (tx) => {
    for (const source of sources) {
      const records = await source.list(tx, { revealed, limit: Number.MAX_SAFE_INTEGER });
      await source.deleteForever(
        tx,
        records.map((record) => record.id),
      );
    }
  });

/** Deletes what has waited its time. That is elapsed time, so setting the date forward deletes nothing. */
export const deleteExpired = (space: Space, sources: TrashSource[]): Promise<void> =>
  space.write(async (tx) => {
    const cutOff = (await stampAge(tx, space.clock)) - TRASH_DAYS * DAY;
    for (const source of sources) await source.deleteForever(tx, await source.expired(tx, cutOff));
  });
