import { and, eq, sql, type SQL } from 'drizzle-orm';
import type { SQLiteTable } from 'drizzle-orm/sqlite-core';
import { expenses, habits, medications, readings } from '../../storage/schema/insights';
import type { Space } from '../../storage/space';
import { READING_TYPES } from './measures';
import { activeProfile } from './profiles';

export type Topic = 'expenses' | 'health' | 'medications' | 'habits';

/** The active profile, and what it has any record of. */
export async function topicsInUse(space: Space) {
  const profile = await activeProfile(space);
  const has = async (table: SQLiteTable, where: SQL | undefined) =>
    (
      await space.db
        .select({ one: sql`1` })
        .from(table)
        .where(where)
        .limit(1)
    ).length > 0;
  const [anyExpense, anyMedication, anyHabit, ...anyReading] = await Promise.all([
    has(expenses, eq(expenses.profileId, profile.id)),
    has(medications, eq(medications.profileId, profile.id)),
    has(habits, eq(habits.profileId, profile.id)),
    ...READING_TYPES.map((type) =>
      has(readings, and(eq(readings.profileId, profile.id), eq(readings.type, type))),
    ),
  ]);
  const readingTypes = READING_TYPES.filter((_type, index) => anyReading[index]);
  const inUse: Record<Topic, boolean> = {
    expenses: anyExpense,
    health: readingTypes.length > 0,
    medications: anyMedication,
    habits: anyHabit,
  };
  const defaultTopic = (Object.keys(inUse) as Topic[]).find((topic) => inUse[topic]) ?? 'expenses';
  return { profile, inUse, defaultTopic, readingTypes };
}
