import { and, eq, inArray, isNull, ne, notExists } from 'drizzle-orm';
import { groupBy, uniq, without } from 'es-toolkit';
import { inBatches } from '../../storage/batches';
import type { Page } from '../../storage/paging';
import { contactMembers, contacts, type ContactField } from '../../storage/schema/contacts';
import { fold, idsByTitle, search, searchIds, type SearchHit } from '../../storage/search';
import type { Space } from '../../storage/space';
import { findVaultFaces } from './faces';
import { listGroups } from './groups';
import { getSortName } from './search';

/** The Me card's id on every phone. It has no row until the owner fills it in. */
export const ME = '0c6f1d52-8f3b-4a7e-9d14-5e2b7a90c3e1';

export interface Contact {
  id: string;
  name: string;
  nameParts: string[];
  fields: ContactField[];
  notes: string;
  groupIds: string[];
  /** The blob of a small JPEG. Null also while the face's vault photo is hidden or in Trash. */
  faceBlobId: string | null;
}

/** The contacts with these ids, in that order. Trashed ones are left out. */
export async function findContacts(
  space: Space,
  ids: string[],
  revealed: boolean,
): Promise<Contact[]> {
  const { db } = space;
  const found = new Map<string, Contact>();
  await inBatches(ids, async (batch) => {
    const rows = await db
      .select()
      .from(contacts)
      .where(and(inArray(contacts.id, batch), isNull(contacts.trashedAt)));
    const memberships = groupBy(
      await db.select().from(contactMembers).where(inArray(contactMembers.contactId, batch)),
      (member) => member.contactId,
    );
    const itemIds = rows.flatMap((row) => row.faceItemId ?? []);
    const vaultFaces = await findVaultFaces(space, itemIds, revealed);
    for (const { id, name, nameParts, fields, notes, photoId, faceItemId } of rows) {
      const groupIds = memberships[id]?.map((member) => member.groupId) ?? [];
      const faceBlobId = photoId ?? vaultFaces.get(faceItemId ?? '') ?? null;
      found.set(id, { id, name, nameParts, fields, notes, groupIds, faceBlobId });
    }
  });
  return ids.flatMap((id) => found.get(id) ?? []);
}

export const findContact = async (
  space: Space,
  id: string,
  revealed: boolean,
): Promise<Contact | null> => (await findContacts(space, [id], revealed))[0] ?? null;

/** What the list is narrowed to. A query looks through every group. */
interface ContactFilter {
  groupId?: string;
  query?: string;
}

interface ListEntry {
  contactId: string;
  /** The name of the group that it is listed under. */
  section?: string;
  hit?: SearchHit;
}

/** The first entries of the list, with no contact unsealed. */
async function findListEntries(
  { db }: Space,
  limit: number,
  filter: ContactFilter,
): Promise<ListEntry[]> {
  if (filter.query) {
    const hits = await search(db, filter.query, { kind: 'contact', limit });
    return hits.map((hit) => ({ contactId: hit.id, hit }));
  }
  const members = () => db.select({ id: contactMembers.contactId }).from(contactMembers);
  const inGroup = (id: string) => ({ among: members().where(eq(contactMembers.groupId, id)) });
  const entries: ListEntry[] = [];
  async function add(options: Omit<Parameters<typeof idsByTitle>[2], 'limit'>, section?: string) {
    if (entries.length === limit) return;
    const ids = await idsByTitle(db, 'contact', { ...options, limit: limit - entries.length });
    for (const contactId of ids) entries.push({ contactId, section });
  }

  if (filter.groupId) {
    await add(inGroup(filter.groupId));
    return entries;
  }
  const groups = await listGroups({ db });
  for (const { id, name } of groups) await add(inGroup(id), name);
  await add(
    {
      where: (id) => and(ne(id, ME), notExists(members().where(eq(contactMembers.contactId, id)))),
    },
    groups.length > 0 ? 'No group' : undefined,
  );
  return entries;
}

export interface ListedContact {
  /** Unique in the list, in which a contact stands under each of its groups. */
  id: string;
  /** A group's name or, in a list that is not grouped, a letter. Empty among search results. */
  section: string;
  contact: Contact;
  hit?: SearchHit;
}

function letterOf(name: string): string {
  const first = /[\p{L}\p{N}]/u.exec(fold(name))?.[0] ?? '';
  return /\p{L}/u.test(first) ? first.toUpperCase() : '#';
}

/** Group by group, from A to Z. The Me card is listed only when a query finds it. */
export async function listContacts(
  space: Space,
  { offset, limit }: Page,
  filter: ContactFilter,
  revealed: boolean,
): Promise<ListedContact[]> {
  const entries = (await findListEntries(space, offset + limit, filter)).slice(offset);
  const ids = entries.map((place) => place.contactId);
  const byId = new Map((await findContacts(space, ids, revealed)).map((one) => [one.id, one]));
  return entries.flatMap(({ contactId, section, hit }) => {
    const contact = byId.get(contactId);
    if (!contact) return [];
    const id = contactId + (section ?? '');
    return { id, section: hit ? '' : (section ?? letterOf(getSortName(contact))), contact, hit };
  });
}

/** Every contact of the list, once. */
export async function listContactIds(space: Space, filter: ContactFilter): Promise<string[]> {
  const ids = filter.query
    ? await searchIds(space.db, filter.query, { kind: 'contact' })
    : (await findListEntries(space, Number.MAX_SAFE_INTEGER, filter)).map((row) => row.contactId);
  return without(uniq(ids), ME);
}
