import { sortBy, uniq, uniqBy } from 'es-toolkit';
import { DAY, type Zone } from '../../../base/calendar';
import { occurrences, type Schedule } from '../../../base/recurrence';
import type { Alarms, Trigger } from '../../../device/alarms';
import { HORIZON_DAYS, splitByTrigger } from './triggers';

type AlarmLimits = Pick<Alarms, 'capacity' | 'repeatsInUtc'>;

interface Plan {
  triggers: Trigger[];
  /** Every alarm up to this instant is set. Null when every one is, for good. */
  reach: number | null;
}

/** Says no more than the trigger does. Reminders for the same times share one alarm. */
export const idOf = (trigger: Trigger): string => Object.values(trigger).join('-');

/** A rare rule gets this many single alarms, even past the horizon. */
const AT_LEAST = 12;
const SOON = 3 * DAY;
/** When room is short, repeating triggers leave this share of it to single alarms. */
const WINDOW_SHARE = 1 / 4;

/** Chooses at most `room` single alarms for schedules that have no trigger. */
function rollingWindow(schedules: Schedule[], zone: Zone, now: number, room: number) {
  const horizon = now + HORIZON_DAYS * DAY;
  const wanted: { at: number; rank: number }[] = [];
  let firstUnset = Infinity;
  for (const { rule, after } of schedules) {
    let count = 0;
    for (const at of occurrences(rule, zone, Math.max(after, now))) {
      if (++count > room || (count > AT_LEAST && at > horizon)) {
        firstUnset = Math.min(firstUnset, at);
        break;
      }
      // A rule that rings every few hours must not crowd out next month's appointment.
      const canWait = rule.repeat === 'hourly' || at > horizon;
      wanted.push({ at, rank: at <= now + SOON ? 0 : canWait ? 2 : 1 });
    }
  }
  const inOrder = uniq(sortBy(wanted, ['rank', 'at']).map(({ at }) => at));
  const instants = inOrder.slice(0, room);
  const gap = inOrder.slice(room).reduce((a, b) => Math.min(a, b), firstUnset);
  const reach = gap === Infinity ? null : Math.max(now, ...instants.filter((at) => at < gap));
  return { instants, reach };
}

/** What the system should hold: its repeating triggers where they equal a rule, else single alarms. */
export function planAlarms(
  schedules: Schedule[],
  zone: Zone,
  now: number,
  { capacity, repeatsInUtc }: AlarmLimits,
): Plan {
  const parts = splitByTrigger(schedules, zone, now, repeatsInUtc);
  const possible = sortBy(
    uniqBy(
      parts.flatMap(({ trigger }) => trigger ?? []),
      idOf,
    ),
    [({ kind }) => ['daily', 'weekly', 'dailyUtc', 'monthly'].indexOf(kind)],
  );
  const allFit = possible.length <= capacity && parts.every(({ trigger }) => trigger);
  const repeating = allFit ? possible : possible.slice(0, capacity * (1 - WINDOW_SHARE));
  const ids = new Set(repeating.map(idOf));
  const rest = parts.filter(({ trigger }) => !trigger || !ids.has(idOf(trigger)));
  const { instants, reach } = rollingWindow(rest, zone, now, capacity - repeating.length);
  const singles = instants.map((at): Trigger => ({ kind: 'once', at }));
  return { triggers: [...repeating, ...singles], reach };
}
