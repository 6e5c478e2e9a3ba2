import {
  and,
  desc,
  eq,
  gt,
  inArray,
  isNotNull,
  isNull,
  lt,
  lte,
  ne,
  or,
  type SQL,
} from 'drizzle-orm';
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
import {
  activeTimings,
  cacheOffsets,
  momentsOf,
  schedulesOf,
  TIMING,
  type Moments,
  type Timing,
} from './timing';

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

async function addMoments({ db, clock }: Space, timings: Timing[]) {
  if (timings.length === 0) return [];
  const { last } = await unlocks.get(db);
  const cachedClock = cacheOffsets(clock);
  return timings.map((timing): Omit<Reminder, 'title' | 'body'> => {
    const { dueAt, nextAt } = momentsOf(timing, cachedClock);
    const whileActive = dueAt === null ? 'upcoming' : dueAt > last ? 'fresh' : 'overdue';
    const group = timing.status === 'active' ? whileActive : timing.status;
    return { ...timing, dueAt, nextAt, group };
  });
}

async function addText<Item extends { id: string }>(db: Db, items: Item[]) {
  const documents = new Map<string, SearchDocument>();
  await inBatches(
    items.map(({ id }) => id),
    async (ids) => {
      for (const document of await reminderSearch.read(db, ids))
        documents.set(document.id, document);
    },
  );
  return items.flatMap((item) => {
    const document = documents.get(item.id);
    return document ? { ...item, title: document.title, body: document.body } : [];
  });
}

/** These ring only at `firstAt`, so SQL can order and count them. */
const HAS_STORED_TIME = and(
  eq(reminders.status, 'active'),
  eq(reminders.repeat, 'none'),
  isNull(reminders.snoozedUntil),
);

const HAS_COMPUTED_TIME = and(
  eq(reminders.status, 'active'),
  or(ne(reminders.repeat, 'none'), isNotNull(reminders.snoozedUntil)),
);

/** Returns the first `limit` active reminders in list order, and all that have a computed time. */
async function readActive(space: Space, limit: number) {
  const { firstAt, updatedAt } = reminders;
  const now = space.clock.now();
  const selectTimings = (...conditions: (SQL | undefined)[]) =>
    space.db
      .select(TIMING)
      .from(reminders)
      .where(and(...conditions));
  const [computed, due, upcoming] = await Promise.all([
    selectTimings(HAS_COMPUTED_TIME),
    selectTimings(HAS_STORED_TIME, lte(firstAt, now))
      .orderBy(desc(firstAt), updatedAt)
      .limit(limit),
    selectTimings(HAS_STORED_TIME, gt(firstAt, now)).orderBy(firstAt, updatedAt).limit(limit),
  ]);
  const candidates = await addMoments(space, [...computed, ...due, ...upcoming]);
  const sorted = sortBy(candidates, [
    ({ group }) => GROUPS.indexOf(group),
    ({ dueAt, nextAt }) => (dueAt === null ? (nextAt ?? Infinity) : -dueAt),
  ]);
  return { page: sorted.slice(0, limit), computed: candidates.slice(0, computed.length) };
}

/** What is due, latest first; then by next time; then the paused and the done. Only these are unsealed. */
export async function listReminders(space: Space, limit: number): Promise<Reminder[]> {
  const { page } = await readActive(space, limit);
  const inactive = await space.db
    .select(TIMING)
    .from(reminders)
    .where(inArray(reminders.status, ['paused', 'done']))
    .orderBy(desc(reminders.status), desc(reminders.updatedAt))
    .limit(limit - page.length);
  return addText(space.db, [...page, ...(await addMoments(space, inactive))]);
}

/** The first `limit` reminders that are due, or will be today, and their total count. */
export async function dueReminders(space: Space, limit: number) {
  const midnight = instantOf(space.clock, addDays(today(space.clock), 1), '00:00');
  const isDueToday = ({ dueAt, nextAt }: Moments) => (dueAt ?? nextAt ?? Infinity) < midnight;
  const [{ page, computed }, storedTimeCount] = await Promise.all([
    readActive(space, limit),
    space.db.$count(reminders, and(HAS_STORED_TIME, lt(reminders.firstAt, midnight))),
  ]);
  const first: Reminder[] = await addText(space.db, page.filter(isDueToday));
  return { first, count: storedTimeCount + computed.filter(isDueToday).length };
}

export async function findReminder(space: Space, id: string): Promise<Reminder | null> {
  const timings = await space.db.select(TIMING).from(reminders).where(eq(reminders.id, id));
  return (await addText(space.db, await addMoments(space, timings)))[0] ?? null;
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
  return addText(db, sortBy(found, [({ times }) => times[0]]));
}
