import { and, asc, desc, eq, exists, isNull, sql, type SQL } from 'drizzle-orm';
import { sortBy } from 'es-toolkit';
import type { Db } from '../../storage/database';
import type { Page } from '../../storage/paging';
import { folders, vaultItems } from '../../storage/schema/vault';
import { idsByTitle, sortWord } from '../../storage/search/sorted';
import type { Space } from '../../storage/space';
import { inPlainSight } from './search';

export type Sort = 'newest' | 'oldest' | 'name' | 'largest';
type ItemKind = typeof vaultItems.$inferSelect.kind;

const ALL_ROWS: Page = { offset: 0, limit: Number.MAX_SAFE_INTEGER };

/** Up to this file count, unsealing a folder's names is cheaper than filtering the search index. */
const MAX_IN_MEMORY_SORT_COUNT = 200;

const rowid = sql`${vaultItems}.rowid`;

const COLUMN_SORTS = {
  newest: { column: vaultItems.createdAt, descending: true },
  oldest: { column: vaultItems.createdAt, descending: false },
  largest: { column: vaultItems.size, descending: true },
};

export function getOrderBy(sort: keyof typeof COLUMN_SORTS): SQL[] {
  const { column, descending } = COLUMN_SORTS[sort];
  return [column, rowid].map(descending ? desc : asc);
}

export const filterByFolder = (folderId: string | null, kind?: ItemKind) =>
  and(
    sql`${vaultItems.folderId} is ${folderId}`,
    isNull(vaultItems.trashedAt),
    kind && eq(vaultItems.kind, kind),
  );

const selectIds = (db: Db) => db.select({ id: vaultItems.id }).from(vaultItems);

/**
 * Names are sealed, so SQL cannot sort by them. The search index holds them in order, but omits
 * hidden folders, whose names are always sorted in memory.
 */
async function listIdsByName(db: Db, filter: SQL | undefined, page: Page): Promise<string[]> {
  const [indexedOverflowRow] = await selectIds(db)
    .leftJoin(folders, eq(folders.id, vaultItems.folderId))
    .where(and(filter, inPlainSight))
    .limit(1)
    .offset(MAX_IN_MEMORY_SORT_COUNT);
  if (indexedOverflowRow) {
    const where = (id: SQL) => exists(selectIds(db).where(and(eq(vaultItems.id, id), filter)));
    return idsByTitle(db, 'file', { ...page, where });
  }

  const { id, name } = vaultItems;
  const rows = await db.select({ id, name }).from(vaultItems).where(filter);
  const keyedRows = rows.map((row) => ({ id: row.id, sortKey: sortWord(row.name) }));
  return sortBy(keyedRows, ['sortKey'])
    .slice(page.offset, page.offset + page.limit)
    .map((row) => row.id);
}

export async function listItemIds(
  { db }: Space,
  folderId: string | null,
  sort: Sort,
  page = ALL_ROWS,
  kind?: ItemKind,
): Promise<string[]> {
  const filter = filterByFolder(folderId, kind);
  if (sort === 'name') return listIdsByName(db, filter, page);
  const rows = await selectIds(db)
    .where(filter)
    .orderBy(...getOrderBy(sort))
    .limit(page.limit)
    .offset(page.offset);
  return rows.map((row) => row.id);
}

/** The index of the file `id` in the folder or, if it has left the folder, the index that it had. */
export function countPrecedingItems(
  { db }: Space,
  folderId: string | null,
  sort: keyof typeof COLUMN_SORTS,
  id: string,
): Promise<number> {
  const { column, descending } = COLUMN_SORTS[sort];
  const itemKey = sql`select ${column}, ${rowid} from ${vaultItems} where ${vaultItems.id} = ${id}`;
  const precedesItem = sql`(${column}, ${rowid}) ${sql.raw(descending ? '>' : '<')} (${itemKey})`;
  return db.$count(vaultItems, and(filterByFolder(folderId), precedesItem));
}
