import type { Locale } from '../device/system';
import { asUtc, wallClock, type Day, type Time, type Zone } from './calendar';

const RIGHT_TO_LEFT_LETTER = /[\u05d0-\u08c9]/;

/**
 * Wraps right-to-left `text` in a Unicode bidi isolate, so that it cannot reorder an adjacent "5 mg".
 * The left-to-right mark keeps the direction of a line that starts with `text`.
 */
export const isolateRightToLeft = (text: string): string =>
  RIGHT_TO_LEFT_LETTER.test(text) ? `\u200e\u2068${text}\u2069` : text;

export type DateFormats = ReturnType<typeof dateFormats>;

/** Writes days and times as the owner's locale does. Costly to make, so keep one. */
export function dateFormats(locale: Locale, zone: Zone) {
  const days = new Intl.DateTimeFormat(locale.tag, {
    year: 'numeric',
    month: 'short',
    day: 'numeric',
    timeZone: 'UTC',
  });
  const times = new Intl.DateTimeFormat(locale.tag, {
    hour: 'numeric',
    minute: '2-digit',
    hourCycle: locale.uses24Hours ? 'h23' : 'h12',
    timeZone: 'UTC',
  });
  const day = (value: Day) => isolateRightToLeft(days.format(asUtc(value)));
  const time = (value: Time) => isolateRightToLeft(times.format(asUtc('2000-01-01', value)));
  const instant = (at: number) => {
    const wall = wallClock(zone, at);
    return `${day(wall.day)}, ${time(wall.time)}`;
  };
  return { day, time, instant };
}

/** "1 file", "3 files". */
export const counted = (count: number, one: string, many = `${one}s`): string =>
  `${count} ${count === 1 ? one : many}`;

export function formatSize(bytes: number): string {
  if (bytes < 1000) return counted(bytes, 'byte');
  const [unit, scale] =
    bytes < 999_500 ? ['KB', 1e3] : bytes < 999_500_000 ? ['MB', 1e6] : ['GB', 1e9];
  const amount = bytes / scale;
  return `${amount.toFixed(amount < 9.95 ? 1 : 0)} ${unit}`;
}

/** One entry a line, cut short when there are too many to read. */
export function listed(entries: string[], most = 20): string {
  const rest = entries.length - most;
  return (rest > 0 ? [...entries.slice(0, most), `and ${rest} more`] : entries).join('\n');
}
