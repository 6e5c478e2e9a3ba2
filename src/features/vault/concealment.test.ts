import { beforeEach, describe, expect, test } from 'vitest';
import {
  addFile,
  browseFolder,
  concealDestination,
  createFolder,
  exportItems,
  findItems,
  getFolderLabel,
  getViewerWindow,
  hideFolder,
  listUnfinished,
  redactFailures,
  runImportJob,
} from '.';
import { picked, quietJob, unlockedPhone } from '../../../test/support/phone';
import { sourceOf, toUtf8 } from '../../base/bytes';

const HIDDEN_FOLDER = { name: 'Sources', parentId: null, hidden: true };
const VISIBLE_FOLDER = { name: 'Work', parentId: null, hidden: false };

let session;
let space;
let vault;
let folderId;

beforeEach(async () => {
  ({ session, space, vault } = await unlockedPhone());
  folderId = await createFolder(space, HIDDEN_FOLDER);
  session.revealed.setState(true);
});

const addHiddenFile = () => addFile(vault, { name: 'Ana.txt', folderId }, sourceOf(toUtf8('Ana')));
const rejectWithIoError = () => Promise.reject(new Error('EIO'));

test('a destination is labelled with its hidden name only while revealed', () => {
  expect(getFolderLabel(HIDDEN_FOLDER, true)).toBe('Sources');
  expect(getFolderLabel(HIDDEN_FOLDER, false)).not.toMatch(/Sources|hidden/);
});

test('a save to a hidden folder conceals it and omits its name', () => {
  expect(concealDestination(session, HIDDEN_FOLDER)).not.toContain('Sources');
  expect(session.revealed.getState()).toBe(false);
});

test('a save to a visible folder leaves the hidden ones revealed', () => {
  expect(concealDestination(session, VISIBLE_FOLDER)).toBe('Work');
  expect(session.revealed.getState()).toBe(true);
});

test('hiding a folder conceals it at once', async () => {
  await hideFolder(session, await createFolder(space, VISIBLE_FOLDER));
  const { subfolders } = await browseFolder(space, null, session.revealed.getState());
  expect(subfolders).toEqual([]);
});

test.each([
  [true, 'Sources'],
  [false, 'Vault'],
])('with revealed %s, a picker inside a hidden folder shows %s', async (revealed, name) => {
  expect(await browseFolder(space, folderId, revealed)).toMatchObject({ folder: { name } });
});

test.each([
  [true, 1],
  [false, 0],
])('with revealed %s, the viewer of a hidden folder has %i files', async (revealed, count) => {
  const position = { id: await addHiddenFile(), index: 0 };
  const itemWindow = await getViewerWindow(space, folderId, position, revealed);
  expect(itemWindow).toMatchObject({ ids: { length: count }, totalCount: count });
});

test.each([
  [true, 'Ana.txt'],
  [false, 'A file'],
])('with revealed %s, a failed export of a hidden file is named %j', async (revealed, name) => {
  const items = await findItems(space, [await addHiddenFile()], true);
  const outputDirectory = { list: async () => [], create: rejectWithIoError };
  const { failed } = await exportItems(vault, items, outputDirectory, 'original', quietJob());
  session.revealed.setState(revealed);
  expect(await redactFailures(session, failed)).toMatchObject([{ name }]);
});

describe('a failed import into a hidden folder', () => {
  const unreadableFile = { ...picked('Ana.jpg', ''), open: rejectWithIoError };

  test('is reported at once while the folder is revealed', async () => {
    const { failed } = await runImportJob(session, vault, [unreadableFile], folderId);
    expect(failed).toMatchObject([{ name: 'Ana.jpg' }]);
    expect(await listUnfinished(space, true)).toEqual([]);
  });

  test('is deferred to the next reveal if the folder is concealed meanwhile', async () => {
    const report = runImportJob(session, vault, [unreadableFile], folderId);
    session.revealed.setState(false);
    expect((await report).failed).toEqual([]);
    expect(await listUnfinished(space, false)).toEqual([]);
    expect(await listUnfinished(space, true)).toMatchObject([{ name: 'Ana.jpg' }]);
  });
});
