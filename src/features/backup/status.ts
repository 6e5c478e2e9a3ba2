import { getTableName, sql } from 'drizzle-orm';
import * as v from 'valibot';
import { DAY } from '../../base/calendar';
import { createQueue } from '../../base/queue';
import type { Unsubscribe } from '../../device/system';
import type { Session } from '../../session/session';
import type { Db, Tx } from '../../storage/database';
import { preference } from '../../storage/preferences';
import type { Space } from '../../storage/space';
import { backedUpTables } from './records/tables';

const NUDGE_DAYS = 30;
const SNOOZE_DAYS = 7;

const Timestamp = v.nullable(v.number());
const JobKind = v.picklist(['backup', 'restore']);

const lastBackupAt = preference('backup.lastBackupAt', Timestamp, null);
const unsavedSince = preference('backup.unsavedSince', Timestamp, null);
const snoozedAt = preference('backup.snoozedAt', Timestamp, null);
const pendingJob = preference('backup.pendingJob', v.nullable(JobKind), null);

// A trigger clears both flags in the same transaction as the change, so a crash cannot lose a change.
const cleanSinceBackup = preference('backup.cleanSinceBackup', v.boolean(), false);
const cleanSinceJobStart = preference('backup.cleanSinceJobStart', v.boolean(), false);
const CLEAR_CLEAN_FLAGS = `delete from preferences
  where name in ('backup.cleanSinceBackup', 'backup.cleanSinceJobStart')`;

/** The app writes these without user input, so they do not count as unsaved changes. */
const UNWATCHED_TABLES = ['preferences', 'intruder_events'];

const watchedTables = backedUpTables
  .map((table): string => getTableName(table))
  .filter((name) => !UNWATCHED_TABLES.includes(name));

export async function hasUnsavedChanges(db: Db): Promise<boolean> {
  if (await cleanSinceBackup.get(db)) return false;
  const hasAnyRow = watchedTables.map((name) => `exists (select 1 from ${name})`).join(' or ');
  const [result] = await db.values<[number]>(sql.raw(`select ${hasAnyRow}`));
  return result?.[0] === 1;
}

/** Deletes have no trigger: they create no data that a backup would protect. */
async function createChangeTriggers(tx: Tx) {
  for (const table of watchedTables) {
    for (const operation of ['insert', 'update']) {
      await tx.run(
        sql.raw(`create temp trigger if not exists ${table}_unsaved_${operation}
                 after ${operation} on ${table} begin ${CLEAR_CLEAN_FLAGS}; end`),
      );
    }
  }
}

/** Records the time of the first change to the session's space after each backup. */
export async function watchChanges(session: Session): Promise<Unsubscribe> {
  const { space } = session;
  const enqueueTask = createQueue();
  const needsTimestamp = async (db: Db) =>
    (await unsavedSince.get(db)) === null && hasUnsavedChanges(db);

  async function updateTimestamp(tx: Tx, changedAt: number) {
    if (await needsTimestamp(tx)) await unsavedSince.set(tx, changedAt);
  }

  function handleWrite() {
    const changedAt = space.clock.now();
    enqueueTask(async () => {
      if (await needsTimestamp(space.db)) await space.write((tx) => updateTimestamp(tx, changedAt));
    }).catch(() => undefined);
  }

  await space.write(async (tx) => {
    await createChangeTriggers(tx);
    await updateTimestamp(tx, space.clock.now());
  });
  // A lock waits for the queue, so that a change just before it keeps its timestamp.
  session.beforeClose(() => enqueueTask(() => Promise.resolve()));
  return space.onWrite(handleWrite);
}

/** Marks a job as pending while `work` runs, so that the next unlock detects a lock or a crash. */
export async function runTrackedJob<Result>(
  session: Session,
  kind: v.InferOutput<typeof JobKind>,
  work: () => Promise<Result>,
): Promise<Result> {
  // Best effort: a phone with a full disk must still be able to export to another volume.
  const tryWrite = (update: (tx: Tx) => Promise<void>) =>
    session.space.write(update).catch(() => undefined);

  await tryWrite(async (tx) => {
    await pendingJob.set(tx, kind);
    await cleanSinceJobStart.set(tx, true);
  });
  try {
    return await work();
  } catch (error) {
    if (session.isOpen()) await tryWrite((tx) => pendingJob.set(tx, null));
    throw error;
  }
}

export async function recordBackup(tx: Tx, createdAt: number): Promise<void> {
  await cleanSinceBackup.set(tx, await cleanSinceJobStart.get(tx));
  await unsavedSince.set(tx, null);
  await lastBackupAt.set(tx, createdAt);
  await pendingJob.set(tx, null);
}

/** Restored rows are in a backup already, so the clean flag returns to its value before the merge. */
export async function recordRestore(
  tx: Tx,
  { createdAt, hadUnsavedChanges }: { createdAt: number; hadUnsavedChanges: boolean },
): Promise<void> {
  await cleanSinceBackup.set(tx, !hadUnsavedChanges);
  if (!hadUnsavedChanges && (await lastBackupAt.get(tx)) === null)
    await lastBackupAt.set(tx, createdAt);
  await pendingJob.set(tx, null);
}

export async function readBackupStatus({ db, clock }: Space) {
  const getDaysSince = (timestamp: number | null) =>
    timestamp === null ? null : Math.floor((clock.now() - timestamp) / DAY);
  const unsavedDays = getDaysSince(await unsavedSince.get(db));
  const snoozedDays = getDaysSince(await snoozedAt.get(db));
  // `snoozedDays` is negative after the date was set back.
  const isSnoozed = snoozedDays !== null && Math.abs(snoozedDays) < SNOOZE_DAYS;
  return {
    lastBackupAt: await lastBackupAt.get(db),
    /** The age of the oldest change that no backup contains, or null if there is none. */
    unsavedDays,
    shouldNudge: unsavedDays !== null && unsavedDays >= NUDGE_DAYS && !isSnoozed,
    /** The job that is running or, if none is, the job that was interrupted. */
    pendingJob: await pendingJob.get(db),
  };
}

export const snoozeNudge = (space: Space): Promise<void> =>
  space.write((tx) => snoozedAt.set(tx, space.clock.now()));

export const dismissInterruptedJob = (space: Space): Promise<void> =>
  space.write((tx) => pendingJob.set(tx, null));
