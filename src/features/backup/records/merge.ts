import { and, inArray, sql } from 'drizzle-orm';
import type { SQLiteTable } from 'drizzle-orm/sqlite-core';
import { throwIfCancelled } from '../../../base/failure';
import type { Job } from '../../../session/jobs';
import type { BlobRow } from '../../../storage/blobs';
import type { Db } from '../../../storage/database';
import { selectJsonValues } from '../../../storage/json-values';
import { notes } from '../../../storage/schema/notes';
import type { SearchSource } from '../../../storage/search';
import { RESTORE_PHASES, startPhase } from '../progress';
import { createIndexer } from './indexer';
import { MERGE_RULES, repairFolderTree, type RuleContext } from './merge-rules';
import {
  backedUpTables,
  getBlobFields,
  getFields,
  getPrimaryKeyFields,
  listPages,
  type Row,
} from './tables';

interface MergeContext extends RuleContext {
  /** The blobs copied into the space, keyed by their id in the backup. */
  copiedBlobs: Map<string, BlobRow>;
  /** This space's age minus the exported space's. Added to `trashedAt`, it preserves the days left. */
  ageOffset: number;
  searchSources: SearchSource[];
  job: Job;
}

const isTrashed = (row: Row | undefined) => typeof row?.trashedAt === 'number';

const getBlobProperties = (table: SQLiteTable) =>
  getBlobFields(table).map(([property]) => property);

const getBlobIds = (table: SQLiteTable, rows: Row[]): string[] =>
  getBlobProperties(table)
    .flatMap((property) => rows.map((row) => row[property]))
    .filter((id) => typeof id === 'string');

/** Splits `backupRows` by whether `db` has a row with the same primary key. */
async function partitionRows(db: Db, table: SQLiteTable, backupRows: Row[]) {
  const keyFields = getPrimaryKeyFields(table);
  const getKey = (row: Row) => JSON.stringify(keyFields.map(([property]) => row[property]));
  // One JSON parameter costs the query builder far less than a parameter per row.
  const keyFilters = keyFields.map(([property, column]) =>
    inArray(column, selectJsonValues(backupRows.map((row) => row[property]))),
  );
  const trashFields = getFields(table).filter(([property]) => property === 'trashedAt');
  const candidates: Row[] = await db
    .select(Object.fromEntries([...keyFields, ...trashFields]))
    .from(table)
    .where(and(...keyFilters));

  const localRows = new Map(candidates.map((row) => [getKey(row), row]));
  const missingRows: Row[] = [];
  const existingRows: Row[] = [];
  let hasTrashedRecords = false;
  for (const row of backupRows) {
    const localRow = localRows.get(getKey(row));
    (localRow ? existingRows : missingRows).push(row);
    hasTrashedRecords ||= isTrashed(localRow) && !isTrashed(row);
  }
  return { missingRows, existingRows, hasTrashedRecords };
}

/** Resolves to the ids of the blobs that belong to rows of `backupDb` which `db` lacks. */
export async function findMissingBlobIds(db: Db, backupDb: Db): Promise<Set<string>> {
  const blobIds = new Set<string>();
  const ownerTables = backedUpTables.filter((table) => getBlobFields(table).length > 0);
  for (const { table, filter } of await listPages(backupDb, ownerTables)) {
    const selection = Object.fromEntries([...getPrimaryKeyFields(table), ...getBlobFields(table)]);
    const backupRows = await backupDb.select(selection).from(table).where(filter);
    const { missingRows } = await partitionRows(db, table, backupRows);
    for (const id of getBlobIds(table, missingRows)) blobIds.add(id);
  }
  return blobIds;
}

/**
 * Rewrites the blob ids and `trashedAt` of `backupRows` for this space. A row that was deleted locally
 * during the restore has no copied blob, and is omitted.
 */
function remapRows(
  { copiedBlobs, ageOffset }: MergeContext,
  table: SQLiteTable,
  backupRows: Row[],
) {
  const blobProperties = getBlobProperties(table);
  return backupRows.flatMap((backupRow): Row[] => {
    const row = { ...backupRow };
    if (typeof row.trashedAt === 'number') row.trashedAt += ageOffset;
    for (const property of blobProperties) {
      const blobId = row[property];
      if (typeof blobId !== 'string') continue;
      const copy = copiedBlobs.get(blobId);
      if (!copy) return [];
      row[property] = copy.id;
    }
    return [row];
  });
}

/** Inserts the rows of `backupDb` that the space lacks, and indexes them. It overwrites no data. */
export async function mergeRecords(context: MergeContext) {
  const { tx, backupDb, copiedBlobs, job } = context;
  const indexer = createIndexer(context.searchSources);
  const unusedBlobIds = new Set([...copiedBlobs.values()].map((blob) => blob.id));
  const outcome = { noteCopyCount: 0, hasTrashedRecords: false };

  async function mergePage(table: SQLiteTable, backupRows: Row[]) {
    const page = await partitionRows(tx, table, backupRows);
    const applyRule = MERGE_RULES.get(table);
    const selectedRows = applyRule ? await applyRule(context, page) : page.missingRows;
    const rows = remapRows(context, table, selectedRows);
    await tx.insertRows(table, rows, 'ignore');

    if (table === notes) outcome.noteCopyCount += selectedRows.length - page.missingRows.length;
    outcome.hasTrashedRecords ||= page.hasTrashedRecords;
    for (const id of getBlobIds(table, rows)) unusedBlobIds.delete(id);
    indexer.addRows(table, rows);
  }

  const pages = await listPages(backupDb, backedUpTables);
  const reportPages = startPhase(job, RESTORE_PHASES.merge, pages.length);
  for (const { table, filter } of pages) {
    throwIfCancelled(job.signal);
    const pageQuery = backupDb.select().from(table).where(filter);
    await mergePage(table, await pageQuery.orderBy(sql`rowid`));
    reportPages(1);
  }
  await repairFolderTree(tx);
  await indexer.writeIndex(tx, job);
  return { ...outcome, unusedBlobIds: [...unusedBlobIds] };
}
