import { and, eq, isNotNull, isNull, sql, type SQL } from 'drizzle-orm';
import type { SQLiteTable } from 'drizzle-orm/sqlite-core';
import type { Db } from '../../../storage/database';
import { contacts } from '../../../storage/schema/contacts';
import { preferences } from '../../../storage/schema/core';
import { hints } from '../../../storage/schema/hints';
import {
  doseLogs,
  expenses,
  habits,
  medications,
  profiles,
  readings,
} from '../../../storage/schema/insights';
import { notes, voiceClips } from '../../../storage/schema/notes';
import { reminders } from '../../../storage/schema/reminders';
import { scanPages } from '../../../storage/schema/scanner';
import { folders, vaultItems } from '../../../storage/schema/vault';
import { backedUpTables } from './tables';

const isOutsideHiddenFolders = sql`not exists (
  select 1 from folders where folders.id = folder_id and hidden)`;

/** The record types that a restore reports. Counts exclude Trash and hidden folders. */
const REPORTED_TYPES: [noun: string, table: SQLiteTable, filter?: SQL][] = [
  ['file', vaultItems, and(isNull(vaultItems.trashedAt), isOutsideHiddenFolders)],
  ['folder', folders, and(eq(folders.deleted, false), eq(folders.hidden, false))],
  ['note', notes, isNull(notes.trashedAt)],
  ['voice clip', voiceClips],
  ['contact', contacts, isNull(contacts.trashedAt)],
  ['hint', hints, isNull(hints.trashedAt)],
  ['reminder', reminders],
  ['profile', profiles, isNotNull(profiles.name)],
  ['expense', expenses],
  ['health reading', readings],
  ['medication', medications],
  ['logged dose', doseLogs],
  ['habit', habits],
  ['unsaved scan page', scanPages, eq(scanPages.hidden, false)],
];

interface RecordCounts {
  byNoun: Map<string, number>;
  /** Rows in all record tables, including those that `byNoun` excludes. */
  rowCount: number;
}

export interface CountDiff {
  /** The number of added records of each type, keyed by its singular noun. Zeros are omitted. */
  addedCounts: Record<string, number>;
  /** False if the space already had every record. */
  hasChanges: boolean;
}

export async function countRecords(db: Db): Promise<RecordCounts> {
  const counts: RecordCounts = { byNoun: new Map(), rowCount: 0 };
  for (const [noun, table, filter] of REPORTED_TYPES)
    counts.byNoun.set(noun, await db.$count(table, filter));
  for (const table of backedUpTables)
    if (table !== preferences) counts.rowCount += await db.$count(table);
  return counts;
}

export function diffCounts(before: RecordCounts, after: RecordCounts): CountDiff {
  const added = [...after.byNoun]
    .map(([noun, count]) => [noun, count - (before.byNoun.get(noun) ?? 0)] as const)
    .filter(([, count]) => count > 0);
  return {
    addedCounts: Object.fromEntries(added),
    hasChanges: added.length > 0 || after.rowCount > before.rowCount,
  };
}
