import { and, eq, inArray, isNull, sql } from 'drizzle-orm';
import { failure } from '../../base/failure';
import { stampAge } from '../../storage/age';
import { inBatches } from '../../storage/batches';
import type { Db } from '../../storage/database';
import { folders, vaultItems } from '../../storage/schema/vault';
import { reindex } from '../../storage/search';
import type { Space } from '../../storage/space';
import { vaultFailure } from './failures';
import { pruneFolders, subtreeOf } from './folder-tree';
import { changeItems } from './items';
import { byName, requireName } from './names';
import { fileSearch } from './search';

export type Folder = typeof folders.$inferSelect;

/** A folder that files are saved to. The `id` of the root is null. */
export type Destination = Pick<Folder, 'name' | 'hidden'> & { id: string | null };

const shown = (revealed: boolean) =>
  and(eq(folders.deleted, false), revealed ? undefined : eq(folders.hidden, false));

export async function listFolders(
  { db }: { db: Db },
  parentId: string | null,
  revealed: boolean,
): Promise<Folder[]> {
  const rows = await db
    .select()
    .from(folders)
    .where(and(sql`${folders.parentId} is ${parentId}`, shown(revealed)));
  return rows.sort(byName);
}

/** Null when the folder is gone, or is hidden and not revealed. */
export async function findFolder(
  { db }: { db: Db },
  id: string,
  revealed: boolean,
): Promise<Folder | null> {
  const [folder] = await db
    .select()
    .from(folders)
    .where(and(eq(folders.id, id), shown(revealed)));
  return folder ?? null;
}

export const ROOT_FOLDER = { id: null, parentId: null, name: 'Vault', hidden: false };

/** The folder `id` and its subfolders. Falls back to the root if `findFolder` does not find it. */
export async function browseFolder(space: Space, id: string | null, revealed: boolean) {
  const folder = (id === null ? null : await findFolder(space, id, revealed)) ?? ROOT_FOLDER;
  return { folder, subfolders: await listFolders(space, folder.id, revealed) };
}

async function requireFolder(db: Db, id: string): Promise<Folder> {
  const folder = await findFolder({ db }, id, true);
  if (!folder) throw failure('gone');
  return folder;
}

/** A visible folder is compared only with visible ones, so that a refusal gives no hidden name away. */
async function requireFreeName(
  db: Db,
  text: string,
  folder: Pick<Folder, 'id' | 'parentId' | 'hidden'>,
) {
  const name = requireName(text);
  const others = await listFolders({ db }, folder.parentId, folder.hidden);
  if (others.some((other) => other.id !== folder.id && byName(other, { name }) === 0))
    throw vaultFailure('nameTaken');
  return name;
}

export function createFolder(
  space: Space,
  draft: Pick<Folder, 'name' | 'parentId' | 'hidden'>,
): Promise<string> {
  return space.write(async (tx) => {
    const parent = draft.parentId === null ? null : await requireFolder(tx, draft.parentId);
    if (draft.hidden && parent?.hidden === false) throw vaultFailure('hiddenInside');
    const folder = { ...draft, id: space.newId(), hidden: parent?.hidden ?? draft.hidden };
    await tx.insert(folders).values({
      ...folder,
      name: await requireFreeName(tx, draft.name, folder),
      createdAt: space.clock.now(),
    });
    return folder.id;
  });
}

export function renameFolder(space: Space, id: string, text: string): Promise<void> {
  return space.write(async (tx) => {
    const name = await requireFreeName(tx, text, await requireFolder(tx, id));
    await tx.update(folders).set({ name }).where(eq(folders.id, id));
  });
}

async function itemsUnder(db: Db, folderId: string): Promise<string[]> {
  const rows = await db
    .select({ id: vaultItems.id })
    .from(vaultItems)
    .where(and(inArray(vaultItems.folderId, subtreeOf(folderId)), isNull(vaultItems.trashedAt)));
  return rows.map((row) => row.id);
}

/** Resolves to the ids of the files in the folder and its descendants. */
export function setFolderHidden(space: Space, id: string, hidden: boolean): Promise<string[]> {
  return space.write(async (tx) => {
    if ((await requireFolder(tx, id)).parentId !== null) throw vaultFailure('hiddenInside');
    await tx
      .update(folders)
      .set({ hidden })
      .where(inArray(folders.id, subtreeOf(id)));
    const itemIds = await itemsUnder(tx, id);
    await reindex(tx, fileSearch, itemIds);
    return itemIds;
  });
}

/** Deletes a folder and those inside it, and moves their files to Trash. Resolves to an undo. */
export function deleteFolder(space: Space, id: string): Promise<() => Promise<void>> {
  return space.write(async (tx) => {
    const itemIds = await itemsUnder(tx, id);
    await changeItems(tx, itemIds, { trashedAt: await stampAge(tx, space.clock) });
    const deleted = await tx
      .update(folders)
      .set({ deleted: true })
      .where(and(inArray(folders.id, subtreeOf(id)), eq(folders.deleted, false)))
      .returning();
    await pruneFolders(tx);

    return () =>
      space.write(async (undoTx) => {
        await undoTx.run(sql`pragma defer_foreign_keys = on`);
        await inBatches(deleted, (batch) =>
          undoTx
            .insert(folders)
            .values(batch.map((folder) => ({ ...folder, deleted: false })))
            .onConflictDoUpdate({ target: folders.id, set: { deleted: false } }),
        );
        await changeItems(undoTx, itemIds, { trashedAt: null });
      });
  });
}
