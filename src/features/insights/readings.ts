import { and, between, desc, eq, inArray, sql, type SQL } from 'drizzle-orm';
import { daysIn, today, type Day, type DayRange, type Time } from '../../base/calendar';
import { requireValid } from '../../base/fields';
import type { Db } from '../../storage/database';
import type { Page } from '../../storage/paging';
import { readings, type Measure } from '../../storage/schema/insights';
import type { Space } from '../../storage/space';
import type { Target, Undo } from './entry';
import { grouped } from './lists';
import {
  checkReading,
  measureOf,
  READING_TYPES,
  valuesIn,
  type ReadingDraft,
  type ReadingType,
} from './measures';
import { editableNumber, roundToDecimal, type NumberLocale } from './numbers';
import { writeRecords } from './profiles';

export interface Reading extends Measure {
  id: string;
  type: ReadingType;
  day: Day;
  time: Time;
  note: string;
}

export function readingDraft(reading: Reading, locale: NumberLocale): ReadingDraft {
  const { type, day, time, note, values, unit } = reading;
  const [value1 = '', value2 = ''] = values.map((value) => editableNumber(value, locale));
  return { type, day, time, note, value1, value2, weightUnit: unit === 'lb' ? 'lb' : 'kg' };
}

export async function saveReading(
  space: Space,
  { profileId, id = space.newId() }: Target,
  draft: ReadingDraft,
  locale: NumberLocale,
): Promise<string> {
  requireValid(checkReading(draft, { locale, today: today(space.clock) }));
  const { type, day, time, note } = draft;
  const set = { type, day, time, measure: measureOf(draft, locale), note: note.trim() };
  await writeRecords(space, (tx) =>
    tx
      .insert(readings)
      .values({ id, profileId, ...set })
      .onConflictDoUpdate({ target: readings.id, set }),
  );
  return id;
}

export async function deleteReading(space: Space, id: string): Promise<Undo> {
  const rows = await space.write((tx) =>
    tx.delete(readings).where(eq(readings.id, id)).returning(),
  );
  return () => space.write((tx) => tx.insert(readings).values(rows));
}

const select = (db: Db, where: SQL | undefined) =>
  db
    .select()
    .from(readings)
    .where(where)
    .orderBy(desc(readings.day), desc(readings.time), desc(sql`rowid`));

const flat = (rows: (typeof readings.$inferSelect)[]): Reading[] =>
  rows.map(({ id, type, day, time, note, measure }) => ({ id, type, day, time, note, ...measure }));

const ofType = (profileId: string, type: ReadingType) =>
  and(eq(readings.profileId, profileId), eq(readings.type, type));

export const findReading = async ({ db }: Space, id: string): Promise<Reading | null> =>
  flat(await select(db, eq(readings.id, id)))[0] ?? null;

/** Newest first. */
export const listReadings = async (
  { db }: Space,
  { offset, limit }: Page,
  profileId: string,
  type: ReadingType,
) => flat(await select(db, ofType(profileId, type)).limit(limit).offset(offset));

/** Oldest first. */
export const readingsIn = async (
  { db }: Space,
  profileId: string,
  type: ReadingType,
  { from, to }: DayRange,
) =>
  flat(await select(db, and(ofType(profileId, type), between(readings.day, from, to)))).reverse();

/** Of every type, oldest first. */
export async function allReadingsIn({ db }: Space, profileId: string, { from, to }: DayRange) {
  // Naming every type lets the index find the days.
  const anyType = and(eq(readings.profileId, profileId), inArray(readings.type, READING_TYPES));
  return flat(await select(db, and(anyType, between(readings.day, from, to)))).reverse();
}

export interface ReadingSummary {
  count: number;
  latest: Reading;
  /** In the unit of the latest reading, as are the daily averages. */
  average: Measure;
  /** As they were entered. Blood pressure is ranked by its systolic value. */
  lowest: Reading;
  highest: Reading;
  /** One for each day of the range. */
  daily: ({ average: Measure; count: number } | null)[];
}

function computeAverage(measures: Measure[], unit: Measure['unit']): Measure {
  const [only] = measures;
  if (measures.length === 1 && only?.unit === unit) return { values: only.values, unit };
  const totals = measures
    .map((measure) => valuesIn(measure, unit))
    .reduce((a, b) => a.map((value, index) => value + (b[index] ?? 0)));
  const digits = unit === 'mmHg' ? 0 : 1;
  return { values: totals.map((total) => roundToDecimal(total / measures.length, digits)), unit };
}

/** `sortedReadings` are of one type, oldest first. Returns null if there are none. */
export function summarizeReadings(sortedReadings: Reading[]): Omit<ReadingSummary, 'daily'> | null {
  const latest = sortedReadings.at(-1);
  if (!latest) return null;
  const getRank = (reading: Reading) => valuesIn(reading, latest.unit)[0] ?? 0;
  return {
    count: sortedReadings.length,
    latest,
    average: computeAverage(sortedReadings, latest.unit),
    lowest: sortedReadings.reduce((a, b) => (getRank(b) <= getRank(a) ? b : a)),
    highest: sortedReadings.reduce((a, b) => (getRank(b) >= getRank(a) ? b : a)),
  };
}

/** Returns null if `range` has no reading of `type`. */
export async function getReadingSummary(
  space: Space,
  profileId: string,
  type: ReadingType,
  range: DayRange,
): Promise<ReadingSummary | null> {
  const rangeReadings = await readingsIn(space, profileId, type, range);
  const summary = summarizeReadings(rangeReadings);
  if (!summary) return null;
  const readingsByDay = grouped(rangeReadings, ({ day }) => day);
  const daily = daysIn(range).map((day) => {
    const dayReadings = readingsByDay.get(day);
    if (!dayReadings) return null;
    return { average: computeAverage(dayReadings, summary.latest.unit), count: dayReadings.length };
  });
  return { ...summary, daily };
}
