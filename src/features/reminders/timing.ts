import { eq, getTableColumns } from 'drizzle-orm';
import { memoize, omit } from 'es-toolkit';
import { DAY } from '../../base/calendar';
import { lastOccurrence, nextOccurrence, type Rule, type Schedule } from '../../base/recurrence';
import type { Clock } from '../../device/clock';
import type { Db } from '../../storage/database';
import { reminders } from '../../storage/schema/reminders';

/** A reminder without its words, which is read with nothing to unseal. */
export type Timing = Omit<typeof reminders.$inferSelect, 'title' | 'body'>;

export const TIMING = omit(getTableColumns(reminders), ['title', 'body']);

export const activeTimings = (db: Db): Promise<Timing[]> =>
  db.select(TIMING).from(reminders).where(eq(reminders.status, 'active'));

export type RuleFields = Pick<
  Timing,
  'repeat' | 'firstAt' | 'firstDay' | 'time' | 'weekdays' | 'everyHours'
>;

function ruleOf({ repeat, firstAt, firstDay, time, weekdays, everyHours }: RuleFields): Rule {
  if (repeat === 'none') return { repeat, firstAt };
  if (repeat === 'hourly') return { repeat, firstAt, everyHours };
  return repeat === 'weekly' ? { repeat, firstDay, time, weekdays } : { repeat, firstDay, time };
}

/** When a reminder has still to ring or be dealt with: by its rule, and once more if it is snoozed. */
export function schedulesOf(timing: Timing, now: number): Schedule[] {
  const { status, snoozedUntil, updatedAt, doneThrough } = timing;
  if (status !== 'active') return [];
  // "Done", pressed while the date was set far ahead, must not silence all the days up to it.
  const own = { rule: ruleOf(timing), after: updatedAt > now + DAY ? now - DAY : doneThrough };
  return snoozedUntil === null
    ? [own]
    : [own, { rule: { repeat: 'none', firstAt: snoozedUntil }, after: 0 }];
}

export interface Moments {
  /** The last time that it rang, if that has not been dealt with. */
  dueAt: number | null;
  nextAt: number | null;
}

export function momentsOf(timing: Timing, clock: Clock): Moments {
  const now = clock.now();
  const dueTimes: number[] = [];
  const nextTimes: number[] = [];
  for (const { rule, after } of schedulesOf(timing, now)) {
    let nextAt = nextOccurrence(rule, clock, after);
    if (nextAt !== null && nextAt <= now) {
      dueTimes.push(lastOccurrence(rule, clock, after, now) ?? nextAt);
      nextAt = nextOccurrence(rule, clock, now);
    }
    if (nextAt !== null) nextTimes.push(nextAt);
  }
  return {
    dueAt: dueTimes.length > 0 ? Math.max(...dueTimes) : null,
    nextAt: nextTimes.length > 0 ? Math.min(...nextTimes) : null,
  };
}

/** Each offset is a native call. Use the result for one computation only: the time zone can change. */
export const cacheOffsets = (clock: Clock): Clock => ({
  ...clock,
  utcOffsetMinutes: memoize((at: number) => clock.utcOffsetMinutes(at)),
});
