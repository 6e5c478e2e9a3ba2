import { getTableName, sql } from 'drizzle-orm';
import { getTableConfig } from 'drizzle-orm/sqlite-core';
import { expect, test } from 'vitest';
import { dumpRecords, exportToFile, restoreFromBytes } from '../../../../test/support/backup';
import { unlockedPhone } from '../../../../test/support/phone';
import { sourceOf, toUtf8 } from '../../../base/bytes';
import { inBatches } from '../../../storage/batches';
import { hints } from '../../../storage/schema/hints';
import {
  backedUpTables,
  getBlobFields,
  getFields,
  getPrimaryKeyFields,
  MAX_PAGE_ROWS,
} from './tables';

const EXCLUDED_TABLE_PATTERNS = [
  /^blobs$/, // Stored as descriptors.
  /^search_/, // Rebuilt by a restore.
  /^pending_imports$/, // Names files that were never stored.
];

/** A value that satisfies the type and the foreign key of `column`. */
function createSampleValue(table, column) {
  const references = getTableConfig(table).foreignKeys.map((foreignKey) => foreignKey.reference());
  const parent = references.find(({ columns }) => columns[0].name === column.name)?.foreignTable;
  if (parent) return parent === table ? null : `${getTableName(parent)} id`;
  if (column.getSQLType() === 'blob') return column.mapFromDriverValue(toUtf8('["é 漢", 1.5]'));
  const text = column.enumValues?.at(-1) ?? `${getTableName(table)} ${column.name}`;
  return { number: 2 ** 40, boolean: true, json: [1] }[column.dataType] ?? text;
}

async function insertSampleRows(space) {
  const rowsByTable = new Map();
  const blobs = [];
  for (const table of backedUpTables) {
    const row = {};
    for (const [property, column] of getFields(table))
      row[property] = createSampleValue(table, column);
    for (const [property] of getBlobFields(table)) {
      const blob = await space.blobs.store(sourceOf(toUtf8(`blob ${blobs.length}`)));
      blobs.push(blob);
      row[property] = blob.id;
    }
    rowsByTable.set(table, row);
  }
  await space.write(async (tx) => {
    await tx.run(sql`pragma defer_foreign_keys = on`);
    for (const [table, row] of rowsByTable) await tx.insert(table).values(row);
  }, blobs);
}

async function restoreOnNewPhone(source) {
  const target = await unlockedPhone();
  await restoreFromBytes(target, (await exportToFile(source)).bytes);
  return dumpRecords(target.space);
}

test('every table in the database is backed up or explicitly excluded', async () => {
  const { space } = await unlockedPhone();
  const rows = await space.db.values(sql`select name from sqlite_master where type = 'table'`);
  const expectedNames = rows
    .flat()
    .filter((name) => !EXCLUDED_TABLE_PATTERNS.some((pattern) => pattern.test(name)));

  expect(backedUpTables.map(getTableName).sort()).toEqual(expectedNames.sort());
});

// An auto-increment key would identify a different row on another phone.
test('the primary key of every backed-up table starts with a text column', () => {
  for (const table of backedUpTables)
    expect(getPrimaryKeyFields(table)[0]?.[1].dataType, getTableName(table)).toBe('string');
});

test('every column of every table survives a round trip', async () => {
  const source = await unlockedPhone();
  await insertSampleRows(source.space);

  expect(await restoreOnNewPhone(source)).toEqual(await dumpRecords(source.space));
});

test('a table that exceeds both page limits survives a round trip', async () => {
  const source = await unlockedPhone();
  const rows = Array.from({ length: MAX_PAGE_ROWS + 10 }, (_, index) => ({
    id: `hint ${index}`,
    site: '\ufeffSite',
    username: '',
    hint: index === 7 ? 'long '.repeat(250_000) : '',
    updatedAt: index,
    trashedAt: 0,
  }));
  await source.space.write((tx) => inBatches(rows, (batch) => tx.insert(hints).values(batch)));

  expect((await restoreOnNewPhone(source)).hints).toEqual(rows);
});
