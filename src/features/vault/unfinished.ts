import { eq, inArray } from 'drizzle-orm';
import { inBatches } from '../../storage/batches';
import { folders, pendingImports } from '../../storage/schema/vault';
import type { Space } from '../../storage/space';
import { pruneFolders } from './folder-tree';
import { inPlainSight } from './search';

/** The files that a lock or a kill kept from being imported. */
export const listUnfinished = async ({ db }: Space, revealed: boolean) =>
  db
    .select({ id: pendingImports.id, name: pendingImports.name })
    .from(pendingImports)
    .leftJoin(folders, eq(folders.id, pendingImports.folderId))
    .where(revealed ? undefined : inPlainSight);

export const dismissUnfinished = (space: Space, ids: string[]): Promise<void> =>
  space.write(async (tx) => {
    await inBatches(ids, (batch) =>
      tx.delete(pendingImports).where(inArray(pendingImports.id, batch)),
    );
    await pruneFolders(tx);
  });
