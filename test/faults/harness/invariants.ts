/** The assertions that hold after any fault in any scenario. */
import assert from 'node:assert/strict';
import { hash } from 'node:crypto';
import { inspect, isDeepStrictEqual } from 'node:util';
import { eq, getTableName, sql } from 'drizzle-orm';
import { difference } from 'es-toolkit';
import { contactSearch } from '../../../src/features/contacts';
import { hintSearch } from '../../../src/features/hints';
import { noteSearch } from '../../../src/features/notes';
import { reminderSearch } from '../../../src/features/reminders';
import { fileSearch } from '../../../src/features/vault';
import { blobFolder } from '../../../src/storage/paths';
import { tables } from '../../../src/storage/schema';
import { contacts } from '../../../src/storage/schema/contacts';
import { blobs, preferences, searchEntries } from '../../../src/storage/schema/core';
import { hints } from '../../../src/storage/schema/hints';
import { notes } from '../../../src/storage/schema/notes';
import { reminders } from '../../../src/storage/schema/reminders';
import { vaultItems } from '../../../src/storage/schema/vault';
import { search } from '../../../src/storage/search';

const TABLE_BY_SEARCH_SOURCE = new Map([
  [fileSearch, vaultItems],
  [noteSearch, notes],
  [contactSearch, contacts],
  [hintSearch, hints],
  [reminderSearch, reminders],
]);

const RECORD_TABLES = difference(tables, [blobs, preferences, searchEntries]);

export const computeDigest = (bytes) => hash('sha256', bytes);

const getSortedIds = (rows) => rows.map(({ id }) => id).sort();

async function readRows({ db }) {
  const rows = [];
  for (const table of RECORD_TABLES)
    for (const row of await db.select().from(table))
      rows.push({ table: getTableName(table), ...row });
  return rows;
}

/** Returns every record as JSON, with each blob id replaced by the digest of its plaintext. */
export async function serializeRecords(space) {
  const digestByBlobId = new Map();
  for (const blob of await space.db.select().from(blobs))
    digestByBlobId.set(blob.id, computeDigest(await space.blobs.read(blob)));
  const replaceBlobId = (_key, value) => digestByBlobId.get(value) ?? value;
  return (await readRows(space)).map((row) => JSON.stringify(row, replaceBlobId)).sort();
}

async function assertDatabaseIntegrity({ db }) {
  assert.deepEqual(await db.values(sql`pragma integrity_check`), [['ok']]);
  assert.deepEqual(await db.values(sql`pragma foreign_key_check`), []);
}

async function assertNoOrphanBlobs(files, space) {
  const blobIds = getSortedIds(await space.db.select().from(blobs));
  const fileNames = await files.list(blobFolder(space.id));
  const columnValues = (await readRows(space)).flatMap(Object.values);
  assert.deepEqual(fileNames.sort(), blobIds, 'The blob files differ from the blob rows');
  assert.deepEqual(difference(blobIds, columnValues), [], 'A blob row has no owner');
}

async function assertIndexMatchesRecords({ db }) {
  for (const [source, table] of TABLE_BY_SEARCH_SOURCE) {
    const ids = getSortedIds(await db.select({ id: table.id }).from(table));
    const documents = await source.read(db, ids);
    const entries = await db
      .selectDistinct({ id: searchEntries.recordId })
      .from(searchEntries)
      .where(eq(searchEntries.kind, source.kind));
    const staleIds = difference(getSortedIds(entries), getSortedIds(documents));
    assert.deepEqual(staleIds, [], 'A deleted or hidden record is indexed');
    for (const { id, title } of documents.filter((document) => document.title)) {
      const hits = await search(db, title, { kind: source.kind, limit: documents.length });
      assert(getSortedIds(hits).includes(id), `Search does not find ${title}`);
    }
  }
}

/** `baselineRecords` are the results of `serializeRecords` that the scenario must not change. */
export async function assertSpaceIsConsistent({ ports, space }, baselineRecords) {
  await assertDatabaseIntegrity(space);
  await assertNoOrphanBlobs(ports.files, space);
  await assertIndexMatchesRecords(space);
  assert.deepEqual(difference(baselineRecords, await serializeRecords(space)), []);
}

/**
 * For a scenario of atomic steps, where `states[n]` is the expected state after `n` steps. `actual`
 * must include every acknowledged step, and no other unless `isLastStepInDoubt`.
 */
export function assertStepState(actual, states, { acknowledged, isLastStepInDoubt }) {
  const stepCount = acknowledged.length;
  const allowedStates = states.slice(stepCount, stepCount + (isLastStepInDoubt ? 2 : 1));
  assert(
    allowedStates.some((state) => isDeepStrictEqual(actual, state)),
    inspect({ acknowledged, actual, allowedStates }, { depth: null }),
  );
}
