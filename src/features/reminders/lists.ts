import { desc, eq, inArray } from 'drizzle-orm';
import { sortBy } from 'es-toolkit';
import * as v from 'valibot';
import { addDays, instantOf, today, type DayRange } from '../../base/calendar';
import { occurrencesBetween } from '../../base/recurrence';
import { inBatches } from '../../storage/batches';
import type { Db } from '../../storage/database';
import { preference } from '../../storage/preferences';
import { reminders } from '../../storage/schema/reminders';
import type { SearchDocument } from '../../storage/search';
import type { Space } from '../../storage/space';
import { reminderSearch } from './search';
import { activeTimings, momentsOf, schedulesOf, TIMING, type Moments, type Timing } from './timing';

/** `fresh` came due since the last unlock, and `overdue` before it. */
const GROUPS = ['fresh', 'overdue', 'upcoming', 'paused', 'done'] as const;

export interface Reminder extends Timing, Moments {
  title: string;
  body: string;
  group: (typeof GROUPS)[number];
}

const unlocks = preference('unlocks', v.object({ last: v.number(), current: v.number() }), {
  last: 0,
  current: 0,
});

export const noteUnlock = (space: Space): Promise<void> =>
  space.write(async (tx) =>
    unlocks.set(tx, { last: (await unlocks.get(tx)).current, current: space.clock.now() }),
  );

async function placed({ db, clock }: Space, timings: Timing[]) {
  if (timings.length === 0) return [];
  const { last } = await unlocks.get(db);
  return timings.map((timing): Omit<Reminder, 'title' | 'body'> => {
    const { dueAt, nextAt } = momentsOf(timing, clock);
    const whileActive = dueAt === null ? 'upcoming' : dueAt > last ? 'fresh' : 'overdue';
    const group = timing.status === 'active' ? whileActive : timing.status;
    return { ...timing, dueAt, nextAt, group };
  });
}

async function withWords<Item extends { id: string }>(db: Db, items: Item[]) {
  const words = new Map<string, SearchDocument>();
  await inBatches(
    items.map(({ id }) => id),
    async (ids) => {
      for (const found of await reminderSearch.read(db, ids)) words.set(found.id, found);
    },
  );
  return items.flatMap((item) => {
    const found = words.get(item.id);
    return found ? { ...item, title: found.title, body: found.body } : [];
  });
}

const activeInOrder = async (space: Space) =>
  sortBy(await placed(space, await activeTimings(space.db)), [
    ({ group }) => GROUPS.indexOf(group),
    ({ dueAt, nextAt }) => (dueAt === null ? (nextAt ?? Infinity) : -dueAt),
  ]);

/** What is due, latest first; then by next time; then the paused and the done. Only these are unsealed. */
export async function listReminders(space: Space, limit: number): Promise<Reminder[]> {
  const active = (await activeInOrder(space)).slice(0, limit);
  const resting = await space.db
    .select(TIMING)
    .from(reminders)
    .where(inArray(reminders.status, ['paused', 'done']))
    .orderBy(desc(reminders.status), desc(reminders.updatedAt))
    .limit(limit - active.length);
  return withWords(space.db, [...active, ...(await placed(space, resting))]);
}

/** The first few of those that are due, or will be today, and how many there are in all. */
export async function dueReminders(space: Space, limit: number) {
  const until = instantOf(space.clock, addDays(today(space.clock), 1), '00:00');
  const due = (await activeInOrder(space)).filter(
    ({ dueAt, nextAt }) => (dueAt ?? nextAt ?? Infinity) < until,
  );
  const first: Reminder[] = await withWords(space.db, due.slice(0, limit));
  return { first, count: due.length };
}

export async function findReminder(space: Space, id: string): Promise<Reminder | null> {
  const timings = await space.db.select(TIMING).from(reminders).where(eq(reminders.id, id));
  return (await withWords(space.db, await placed(space, timings)))[0] ?? null;
}

/** The reminders with times in a range that are not yet done, soonest first. */
export async function remindersIn({ db, clock }: Space, { from, to }: DayRange) {
  const start = instantOf(clock, from, '00:00') - 1;
  const end = instantOf(clock, addDays(to, 1), '00:00') - 1;
  const found = (await activeTimings(db)).flatMap((timing) => {
    const times = schedulesOf(timing, clock.now())
      .flatMap(({ rule, after }) => occurrencesBetween(rule, clock, Math.max(after, start), end))
      .sort((a, b) => a - b);
    return times.length > 0 ? { id: timing.id, times } : [];
  });
  return withWords(db, sortBy(found, [({ times }) => times[0]]));
}
