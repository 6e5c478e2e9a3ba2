import { sql } from 'drizzle-orm';
import { index, integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';
import { sealedText } from '../sealed-columns';

export const hints = sqliteTable(
  'hints',
  {
    id: text('id').primaryKey(),
    site: sealedText('site').notNull(),
    username: sealedText('username').notNull(),
    hint: sealedText('hint').notNull(),
    updatedAt: integer('updated_at').notNull(),
    /** The space's age when the hint went to Trash. */
    trashedAt: integer('trashed_at'),
  },
  (table) => [
    index('hints_trashed')
      .on(table.trashedAt)
      .where(sql`trashed_at is not null`),
  ],
);
