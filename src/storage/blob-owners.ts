/**
 * Each blob belongs to one row, through a column that references `blobs`. These triggers drop the
 * blob when that row goes or points elsewhere, so no feature can leave a deleted file behind.
 */
import { sql } from 'drizzle-orm';
import { getTableConfig } from 'drizzle-orm/sqlite-core';
import type { Tx } from './database';
import { tables } from './schema';
import { blobs } from './schema/core';

const owners = tables.flatMap((table) => {
  const { name, foreignKeys } = getTableConfig(table);
  return foreignKeys
    .map((foreignKey) => foreignKey.reference())
    .filter((reference) => reference.foreignTable === blobs)
    .flatMap((reference) =>
      reference.columns.map((column) => ({ table: name, column: column.name })),
    );
});

export const BLOB_TRIGGERS = [
  `create temp table released_blobs (id text);
   create temp trigger release_blob after delete on blobs
   begin insert into released_blobs values (old.id); end;`,
  ...owners.map(
    ({ table, column }) => `
      create temp trigger ${table}_${column}_deleted after delete on ${table}
      begin delete from blobs where id = old.${column}; end;
      create temp trigger ${table}_${column}_replaced after update of ${column} on ${table}
      when old.${column} is not new.${column}
      begin delete from blobs where id = old.${column}; end;`,
  ),
].join('\n');

/** The blobs that this transaction let go of. Delete their files once it has committed. */
export async function takeReleasedBlobs(tx: Tx): Promise<string[]> {
  const rows = await tx.values<[string]>(sql`delete from released_blobs returning id`);
  return rows.map(([id]) => id);
}
