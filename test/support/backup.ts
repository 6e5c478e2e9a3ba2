import { createHash } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { getTableName, sql } from 'drizzle-orm';
import { pickedFolder } from '../../dev/stand-ins/node/picks';
import { searchSources } from '../../dev/stand-ins/node/search-sources';
import { exportBackup, restoreBackup } from '../../src/features/backup';
import {
  backedUpTables,
  getBlobFields,
  isPortablePreference,
} from '../../src/features/backup/records/tables';
import { preferences } from '../../src/storage/schema/core';
import { search } from '../../src/storage/search';
import { picked, quietJob, tempFolder } from './phone';

export const PASSPHRASE = 'café under the viaduct';

/** Exports a backup, and resolves to its report, its path and its content. */
export async function exportToFile({ phone, session }, options = {}) {
  const { passphrase = PASSPHRASE, job = quietJob(), directory = tempFolder() } = options;
  const { outputDirectory = pickedFolder(directory) } = options;
  const request = { outputDirectory, passphrase, confirmation: passphrase };
  const report = await exportBackup(phone.ports.cipher, session, request, job);
  const path = join(directory, report.fileName);
  return { report, path, bytes: readFileSync(path) };
}

export function restoreFromBytes({ phone, session }, bytes, options = {}) {
  const { passphrase = PASSPHRASE, job = quietJob() } = options;
  const request = { file: picked('backup.ptkb', bytes), passphrase, searchSources };
  return restoreBackup(phone.ports, session, request, job);
}

/** The backed-up rows of `space` by table name, with each blob id replaced by its content's SHA-256. */
export async function dumpRecords(space) {
  const hashBlob = async (id) =>
    createHash('sha256')
      .update(await space.blobs.read(id))
      .digest('hex');

  const records = {};
  for (const table of backedUpTables) {
    const filter = table === preferences ? isPortablePreference : undefined;
    const rows = await space.db
      .select()
      .from(table)
      .where(filter)
      .orderBy(sql`rowid`);
    for (const row of rows)
      for (const [property] of getBlobFields(table))
        row[property] &&= await hashBlob(row[property]);
    records[getTableName(table)] = rows;
  }
  return records;
}

/** The kinds of the search hits for `query`, sorted. */
export async function searchKinds(space, query) {
  const hits = await search(space.db, query, { limit: 50 });
  return hits.map((hit) => hit.kind).sort();
}
