import { and, eq, inArray, sql } from 'drizzle-orm';
import type { Tx } from '../../storage/database';
import { folders } from '../../storage/schema/vault';

/** A subquery: the ids of a folder and of every folder inside it. */
export const subtreeOf = (folderId: string) => sql`(
  with recursive tree(id) as (
    select ${folderId} union select folders.id from folders join tree on folders.parent_id = tree.id
  ) select id from tree)`;

const pathTo = (folderId: string) => sql`(
  with recursive path(id) as (
    select ${folderId} union select folders.parent_id from folders join path on folders.id = path.id
  ) select id from path)`;

/** Brings back a deleted folder and those around it, so that a file put into it can be reached. */
export async function reviveFolder(tx: Tx, folderId: string): Promise<void> {
  await tx
    .update(folders)
    .set({ deleted: false })
    .where(and(eq(folders.deleted, true), inArray(folders.id, pathTo(folderId))));
}

/** Drops the deleted folders that nothing is in any longer, from the leaves up. */
export async function pruneFolders(tx: Tx): Promise<void> {
  const unused = sql`deleted
    and not exists (select 1 from vault_items where folder_id = folders.id)
    and not exists (select 1 from pending_imports where folder_id = folders.id)
    and not exists (select 1 from folders as child where child.parent_id = folders.id)`;
  const dropped = await tx.delete(folders).where(unused).returning({ id: folders.id });
  if (dropped.length > 0) await pruneFolders(tx);
}
