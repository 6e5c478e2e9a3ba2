import { HOUR, MINUTE, SECOND } from '../../../../base/calendar';

const padTwoDigits = (value: number) => String(value).padStart(2, '0');

/** Returns, for example, "0:07", "12:30" or "1:02:03". */
export function formatDuration(durationMs: number): string {
  const hours = Math.floor(durationMs / HOUR);
  const minutes = Math.floor((durationMs % HOUR) / MINUTE);
  const seconds = padTwoDigits(Math.floor((durationMs % MINUTE) / SECOND));
  return hours > 0 ? `${hours}:${padTwoDigits(minutes)}:${seconds}` : `${minutes}:${seconds}`;
}
