import { eq } from 'drizzle-orm';
import * as v from 'valibot';
import type { Db, Tx } from './database';
import { preferences } from './schema/core';

export interface Preference<Value> {
  get(db: Db): Promise<Value>;
  set(tx: Tx, value: Value): Promise<void>;
}

/** Declares one small sealed value that each space keeps for itself. */
export function preference<Value>(
  name: string,
  schema: v.GenericSchema<unknown, Value>,
  initial: NoInfer<Value>,
): Preference<Value> {
  return {
    async get(db) {
      const [row] = await db.select().from(preferences).where(eq(preferences.name, name));
      if (!row) return initial;
      const parsed = v.safeParse(schema, JSON.parse(row.json));
      return parsed.success ? parsed.output : initial;
    },
    async set(tx, value) {
      const json = JSON.stringify(value);
      await tx
        .insert(preferences)
        .values({ name, json })
        .onConflictDoUpdate({ target: preferences.name, set: { json } });
    },
  };
}
