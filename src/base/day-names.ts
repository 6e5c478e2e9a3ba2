import { addDays, asUtc, daysBetween, type Day, type DayRange } from './calendar';
import { isolateRightToLeft } from './format';

const STYLES = {
  short: { day: 'numeric', month: 'short' },
  thisYear: { weekday: 'short', day: 'numeric', month: 'short' },
  otherYear: { day: 'numeric', month: 'short', year: 'numeric' },
  // The app's months are Gregorian, also in a locale such as fa-IR that has another calendar.
  month: { month: 'long', year: 'numeric', calendar: 'gregory' },
  weekday: { weekday: 'short' },
} as const;

const A_SUNDAY = '2023-01-01';

/** Each is costly to make, and none holds anything private. */
const formats = new Map<string, Intl.DateTimeFormat>();

/** Names days briefly, as seen from `today`. */
export function dayNames(localeTag: string, today: Day) {
  function write(style: keyof typeof STYLES, day: Day): string {
    const key = `${localeTag} ${style}`;
    const format =
      formats.get(key) ?? new Intl.DateTimeFormat(localeTag, { ...STYLES[style], timeZone: 'UTC' });
    formats.set(key, format);
    return isolateRightToLeft(format.format(asUtc(day)));
  }
  const isThisYear = (day: Day) => day.startsWith(today.slice(0, 4));

  return {
    /** "Yesterday", "Mon 8 Mar", "8 Mar 2025". */
    day: (day: Day) =>
      ['Yesterday', 'Today', 'Tomorrow'][daysBetween(today, day) + 1] ??
      write(isThisYear(day) ? 'thisYear' : 'otherYear', day),
    shortDay: (day: Day) => write('short', day),
    range: ({ from, to }: DayRange) =>
      `${write('short', from)} – ${write(isThisYear(to) ? 'short' : 'otherYear', to)}`,
    month: (day: Day) => write('month', day),
    weekday: (weekday: number) => write('weekday', addDays(A_SUNDAY, weekday)),
  };
}
