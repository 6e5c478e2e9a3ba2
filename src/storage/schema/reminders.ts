import { index, integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';
import { sealedText } from '../sealed-columns';

/** The next time is not stored: it depends on the clock and the time zone, which change while locked. */
export const reminders = sqliteTable(
  'reminders',
  {
    id: text('id').primaryKey(),
    title: sealedText('title').notNull(),
    body: sealedText('body').notNull(),
    repeat: text('repeat', { enum: ['none', 'daily', 'weekly', 'monthly', 'hourly'] }).notNull(),
    /** The first time as an instant, and as the wall clock showed it. A rule follows one of the two. */
    firstAt: integer('first_at').notNull(),
    firstDay: text('first_day').notNull(),
    time: text('time').notNull(),
    weekdays: text('weekdays', { mode: 'json' }).$type<number[]>().notNull(),
    everyHours: integer('every_hours').notNull(),
    status: text('status', { enum: ['active', 'paused', 'done'] }).notNull(),
    /** Occurrences up to this instant have been dealt with. */
    doneThrough: integer('done_through').notNull(),
    snoozedUntil: integer('snoozed_until'),
    updatedAt: integer('updated_at').notNull(),
  },
  (table) => [index('reminders_by_status').on(table.status, table.updatedAt)],
);
