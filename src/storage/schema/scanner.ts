import { integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';
import { sealedJson } from '../sealed-columns';
import { ownedBlob } from './core';

type Corner = { x: number; y: number };

/** The pages of the scan that is being made. They are kept here so that a lock loses none. */
export const scanPages = sqliteTable('scan_pages', {
  id: text('id').primaryKey(),
  position: integer('position').notNull(),
  photoId: ownedBlob('photo_id').notNull(),
  width: integer('width').notNull(),
  height: integer('height').notNull(),
  corners: sealedJson<[Corner, Corner, Corner, Corner]>('corners').notNull(),
  quarterTurns: integer('quarter_turns').notNull(),
  shadowsRemoved: integer('shadows_removed', { mode: 'boolean' }).notNull(),
  previewId: ownedBlob('preview_id').notNull(),
  /** The photo came from a hidden folder, so the page shows only while those do. */
  hidden: integer('hidden', { mode: 'boolean' }).notNull(),
});
