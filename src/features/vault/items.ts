import { and, asc, desc, eq, getTableColumns, inArray, isNull, sql } from 'drizzle-orm';
import { omit } from 'es-toolkit';
import { inBatches } from '../../storage/batches';
import type { Tx } from '../../storage/database';
import type { Page } from '../../storage/paging';
import { folders, vaultItems } from '../../storage/schema/vault';
import { reindex, search } from '../../storage/search';
import type { Space } from '../../storage/space';
import { byName, requireName } from './names';
import { fileSearch, inPlainSight } from './search';

export type VaultItem = Omit<typeof vaultItems.$inferSelect, 'text' | 'trashedAt'>;
export type Sort = 'newest' | 'oldest' | 'name' | 'largest';

const COLUMNS = omit(getTableColumns(vaultItems), ['text', 'trashedAt']);

const rowid = sql`${vaultItems}.rowid`;
const ORDER = {
  newest: [desc(vaultItems.createdAt), desc(rowid)],
  oldest: [asc(vaultItems.createdAt), asc(rowid)],
  largest: [desc(vaultItems.size), desc(rowid)],
};

const inFolder = (folderId: string | null, kind?: VaultItem['kind']) =>
  and(
    sql`${vaultItems.folderId} is ${folderId}`,
    isNull(vaultItems.trashedAt),
    kind && eq(vaultItems.kind, kind),
  );

/** The files with these ids, in that order. Trashed ones are left out, and hidden ones unless `revealed`. */
export async function findItems(
  { db }: Space,
  ids: string[],
  revealed: boolean,
): Promise<VaultItem[]> {
  const found = new Map<string, VaultItem>();
  await inBatches(ids, async (batch) => {
    const items = await db
      .select(COLUMNS)
      .from(vaultItems)
      .leftJoin(folders, eq(folders.id, vaultItems.folderId))
      .where(
        and(
          inArray(vaultItems.id, batch),
          isNull(vaultItems.trashedAt),
          revealed ? undefined : inPlainSight,
        ),
      );
    for (const item of items) found.set(item.id, item);
  });
  return ids.flatMap((id) => found.get(id) ?? []);
}

export async function listItemIds(
  { db }: Space,
  folderId: string | null,
  sort: Sort,
  kind?: VaultItem['kind'],
): Promise<string[]> {
  const { id, name } = vaultItems;
  // Names are sealed, so SQL cannot sort by them.
  const rows =
    sort === 'name'
      ? (await db.select({ id, name }).from(vaultItems).where(inFolder(folderId, kind))).sort(
          byName,
        )
      : await db
          .select({ id })
          .from(vaultItems)
          .where(inFolder(folderId, kind))
          .orderBy(...ORDER[sort]);
  return rows.map((row) => row.id);
}

export async function listItems(
  space: Space,
  { offset, limit }: Page,
  folderId: string | null,
  sort: Sort,
  kind?: VaultItem['kind'],
): Promise<VaultItem[]> {
  if (sort === 'name') {
    const ids = await listItemIds(space, folderId, sort, kind);
    return findItems(space, ids.slice(offset, offset + limit), true);
  }
  return space.db
    .select(COLUMNS)
    .from(vaultItems)
    .where(inFolder(folderId, kind))
    .orderBy(...ORDER[sort])
    .limit(limit)
    .offset(offset);
}

export async function searchItems(
  space: Space,
  { offset, limit }: Page,
  query: string,
): Promise<VaultItem[]> {
  const hits = await search(space.db, query, { kind: 'file', limit: offset + limit });
  return findItems(
    space,
    hits.slice(offset).map((hit) => hit.id),
    false,
  );
}

/** Changes files, and keeps the search index in step. */
export async function changeItems(
  tx: Tx,
  ids: string[],
  fields: Partial<typeof vaultItems.$inferInsert>,
): Promise<void> {
  await inBatches(ids, (batch) =>
    tx.update(vaultItems).set(fields).where(inArray(vaultItems.id, batch)),
  );
  await reindex(tx, fileSearch, ids);
}

export const renameItem = (space: Space, id: string, name: string): Promise<void> =>
  space.write((tx) => changeItems(tx, [id], { name: requireName(name) }));

export const moveItems = (space: Space, ids: string[], folderId: string | null): Promise<void> =>
  space.write((tx) => changeItems(tx, ids, { folderId }));
