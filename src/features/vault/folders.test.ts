import { expect, test } from 'vitest';
import {
  addFile,
  createFolder,
  deleteFolder,
  fileTrash,
  findItems,
  listFolders,
  listItems,
  moveItems,
  renameItem,
  searchItems,
  setFolderHidden,
  trashItems,
} from '.';
import { ALL, unlockedPhone } from '../../../test/support/phone';
import { sourceOf, toUtf8 } from '../../base/bytes';
import { folders } from '../../storage/schema/vault';

const names = (rows) => rows.map((row) => row.name);

async function nested() {
  const { space, vault } = await unlockedPhone();
  const outer = await createFolder(space, { name: 'Outer', parentId: null, hidden: false });
  const inner = await createFolder(space, { name: 'Inner', parentId: outer, hidden: false });
  const add = (name, folderId) => addFile(vault, { name, folderId }, sourceOf(toUtf8(name)));
  return { space, outer, inner, add, file: await add('ledger.txt', inner) };
}

test('a hidden folder takes all that is in it out of lists, search and Trash', async () => {
  const { space, outer, inner, add, file } = await nested();
  await trashItems(space, [await add('old.txt', inner)]);
  await setFolderHidden(space, outer, true);

  expect(await listFolders(space, null, false)).toEqual([]);
  expect(await findItems(space, [file], false)).toEqual([]);
  expect(await searchItems(space, ALL, 'ledger')).toEqual([]);
  expect(await fileTrash.list(space.db, { revealed: false, limit: 9 })).toEqual([]);
  expect(await fileTrash.list(space.db, { revealed: true, limit: 9 })).toHaveLength(1);

  await moveItems(space, [file], null);
  expect(names(await searchItems(space, ALL, 'ledger'))).toEqual(['ledger.txt']);
});

test('only a top-level folder can be hidden', async () => {
  const { space, outer, inner } = await nested();
  await expect(setFolderHidden(space, inner, true)).rejects.toMatchObject({ code: 'hiddenInside' });
  await expect(
    createFolder(space, { name: 'x', parentId: outer, hidden: true }),
  ).rejects.toMatchObject({ code: 'hiddenInside' });
});

test('a taken folder name is refused, unless that would give a hidden folder away', async () => {
  const { space, outer } = await nested();
  const again = () => createFolder(space, { name: ' Outer ', parentId: null, hidden: false });
  await expect(again()).rejects.toMatchObject({ code: 'nameTaken' });
  await setFolderHidden(space, outer, true);
  await again();
  expect(names(await listFolders(space, null, true))).toEqual(['Outer', 'Outer']);
});

test('undo brings a deleted folder back, with its empty folders too', async () => {
  const { space, outer, inner } = await nested();
  await createFolder(space, { name: 'Empty', parentId: outer, hidden: false });
  const undo = await deleteFolder(space, outer);
  expect(await listFolders(space, null, true)).toEqual([]);

  await undo();
  expect(names(await listFolders(space, outer, false))).toEqual(['Empty', 'Inner']);
  expect(names(await listItems(space, ALL, inner, 'name'))).toEqual(['ledger.txt']);
});

test('a deleted folder’s name goes with the last of its files', async () => {
  const { space, outer, file } = await nested();
  await deleteFolder(space, outer);
  await space.write((tx) => fileTrash.deleteForever(tx, [file]));
  expect(await space.db.$count(folders)).toBe(0);
});

test('files sort by date, by size, and by name as people count', async () => {
  const { space, add } = await nested();
  for (const name of ['Scan 10', 'scan 2']) await add(name, null);
  await renameItem(space, await add('the longest', null), 'Ápex');
  const sorted = async (sort) => names(await listItems(space, ALL, null, sort));

  expect(await sorted('name')).toEqual(['Ápex', 'scan 2', 'Scan 10']);
  expect(await sorted('oldest')).toEqual(['Scan 10', 'scan 2', 'Ápex']);
  expect(await sorted('largest')).toEqual(['Ápex', 'Scan 10', 'scan 2']);
});

test.each([
  ['Accounts', 'Accounts.txt'],
  ['Accounts 1.2', 'Accounts 1.2.txt'],
  ['Accounts.csv', 'Accounts.csv'],
])('renaming ledger.txt to %j results in %j', async (input, expectedName) => {
  const { space, file } = await nested();
  await renameItem(space, file, input);
  expect(await findItems(space, [file], false)).toMatchObject([{ name: expectedName }]);
});
