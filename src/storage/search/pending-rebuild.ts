/**
 * An index may hold parts of deleted tokens if version 1.0.0 wrote it, or if a removal had too little
 * free space to rewrite it. Either way, a rebuild is pending.
 */
import * as v from 'valibot';
import type { Db, Tx } from '../database';
import { preference } from '../preferences';
import { searchEntries } from '../schema/core';
import type { Space } from '../space';
import { hasSpaceToRewrite, rebuildFtsTable } from './fts-table';

const wasRebuilt = preference('local.searchIndexRebuilt', v.boolean(), false);

export const requestRebuild = (tx: Tx): Promise<void> => wasRebuilt.set(tx, false);

/** The number of rows that `rebuildIndex` would rewrite, or null if no rebuild is pending. */
export const countRowsToRebuild = async (db: Db): Promise<number | null> =>
  (await wasRebuilt.get(db)) ? null : db.$count(searchEntries);

/** The rebuild stays pending if there is too little free space, or if `onProgress` throws. */
export const rebuildIndex = (
  space: Space,
  onProgress?: (rowCount: number) => void,
): Promise<void> =>
  space.write(async (tx) => {
    if (!(await hasSpaceToRewrite(tx))) return;
    await rebuildFtsTable(tx, onProgress);
    await wasRebuilt.set(tx, true);
  });
