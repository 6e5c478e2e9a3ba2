import { range } from 'es-toolkit';
import { describe, expect, test, vi } from 'vitest';
import { createFolder, getItemWindow, listItemIds, listItems, searchItemIds, trashItems } from '.';
import { unlockedPhone } from '../../../test/support/phone';
import { commitFiles } from './adding';

const SORTS = ['newest', 'oldest', 'name', 'largest'];
const FILE_COUNT = 260;
const DEFAULT_COLUMNS = {
  mime: '',
  kind: 'file',
  size: 1,
  createdAt: 1,
  thumbnailId: null,
  trashedAt: null,
  text: null,
};

/** Rows named "Scan 0" and up, without content, in scrambled order and with tied dates and sizes. */
async function createFolderWithFiles({ count = FILE_COUNT, hidden = false } = {}) {
  const { space } = await unlockedPhone();
  const folderId = await createFolder(space, { name: 'Scans', parentId: null, hidden });
  const stageRow = (fields) => {
    const id = space.newId();
    const row = { ...DEFAULT_COLUMNS, id, blobId: id, ...fields };
    return { row, blobs: [{ id, key: new Uint8Array(32), size: 1 }] };
  };
  const staged = range(count).map((index) => {
    const number = (index * 7) % count;
    const kind = number % 10 === 0 ? 'pdf' : 'photo';
    return stageRow({
      folderId,
      name: `Scan ${number}`,
      kind,
      size: index % 9,
      createdAt: index % 4,
    });
  });
  await commitFiles(space, [...staged, stageRow({ folderId: null, name: 'Scan 1 elsewhere' })]);
  return { space, folderId };
}

describe.each([
  { name: 'a small folder', count: 20 },
  { name: 'a large folder' },
  { name: 'a large hidden folder', hidden: true },
])('sorting $name by name', (options) => {
  test('orders numbers by value', async () => {
    const { space, folderId } = await createFolderWithFiles(options);
    const items = await listItems(space, { offset: 9, limit: 3 }, folderId, 'name');
    expect(items.map(({ name }) => name)).toEqual(['Scan 9', 'Scan 10', 'Scan 11']);
  });

  test('applies the kind filter before paging', async () => {
    const { space, folderId } = await createFolderWithFiles(options);
    const items = await listItems(space, { offset: 8, limit: 2 }, folderId, 'name', 'photo');
    expect(items.map(({ name }) => name)).toEqual(['Scan 9', 'Scan 11']);
  });
});

describe.each(SORTS)('the window of a folder sorted by %s', (sort) => {
  test('holds the file and both neighbours at their indexes in the full list', async () => {
    const { space, folderId } = await createFolderWithFiles();
    const allIds = await listItemIds(space, folderId, sort);
    for (const index of [0, 99, 100, 199, 200, FILE_COUNT - 1]) {
      const item = { id: allIds[index], index: 0 };
      const { ids, offset, totalCount } = await getItemWindow(space, folderId, sort, item);
      expect(totalCount).toBe(FILE_COUNT);
      expect(ids.length).toBeLessThan(FILE_COUNT / 2);
      for (const step of [-1, 0, 1]) expect(ids[index + step - offset]).toBe(allIds[index + step]);
    }
  });

  test('holds the successor of a trashed file at its index', async () => {
    const { space, folderId } = await createFolderWithFiles();
    const allIds = await listItemIds(space, folderId, sort);
    const item = { id: allIds[230], index: 230 };
    await trashItems(space, [item.id]);
    const { ids, offset } = await getItemWindow(space, folderId, sort, item);
    expect(ids[230 - offset]).toBe(allIds[231]);
  });
});

test('sorted by name, a correct index needs one query of the search index', async () => {
  const { space, folderId } = await createFolderWithFiles();
  const allIds = await listItemIds(space, folderId, 'name');
  const queryIndex = vi.spyOn(space.db, 'values');
  const { ids } = await getItemWindow(space, folderId, 'name', { id: allIds[150], index: 150 });
  expect(ids).toContain(allIds[150]);
  expect(queryIndex).toHaveBeenCalledOnce();
});

test('without a page, a search returns the ids of all matches', async () => {
  const { space } = await createFolderWithFiles({ count: 50 });
  expect(await searchItemIds(space, 'scan')).toHaveLength(51);
});
