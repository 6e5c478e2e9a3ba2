import { eq, inArray } from 'drizzle-orm';
import { defineFailures } from '../../base/failure';
import { requireValid } from '../../base/fields';
import { activeProfileId } from '../../storage/active-profile';
import type { Db, Tx } from '../../storage/database';
import {
  doseLogs,
  expenses,
  habits,
  medications,
  profiles,
  readings,
  SELF_PROFILE_ID,
} from '../../storage/schema/insights';
import type { Space } from '../../storage/space';
import { checkName } from './entry';
import { nameKey } from './lists';

export interface Profile {
  id: string;
  name: string;
  isSelf: boolean;
}

const SELF: Profile = { id: SELF_PROFILE_ID, name: 'Me', isSelf: true };

const profileFailure = defineFailures({
  nameTaken: 'Another profile has that name.',
  selfStays: 'Your own profile cannot be deleted.',
});

async function readProfiles(db: Db): Promise<[Profile, ...Profile[]]> {
  const rows = await db.select().from(profiles).orderBy(profiles.createdAt);
  const all = rows.map(({ id, name }) => ({ id, name: name ?? SELF.name, isSelf: id === SELF.id }));
  return [all.find(({ isSelf }) => isSelf) ?? SELF, ...all.filter(({ isSelf }) => !isSelf)];
}

/** The owner's own first, then the others as they were added. */
export const listProfiles = ({ db }: Space): Promise<Profile[]> => readProfiles(db);

export async function activeProfile({ db }: Space): Promise<Profile> {
  const [all, activeId] = await Promise.all([readProfiles(db), activeProfileId.get(db)]);
  return all.find(({ id }) => id === activeId) ?? all[0];
}

export const switchProfile = (space: Space, id: string): Promise<void> =>
  space.write((tx) => activeProfileId.set(tx, id));

/** A write in which the self profile has its row, for records to point at. */
export const writeRecords = <Result>(space: Space, work: (tx: Tx) => Promise<Result>) =>
  space.write(async (tx) => {
    await tx.insert(profiles).values({ id: SELF.id, createdAt: 0 }).onConflictDoNothing();
    return work(tx);
  });

/** Adds a profile, or renames the one with this id. Resolves to its id. */
export const saveProfile = (space: Space, typed: string, id = space.newId()): Promise<string> =>
  writeRecords(space, async (tx) => {
    const name = typed.trim();
    requireValid({ name: checkName(name) });
    const others = (await readProfiles(tx)).filter((profile) => profile.id !== id);
    if (others.some((other) => nameKey(other.name) === nameKey(name)))
      throw profileFailure('nameTaken');
    await tx
      .insert(profiles)
      .values({ id, name, createdAt: space.clock.now() })
      .onConflictDoUpdate({ target: profiles.id, set: { name } });
    return id;
  });

/** How much would go with a profile. */
export async function profileContents({ db }: Space, id: string) {
  const own = eq(medications.profileId, id);
  const ownIds = db.select({ id: medications.id }).from(medications).where(own);
  return {
    expenses: await db.$count(expenses, eq(expenses.profileId, id)),
    readings: await db.$count(readings, eq(readings.profileId, id)),
    medications: await db.$count(medications, own),
    doses: await db.$count(doseLogs, inArray(doseLogs.medicationId, ownIds)),
    habits: await db.$count(habits, eq(habits.profileId, id)),
  };
}

export async function deleteProfile(space: Space, id: string): Promise<void> {
  if (id === SELF.id) throw profileFailure('selfStays');
  await space.write((tx) => tx.delete(profiles).where(eq(profiles.id, id)));
}
