import { is } from 'drizzle-orm';
import { SQLiteTable } from 'drizzle-orm/sqlite-core';
import * as contacts from './contacts';
import * as core from './core';
import * as hints from './hints';
import * as insights from './insights';
import * as intruders from './intruders';
import * as notes from './notes';
import * as reminders from './reminders';
import * as scanner from './scanner';
import * as vault from './vault';

/** Every table of a space. */
export const tables: SQLiteTable[] = [
  core,
  vault,
  notes,
  contacts,
  hints,
  reminders,
  insights,
  intruders,
  scanner,
]
  .flatMap((schema): unknown[] => Object.values(schema))
  .filter((value) => is(value, SQLiteTable));
