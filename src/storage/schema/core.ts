import { integer, sqliteTable, text, uniqueIndex } from 'drizzle-orm/sqlite-core';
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

/** One row for each record that search can find. Its id is the record's rowid in `search_words`. */
export const searchEntries = sqliteTable(
  'search_entries',
  {
    id: integer('id').primaryKey(),
    kind: text('kind', { enum: ['file', 'note', 'contact', 'hint', 'reminder'] }).notNull(),
    recordId: text('record_id').notNull(),
    title: sealedText('title').notNull(),
    body: sealedText('body').notNull(),
    /** Exactly what was indexed: a contentless index needs it again to forget a record. */
    words: sealedText('words').notNull(),
  },
  (table) => [uniqueIndex('search_entries_record').on(table.kind, table.recordId)],
);
