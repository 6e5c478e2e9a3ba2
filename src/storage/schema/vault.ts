import { sql } from 'drizzle-orm';
import { index, integer, sqliteTable, text, type AnySQLiteColumn } from 'drizzle-orm/sqlite-core';
import { sealedText } from '../sealed-columns';
import { ownedBlob } from './core';

export const folders = sqliteTable(
  'folders',
  {
    id: text('id').primaryKey(),
    parentId: text('parent_id').references((): AnySQLiteColumn => folders.id),
    name: sealedText('name').notNull(),
    /** True for a hidden top-level folder and for every folder inside one. */
    hidden: integer('hidden', { mode: 'boolean' }).notNull(),
    createdAt: integer('created_at').notNull(),
    /** A deleted folder stays, unseen, for as long as Trash holds a file that was in it. */
    deleted: integer('deleted', { mode: 'boolean' }).notNull().default(false),
  },
  (table) => [index('folders_parent').on(table.parentId)],
);

export const vaultItems = sqliteTable(
  'vault_items',
  {
    id: text('id').primaryKey(),
    folderId: text('folder_id').references(() => folders.id),
    kind: text('kind', { enum: ['photo', 'video', 'pdf', 'file'] }).notNull(),
    name: sealedText('name').notNull(),
    mime: sealedText('mime').notNull(),
    size: integer('size').notNull(),
    blobId: ownedBlob('blob_id').notNull(),
    thumbnailId: ownedBlob('thumbnail_id'),
    createdAt: integer('created_at').notNull(),
    /** The space's age when the file went to Trash. */
    trashedAt: integer('trashed_at'),
    /** Recognised text, by which search finds a scan. */
    text: sealedText('text'),
  },
  (table) => [
    index('vault_items_by_date').on(table.folderId, table.trashedAt, table.createdAt),
    index('vault_items_by_size').on(table.folderId, table.trashedAt, table.size),
    index('vault_items_trashed')
      .on(table.trashedAt)
      .where(sql`trashed_at is not null`),
  ],
);

/** Files that an import has still to store. Rows that outlive it name what a lock or a kill cut off. */
export const pendingImports = sqliteTable('pending_imports', {
  id: text('id').primaryKey(),
  folderId: text('folder_id').references(() => folders.id, { onDelete: 'cascade' }),
  name: sealedText('name').notNull(),
});
