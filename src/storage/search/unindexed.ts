import { and, eq, inArray } from 'drizzle-orm';
import { inBatches } from '../batches';
import type { Db } from '../database';
import { searchEntries } from '../schema/core';
import type { SearchKind } from './layout';

/** Returns the ids of the `records` that are not in the index: hidden, trashed or deleted. */
export async function findUnindexedIds(
  db: Db,
  records: { kind: SearchKind; id: string }[],
): Promise<Set<string>> {
  const unindexedIds = new Set(records.map(({ id }) => id));
  for (const kind of new Set(records.map((record) => record.kind))) {
    const ids = records.filter((record) => record.kind === kind).map(({ id }) => id);
    await inBatches(ids, async (batch) => {
      const rows = await db
        .selectDistinct({ id: searchEntries.recordId })
        .from(searchEntries)
        .where(and(eq(searchEntries.kind, kind), inArray(searchEntries.recordId, batch)));
      for (const { id } of rows) unindexedIds.delete(id);
    });
  }
  return unindexedIds;
}
