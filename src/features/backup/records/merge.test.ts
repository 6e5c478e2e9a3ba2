import { beforeEach, describe, expect, test } from 'vitest';
import { exportToFile, restoreFromBytes, searchKinds } from '../../../../test/support/backup';
import { ALL, unlockedPhone } from '../../../../test/support/phone';
import {
  addVaultFile,
  addVaultFolder,
  populateSpace,
  saveMeCard,
} from '../../../../test/support/sample-records';
import { DAY } from '../../../base/calendar';
import { SELF_PROFILE_ID } from '../../../storage/schema/insights';
import { scanPages } from '../../../storage/schema/scanner';
import { findContact, ME } from '../../contacts';
import { listProfiles, saveProfile } from '../../insights';
import { IDLE_MINUTES, readIdleMinutes, saveIdleMinutes } from '../../lock';
import { correctNote, createTextNote, listNotes } from '../../notes';
import { deleteExpired, listTrash } from '../../trash';
import {
  deleteFolder,
  fileTrash,
  findItems,
  listFolders,
  setFolderHidden,
  trashItems,
} from '../../vault';

let source, space, vault;
beforeEach(async () => {
  source = await unlockedPhone();
  ({ space, vault } = source);
});

const exportBytes = async () => (await exportToFile(source)).bytes;

const deleteForever = (ids) => space.write((tx) => fileTrash.deleteForever(tx, ids));

async function listTopLevelFolders({ revealed }) {
  return (await listFolders(space, null, revealed)).map((folder) => folder.name);
}

describe('a note that was edited after the export', () => {
  let bytes;
  beforeEach(async () => {
    const id = await createTextNote(space, { title: 'Plan', text: 'Meet on Monday' });
    await createTextNote(space, { title: 'Other', text: 'Unchanged' });
    bytes = await exportBytes();
    await correctNote(space, id, 'Meet on Monday', [{ start: 8, end: 14, replacement: 'Friday' }]);
  });

  test('is kept, and its old version is added as a copy', async () => {
    expect(await restoreFromBytes(source, bytes)).toMatchObject({ noteCopyCount: 1 });
    const notes = await listNotes(space, ALL);
    expect(notes.map(({ title, preview }) => `${title}: ${preview}`).sort()).toEqual([
      'Other: Unchanged',
      'Plan (from backup): Meet on Monday',
      'Plan: Meet on Friday',
    ]);
  });

  test('has a searchable copy', async () => {
    await restoreFromBytes(source, bytes);
    expect(await searchKinds(space, 'Monday')).toEqual(['note']);
  });

  test('is not copied again by a second restore', async () => {
    await restoreFromBytes(source, bytes);
    const report = await restoreFromBytes(source, bytes);
    expect(report).toMatchObject({ hasChanges: false, noteCopyCount: 0 });
  });
});

test('an edited Me card is not overwritten', async () => {
  await saveMeCard(space, 'Old name');
  const bytes = await exportBytes();
  await saveMeCard(space, 'New name');

  await restoreFromBytes(source, bytes);
  expect(await findContact(space, ME)).toMatchObject({ name: 'New name' });
});

test('a renamed self profile is not overwritten', async () => {
  await saveProfile(space, 'Old name', SELF_PROFILE_ID);
  const bytes = await exportBytes();
  await saveProfile(space, 'New name', SELF_PROFILE_ID);

  await restoreFromBytes(source, bytes);
  expect(await listProfiles(space)).toMatchObject([{ name: 'New name' }]);
});

test('a self profile with its default name gets the name from the backup', async () => {
  await saveProfile(space, 'Ada', SELF_PROFILE_ID);
  const target = await unlockedPhone();
  await saveProfile(target.space, 'Mother');

  await restoreFromBytes(target, await exportBytes());
  expect(await listProfiles(target.space)).toMatchObject([{ name: 'Ada' }, { name: 'Mother' }]);
});

test('the auto-lock setting is not restored', async () => {
  const target = await unlockedPhone();
  const defaultMinutes = await readIdleMinutes(target.space);
  await saveIdleMinutes(
    space,
    IDLE_MINUTES.find((minutes) => minutes !== defaultMinutes),
  );

  await restoreFromBytes(target, await exportBytes());
  expect(await readIdleMinutes(target.space)).toBe(defaultMinutes);
});

test.each([
  ['hidden in the backup and visible now', true],
  ['visible in the backup and hidden now', false],
])('files restore as hidden if their folder was %s', async (_name, wasHidden) => {
  const parentId = await addVaultFolder(space, 'Parent', { hidden: wasHidden });
  const childId = await addVaultFolder(space, 'Child', { parentId });
  const fileIds = [
    await addVaultFile(vault, 'secret', 'x', { folderId: parentId }),
    await addVaultFile(vault, 'secret', 'x', { folderId: childId }),
  ];
  const bytes = await exportBytes();
  await deleteForever(fileIds);
  await deleteFolder(space, childId);
  await setFolderHidden(space, parentId, !wasHidden);

  await restoreFromBytes(source, bytes);
  expect(await findItems(space, fileIds, true)).toHaveLength(2);
  expect(await findItems(space, fileIds, false)).toEqual([]);
  expect(await searchKinds(space, 'secret')).toEqual([]);
});

test('a hidden subfolder moves to the top level if its parent is visible now', async () => {
  const parentId = await addVaultFolder(space, 'Parent', { hidden: true });
  const childId = await addVaultFolder(space, 'Child', { parentId });
  const bytes = await exportBytes();
  await deleteFolder(space, childId);
  await setFolderHidden(space, parentId, false);

  await restoreFromBytes(source, bytes);
  expect(await listTopLevelFolders({ revealed: false })).toEqual(['Parent']);
  expect(await listTopLevelFolders({ revealed: true })).toEqual(['Child', 'Parent']);
});

test('a restored file undeletes its folder', async () => {
  const folderId = await addVaultFolder(space, 'Work');
  const fileId = await addVaultFile(vault, 'deleted', 'x', { folderId });
  await addVaultFile(vault, 'trashed', 'x', { folderId });
  const bytes = await exportBytes();
  await deleteFolder(space, folderId);
  await deleteForever([fileId]);

  await restoreFromBytes(source, bytes);
  expect(await listTopLevelFolders({ revealed: false })).toEqual(['Work']);
});

test('a file that was moved to Trash after the export stays there', async () => {
  const fileId = await addVaultFile(vault, 'trashed', 'x');
  const bytes = await exportBytes();
  await trashItems(space, [fileId]);

  expect(await restoreFromBytes(source, bytes)).toMatchObject({ hasTrashedRecords: true });
  expect(await findItems(space, [fileId], false)).toEqual([]);
});

test('a file in Trash keeps its remaining days in a space of another age', async () => {
  await trashItems(space, [await addVaultFile(vault, 'trashed', 'x')]);
  source.phone.advance(10 * DAY);
  const target = await unlockedPhone();
  await deleteExpired(target.space, [fileTrash]);
  target.phone.advance(400 * DAY);

  await restoreFromBytes(target, await exportBytes());
  await deleteExpired(target.space, [fileTrash]);
  expect(await listTrash(target.space, [fileTrash], ALL, false)).toMatchObject([{ daysLeft: 20 }]);
});

test('unsaved scan pages are appended after the local ones', async () => {
  const target = await unlockedPhone();
  await Promise.all([populateSpace(source), populateSpace(target)]);

  await restoreFromBytes(target, await exportBytes());
  const pages = await target.space.db.select().from(scanPages);
  expect(pages.map((page) => page.position)).toEqual([0, 1]);
});
