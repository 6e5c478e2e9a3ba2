import { eq, getTableColumns } from 'drizzle-orm';
import { omit } from 'es-toolkit';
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

function pick(choose: (...times: number[]) => number, times: (number | null)[]): number | null {
  const known = times.filter((at) => at !== null);
  return known.length > 0 ? choose(...known) : null;
}

export function momentsOf(timing: Timing, clock: Clock): Moments {
  const now = clock.now();
  const schedules = schedulesOf(timing, now);
  return {
    dueAt: pick(
      Math.max,
      schedules.map(({ rule, after }) => lastOccurrence(rule, clock, after, now)),
    ),
    nextAt: pick(
      Math.min,
      schedules.map(({ rule, after }) => nextOccurrence(rule, clock, Math.max(after, now))),
    ),
  };
}
