import { index, integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';
import { ownedBlob } from './core';

export const intruderEvents = sqliteTable(
  'intruder_events',
  {
    id: text('id').primaryKey(),
    at: integer('at').notNull(),
    /** How many wrong PINs had been entered in a row. */
    attempts: integer('attempts').notNull(),
    photoId: ownedBlob('photo_id'),
  },
  (table) => [index('intruder_events_by_date').on(table.at, table.attempts)],
);
