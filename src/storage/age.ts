import * as v from 'valibot';
import { elapsedSince } from '../base/elapsed';
import type { Clock } from '../device/clock';
import type { Db, Tx } from './database';
import { preference } from './preferences';

const lastReading = preference(
  'age',
  v.nullable(v.object({ age: v.number(), elapsed: v.number() })),
  null,
);

async function read(db: Db, clock: Clock) {
  const last = await lastReading.get(db);
  const elapsed = Math.floor(clock.elapsed());
  return { age: last ? last.age + elapsedSince(last.elapsed, elapsed) : 0, elapsed };
}

/** The elapsed time that a space has seen pass. Changing the phone's date does not move it. */
export const spaceAge = async (db: Db, clock: Clock): Promise<number> =>
  (await read(db, clock)).age;

/** The space's age, stored so that it never goes back. Use this one for a value that is kept. */
export async function stampAge(tx: Tx, clock: Clock): Promise<number> {
  const reading = await read(tx, clock);
  await lastReading.set(tx, reading);
  return reading.age;
}
