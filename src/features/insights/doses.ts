import { and, between, eq, inArray, ne, or } from 'drizzle-orm';
import { asUtc, DAY, HOUR, today, wallClock, type DayRange, type Time } from '../../base/calendar';
import { requireValid } from '../../base/fields';
import type { Clock } from '../../device/clock';
import { doseLogs, medications, regimens } from '../../storage/schema/insights';
import type { Space } from '../../storage/space';
import { planDoses, UNLOGGED, type PlannedDose } from './dose-plan';
import { checkDay, type Undo } from './entry';
import { grouped } from './lists';
import type { Medication } from './medications';

export interface Dose extends PlannedDose {
  name: string;
  /** As it was prescribed at the time. */
  dose: string;
}

export type Outcome = { status: 'taken'; takenAt: number } | { status: 'skipped' | 'missed' };

/** Scheduled doses and extra ones, in order of time. */
export async function dosesIn(space: Space, profileId: string, range: DayRange): Promise<Dose[]> {
  const { doses } = await planDoses(space, range, profileId);
  if (doses.length === 0) return [];
  const labels = await space.db
    .select({ regimenId: regimens.id, name: medications.name, dose: regimens.dose })
    .from(regimens)
    .innerJoin(medications, eq(medications.id, regimens.medicationId))
    .where(inArray(regimens.id, [...new Set(doses.map(({ regimenId }) => regimenId))]));
  const byRegimen = new Map(labels.map((label) => [label.regimenId, label]));
  return doses.flatMap((dose) => {
    const label = byRegimen.get(dose.regimenId);
    return label ? { ...dose, ...label } : [];
  });
}

/** A dose outside the schedule, to be logged like any other. */
export function extraDose(space: Space, medication: Medication, at: number): Dose {
  const { day, time } = wallClock(space.clock, at);
  const { id: medicationId, name, history } = medication;
  const { id: regimenId, dose } = history.reduce((found, regimen) =>
    regimen.sinceDay + regimen.sinceTime <= day + time ? regimen : found,
  );
  const unlogged = { ...UNLOGGED, scheduled: false, status: 'due' } as const;
  return { id: space.newId(), medicationId, regimenId, name, dose, day, time, ...unlogged };
}

export const checkTakenAt = (at: number, clock: Clock): string | undefined =>
  at > clock.now()
    ? 'That time has not come yet.'
    : checkDay(wallClock(clock, at).day, today(clock));

interface DoseEntry {
  dose: PlannedDose;
  /** Null deletes the dose's log row. */
  outcome: Outcome | null;
}

/** Writes all `entries` in one transaction. */
export async function logDoses(space: Space, entries: DoseEntry[]): Promise<Undo> {
  const newRows = entries.flatMap(({ dose, outcome }) => {
    if (outcome?.status === 'taken')
      requireValid({ time: checkTakenAt(outcome.takenAt, space.clock) });
    const { id, medicationId, regimenId, day, time, scheduled } = dose;
    return outcome ? { id, medicationId, regimenId, day, time, scheduled, ...outcome } : [];
  });
  const ids = entries.map(({ dose }) => dose.id);
  const replaceRows = (rows: (typeof doseLogs.$inferInsert)[]) =>
    space.write(async (tx) => {
      const deletedRows = await tx.delete(doseLogs).where(inArray(doseLogs.id, ids)).returning();
      if (rows.length > 0) await tx.insert(doseLogs).values(rows);
      return deletedRows;
    });
  const previousRows = await replaceRows(newRows);
  return () => replaceRows(previousRows);
}

export const logDose = (space: Space, dose: PlannedDose, outcome: Outcome | null): Promise<Undo> =>
  logDoses(space, [{ dose, outcome }]);

/** Whether `dose` counts as missed only because its due window ended without a log row. */
export const isUnloggedMiss = ({ status, logged }: PlannedDose): boolean =>
  status === 'missed' && !logged;

/** The due doses to offer in one tap: one per medication, since two at once would be a double dose. */
export function selectDueDoses(doses: Dose[]): Dose[] {
  const dueDoses = doses.filter(({ status }) => status === 'due');
  return [...grouped(dueDoses, ({ medicationId }) => medicationId).values()].map(
    ([first]) => first,
  );
}

const AS_NEEDED_GAP = 4 * HOUR;

/** Half the shortest time that the schedule leaves between two doses. */
function tooSoonWithin(times: Time[]): number {
  const moments = times.map((time) => asUtc('1970-01-01', time));
  const [first] = moments;
  if (first === undefined) return AS_NEEDED_GAP;
  return Math.min(...moments.map((at, index) => (moments[index + 1] ?? first + DAY) - at)) / 2;
}

/**
 * If taking a dose at `at` looks like a double dose, when the nearest other one was taken. It does
 * when that one is too close in time, or when all of the day's doses are taken already.
 */
export async function doubledDose(
  { db }: Space,
  dose: PlannedDose,
  at: number,
): Promise<number | null> {
  const [regimen] = await db
    .select({ times: regimens.times })
    .from(regimens)
    .where(eq(regimens.id, dose.regimenId));
  const times = regimen?.times ?? [];
  const gap = tooSoonWithin(times);
  const same = eq(doseLogs.medicationId, dose.medicationId);
  const others = await db
    .select()
    .from(doseLogs)
    .where(
      and(
        or(
          and(same, eq(doseLogs.day, dose.day)),
          and(same, between(doseLogs.takenAt, at - gap, at + gap)),
        ),
        eq(doseLogs.status, 'taken'),
        ne(doseLogs.id, dose.id),
      ),
    );
  const [nearest] = others
    .flatMap(({ takenAt }) => takenAt ?? [])
    .sort((a, b) => Math.abs(a - at) - Math.abs(b - at));
  if (nearest === undefined) return null;
  const thatDay = others.filter(({ day }) => day === dose.day).length;
  const dayIsFull = times.length > 0 && thatDay >= times.length;
  return dayIsFull || Math.abs(nearest - at) < gap ? nearest : null;
}
