import { and, desc, eq, inArray, isNotNull, lte, sql } from 'drizzle-orm';
import { stampAge } from '../../storage/age';
import { inBatches } from '../../storage/batches';
import { folders, vaultItems } from '../../storage/schema/vault';
import { reindex } from '../../storage/search';
import type { Space } from '../../storage/space';
import type { TrashSource } from '../../storage/trash';
import { pruneFolders, reviveFolder } from './folder-tree';
import { changeItems } from './items';
import { fileSearch, inPlainSight } from './search';

export const fileTrash: TrashSource = {
  list: (db, { revealed, limit }) =>
    db
      .select({
        id: vaultItems.id,
        title: vaultItems.name,
        thumbnailId: vaultItems.thumbnailId,
        trashedAt: sql<number>`${vaultItems.trashedAt}`,
      })
      .from(vaultItems)
      .leftJoin(folders, eq(folders.id, vaultItems.folderId))
      .where(and(isNotNull(vaultItems.trashedAt), revealed ? undefined : inPlainSight))
      .orderBy(desc(vaultItems.trashedAt))
      .limit(limit),

  restore: (tx, ids) =>
    inBatches(ids, async (batch) => {
      const homes = await tx
        .selectDistinct({ id: vaultItems.folderId })
        .from(vaultItems)
        .where(inArray(vaultItems.id, batch));
      for (const { id } of homes) if (id !== null) await reviveFolder(tx, id);
      await changeItems(tx, batch, { trashedAt: null });
    }),

  async deleteForever(tx, ids) {
    await inBatches(ids, (batch) => tx.delete(vaultItems).where(inArray(vaultItems.id, batch)));
    await reindex(tx, fileSearch, ids);
    await pruneFolders(tx);
  },

  async expired(db, age) {
    const rows = await db
      .select({ id: vaultItems.id })
      .from(vaultItems)
      .where(lte(vaultItems.trashedAt, age));
    return rows.map((row) => row.id);
  },
};

/** Moves files to Trash. Resolves to an undo. */
export async function trashItems(space: Space, ids: string[]): Promise<() => Promise<void>> {
  await space.write(async (tx) =>
    changeItems(tx, ids, { trashedAt: await stampAge(tx, space.clock) }),
  );
  return () => space.write((tx) => fileTrash.restore(tx, ids));
}
