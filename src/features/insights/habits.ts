import { and, between, eq, sql } from 'drizzle-orm';
import { daysIn, today, weekOf, type Day, type DayRange } from '../../base/calendar';
import { requireValid, type FieldErrors } from '../../base/fields';
import { habitLogs, habits } from '../../storage/schema/insights';
import type { Space } from '../../storage/space';
import { checkDay, checkName, type Target } from './entry';
import { grouped } from './lists';
import { writeRecords } from './profiles';

export interface HabitDraft {
  name: string;
  targetPerWeek: number;
}

export interface Habit extends HabitDraft {
  id: string;
  /** The ticked days of the range that was asked for, in order. */
  days: Day[];
}

export const checkHabit = ({ name, targetPerWeek }: HabitDraft): FieldErrors<HabitDraft> => ({
  name: checkName(name),
  targetPerWeek:
    Number.isInteger(targetPerWeek) && targetPerWeek >= 1 && targetPerWeek <= 7
      ? undefined
      : 'Choose from 1 to 7 days.',
});

export async function saveHabit(
  space: Space,
  { profileId, id = space.newId() }: Target,
  draft: HabitDraft,
): Promise<string> {
  requireValid(checkHabit(draft));
  const set = { name: draft.name.trim(), targetPerWeek: draft.targetPerWeek };
  await writeRecords(space, (tx) =>
    tx
      .insert(habits)
      .values({ id, profileId, createdAt: space.clock.now(), ...set })
      .onConflictDoUpdate({ target: habits.id, set }),
  );
  return id;
}

export async function deleteHabit(space: Space, id: string): Promise<void> {
  await space.write((tx) => tx.delete(habits).where(eq(habits.id, id)));
}

export async function tickHabit(space: Space, habitId: string, day: Day, done: boolean) {
  if (done) requireValid({ day: checkDay(day, today(space.clock)) });
  await space.write((tx) =>
    done
      ? tx.insert(habitLogs).values({ habitId, day }).onConflictDoNothing()
      : tx.delete(habitLogs).where(and(eq(habitLogs.habitId, habitId), eq(habitLogs.day, day))),
  );
}

export async function findHabit({ db }: Space, id: string): Promise<HabitDraft | null> {
  const { name, targetPerWeek } = habits;
  const [habit] = await db.select({ name, targetPerWeek }).from(habits).where(eq(habits.id, id));
  return habit ?? null;
}

export async function habitsIn({ db }: Space, profileId: string, range: DayRange) {
  const { id, name, targetPerWeek } = habits;
  const own = eq(habits.profileId, profileId);
  const all = await db
    .select({ id, name, targetPerWeek })
    .from(habits)
    .where(own)
    .orderBy(habits.createdAt);
  const ticks = await db
    .select({ id, day: habitLogs.day })
    .from(habits)
    .innerJoin(habitLogs, eq(habitLogs.habitId, id))
    .where(and(own, between(habitLogs.day, range.from, range.to)))
    .orderBy(habitLogs.day);
  const byHabit = grouped(ticks, (tick) => tick.id);
  return all.map((habit): Habit => ({
    ...habit,
    days: (byHabit.get(habit.id) ?? []).map(({ day }) => day),
  }));
}

/** The names of the habits ticked on each day of a range, and what the targets come to over it. */
export async function ticksIn(space: Space, profileId: string, range: DayRange) {
  const all = await habitsIn(space, profileId, range);
  const ticks = all.flatMap(({ name, days }) => days.map((day) => ({ name, day })));
  const byDay = grouped(ticks, ({ day }) => day);
  const daily = daysIn(range).map((day) => byDay.get(day)?.map(({ name }) => name) ?? null);
  const perWeek = all.reduce((total, habit) => total + habit.targetPerWeek, 0);
  return { range, daily, total: ticks.length, target: Math.round((perWeek * daily.length) / 7) };
}

/** How many periods in a row, back from `start`, have enough ticks. It reads no further than the first gap. */
function periodsBefore(start: Day, length: number, needed: number | typeof habits.targetPerWeek) {
  const earlier = sql`date(start, ${`-${length} days`})`;
  return sql<number>`(
    with recursive run(start) as (
      select ${start}
      union all
      select ${earlier} from run where ${needed} <= (
        select count(*) from ${habitLogs}
        where ${habitLogs.habitId} = ${habits.id}
          and ${habitLogs.day} >= ${earlier} and ${habitLogs.day} < start))
    select count(*) - 1 from run)`;
}

/** A habit with this week's ticks. Today and this week add to a streak, and cannot yet break it. */
export interface HabitProgress extends Habit {
  dayStreak: number;
  /** Weeks in a row in which the target was met. */
  weekStreak: number;
}

export async function habitProgress(
  space: Space,
  profileId: string,
  day: Day,
  firstWeekday: number,
): Promise<HabitProgress[]> {
  const week = weekOf(day, firstWeekday);
  const all = await habitsIn(space, profileId, week);
  const runs = await space.db
    .select({
      id: habits.id,
      days: periodsBefore(day, 1, 1).as('days'),
      weeks: periodsBefore(week.from, 7, habits.targetPerWeek).as('weeks'),
    })
    .from(habits)
    .where(eq(habits.profileId, profileId));
  return all.map((habit) => {
    const { days = 0, weeks = 0 } = runs.find(({ id }) => id === habit.id) ?? {};
    return {
      ...habit,
      dayStreak: days + Number(habit.days.includes(day)),
      weekStreak: weeks + Number(habit.days.length >= habit.targetPerWeek),
    };
  });
}
