import { eq, inArray, max, min, type SQL } from 'drizzle-orm';
import type { SQLiteColumn } from 'drizzle-orm/sqlite-core';
import { toUtf8 } from '../../../base/bytes';
import {
  addDays,
  daysBetween,
  enclosing,
  today,
  wallClock,
  type Day,
  type DayRange,
} from '../../../base/calendar';
import { throwIfCancelled } from '../../../base/failure';
import type { ByteSink } from '../../../device/files';
import type { Job } from '../../../session/jobs';
import * as schema from '../../../storage/schema/insights';
import type { Space } from '../../../storage/space';
import { dosesIn } from '../doses';
import { expensesIn } from '../expenses';
import { habitsIn } from '../habits';
import { allReadingsIn } from '../readings';
import type { Topic } from '../topics';
import { READING_NAMES } from '../wording';
import { csvLines, type Cell } from './csv';

interface Table {
  heading: string[];
  rows(space: Space, profileId: string, range: DayRange): Promise<Cell[][]>;
}

const TABLES: Record<Topic, Table> = {
  expenses: {
    heading: ['Date', 'Amount', 'Currency', 'Category', 'Note'],
    rows: async (...query) =>
      (await expensesIn(...query)).map(({ day, amount, currency, category, note }) => {
        return [day, { number: amount }, currency, category, note];
      }),
  },
  health: {
    heading: ['Date', 'Time', 'Reading', 'Value', 'Diastolic', 'Unit', 'Note'],
    rows: async (...query) =>
      (await allReadingsIn(...query)).map(({ day, time, type, values, unit, note }) => {
        const [value = '', diastolic = ''] = values.map((number) => ({ number }));
        return [day, time, READING_NAMES[type], value, diastolic, unit, note];
      }),
  },
  medications: {
    heading: ['Date', 'Scheduled for', 'Medication', 'Dose', 'Status', 'Taken at'],
    rows: async (space, ...query) =>
      (await dosesIn(space, ...query)).map(({ day, time, name, dose, status, ...log }) => {
        const at = log.takenAt === null ? null : wallClock(space.clock, log.takenAt);
        return [
          day,
          log.scheduled ? time : '',
          name,
          dose,
          status,
          at ? `${at.day} ${at.time}` : '',
        ];
      }),
  },
  habits: {
    heading: ['Date', 'Habit', 'Target per week'],
    rows: async (...query) =>
      (await habitsIn(...query))
        .flatMap(({ days, ...habit }) => days.map((day) => ({ day, ...habit })))
        .sort((a, b) => daysBetween(b.day, a.day))
        .map(({ day, name, targetPerWeek }) => [day, name, String(targetPerWeek)]),
  },
};

/** From a profile's first record of any kind to today, or to a later record if the clock has gone back. */
async function recordedDays({ db, clock }: Space, profileId: string): Promise<DayRange> {
  const { expenses, readings, medications, regimens, doseLogs, habits, habitLogs } = schema;
  const ids = (table: typeof medications | typeof habits) =>
    db.select({ id: table.id }).from(table).where(eq(table.profileId, profileId));
  const ends = (day: SQLiteColumn, where: SQL) =>
    db
      .select({ first: min(day), last: max(day) })
      .from(day.table)
      .where(where);
  const found = await Promise.all([
    ends(expenses.day, eq(expenses.profileId, profileId)),
    ends(readings.day, eq(readings.profileId, profileId)),
    ends(regimens.sinceDay, inArray(regimens.medicationId, ids(medications))),
    ends(doseLogs.day, inArray(doseLogs.medicationId, ids(medications))),
    ends(habitLogs.day, inArray(habitLogs.habitId, ids(habits))),
  ]);
  const days = found.flat().flatMap(({ first, last }) => (first ? ([first, last] as Day[]) : []));
  return enclosing(today(clock), ...days);
}

const DAYS_AT_A_TIME = 120;

/** All of a profile's records on one topic, oldest first. The byte-order mark tells Excel that it is UTF-8. */
export async function writeCsv(
  space: Space,
  profileId: string,
  topic: Topic,
  sink: ByteSink,
  job: Job,
): Promise<void> {
  const { heading, rows } = TABLES[topic];
  const all = await recordedDays(space, profileId);
  await sink.write(toUtf8(`\ufeff${csvLines([heading])}`));
  const count = daysBetween(all.from, all.to) + 1;
  for (let done = 0; done < count; done += DAYS_AT_A_TIME) {
    throwIfCancelled(job.signal);
    job.progress(done / count);
    const to = addDays(all.from, Math.min(done + DAYS_AT_A_TIME, count) - 1);
    const found = await rows(space, profileId, { from: addDays(all.from, done), to });
    if (found.length > 0) await sink.write(toUtf8(csvLines(found)));
  }
}
