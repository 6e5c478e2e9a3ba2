/** The app never runs ANALYZE, so these plans are the same for any amount of data. */
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { beforeAll, describe, expect, test } from 'vitest';
import { createNodePhone } from '../dev/stand-ins/node/phone';
import { SEED_PIN, seedDataDirectory, SMALL_SIZE } from '../scripts/seed';
import { daysUpTo } from '../src/base/calendar';
import { contactTrash, listContacts } from '../src/features/contacts';
import { hintTrash, listHints } from '../src/features/hints';
import { habitProgress, listReadings, getReadingSummary } from '../src/features/insights';
import { adherenceIn } from '../src/features/insights/adherence';
import { getAgenda } from '../src/features/insights/agenda';
import { expenseChoices, listExpenses } from '../src/features/insights/expenses';
import { topicsInUse } from '../src/features/insights/topics';
import { spendingOverview } from '../src/features/insights/totals';
import { listIntruders } from '../src/features/lock';
import { listClips, listNotes, noteTrash, searchNotes } from '../src/features/notes';
import { dueReminders, listReminders } from '../src/features/reminders';
import {
  fileTrash,
  getItemWindow,
  listFolders,
  listItems,
  searchItems,
} from '../src/features/vault';
import { SELF_PROFILE_ID as PROFILE_ID } from '../src/storage/schema/insights';
import { search } from '../src/storage/search';

const TODAY = '2027-03-10';
const RANGE = daysUpTo(TODAY, 90);
const PAGE = { offset: 0, limit: 40 };
const MONDAY = 1;

/** Tables whose row count does not grow with use, and the recursive query for habit streaks. */
const BOUNDED_TABLES = ['contact_groups', 'habits', 'medications', 'profiles', 'regimens', 'run'];

const FULL_TEXT_MATCH = 'VIRTUAL TABLE INDEX 192:M';
const TITLE_ORDER = 'search_words_sorted VIRTUAL TABLE';

const listTrashed = (source) => (space) => source.list(space.db, { revealed: false, limit: 40 });

/** Each query, and a fragment of the plan that names the index it must use. */
const PAGED_QUERIES = {
  'files by date': [(space) => listItems(space, PAGE, null, 'newest'), 'vault_items_by_date'],
  'files by size': [(space) => listItems(space, PAGE, null, 'largest'), 'vault_items_by_size'],
  'files by name': [(space) => listItems(space, PAGE, null, 'name'), TITLE_ORDER],
  'file picker': [
    (space) => listItems(space, PAGE, null, 'newest', 'photo'),
    'vault_items_by_date',
  ],
  'file search': [(space) => searchItems(space, PAGE, 'img'), FULL_TEXT_MATCH],
  viewer: [(space) => getItemWindow(space, null, 'oldest', { id: '', index: 0 }), 'created_at<?'],
  folders: [(space) => listFolders(space, null, false), 'folders_parent'],
  notes: [(space) => listNotes(space, PAGE), 'notes_by_date'],
  'notes by colour': [(space) => listNotes(space, PAGE, 'red'), 'notes_by_color'],
  'note search': [(space) => searchNotes(space, PAGE, 'harb', 'red'), FULL_TEXT_MATCH],
  'voice clips': [(space) => listClips(space, ''), 'voice_clips_by_note'],
  contacts: [(space) => listContacts(space, PAGE, {}, false), TITLE_ORDER],
  'contact search': [(space) => listContacts(space, PAGE, { query: 'ma' }, false), FULL_TEXT_MATCH],
  hints: [(space) => listHints(space, PAGE, ''), TITLE_ORDER],
  'global search': [(space) => search(space.db, 'harb', PAGE), FULL_TEXT_MATCH],
  expenses: [(space) => listExpenses(space, PAGE, PROFILE_ID), 'expenses_by_day'],
  'expense form': [(space) => expenseChoices(space, PROFILE_ID), 'expenses_by_day'],
  readings: [(space) => listReadings(space, PAGE, PROFILE_ID, 'bp'), 'readings_by_day'],
  'intruder log': [(space) => listIntruders(space, PAGE), 'intruder_events_by_date'],
  'trashed files': [listTrashed(fileTrash), 'vault_items_trashed'],
  'trashed notes': [listTrashed(noteTrash), '(trashed_at>?)'],
  'trashed contacts': [listTrashed(contactTrash), 'contacts_trashed'],
  'trashed hints': [listTrashed(hintTrash), 'hints_trashed'],
};

/** These may sort, since they read only bounded tables or a range of days. */
const BOUNDED_QUERIES = {
  'insights tabs': [topicsInUse, 'readings_by_day'],
  'doses on Home': [getAgenda, 'dose_logs_by_day (medication_id=? AND day>? AND day<?)'],
  'spending chart': [
    (space) => spendingOverview(space, PROFILE_ID, RANGE, MONDAY),
    'expenses_by_day (profile_id=? AND day>? AND day<?)',
  ],
  'readings chart': [
    (space) => getReadingSummary(space, PROFILE_ID, 'bp', RANGE),
    'readings_by_day (profile_id=? AND type=? AND day>? AND day<?)',
  ],
  'adherence chart': [
    (space) => adherenceIn(space, PROFILE_ID, RANGE),
    'dose_logs_by_day (medication_id=? AND day>? AND day<?)',
  ],
  habits: [
    (space) => habitProgress(space, PROFILE_ID, TODAY, MONDAY),
    '(habit_id=? AND day>? AND day<?)',
  ],
};

/** No index has a reminder's time, so SQLite sorts the active one-time reminders up to the limit. */
const REMINDER_QUERIES = {
  reminders: [(space) => listReminders(space, 20), 'reminders_by_status (status=?)'],
  'due reminders': [(space) => dueReminders(space, 3), 'reminders_by_status (status=?)'],
};

let space;
/** While not null, collects the plan steps of every statement. */
let recordedSteps = null;

function withPlanRecording(sql) {
  return {
    async open(path) {
      const connection = await sql.open(path);
      async function query(statement, params) {
        if (recordedSteps) {
          const rows = await connection.query(`explain query plan ${statement}`, params);
          recordedSteps.push(...rows.map((row) => row.at(-1)));
        }
        return connection.query(statement, params);
      }
      return { ...connection, query };
    },
  };
}

async function getPlanSteps(runQuery) {
  recordedSteps = [];
  await runQuery(space);
  return recordedSteps;
}

function isUnboundedScan(step) {
  const table = /^SCAN (\w+)(?: USING COVERING INDEX .*)?$/.exec(step)?.[1];
  return step.includes('AUTOMATIC') || (table !== undefined && !BOUNDED_TABLES.includes(table));
}

beforeAll(async () => {
  const dataDirectory = mkdtempSync(join(tmpdir(), 'toolkit-'));
  const now = Date.parse(`${TODAY}T12:00Z`);
  // Enough photos that sorting by name uses the search index.
  const size = { ...SMALL_SIZE, photoCount: 200, insightDayCount: 7 };
  await seedDataDirectory(dataDirectory, { size, now });
  const phone = createNodePhone(dataDirectory, { frozenAt: now });
  phone.ports.sql = withPlanRecording(phone.ports.sql);
  const session = await phone.unlock(SEED_PIN);
  space = session.space;
  return async () => {
    await session.close();
    rmSync(dataDirectory, { recursive: true });
  };
}, 120_000);

test('the seeded install has every kind of searchable record', async () => {
  const hits = await search(space.db, 'Tom', { limit: 50 });
  expect(new Set(hits.map(({ kind }) => kind))).toEqual(
    new Set(['file', 'note', 'contact', 'hint', 'reminder']),
  );
});

describe.each(Object.entries({ ...PAGED_QUERIES, ...BOUNDED_QUERIES, ...REMINDER_QUERIES }))(
  '%s',
  (_name, [runQuery, expectedIndex]) => {
    test('uses its index', async () => {
      expect((await getPlanSteps(runQuery)).join('\n')).toContain(expectedIndex);
    });

    test('scans no unbounded table', async () => {
      expect((await getPlanSteps(runQuery)).filter(isUnboundedScan)).toEqual([]);
    });
  },
);

test.each(Object.entries(PAGED_QUERIES))('%s needs no sort', async (_name, [runQuery]) => {
  expect((await getPlanSteps(runQuery)).join('\n')).not.toMatch(/TEMP B-TREE(?! FOR DISTINCT)/);
});
