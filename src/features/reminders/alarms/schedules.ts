import { sortBy, uniqBy } from 'es-toolkit';
import * as v from 'valibot';
import { HOUR } from '../../../base/calendar';
import { nextOccurrence, withoutStart, type Schedule } from '../../../base/recurrence';
import { installDocument } from '../../../storage/install-document';
import type { Space } from '../../../storage/space';
import { listDoseSchedules } from '../../insights';
import { activeTimings, schedulesOf } from '../timing';
import { planAlarms, type AlarmLimits } from './plan';

/** How late Android may ring an alarm that is not allowed to be exact. */
export const MOST_DELAY = HOUR;

const firstAt = v.number();
const wall = { firstDay: v.pipe(v.string(), v.isoDate()), time: v.pipe(v.string(), v.isoTime()) };
const rule = v.variant('repeat', [
  v.object({ repeat: v.literal('none'), firstAt }),
  v.object({ repeat: v.literal('hourly'), firstAt, everyHours: v.pipe(v.number(), v.minValue(1)) }),
  v.object({ repeat: v.picklist(['daily', 'monthly']), ...wall }),
  v.object({ repeat: v.literal('weekly'), ...wall, weekdays: v.array(v.number()) }),
]);

/** The schedules of the space last opened, from which alarms are topped up while it is locked. */
export const lastSchedules = installDocument<Schedule[] | null>(
  'alarms',
  v.array(v.object({ rule, after: v.number() })),
  null,
);

/** The times at which a space has still to ring. They tell neither its past nor a dose from a reminder. */
export async function readSchedules(space: Space): Promise<Schedule[]> {
  const { clock, db } = space;
  const [timings, doses] = await Promise.all([activeTimings(db), listDoseSchedules(space)]);
  const now = clock.now();
  const bare = [...timings.flatMap((timing) => schedulesOf(timing, now)), ...doses].flatMap(
    ({ rule, after }) => {
      if (nextOccurrence(rule, clock, Math.max(after, now - MOST_DELAY)) === null) return [];
      const hasBegun =
        nextOccurrence(rule, clock, now) === nextOccurrence(withoutStart(rule), clock, now);
      return { rule: hasBegun ? withoutStart(rule) : rule, after: after > now ? after : 0 };
    },
  );
  const text = (schedule: Schedule) => JSON.stringify(schedule);
  return sortBy(uniqBy(bare, text), [text]);
}

/** The instant up to which every alarm is scheduled, or null if all of them repeat indefinitely. */
export const getScheduledUntil = async (
  space: Space,
  limits: AlarmLimits,
): Promise<number | null> =>
  planAlarms(await readSchedules(space), space.clock, space.clock.now(), limits).reach;
