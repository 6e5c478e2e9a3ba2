import { eq, getTableColumns, type SQL } from 'drizzle-orm';
import { wallClock, type Time } from '../../base/calendar';
import { failure } from '../../base/failure';
import { requireValid, type FieldErrors } from '../../base/fields';
import type { Db, Tx } from '../../storage/database';
import { medications, regimens } from '../../storage/schema/insights';
import type { Space } from '../../storage/space';
import { checkName, type Target } from './entry';
import { grouped } from './lists';
import { writeRecords } from './profiles';

export type Regimen = typeof regimens.$inferSelect;

export interface Medication {
  id: string;
  name: string;
  current: Regimen;
  /** Every regimen that it has had, oldest first. */
  history: Regimen[];
}

export interface MedicationDraft {
  name: string;
  dose: string;
  times: Time[];
}

/** Oldest first. A restore can bring in a second regimen with the same revision. */
export const REGIMEN_ORDER = [regimens.revision, regimens.sinceDay, regimens.sinceTime];

async function read(db: Db, where: SQL): Promise<Medication[]> {
  const owners = await db.select().from(medications).where(where).orderBy(medications.createdAt);
  const all = await db
    .select(getTableColumns(regimens))
    .from(medications)
    .innerJoin(regimens, eq(regimens.medicationId, medications.id))
    .where(where)
    .orderBy(...REGIMEN_ORDER);
  const histories = grouped(all, ({ medicationId }) => medicationId);
  return owners.flatMap(({ id, name }) => {
    const history = histories.get(id) ?? [];
    const current = history.at(-1);
    return current ? { id, name, current, history } : [];
  });
}

/** Those still taken first. */
export const listMedications = async ({ db }: Space, profileId: string): Promise<Medication[]> =>
  (await read(db, eq(medications.profileId, profileId))).sort(
    (a, b) => Number(b.current.active) - Number(a.current.active),
  );

export const findMedication = async ({ db }: { db: Db }, id: string): Promise<Medication | null> =>
  (await read(db, eq(medications.id, id)))[0] ?? null;

export const checkMedication = (draft: MedicationDraft): FieldErrors<MedicationDraft> => ({
  name: checkName(draft.name),
  dose: draft.dose.trim() ? undefined : 'Enter the dose, such as 5 mg.',
  times: new Set(draft.times).size < draft.times.length ? 'Two times are the same.' : undefined,
});

type Terms = Pick<Regimen, 'medicationId' | 'dose' | 'times' | 'active'>;

async function beginRegimen(space: Space, tx: Tx, terms: Terms, previous?: Regimen) {
  const key = ({ dose, times, active }: Terms) => JSON.stringify([dose, times, active]);
  if (previous && key(previous) === key(terms)) return;
  const { day, time } = wallClock(space.clock, space.clock.now());
  await tx.insert(regimens).values({
    ...terms,
    id: space.newId(),
    revision: (previous?.revision ?? 0) + 1,
    sinceDay: day,
    sinceTime: time,
  });
}

/** A new dose or new times hold from now on. What was due before stays as it was. */
export async function saveMedication(
  space: Space,
  { profileId, id = space.newId() }: Target,
  draft: MedicationDraft,
): Promise<string> {
  requireValid(checkMedication(draft));
  const name = draft.name.trim();
  const terms = { medicationId: id, dose: draft.dose.trim(), times: [...draft.times].sort() };
  await writeRecords(space, async (tx) => {
    const previous = (await findMedication({ db: tx }, id))?.current;
    await tx
      .insert(medications)
      .values({ id, profileId, name, createdAt: space.clock.now() })
      .onConflictDoUpdate({ target: medications.id, set: { name } });
    await beginRegimen(space, tx, { ...terms, active: previous?.active ?? true }, previous);
  });
  return id;
}

/** Stops a medication or takes it up again. No dose is due, or missed, in between. */
export const setMedicationActive = (space: Space, id: string, active: boolean): Promise<void> =>
  space.write(async (tx) => {
    const previous = (await findMedication({ db: tx }, id))?.current;
    if (!previous) throw failure('gone');
    await beginRegimen(space, tx, { ...previous, active }, previous);
  });

export async function deleteMedication(space: Space, id: string): Promise<void> {
  await space.write((tx) => tx.delete(medications).where(eq(medications.id, id)));
}
