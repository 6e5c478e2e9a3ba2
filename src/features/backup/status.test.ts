import { beforeEach, describe, expect, onTestFinished, test } from 'vitest';
import { readBackupStatus, snoozeNudge, watchChanges } from '.';
import { exportToFile, restoreFromBytes } from '../../../test/support/backup';
import { PIN, quietJob, unlockedPhone } from '../../../test/support/phone';
import { addVaultFile } from '../../../test/support/sample-records';
import { DAY } from '../../base/calendar';
import { createTextNote } from '../notes';
import { deleteExpired } from '../trash';
import { fileTrash, saveSort } from '../vault';

let source, phone, space;
beforeEach(async () => {
  source = await unlockedPhone();
  ({ phone, space } = source);
  await watchChanges(source.session);
});

const addNote = (targetSpace = space) => createTextNote(targetSpace, { title: 'A', text: 'B' });

const waitForStatus = (expected) =>
  expect
    .poll(() => readBackupStatus(space), { interval: 5, timeout: 20_000 })
    .toMatchObject(expected);

async function readStatusAfterUnlock() {
  await source.session.close();
  const session = await phone.unlock(PIN);
  onTestFinished(() => session.close());
  await watchChanges(session);
  return readBackupStatus(session.space);
}

describe('the nudge', () => {
  beforeEach(async () => {
    phone.advance(90 * DAY);
    await addNote();
    await waitForStatus({ unsavedDays: 0 });
  });

  test('starts when the oldest unsaved change is 30 days old', async () => {
    phone.advance(29 * DAY);
    await addNote();
    await waitForStatus({ unsavedDays: 29, shouldNudge: false });
    phone.advance(DAY);
    await waitForStatus({ shouldNudge: true });
  });

  test('can be snoozed for 7 days', async () => {
    phone.advance(30 * DAY);
    await snoozeNudge(space);
    phone.advance(6 * DAY);
    await waitForStatus({ shouldNudge: false });
    phone.advance(DAY);
    await waitForStatus({ shouldNudge: true });
  });

  test('ends with a backup', async () => {
    phone.advance(30 * DAY);
    await exportToFile(source);
    await waitForStatus({ shouldNudge: false, lastBackupAt: space.clock.now() });
  });
});

test('Trash expiry and preferences are not unsaved changes', async () => {
  await addNote();
  await exportToFile(source);
  await deleteExpired(space, [fileTrash]);
  await saveSort(space, 'name');

  expect(await readStatusAfterUnlock()).toMatchObject({ unsavedDays: null });
});

test('a restore into an empty space counts as its last backup', async () => {
  const other = await unlockedPhone();
  await addNote(other.space);
  await restoreFromBytes(source, (await exportToFile(other)).bytes);

  const expected = { unsavedDays: null, lastBackupAt: other.space.clock.now() };
  expect(await readStatusAfterUnlock()).toMatchObject(expected);
});

test('a write during the lock is an unsaved change', async () => {
  await exportToFile(source);
  source.session.beforeClose(() => addNote());

  expect(await readStatusAfterUnlock()).toMatchObject({ unsavedDays: 0 });
});

test('a write during an export is an unsaved change', async () => {
  let pendingNote;
  const progress = (_fraction, label) => {
    if (label === 'Writing') pendingNote ??= addNote();
  };
  await exportToFile(source, { job: { ...quietJob(), progress } });

  await waitForStatus({ unsavedDays: 0, lastBackupAt: space.clock.now() });
});

test('an export that a lock interrupted is reported at the next unlock', async () => {
  await addVaultFile(source.vault, 'a.txt', 'a');
  let pendingLock;
  const progress = () => (pendingLock ??= source.session.close());
  const job = source.session.jobs.run(null, ({ signal }) =>
    exportToFile(source, { job: { signal, progress } }),
  );
  await expect(job).rejects.toThrow('Cancelled');
  await pendingLock;

  expect(await readStatusAfterUnlock()).toMatchObject({ pendingJob: 'backup', lastBackupAt: null });
});

test('a change immediately before a lock keeps its timestamp', async () => {
  await addNote();
  phone.advance(30 * DAY);
  expect(await readStatusAfterUnlock()).toMatchObject({ unsavedDays: 30 });
});
