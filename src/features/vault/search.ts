import { and, eq, inArray, isNull, or } from 'drizzle-orm';
import { folders, vaultItems } from '../../storage/schema/vault';
import type { SearchSource } from '../../storage/search';

/** For a query that is left-joined to `folders`: at the top level, or in a folder that is not hidden. */
export const inPlainSight = or(isNull(folders.id), eq(folders.hidden, false));

export const fileSearch: SearchSource = {
  kind: 'file',
  async read(db, ids) {
    const rows = await db
      .select({ id: vaultItems.id, title: vaultItems.name, text: vaultItems.text })
      .from(vaultItems)
      .leftJoin(folders, eq(folders.id, vaultItems.folderId))
      .where(and(inArray(vaultItems.id, ids), isNull(vaultItems.trashedAt), inPlainSight));
    return rows.map(({ id, title, text }) => ({ id, title, body: text ?? '' }));
  },
};
