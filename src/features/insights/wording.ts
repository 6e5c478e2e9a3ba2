import type { Time } from '../../base/calendar';
import { counted } from '../../base/format';
import type { Measure } from '../../storage/schema/insights';
import type { Adherence } from './adherence';
import type { Decimal } from './decimal';
import type { DoseSummary } from './dose-alarms';
import type { HabitProgress } from './habits';
import type { ReadingType } from './measures';
import type { Regimen } from './medications';
import { writeNumber, type NumberLocale } from './numbers';

export const READING_NAMES: Record<ReadingType, string> = {
  bp: 'Blood pressure',
  weight: 'Weight',
  sleep: 'Sleep',
  mood: 'Mood',
};

export const MOODS: Partial<Record<string, string>> = {
  1: 'Very low',
  2: 'Low',
  3: 'Fair',
  4: 'Good',
  5: 'Very good',
};

/** Joins the parts of a line, leaving out the empty ones. */
export const dotted = (...parts: (string | false | undefined)[]): string =>
  parts.filter(Boolean).join(' · ');

/** ISO 4217 gives every other currency two. */
const NO_MINOR_DIGITS = 'BIF CLP DJF GNF ISK JPY KMF KRW PYG RWF UGX VND VUV XAF XOF XPF'.split(
  ' ',
);
const THREE_MINOR_DIGITS = 'BHD IQD JOD KWD LYD OMR TND'.split(' ');

export function writeMoney(amount: Decimal, currency: string, locale: NumberLocale): string {
  const digits = NO_MINOR_DIGITS.includes(currency)
    ? 0
    : THREE_MINOR_DIGITS.includes(currency)
      ? 3
      : 2;
  return `${writeNumber(amount, locale, digits)} ${currency}`;
}

export const writeValues = ({ values }: Measure, locale: NumberLocale): string =>
  values.map((value) => writeNumber(value, locale)).join('/');

/** "120/80 mmHg", "72.5 kg", "4 of 5". */
export const writeMeasure = (measure: Measure, locale: NumberLocale): string =>
  `${writeValues(measure, locale)} ${measure.unit}`;

/** Rounded down, so that 100% means that none was left out. */
export const percentTaken = ({ taken, total }: Adherence): string =>
  `${Math.floor((100 * taken) / total)}%`;

export const formatDoseSummary = (
  { dueCount, missedCount, nextAt }: DoseSummary,
  formatInstant: (at: number) => string,
): string =>
  dotted(
    dueCount > 0 && `${counted(dueCount, 'dose')} due`,
    missedCount > 0 && `${counted(missedCount, 'dose')} missed today`,
    nextAt !== null && `Next: ${formatInstant(nextAt)}`,
  );

export const writeRegimen = (
  { active, dose, times }: Regimen,
  writeTime: (time: Time) => string,
) => (active ? dotted(dose, times.map(writeTime).join(', ') || 'as needed') : 'Stopped');

/** A daily habit's streak is counted in days, and any other's in weeks. */
export function writeProgress({ days, targetPerWeek, dayStreak, weekStreak }: HabitProgress) {
  const [streak, unit] = targetPerWeek === 7 ? [dayStreak, 'day'] : [weekStreak, 'week'];
  return dotted(
    `${days.length} of ${targetPerWeek} this week`,
    streak > 0 && `${streak}-${unit} streak`,
  );
}
