import { and, count, eq, inArray, isNull, sql } from 'drizzle-orm';
import { defineFailures } from '../../base/failure';
import { inBatches } from '../../storage/batches';
import type { Db, Tx } from '../../storage/database';
import { contactGroups, contactMembers, contacts } from '../../storage/schema/contacts';
import type { Space } from '../../storage/space';

export type Group = typeof contactGroups.$inferSelect;

const groupFailure = defineFailures({
  nameMissing: 'Enter a name.',
  nameTaken: 'A group already has that name.',
});

const nameKey = (name: string) => name.normalize().toLowerCase();

export const listGroups = async ({ db }: { db: Db }): Promise<Group[]> =>
  (await db.select().from(contactGroups)).sort((a, b) => a.name.localeCompare(b.name));

/** Adds a group, or renames the one with this id. Resolves to its id. */
export const saveGroup = (space: Space, text: string, id = space.newId()): Promise<string> =>
  space.write(async (tx) => {
    const name = text.trim();
    if (!name) throw groupFailure('nameMissing');
    const others = (await tx.select().from(contactGroups)).filter((group) => group.id !== id);
    if (others.some((group) => nameKey(group.name) === nameKey(name)))
      throw groupFailure('nameTaken');
    await tx
      .insert(contactGroups)
      .values({ id, name })
      .onConflictDoUpdate({ target: contactGroups.id, set: { name } });
    return id;
  });

/** Passes over contacts that are members already, or no longer exist. */
const addMembers = (tx: Tx, groupId: string, contactIds: string[]): Promise<void> =>
  inBatches(contactIds, (batch) =>
    tx
      .insert(contactMembers)
      .select(sql`select ${groupId}, id from ${contacts} where ${inArray(contacts.id, batch)}`)
      .onConflictDoNothing(),
  );

export const addToGroup = (space: Space, groupId: string, contactIds: string[]): Promise<void> =>
  space.write((tx) => addMembers(tx, groupId, contactIds));

/** Resolves to an undo function, which restores only the memberships that existed. */
export async function removeFromGroup(
  space: Space,
  groupId: string,
  contactIds: string[],
): Promise<() => Promise<void>> {
  const removedIds: string[] = [];
  await space.write((tx) =>
    inBatches(contactIds, async (batch) => {
      const rows = await tx
        .delete(contactMembers)
        .where(and(eq(contactMembers.groupId, groupId), inArray(contactMembers.contactId, batch)))
        .returning();
      removedIds.push(...rows.map((row) => row.contactId));
    }),
  );
  return () => addToGroup(space, groupId, removedIds);
}

/** The number of untrashed members, by group id. An empty group has no entry. */
export async function countGroupMembers({ db }: Space): Promise<Map<string, number>> {
  const rows = await db
    .select({ groupId: contactMembers.groupId, memberCount: count() })
    .from(contactMembers)
    .innerJoin(contacts, eq(contacts.id, contactMembers.contactId))
    .where(isNull(contacts.trashedAt))
    .groupBy(contactMembers.groupId);
  return new Map(rows.map((row) => [row.groupId, row.memberCount]));
}

/**
 * Adds contacts to groups by name. A missing group is created while fewer than `maxGroupCount`
 * exist, and is otherwise skipped. Resolves to the number of skipped groups.
 */
export async function addToNamedGroups(
  tx: Tx,
  memberships: Iterable<[name: string, contactIds: string[]]>,
  createId: () => string,
  maxGroupCount = Infinity,
): Promise<number> {
  const groups = await tx.select().from(contactGroups);
  const idsByName = new Map(groups.map(({ id, name }) => [nameKey(name), id]));
  let skippedCount = 0;
  for (const [name, contactIds] of memberships) {
    let id = idsByName.get(nameKey(name));
    if (!id && idsByName.size < maxGroupCount) {
      id = createId();
      await tx.insert(contactGroups).values({ id, name });
      idsByName.set(nameKey(name), id);
    }
    if (id) await addMembers(tx, id, contactIds);
    else skippedCount++;
  }
  return skippedCount;
}

/** Deletes a group and keeps its contacts. Resolves to an undo function. */
export const deleteGroup = (space: Space, { id, name }: Group): Promise<() => Promise<void>> =>
  space.write(async (tx) => {
    const members = await tx.select().from(contactMembers).where(eq(contactMembers.groupId, id));
    const contactIds = members.map((member) => member.contactId);
    await tx.delete(contactGroups).where(eq(contactGroups.id, id));
    return async () => {
      await space.write((undoTx) => addToNamedGroups(undoTx, [[name, contactIds]], () => id));
    };
  });
