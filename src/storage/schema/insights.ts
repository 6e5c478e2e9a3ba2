import { index, integer, primaryKey, sqliteTable, text } from 'drizzle-orm/sqlite-core';
import { sealedJson, sealedText } from '../sealed-columns';

/** The owner's own profile has this id on every phone. Its row is made when first needed. */
export const SELF_PROFILE_ID = '00000000-0000-4000-8000-00000000005e';

export const profiles = sqliteTable('profiles', {
  id: text('id').primaryKey(),
  /** Null for the self profile until it is renamed. */
  name: sealedText('name'),
  createdAt: integer('created_at').notNull(),
});

const ownedByProfile = () => ({
  id: text('id').primaryKey(),
  profileId: text('profile_id')
    .notNull()
    .references(() => profiles.id, { onDelete: 'cascade' }),
});

export interface Spending {
  /** An exact decimal, negative for a refund. */
  amount: string;
  currency: string;
  category: string;
}

export const expenses = sqliteTable(
  'expenses',
  {
    ...ownedByProfile(),
    day: text('day').notNull(),
    /** One column, so that a total unseals one value a row. */
    spending: sealedJson<Spending>('spending').notNull(),
    note: sealedText('note').notNull(),
    createdAt: integer('created_at').notNull(),
  },
  (table) => [index('expenses_by_day').on(table.profileId, table.day, table.createdAt)],
);

export interface Measure {
  /** Exact decimals: systolic and diastolic for blood pressure, and otherwise one. */
  values: string[];
  unit: 'kg' | 'lb' | 'h' | 'mmHg' | 'of 5';
}

/** Days and times are as the wall clock showed them, so that travel moves no record to another day. */
export const readings = sqliteTable(
  'readings',
  {
    ...ownedByProfile(),
    type: text('type', { enum: ['bp', 'weight', 'sleep', 'mood'] }).notNull(),
    day: text('day').notNull(),
    time: text('time').notNull(),
    measure: sealedJson<Measure>('measure').notNull(),
    note: sealedText('note').notNull(),
  },
  (table) => [index('readings_by_day').on(table.profileId, table.type, table.day, table.time)],
);

export const medications = sqliteTable(
  'medications',
  {
    ...ownedByProfile(),
    name: sealedText('name').notNull(),
    createdAt: integer('created_at').notNull(),
  },
  (table) => [index('medications_by_profile').on(table.profileId, table.createdAt)],
);

const ownedByMedication = () => ({
  id: text('id').primaryKey(),
  medicationId: text('medication_id')
    .notNull()
    .references(() => medications.id, { onDelete: 'cascade' }),
});

/** How a medication is taken from some moment on. A change adds a row, and no row is ever edited. */
export const regimens = sqliteTable(
  'regimens',
  {
    ...ownedByMedication(),
    /** Orders a medication's regimens, whatever the clock did between them. */
    revision: integer('revision').notNull(),
    sinceDay: text('since_day').notNull(),
    sinceTime: text('since_time').notNull(),
    dose: sealedText('dose').notNull(),
    /** In order. None for a medication that is taken as needed. */
    times: text('times', { mode: 'json' }).$type<string[]>().notNull(),
    active: integer('active', { mode: 'boolean' }).notNull(),
  },
  (table) => [index('regimens_by_medication').on(table.medicationId, table.revision)],
);

/** A scheduled dose's id joins its medication, day and time, so that it can be logged only once. */
export const doseLogs = sqliteTable(
  'dose_logs',
  {
    ...ownedByMedication(),
    regimenId: text('regimen_id')
      .notNull()
      .references(() => regimens.id, { onDelete: 'cascade' }),
    day: text('day').notNull(),
    time: text('time').notNull(),
    scheduled: integer('scheduled', { mode: 'boolean' }).notNull(),
    status: text('status', { enum: ['taken', 'skipped', 'missed'] }).notNull(),
    takenAt: integer('taken_at'),
  },
  (table) => [
    index('dose_logs_by_day').on(table.medicationId, table.day),
    index('dose_logs_by_taking').on(table.medicationId, table.takenAt),
    index('dose_logs_by_regimen').on(table.regimenId),
  ],
);

export const habits = sqliteTable(
  'habits',
  {
    ...ownedByProfile(),
    name: sealedText('name').notNull(),
    targetPerWeek: integer('target_per_week').notNull(),
    createdAt: integer('created_at').notNull(),
  },
  (table) => [index('habits_by_profile').on(table.profileId, table.createdAt)],
);

export const habitLogs = sqliteTable(
  'habit_logs',
  {
    habitId: text('habit_id')
      .notNull()
      .references(() => habits.id, { onDelete: 'cascade' }),
    day: text('day').notNull(),
  },
  (table) => [primaryKey({ columns: [table.habitId, table.day] })],
);
