import { beforeEach, expect, test } from 'vitest';
import {
  addPage,
  addPages,
  discardScan,
  editPage,
  findScanNotes,
  getTools,
  getVaultImages,
  listPages,
  movePage,
  saveScan,
} from '..';
import { filesUnder } from '../../../../test/support/disk';
import { connectFakeEngine, createFakeScanEngine } from '../../../../test/support/fake-engines';
import { ALL, quietJob, unlockedPhone } from '../../../../test/support/phone';
import { photo } from '../../../../test/support/samples';
import { sourceOf } from '../../../base/bytes';
import { listNotes, noteTrash } from '../../notes';
import { addFile, createFolder, searchItems } from '../../vault';

const SAVE_OPTIONS = { name: 'Lease', folderId: null, language: 'en', shouldCreateNote: true };

let phone;
let space;
let tools;
let fakeEngine;

beforeEach(async () => {
  const unlocked = await unlockedPhone();
  ({ phone, space } = unlocked);
  tools = getTools(unlocked.session, phone.ports);
  fakeEngine = createFakeScanEngine(({ quarterTurns }) => `rotation ${quarterTurns}`);
  connectFakeEngine(tools, fakeEngine);
});

async function addSamplePages(count, options) {
  const jpeg = await photo();
  for (let index = 0; index < count; index++) await addPage(tools, sourceOf(jpeg), options);
  return listPages(space, true);
}

const saveAllPages = async (options) =>
  saveScan(tools, await listPages(space, true), { ...SAVE_OPTIONS, ...options });

const rotatePage = ({ id }) =>
  editPage(tools, id, ({ quarterTurns }) => ({ quarterTurns: quarterTurns + 1 }));

const listBlobFiles = () => filesUnder(phone.dataFolder).filter((path) => path.includes('blobs'));

test('concurrent edits of one page are all applied', async () => {
  const [page] = await addSamplePages(1);
  await Promise.all([rotatePage(page), rotatePage(page)]);
  expect(await listPages(space, false)).toMatchObject([{ quarterTurns: 2 }]);
});

test('pages are saved in their new order', async () => {
  const [first, , third] = await addSamplePages(3);
  await rotatePage(first);
  await movePage(space, first.id, third.id);
  expect((await saveAllPages()).text).toBe('rotation 0\n\nrotation 0\n\nrotation 1');
});

test.each(['Lease', ' Lease.PDF '])('search finds a scan named %j by its text', async (name) => {
  await addSamplePages(1);
  await saveAllPages({ name });
  expect(await searchItems(space, ALL, 'rotation')).toMatchObject([{ name: 'Lease.pdf' }]);
});

test.each([
  [true, [{ title: 'Lease' }]],
  [false, []],
])('shouldCreateNote %s creates the notes %j', async (shouldCreateNote, expectedNotes) => {
  await addSamplePages(1);
  await saveAllPages({ shouldCreateNote });
  expect(await listNotes(space, ALL)).toMatchObject(expectedNotes);
});

test('a page with no recognized text is reported', async () => {
  await addSamplePages(2);
  const pageTexts = ['First page', ''];
  fakeEngine.addPage = async () => pageTexts.shift();
  expect(await saveAllPages()).toMatchObject({ text: 'First page', emptyPageNumbers: [2] });
});

test('saving leaves only the blob of the PDF', async () => {
  const [page] = await addSamplePages(1);
  await rotatePage(page);
  await saveAllPages();
  expect(listBlobFiles()).toHaveLength(1);
});

test('a failed save keeps the pages', async () => {
  await addSamplePages(1);
  fakeEngine.finishPdf = () => Promise.reject(new Error('Out of memory'));
  await expect(saveAllPages()).rejects.toThrow('Out of memory');
  expect(await listPages(space, false)).toHaveLength(1);
});

test('discarding a scan deletes its blobs', async () => {
  await addSamplePages(1);
  await discardScan(space, false);
  expect(listBlobFiles()).toEqual([]);
});

test('a page from a hidden folder is listed only while hidden folders are revealed', async () => {
  await addSamplePages(1, { hidden: true });
  expect(await listPages(space, false)).toEqual([]);
  expect(await listPages(space, true)).toHaveLength(1);
});

test('discarding a scan keeps the pages that are hidden', async () => {
  const [hiddenPage] = await addSamplePages(1, { hidden: true });
  await addSamplePages(1);
  await discardScan(space, false);
  expect(await listPages(space, true)).toEqual([hiddenPage]);
});

test('the note of a scan is found from its PDF, also in Trash', async () => {
  await addSamplePages(1);
  const { itemId, noteId } = await saveAllPages();
  await noteTrash.put(space, [noteId]);
  expect(await findScanNotes(space, [itemId])).toEqual([{ id: noteId, title: 'Lease' }]);
});

test('the note of another scan with the same name and text is not found', async () => {
  await addSamplePages(1);
  await saveAllPages();
  await addSamplePages(1);
  const { itemId } = await saveAllPages({ shouldCreateNote: false });
  expect(await findScanNotes(space, [itemId])).toEqual([]);
});

test('an interrupted save to a hidden folder leaves its pages hidden', async () => {
  await addSamplePages(1);
  const folderId = await createFolder(space, { name: 'Sources', parentId: null, hidden: true });
  fakeEngine.finishPdf = () => Promise.reject(new Error('Interrupted'));
  await expect(saveAllPages({ folderId })).rejects.toThrow('Interrupted');
  expect(await listPages(space, true)).toMatchObject([{ hidden: true }]);
});

test('of two vault photos, only the one from a hidden folder makes a hidden page', async () => {
  const hiddenId = await createFolder(space, { name: 'Sources', parentId: null, hidden: true });
  const itemIds = [];
  for (const folderId of [hiddenId, null])
    itemIds.push(await addFile(tools, { name: 'a.jpg', folderId }, sourceOf(await photo())));
  await addPages(tools, await getVaultImages(space, itemIds), quietJob());
  expect(await listPages(space, true)).toMatchObject([{ hidden: true }, { hidden: false }]);
});
