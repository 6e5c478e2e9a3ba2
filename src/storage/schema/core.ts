import { index, integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';
import { sealedBytes, sealedText } from '../sealed-columns';

export const blobs = sqliteTable('blobs', {
  id: text('id').primaryKey(),
  key: sealedBytes('key').notNull(),
  size: integer('size').notNull(),
});

/** The column by which a row owns a blob. Deleting the row deletes the blob's file. */
export const ownedBlob = (name: string) =>
  text(name)
    .unique()
    .references(() => blobs.id);

export const preferences = sqliteTable('preferences', {
  name: text('name').primaryKey(),
  json: sealedText('json').notNull(),
});

/**
 * One row for each record that search can find, and one for each passage of a long record.
 * Ids are the rowids of `search_words`: see `search/layout.ts`.
 */
export const searchEntries = sqliteTable(
  'search_entries',
  {
    id: integer('id').primaryKey(),
    kind: text('kind', { enum: ['file', 'note', 'contact', 'hint', 'reminder'] }).notNull(),
    recordId: text('record_id').notNull(),
    /** Whether this is the row of a record whose passages have rows of their own. */
    long: integer('long', { mode: 'boolean' }).notNull(),
    title: sealedText('title').notNull(),
    /** In a record's own row, its first passage. */
    passage: sealedText('passage').notNull(),
    /** Exactly what was indexed: a contentless index needs it again to forget a row. */
    words: sealedText('words').notNull(),
  },
  (table) => [index('search_entries_record').on(table.kind, table.recordId)],
);
