import { sortBy, uniqBy } from 'es-toolkit';
import * as v from 'valibot';
import { HOUR } from '../../../base/calendar';
import { nextOccurrence, withoutStart, type Schedule } from '../../../base/recurrence';
import type { Clock } from '../../../device/clock';
import { installDocument } from '../../../storage/install-document';
import type { Space } from '../../../storage/space';
import { listDoseSchedules } from '../../insights';
import { activeTimings, schedulesOf } from '../timing';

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

/** The schedules of a space's active reminders and doses, with their start dates and history. */
export async function readSchedules(space: Space): Promise<Schedule[]> {
  const [timings, doses] = await Promise.all([activeTimings(space.db), listDoseSchedules(space)]);
  const now = space.clock.now();
  return [...timings.flatMap((timing) => schedulesOf(timing, now)), ...doses];
}

/** Keeps only the future of `schedules`, so that neither their past nor their source can be inferred. */
export function redactSchedules(schedules: Schedule[], clock: Clock): Schedule[] {
  const now = clock.now();
  const redacted = schedules.flatMap(({ rule, after }) => {
    if (nextOccurrence(rule, clock, Math.max(after, now - MOST_DELAY)) === null) return [];
    const hasStarted =
      nextOccurrence(rule, clock, now) === nextOccurrence(withoutStart(rule), clock, now);
    return { rule: hasStarted ? withoutStart(rule) : rule, after: after > now ? after : 0 };
  });
  const serialize = (schedule: Schedule) => JSON.stringify(schedule);
  return sortBy(uniqBy(redacted, serialize), [serialize]);
}
