import { and, eq, getTableColumns, inArray, isNull } from 'drizzle-orm';
import { omit } from 'es-toolkit';
import { inBatches } from '../../storage/batches';
import type { Tx } from '../../storage/database';
import type { Page } from '../../storage/paging';
import { folders, vaultItems } from '../../storage/schema/vault';
import { reindex, search, searchIds } from '../../storage/search';
import type { Space } from '../../storage/space';
import { preserveExtension, requireName } from './names';
import { filterByFolder, getOrderBy, listItemIds, type Sort } from './ordering';
import { fileSearch, inPlainSight } from './search';

export type VaultItem = Omit<typeof vaultItems.$inferSelect, 'text' | 'trashedAt'>;

const COLUMNS = omit(getTableColumns(vaultItems), ['text', 'trashedAt']);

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

export async function listItems(
  space: Space,
  page: Page,
  folderId: string | null,
  sort: Sort,
  kind?: VaultItem['kind'],
): Promise<VaultItem[]> {
  if (sort === 'name')
    return findItems(space, await listItemIds(space, folderId, sort, page, kind), true);
  return space.db
    .select(COLUMNS)
    .from(vaultItems)
    .where(filterByFolder(folderId, kind))
    .orderBy(...getOrderBy(sort))
    .limit(page.limit)
    .offset(page.offset);
}

export const searchItemIds = ({ db }: Space, query: string): Promise<string[]> =>
  searchIds(db, query, { kind: 'file' });

export async function searchItems(space: Space, page: Page, query: string): Promise<VaultItem[]> {
  const hits = await search(space.db, query, { kind: 'file', ...page });
  const ids = hits.map((hit) => hit.id);
  return findItems(space, ids, false);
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

/** Keeps the file's extension if `input` has none, because an exported file needs it to open. */
export async function renameItem(space: Space, id: string, input: string): Promise<void> {
  const [item] = await findItems(space, [id], true);
  const name = preserveExtension(requireName(input), item?.name ?? '');
  await space.write((tx) => changeItems(tx, [id], { name }));
}

export const moveItems = (space: Space, ids: string[], folderId: string | null): Promise<void> =>
  space.write((tx) => changeItems(tx, ids, { folderId }));
