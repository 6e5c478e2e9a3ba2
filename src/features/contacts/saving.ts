import { eq, inArray, sql } from 'drizzle-orm';
import { sourceOf } from '../../base/bytes';
import { requireValid, type FieldErrors } from '../../base/fields';
import {
  contactGroups,
  contactMembers,
  contacts,
  type ContactField,
} from '../../storage/schema/contacts';
import { vaultItems } from '../../storage/schema/vault';
import { fold, reindex } from '../../storage/search';
import type { Space } from '../../storage/space';
import type { FaceUpdate } from './faces';
import { sortFields } from './fields';
import { ME, type Contact } from './reading';
import { contactSearch, contactTrash } from './search';

export interface DraftField extends ContactField {
  /** Only what the owner typed is checked, so an odd imported value never stands in the way of a save. */
  edited?: boolean;
}

export interface ContactDraft extends Pick<Contact, 'name' | 'notes' | 'groupIds'> {
  fields: DraftField[];
  /** If omitted, the stored face is unchanged. */
  face?: FaceUpdate;
}

export function checkField({ type, value, edited }: DraftField): string | undefined {
  const text = fold(value).trim();
  if (!edited || !text) return undefined;
  if (type === 'TEL' && !/\d/.test(text)) return 'A phone number needs digits.';
  if (type === 'EMAIL' && !/[^\s@]@[^\s@]/.test(text))
    return 'Enter an address such as name@example.org.';
  return undefined;
}

export const checkContact = ({ name, fields }: ContactDraft): FieldErrors<ContactDraft> => ({
  name: name.trim() ? undefined : 'Enter a name.',
  fields: fields.map(checkField).find(Boolean),
});

const selectExistingItemId = (itemId: string | null = null) =>
  sql`(select id from ${vaultItems} where id = ${itemId})`;

/**
 * Inserts or updates contact `id`, and resolves to `id`. A resumed `draft` may name a group or a
 * vault photo that has been deleted since, which is skipped.
 */
export async function saveContact(
  space: Space,
  draft: ContactDraft,
  id = space.newId(),
): Promise<string> {
  requireValid(checkContact(draft));
  const { face } = draft;
  const photo = face?.jpeg && (await space.blobs.store(sourceOf(face.jpeg)));
  const name = draft.name.trim();
  const fields = draft.fields
    .filter((field) => field.value.trim())
    .map(({ type, label, value, parts, edited }) => ({
      type,
      label: label.trim(),
      value: value.trim(),
      parts: edited ? undefined : parts,
    }));

  await space.write(
    async (tx) => {
      const [before] = await tx.select().from(contacts).where(eq(contacts.id, id));
      const values = {
        name,
        nameParts: before?.name === name ? before.nameParts : [],
        fields: sortFields(fields),
        notes: draft.notes.trim(),
        updatedAt: space.clock.now(),
        trashedAt: null,
        ...(face && { faceItemId: selectExistingItemId(face.itemId), photoId: photo?.id ?? null }),
      };
      if (before) await tx.update(contacts).set(values).where(eq(contacts.id, id));
      else await tx.insert(contacts).values({ id, ...values });
      await tx.delete(contactMembers).where(eq(contactMembers.contactId, id));
      await tx
        .insert(contactMembers)
        .select(
          sql`select id, ${id} from ${contactGroups} where ${inArray(contactGroups.id, draft.groupIds)}`,
        );
      await reindex(tx, contactSearch, [id]);
    },
    photo ? [photo] : [],
  );
  return id;
}

export const clearMe = (space: Space): Promise<void> =>
  space.write((tx) => contactTrash.deleteForever(tx, [ME]));
