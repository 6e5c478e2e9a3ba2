/** Version 1.0.0 could leave page keys and tombstones of deleted tokens, so each index is rebuilt once. */
import * as v from 'valibot';
import type { Db } from '../database';
import { preference } from '../preferences';
import { searchEntries } from '../schema/core';
import type { Space } from '../space';
import { rebuildFtsTable } from './fts-table';

const wasRebuilt = preference('local.searchIndexRebuilt', v.boolean(), false);

/** The number of rows that `eraseLegacyTokens` would rewrite, or null if it has already run. */
export const countLegacyRows = async (db: Db): Promise<number | null> =>
  (await wasRebuilt.get(db)) ? null : db.$count(searchEntries);

/** If `onProgress` throws, the rebuild is rolled back. */
export const eraseLegacyTokens = (
  space: Space,
  onProgress?: (rowCount: number) => void,
): Promise<void> =>
  space.write(async (tx) => {
    await rebuildFtsTable(tx, onProgress);
    await wasRebuilt.set(tx, true);
  });
