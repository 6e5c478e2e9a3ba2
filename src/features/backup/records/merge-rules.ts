/** Per-table rules, for the tables in which a restore does more than insert the missing rows. */
import { and, eq, inArray, isNull, max, sql } from 'drizzle-orm';
import type { SQLiteTable } from 'drizzle-orm/sqlite-core';
import { v4 as uuid } from 'uuid';
import { toUtf8 } from '../../../base/bytes';
import type { Cipher } from '../../../device/cipher';
import type { Db, Tx } from '../../../storage/database';
import { profiles, SELF_PROFILE_ID } from '../../../storage/schema/insights';
import { notes } from '../../../storage/schema/notes';
import { scanPages } from '../../../storage/schema/scanner';
import { folders, vaultItems } from '../../../storage/schema/vault';
import { pruneFolders, reviveFolder } from '../../vault';
import type { Row } from './tables';

export interface RuleContext {
  tx: Tx;
  backupDb: Db;
  cipher: Cipher;
}

/** Takes a page of backup rows, split by whether the space has their key. Returns those to insert. */
type MergeRule<TableRow> = (
  context: RuleContext,
  page: { missingRows: TableRow[]; existingRows: TableRow[] },
) => Promise<TableRow[]>;

/** A UUID that depends only on `seed`, which makes a repeated restore idempotent. */
function deriveId(cipher: Cipher, seed: string): string {
  const hash = cipher.sha256();
  hash.update(toUtf8(seed));
  return uuid({ random: hash.digest().slice(0, 16) });
}

const getIds = (rows: { id: string }[]) => rows.map((row) => row.id);

type Note = typeof notes.$inferSelect;

const serializeNote = ({ id, title, body }: Note) => JSON.stringify([id, title, body]);

const copyConflictingNotes: MergeRule<Note> = async ({ tx, cipher }, page) => {
  const selectLocalNotes = (ids: string[]) => tx.select().from(notes).where(inArray(notes.id, ids));
  const localNotes = await selectLocalNotes(getIds(page.existingRows));
  const localVersions = new Set(localNotes.map(serializeNote));
  const copies = page.existingRows
    .filter((note) => !localVersions.has(serializeNote(note)))
    .map((note) => ({
      ...note,
      id: deriveId(cipher, serializeNote(note)),
      title: `${note.title || 'Note'} (from backup)`,
      pinned: false,
    }));
  const existingCopyIds = new Set(getIds(await selectLocalNotes(getIds(copies))));
  return [...page.missingRows, ...copies.filter((copy) => !existingCopyIds.has(copy.id))];
};

/** The self profile's row is created on first use, so it can exist and still have its default name. */
const fillSelfProfileName: MergeRule<typeof profiles.$inferSelect> = async ({ tx }, page) => {
  const name = page.existingRows.find((profile) => profile.id === SELF_PROFILE_ID)?.name;
  const isUnnamedSelf = and(eq(profiles.id, SELF_PROFILE_ID), isNull(profiles.name));
  if (name) await tx.update(profiles).set({ name }).where(isUnnamedSelf);
  return page.missingRows;
};

/** If a file's folder was hidden in the backup and is visible now, the file goes into a hidden copy. */
const keepFilesHidden: MergeRule<typeof vaultItems.$inferSelect> = async (context, page) => {
  const { tx, backupDb, cipher } = context;
  const selectFolders = (db: Db, ids: string[], { hidden }: { hidden: boolean }) =>
    db
      .select()
      .from(folders)
      .where(and(inArray(folders.id, ids), eq(folders.hidden, hidden)));

  const folderIds = page.missingRows.flatMap((item) => item.folderId ?? []);
  const visibleFolders = await selectFolders(tx, folderIds, { hidden: false });
  const copyIds = new Map<string | null, string>();
  for (const folder of await selectFolders(backupDb, getIds(visibleFolders), { hidden: true })) {
    // `repairFolderTree` clears `deleted` if the copy ends up with a file that is not in Trash.
    const copy = { ...folder, id: deriveId(cipher, folder.id), parentId: null, deleted: true };
    await tx.insert(folders).values(copy).onConflictDoNothing();
    copyIds.set(folder.id, copy.id);
  }
  return page.missingRows.map((item) => ({
    ...item,
    folderId: copyIds.get(item.folderId) ?? item.folderId,
  }));
};

/** Puts the pages of the backup's unsaved scan after the local ones, so the two do not interleave. */
const appendScanPages: MergeRule<typeof scanPages.$inferSelect> = async ({ tx }, page) => {
  const [last] = await tx.select({ position: max(scanPages.position) }).from(scanPages);
  const offset = (last?.position ?? -1) + 1;
  return page.missingRows.map((row) => ({ ...row, position: row.position + offset }));
};

const defineRule = <Table extends SQLiteTable>(
  table: Table,
  rule: MergeRule<Table['$inferSelect']>,
) => [table, rule] as [SQLiteTable, MergeRule<Row>];

export const MERGE_RULES = new Map([
  defineRule(notes, copyConflictingNotes),
  defineRule(profiles, fillSelfProfileName),
  defineRule(vaultItems, keepFilesHidden),
  defineRule(scanPages, appendScanPages),
]);

/**
 * Folders may have been hidden, unhidden or deleted since the export. This restores three invariants:
 * a hidden folder's descendants are hidden, a hidden subtree starts at the top level, and no folder
 * with live content is marked as deleted.
 */
export async function repairFolderTree(tx: Tx): Promise<void> {
  await tx.run(sql`update folders set hidden = 1 where not hidden and id in (
    with recursive subtree(id) as (
      select id from folders where hidden
      union select folders.id from folders join subtree on folders.parent_id = subtree.id
    ) select id from subtree)`);
  await tx.run(sql`update folders set parent_id = null
    where hidden and parent_id in (select id from folders where not hidden)`);

  const foldersInUse = await tx.values<[string]>(sql`select id from folders where deleted and (
    exists (select 1 from vault_items where folder_id = folders.id and trashed_at is null)
    or exists (
      select 1 from folders as child where child.parent_id = folders.id and not child.deleted))`);
  for (const [id] of foldersInUse) await reviveFolder(tx, id);
  await pruneFolders(tx);
}
