import { index, integer, primaryKey, sqliteTable, text } from 'drizzle-orm/sqlite-core';
import type { RichText } from '../../base/rich-text';
import { sealedJson, sealedText } from '../sealed-columns';
import { ownedBlob } from './core';

export const notes = sqliteTable(
  'notes',
  {
    id: text('id').primaryKey(),
    color: text('color', { enum: ['none', 'red', 'yellow', 'green', 'blue', 'purple'] })
      .notNull()
      .default('none'),
    pinned: integer('pinned', { mode: 'boolean' }).notNull().default(false),
    updatedAt: integer('updated_at').notNull(),
    /** Counts changes to the title and the body, so that an open editor notices those of others. */
    revision: integer('revision').notNull().default(0),
    /** True from an edit until the search index has taken it in. */
    unindexed: integer('unindexed', { mode: 'boolean' }).notNull().default(false),
    /** The space's age when the note went to Trash. */
    trashedAt: integer('trashed_at'),
    title: sealedText('title').notNull(),
    /** The start of the text, so that a list need not open every body. */
    preview: sealedText('preview').notNull(),
    body: sealedJson<RichText>('body').notNull(),
  },
  (table) => [
    index('notes_unindexed').on(table.unindexed),
    index('notes_by_date').on(table.trashedAt, table.pinned, table.updatedAt),
    index('notes_by_color').on(table.trashedAt, table.color, table.pinned, table.updatedAt),
  ],
);

export const voiceClips = sqliteTable(
  'voice_clips',
  {
    id: text('id').primaryKey(),
    noteId: text('note_id')
      .notNull()
      .references(() => notes.id, { onDelete: 'cascade' }),
    createdAt: integer('created_at').notNull(),
    sampleRate: integer('sample_rate').notNull(),
    /** The bytes of sound in all of its parts. */
    size: integer('size').notNull(),
  },
  (table) => [index('voice_clips_by_note').on(table.noteId, table.createdAt)],
);

/** A few seconds of a clip each: mono 16-bit little-endian PCM. */
export const voiceClipParts = sqliteTable(
  'voice_clip_parts',
  {
    clipId: text('clip_id')
      .notNull()
      .references(() => voiceClips.id, { onDelete: 'cascade' }),
    /** The bytes of sound that come before this part. */
    start: integer('start').notNull(),
    blobId: ownedBlob('blob_id').notNull(),
  },
  (table) => [primaryKey({ columns: [table.clipId, table.start] })],
);
