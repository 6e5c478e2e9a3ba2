import type { Clock } from '../device/clock';

/** A calendar day with no time zone, as `YYYY-MM-DD`. These sort as text. */
export type Day = string;
/** A wall-clock time, as `HH:MM`. */
export type Time = string;
export type Zone = Pick<Clock, 'utcOffsetMinutes'>;

export const SECOND = 1000;
export const MINUTE = 60 * SECOND;
export const HOUR = 60 * MINUTE;
export const DAY = 24 * HOUR;

// Hermes keeps the old time zone after the phone's changes, so only `Date`'s UTC side is used here.

/** What the phone's calendar and clock show at an instant. */
export function wallClock(zone: Zone, at: number): { day: Day; time: Time } {
  const text = new Date(at + zone.utcOffsetMinutes(at) * MINUTE).toISOString();
  return { day: text.slice(0, 10), time: text.slice(11, 16) };
}

export const today = (clock: Clock): Day => wallClock(clock, clock.now()).day;

/** A wall-clock reading as if it were UTC, for arithmetic and for formatting in UTC. */
export const asUtc = (day: Day, time: Time = '00:00'): number => Date.parse(`${day}T${time}:00Z`);

/**
 * The instant at which the phone shows a day and time. A repeated hour means its first pass, and a
 * skipped one moves forward by the length of the gap.
 */
export function instantOf(zone: Zone, day: Day, time: Time): number {
  const wall = asUtc(day, time);
  const before = wall - zone.utcOffsetMinutes(wall - DAY) * MINUTE;
  const after = wall - zone.utcOffsetMinutes(wall + DAY) * MINUTE;
  const shows = (at: number) => at + zone.utcOffsetMinutes(at) * MINUTE === wall;
  return !shows(before) && shows(after) ? after : before;
}

export const addDays = (day: Day, count: number): Day =>
  new Date(asUtc(day) + count * DAY).toISOString().slice(0, 10);

export const daysBetween = (from: Day, to: Day): number => (asUtc(to) - asUtc(from)) / DAY;

/** 0 for Sunday to 6 for Saturday. */
export const weekdayOf = (day: Day): number => new Date(asUtc(day)).getUTCDay();

/** The seven weekdays, in the order of a week that starts on `first`. */
export const weekdaysFrom = (first: number): number[] =>
  Array.from({ length: 7 }, (_, index) => (first + index) % 7);

/** The same day of another month, or that month's last day if it is shorter. */
export function addMonths(day: Day, count: number): Day {
  const date = new Date(asUtc(day));
  const dayOfMonth = date.getUTCDate();
  date.setUTCMonth(date.getUTCMonth() + count + 1, 0);
  date.setUTCDate(Math.min(dayOfMonth, date.getUTCDate()));
  return date.toISOString().slice(0, 10);
}

/** A run of days, both ends included. */
export interface DayRange {
  from: Day;
  to: Day;
}

export const daysIn = ({ from, to }: DayRange): Day[] =>
  Array.from({ length: daysBetween(from, to) + 1 }, (_, index) => addDays(from, index));

export const isIn = ({ from, to }: DayRange, day: Day): boolean => from <= day && day <= to;

export const daysUpTo = (to: Day, count: number): DayRange => ({
  from: addDays(to, 1 - count),
  to,
});

export function weekOf(day: Day, firstWeekday: number): DayRange {
  const from = addDays(day, -((weekdayOf(day) - firstWeekday + 7) % 7));
  return { from, to: addDays(from, 6) };
}

export function monthOf(day: Day): DayRange {
  const from = `${day.slice(0, 8)}01`;
  return { from, to: addDays(addMonths(from, 1), -1) };
}

/** The shortest range that holds all these days. */
export const enclosing = (first: Day, ...others: Day[]): DayRange =>
  others.reduce(
    ({ from, to }, day) => ({ from: day < from ? day : from, to: day > to ? day : to }),
    { from: first, to: first },
  );
