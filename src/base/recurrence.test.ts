import { Temporal } from '@js-temporal/polyfill';
import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { utcOffsetMinutes } from '../../dev/stand-ins/simulation/time';
import { DAY, HOUR, MINUTE } from './calendar';
import { lastOccurrence, occurrencesBetween } from './recurrence';

/** Among them: half-hour shifts, shifts at midnight, two-hour shifts, and a skipped day. */
const ZONES = [
  'Africa/Cairo',
  'Africa/Casablanca',
  'America/Havana',
  'America/New_York',
  'America/Nuuk',
  'America/Santiago',
  'America/St_Johns',
  'Antarctica/Troll',
  'Asia/Beirut',
  'Asia/Kathmandu',
  'Australia/Lord_Howe',
  'Europe/London',
  'Pacific/Apia',
  'Pacific/Chatham',
  'Pacific/Kiritimati',
];

const zoneOf = (name) => ({ utcOffsetMinutes: (at) => utcOffsetMinutes(name, at) });
const zoned = (at, zone) => Temporal.Instant.fromEpochMilliseconds(at).toZonedDateTimeISO(zone);

/** Temporal's account of a rule, counted from its very start. */
function expected(rule, timeZone, after, until) {
  const found = new Set();
  for (let count = 0; ; count++) {
    let moment;
    if (rule.repeat === 'hourly') {
      moment = zoned(rule.firstAt, timeZone).add({ hours: count * rule.everyHours });
    } else {
      const step = rule.repeat === 'monthly' ? { months: count } : { days: count };
      const day = Temporal.PlainDate.from(rule.firstDay).add(step);
      if (rule.repeat === 'weekly' && !rule.weekdays.includes(day.dayOfWeek % 7)) continue;
      moment = day.toZonedDateTime({ timeZone, plainTime: rule.time });
    }
    if (moment.epochMilliseconds > until) return [...found];
    if (moment.epochMilliseconds > after) found.add(moment.epochMilliseconds);
  }
}

/** A rule that falls near a change of the clocks, where a random one would hardly ever land. */
const casesIn = (zone) =>
  fc
    .record({
      month: fc.noBias(fc.integer({ min: 0, max: 20 * 12 })),
      repeat: fc.constantFrom('daily', 'weekly', 'monthly', 'hourly'),
      quarters: fc.integer({ min: -10, max: 10 }),
      periodsBefore: fc.integer({ min: 0, max: 4 }),
      dayOfMonth: fc.option(fc.integer({ min: 28, max: 31 }), { freq: 2 }),
      weekdays: fc.subarray([0, 1, 2, 3, 4, 5, 6], { minLength: 1 }),
      everyHours: fc.integer({ min: 1, max: 48 }),
      askedQuartersBefore: fc.integer({ min: -10, max: 300 }),
    })
    .map(({ month, repeat, quarters, periodsBefore, dayOfMonth, ...rest }) => {
      const around = zoned(Date.UTC(2011, month), zone);
      const shift = (around.getTimeZoneTransition('next') ?? around).epochMilliseconds;
      const wall = zoned(shift - MINUTE, zone)
        .toPlainDateTime()
        .add({ minutes: 1 + quarters * 15 });
      const first =
        repeat === 'monthly'
          ? wall.subtract({ months: periodsBefore }).with({ day: dayOfMonth ?? wall.day })
          : wall.subtract({ days: periodsBefore });
      const rule = {
        repeat,
        firstDay: first.toString().slice(0, 10),
        time: first.toString().slice(11, 16),
        firstAt: first.toZonedDateTime(zone).epochMilliseconds,
        weekdays: rest.weekdays,
        everyHours: rest.everyHours,
      };
      const after = shift - rest.askedQuartersBefore * 15 * MINUTE;
      return { rule, after, until: shift + ({ monthly: 150, weekly: 9 }[repeat] ?? 2) * DAY };
    });

test.each(ZONES)('every rule agrees with Temporal in %s', (name) => {
  fc.assert(
    fc.property(casesIn(name), ({ rule, after, until }) => {
      const times = expected(rule, name, after, until);
      expect(occurrencesBetween(rule, zoneOf(name), after, until)).toEqual(times);
      expect(lastOccurrence(rule, zoneOf(name), after, until)).toBe(times.at(-1) ?? null);
    }),
    { seed: ZONES.indexOf(name), numRuns: 100 },
  );
});

describe('in London', () => {
  const between = (rule, from, to) =>
    occurrencesBetween(rule, zoneOf('Europe/London'), Date.parse(from), Date.parse(to)).map((at) =>
      new Date(at).toISOString().slice(5, 16),
    );
  const nightly = { repeat: 'daily', firstDay: '2027-01-01', time: '01:30' };

  test('a skipped hour fires once, as much later as was skipped', () => {
    expect(between(nightly, '2027-03-28', '2027-03-30')).toEqual(['03-28T01:30', '03-29T00:30']);
  });

  test('a repeated hour fires once, in its first pass', () => {
    expect(between(nightly, '2027-10-31', '2027-11-02')).toEqual(['10-31T00:30', '11-01T01:30']);
  });

  test('the 31st is the last day of a shorter month, and the 31st again after it', () => {
    const rule = { repeat: 'monthly', firstDay: '2019-12-31', time: '12:00' };
    expect(between(rule, '2028-01-01', '2028-06-01').map((time) => time.slice(0, 5))).toEqual([
      '01-31',
      '02-29',
      '03-31',
      '04-30',
      '05-31',
    ]);
  });

  test('every 12 hours keeps elapsed time when the clocks go forward', () => {
    const rule = { repeat: 'hourly', firstAt: Date.parse('2027-03-27') + 8 * HOUR, everyHours: 12 };
    expect(between(rule, '2027-03-27T12:00Z', '2027-03-28T12:00Z')).toEqual([
      '03-27T20:00',
      '03-28T08:00',
    ]);
  });
});

test('the day that Samoa skipped does not fire twice on the next', () => {
  const rule = { repeat: 'daily', firstDay: '2011-12-29', time: '09:00' };
  const until = Date.parse('2011-12-31T00:00Z');
  expect(occurrencesBetween(rule, zoneOf('Pacific/Apia'), 0, until)).toHaveLength(2);
});
