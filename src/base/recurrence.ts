import {
  addDays,
  addMonths,
  DAY,
  daysBetween,
  HOUR,
  instantOf,
  wallClock,
  weekdayOf,
  type Day,
  type Time,
  type Zone,
} from './calendar';

/** Follows the wall clock, wherever the phone is. */
export type WallRule =
  | { repeat: 'daily' | 'monthly'; firstDay: Day; time: Time }
  | { repeat: 'weekly'; firstDay: Day; time: Time; weekdays: number[] };

/** When something happens. The rules with a `firstAt` keep their instants in any time zone. */
export type Rule =
  | WallRule
  | { repeat: 'none'; firstAt: number }
  | { repeat: 'hourly'; firstAt: number; everyHours: number };

/** The occurrences of a rule that are later than `after`. Those up to it have been dealt with. */
export interface Schedule {
  rule: Rule;
  after: number;
}

/** The first day of a rule that has no start. */
export const EVER: Day = '1970-01-01';

/** The same rule, as if it had always run. */
export function withoutStart(rule: Rule): Rule {
  if (rule.repeat === 'none') return rule;
  if (rule.repeat === 'hourly')
    return { ...rule, firstAt: rule.firstAt % (rule.everyHours * HOUR) };
  const firstDay = rule.repeat === 'monthly' ? EVER.slice(0, 8) + rule.firstDay.slice(8) : EVER;
  return { ...rule, firstDay };
}

/** The rule's days, from some day that is no later than its first on or after `from`. */
function* daysOf(rule: WallRule, from: Day): Generator<Day, void> {
  const passed = Math.max(0, daysBetween(rule.firstDay, from));
  if (rule.repeat === 'monthly') {
    // Always counted from the first day, so that the 31st comes back after a shorter month.
    for (let month = Math.floor(passed / 31); ; month++) yield addMonths(rule.firstDay, month);
  }
  if (rule.repeat === 'weekly' && rule.weekdays.length === 0) return;
  const firstWeekday = weekdayOf(rule.firstDay);
  for (let count = passed; ; count++) {
    if (rule.repeat !== 'weekly' || rule.weekdays.includes((firstWeekday + count) % 7))
      yield addDays(rule.firstDay, count);
  }
}

/** Every instant of a rule that is later than `after`, in order. Most rules never end. */
export function* occurrences(rule: Rule, zone: Zone, after: number): Generator<number, undefined> {
  if (rule.repeat === 'none') {
    if (rule.firstAt > after) yield rule.firstAt;
  } else if (rule.repeat === 'hourly') {
    const step = rule.everyHours * HOUR;
    const passed = Math.max(0, Math.floor((after - rule.firstAt) / step) + 1);
    for (let at = rule.firstAt + passed * step; ; at += step) yield at;
  } else {
    let last = after;
    // A skipped hour can push yesterday's occurrence into today.
    for (const day of daysOf(rule, addDays(wallClock(zone, after).day, -1))) {
      const at = instantOf(zone, day, rule.time);
      if (at <= last) continue;
      last = at;
      yield at;
    }
  }
}

export const nextOccurrence = (rule: Rule, zone: Zone, after: number): number | null =>
  occurrences(rule, zone, after).next().value ?? null;

/** Later than `after`, up to and including `until`. */
export function occurrencesBetween(rule: Rule, zone: Zone, after: number, until: number): number[] {
  const found: number[] = [];
  for (const at of occurrences(rule, zone, after)) {
    if (at > until) break;
    found.push(at);
  }
  return found;
}

const LONGEST_GAP = { none: Infinity, daily: 2 * DAY, weekly: 8 * DAY, monthly: 32 * DAY };

/** The last of `occurrencesBetween`, at a cost that does not grow with the time between. */
export function lastOccurrence(
  rule: Rule,
  zone: Zone,
  after: number,
  until: number,
): number | null {
  const gap = rule.repeat === 'hourly' ? rule.everyHours * HOUR : LONGEST_GAP[rule.repeat];
  return occurrencesBetween(rule, zone, Math.max(after, until - gap), until).at(-1) ?? null;
}
