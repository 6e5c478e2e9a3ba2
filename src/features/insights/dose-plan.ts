import { and, between, eq, getTableColumns } from 'drizzle-orm';
import { asUtc, daysIn, HOUR, wallClock, type Day, type DayRange } from '../../base/calendar';
import { doseLogs, medications, regimens } from '../../storage/schema/insights';
import type { Space } from '../../storage/space';
import { grouped } from './lists';
import { REGIMEN_ORDER, type Regimen } from './medications';

type DoseLog = typeof doseLogs.$inferSelect;
type DoseStatus = DoseLog['status'] | 'due' | 'upcoming';
/** A dose that was logged or that a regimen calls for. It holds nothing sealed. */
export type PlannedDose = Omit<DoseLog, 'status'> & { status: DoseStatus; logged: boolean };

type Timing = Omit<Regimen, 'dose' | 'revision'>;
type Slot = Pick<DoseLog, 'regimenId' | 'time'>;

export const UNLOGGED = { logged: false, takenAt: null };

/** A dose that is not logged is due for this long, and then counts as missed. */
export const DUE_WINDOW_MS = 2 * HOUR;

/**
 * What one medication calls for on a day. Where its times change during the day, the doses that
 * are past count towards the new ones, so moving a time neither doubles a dose nor drops one.
 */
function slotsOn(day: Day, history: Timing[], logs: DoseLog[]): Slot[] {
  let slots: Slot[] = [];
  for (const { id, sinceDay, sinceTime, times, active } of history) {
    if (sinceDay > day) continue;
    const before = slots;
    slots = active ? times.map((time) => ({ regimenId: id, time })) : [];
    if (sinceDay < day) continue;

    const past = before.filter(
      ({ regimenId, time }) =>
        asUtc(day, time) + DUE_WINDOW_MS <= asUtc(day, sinceTime) ||
        logs.some((log) => log.regimenId === regimenId && log.time === time),
    );
    const moved = slots.length === before.length;
    const has = (list: Slot[], time: string) => list.some((slot) => slot.time === time);
    // Of as many times as before, each stands for the one in its place. Otherwise the first are past.
    const rest = slots.filter(({ time }, index) =>
      moved
        ? !past.some((slot) => slot === before[index])
        : has(before, time) || (time >= sinceTime && index >= past.length),
    );
    slots = [...past, ...rest.filter(({ time }) => !has(past, time))].sort((a, b) =>
      a.time < b.time ? -1 : 1,
    );
  }
  return slots;
}

/** The timing of each medication's regimens, oldest first: one profile's, or everyone's. */
async function readTimings({ db }: Space, profileId?: string) {
  const { id, medicationId, sinceDay, sinceTime, times, active } = regimens;
  const rows = await db
    .select({ id, medicationId, sinceDay, sinceTime, times, active, owner: medications.profileId })
    .from(medications)
    .innerJoin(regimens, eq(medicationId, medications.id))
    .where(profileId ? eq(medications.profileId, profileId) : undefined)
    .orderBy(...REGIMEN_ORDER);
  return grouped(rows, (row) => row.medicationId);
}

function readLogs({ db }: Space, { from, to }: DayRange, profileId?: string) {
  // A cross join keeps `medications` outermost, so the log is searched by index and never scanned.
  return db
    .select(getTableColumns(doseLogs))
    .from(medications)
    .crossJoin(doseLogs)
    .where(
      and(
        profileId ? eq(medications.profileId, profileId) : undefined,
        eq(doseLogs.medicationId, medications.id),
        between(doseLogs.day, from, to),
      ),
    );
}

/** Every dose of a range with its status now, in order of time: one profile's, or everyone's. */
export async function planDoses(space: Space, range: DayRange, profileId?: string) {
  const timings = await readTimings(space, profileId);
  const logs = timings.size > 0 ? await readLogs(space, range, profileId) : [];
  const scheduledLogs = grouped(
    logs.filter(({ scheduled }) => scheduled),
    ({ medicationId, day }) => `${medicationId}/${day}`,
  );
  const wall = wallClock(space.clock, space.clock.now());
  const now = asUtc(wall.day, wall.time);

  const doses: PlannedDose[] = logs.map((log) => ({ ...log, logged: true }));
  for (const day of daysIn(range)) {
    for (const [medicationId, history] of timings) {
      const logged = scheduledLogs.get(`${medicationId}/${day}`) ?? [];
      for (const slot of slotsOn(day, history, logged)) {
        if (logged.some(({ time }) => time === slot.time)) continue;
        const late = now - asUtc(day, slot.time);
        const status = late < 0 ? 'upcoming' : late < DUE_WINDOW_MS ? 'due' : 'missed';
        const id = `${medicationId}/${day}/${slot.time}`;
        doses.push({ ...slot, ...UNLOGGED, id, medicationId, day, scheduled: true, status });
      }
    }
  }
  const key = ({ day, time, id }: PlannedDose) => day + time + id;
  return { timings, doses: doses.sort((a, b) => (key(a) < key(b) ? -1 : 1)) };
}
