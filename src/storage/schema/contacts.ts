import { sql } from 'drizzle-orm';
import { index, integer, primaryKey, sqliteTable, text } from 'drizzle-orm/sqlite-core';
import { sealedJson, sealedText } from '../sealed-columns';
import { ownedBlob } from './core';
import { vaultItems } from './vault';

/** A phone number, an e-mail address, or any other line of a card. */
export interface ContactField {
  /** The name of its vCard property, such as TEL, EMAIL, ADR or X-SKYPE. */
  type: string;
  /** Such as "Mobile" or "Work". May be empty. */
  label: string;
  value: string;
  /** The components that the value was imported with, such as street and town, until it is edited. */
  parts?: string[];
}

export const contacts = sqliteTable(
  'contacts',
  {
    id: text('id').primaryKey(),
    name: sealedText('name').notNull(),
    /** Family name, given name and so on, as imported. Empty once the name is edited. */
    nameParts: sealedJson<string[]>('name_parts').notNull(),
    fields: sealedJson<ContactField[]>('fields').notNull(),
    notes: sealedText('notes').notNull(),
    /** A face is either a photo in the vault, or one that only this contact has. */
    faceItemId: text('face_item_id').references(() => vaultItems.id, { onDelete: 'set null' }),
    photoId: ownedBlob('photo_id'),
    updatedAt: integer('updated_at').notNull(),
    /** The space's age when the contact went to Trash. */
    trashedAt: integer('trashed_at'),
  },
  (table) => [
    index('contacts_face').on(table.faceItemId),
    index('contacts_trashed')
      .on(table.trashedAt)
      .where(sql`trashed_at is not null`),
  ],
);

export const contactGroups = sqliteTable('contact_groups', {
  id: text('id').primaryKey(),
  name: sealedText('name').notNull(),
});

export const contactMembers = sqliteTable(
  'contact_members',
  {
    groupId: text('group_id')
      .notNull()
      .references(() => contactGroups.id, { onDelete: 'cascade' }),
    contactId: text('contact_id')
      .notNull()
      .references(() => contacts.id, { onDelete: 'cascade' }),
  },
  (table) => [
    primaryKey({ columns: [table.groupId, table.contactId] }),
    index('contact_members_contact').on(table.contactId),
  ],
);
