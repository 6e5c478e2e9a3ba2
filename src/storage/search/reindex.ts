import { and, eq, inArray, max } from 'drizzle-orm';
import { difference, groupBy, uniq } from 'es-toolkit';
import { inBatches } from '../batches';
import type { Db, Tx } from '../database';
import { selectJsonValues } from '../json-values';
import { searchEntries } from '../schema/core';
import { buildEntries, IDS_PER_DOCUMENT, type SearchDocument } from './build-entries';
import { readEntries } from './entries';
import { insertFtsRows } from './fts-table';
import { getBlockId, ID_STEP, type SearchKind } from './layout';
import { removeEntries } from './removal';

/** What a feature provides so that search and the assistant can find its records. */
export interface SearchSource {
  kind: SearchKind;
  /** Those of the given records that may be found now: none that is missing, hidden or trashed. */
  read(db: Db, ids: string[]): Promise<SearchDocument[]>;
}

async function findEntryIds(db: Db, kind: SearchKind, recordIds: string[]): Promise<number[]> {
  const { id, recordId } = searchEntries;
  const rows = await db
    .select({ id })
    .from(searchEntries)
    .where(and(eq(searchEntries.kind, kind), inArray(recordId, selectJsonValues(recordIds))));
  return rows.map((row) => row.id);
}

/** Reads those of `entryIds` that are passages of large records, whose blocks have no record row. */
function readLargePassages(db: Db, entryIds: number[]) {
  const entryIdSet = new Set(entryIds);
  const passageIds = entryIds.filter((id) => !entryIdSet.has(getBlockId(id)));
  return readEntries(db, passageIds);
}

/** Resolves to those of `storedIds` that `documents` still use. */
async function insertDocuments(
  tx: Tx,
  kind: SearchKind,
  documents: SearchDocument[],
  storedIds: number[],
): Promise<number[]> {
  if (documents.length === 0) return [];
  const [lastEntry] = await tx.select({ id: max(searchEntries.id) }).from(searchEntries);
  const nextBlockId = getBlockId(lastEntry?.id ?? 0) + ID_STEP;
  const storedPassages = groupBy(await readLargePassages(tx, storedIds), (entry) => entry.recordId);
  const changes = documents.map((document, index) => {
    const firstId = nextBlockId + index * IDS_PER_DOCUMENT;
    return buildEntries(kind, document, firstId, storedPassages[document.id] ?? []);
  });
  const newEntries = changes.flatMap((change) => change.newEntries);
  await tx.insertRows(searchEntries, newEntries);
  await insertFtsRows(tx, newEntries);
  return changes.flatMap((change) => change.reusedIds);
}

/** Synchronizes the index with the records `ids`. Call it after any insert, update or delete of them. */
export async function reindex(tx: Tx, source: SearchSource, ids: readonly string[]): Promise<void> {
  const obsoleteIds: number[][] = [];
  await inBatches(uniq(ids), async (batch) => {
    const storedIds = await findEntryIds(tx, source.kind, batch);
    const documents = await source.read(tx, batch);
    const reusedIds = await insertDocuments(tx, source.kind, documents, storedIds);
    obsoleteIds.push(difference(storedIds, reusedIds));
  });
  await removeEntries(tx, obsoleteIds.flat());
}
