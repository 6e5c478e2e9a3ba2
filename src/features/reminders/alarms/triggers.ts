import { range } from 'es-toolkit';
import { DAY, HOUR, MINUTE, wallClock, type Zone } from '../../../base/calendar';
import {
  nextOccurrence,
  occurrencesBetween,
  withoutStart,
  type Rule,
  type Schedule,
  type WallRule,
} from '../../../base/recurrence';
import type { Trigger } from '../../../device/alarms';

/** How far ahead single alarms are set, and daylight saving is looked for. */
export const HORIZON_DAYS = 70;

/** Some of a schedule's occurrences, with the system's repeating trigger for just those, if it has one. */
export interface Part extends Schedule {
  trigger: Trigger | null;
}

const UTC: Zone = { utcOffsetMinutes: () => 0 };

/** The days, as their first instants, on which the clocks are put back or forward. */
const shiftsAhead = (zone: Zone, now: number) =>
  range(-1, HORIZON_DAYS)
    .map((day) => now + day * DAY)
    .map((at) => ({ at, back: zone.utcOffsetMinutes(at) - zone.utcOffsetMinutes(at + DAY) }))
    .filter(({ back }) => back !== 0);

/** Splits schedules so that as much of each as possible rests on a trigger that never runs out. */
export function splitByTrigger(
  schedules: Schedule[],
  zone: Zone,
  now: number,
  repeatsInUtc: boolean,
): Part[] {
  const shifts = schedules.length > 0 ? shiftsAhead(zone, now) : [];

  function meetsOddHour(rule: WallRule) {
    const shows = (at: number) => wallClock(zone, at).time === rule.time;
    return shifts.some((shift) =>
      occurrencesBetween(rule, zone, shift.at - DAY, shift.at + 2 * DAY).some(
        (at) => !shows(at) || shows(at + shift.back * MINUTE),
      ),
    );
  }

  function part(rule: Rule, after: number, trigger: Trigger): Part {
    const hasBegun =
      nextOccurrence(rule, zone, Math.max(after, now)) ===
      nextOccurrence(withoutStart(rule), zone, now);
    const equal = hasBegun && !('time' in rule && meetsOddHour(rule));
    return { rule, after, trigger: equal ? trigger : null };
  }

  function split({ rule, after }: Schedule): Part[] {
    if (rule.repeat === 'daily') {
      const whole = part(rule, after, { kind: 'daily', time: rule.time });
      // If one day is the exception, the other six can still repeat weekly.
      const weekly: Rule = { ...rule, repeat: 'weekly', weekdays: range(7) };
      return whole.trigger ? [whole] : split({ rule: weekly, after });
    }
    if (rule.repeat === 'weekly') {
      return rule.weekdays.map((weekday) =>
        part({ ...rule, weekdays: [weekday] }, after, { kind: 'weekly', weekday, time: rule.time }),
      );
    }
    if (rule.repeat === 'monthly') {
      const day = Number(rule.firstDay.slice(8));
      if (day <= 28) return [part(rule, after, { kind: 'monthly', day, time: rule.time })];
    }
    if (rule.repeat === 'hourly' && repeatsInUtc && 24 % rule.everyHours === 0) {
      return range(rule.firstAt, rule.firstAt + DAY, rule.everyHours * HOUR).map((firstAt) => {
        const { time } = wallClock(UTC, firstAt);
        return part({ ...rule, firstAt, everyHours: 24 }, after, { kind: 'dailyUtc', time });
      });
    }
    return [{ rule, after, trigger: null }];
  }

  return schedules.flatMap(split);
}
