import { expect, test } from 'vitest';
import { deleteExpired, emptyTrash, listTrash } from '.';
import { ALL, unlockedPhone } from '../../../test/support/phone';
import { photo } from '../../../test/support/samples';
import { sourceOf, toUtf8 } from '../../base/bytes';
import { DAY } from '../../base/calendar';
import { blobFolder } from '../../storage/paths';
import { addFile, createFolder, fileTrash, trashItems } from '../vault';

const trashNew = async (vault, name, folderId = null) =>
  trashItems(vault.space, [await addFile(vault, { name, folderId }, sourceOf(toUtf8(name)))]);

test('Trash keeps a file for 30 days of elapsed time, whatever the date says', async () => {
  const { phone, space, vault } = await unlockedPhone();
  await trashNew(vault, 'a');
  const daysLeft = async () => {
    await deleteExpired(space, [fileTrash]);
    return (await listTrash(space, [fileTrash], ALL, false)).map((entry) => entry.daysLeft);
  };

  phone.setDate(Date.parse('2040-01-01'));
  expect(await daysLeft()).toEqual([30]);
  phone.advance(20 * DAY);
  expect(await daysLeft()).toEqual([10]);
  phone.reboot();
  phone.advance(9 * DAY);
  expect(await daysLeft()).toEqual([1]);
  phone.advance(DAY);
  expect(await daysLeft()).toEqual([]);
  expect(await phone.ports.files.list(blobFolder(space.id))).toEqual([]);
});

test('emptying Trash deletes only what it shows', async () => {
  const { space, vault } = await unlockedPhone();
  await trashNew(vault, 'seen');
  await trashNew(
    vault,
    'unseen',
    await createFolder(space, { name: 'Hidden', parentId: null, hidden: true }),
  );
  await emptyTrash(space, [fileTrash], false);
  expect(await listTrash(space, [fileTrash], ALL, true)).toMatchObject([{ title: 'unseen' }]);
});

test('a trashed photo is listed with its thumbnail', async () => {
  const { space, vault } = await unlockedPhone();
  const id = await addFile(vault, { name: 'a.jpg', folderId: null }, sourceOf(await photo()));
  await trashItems(space, [id]);
  expect(await listTrash(space, [fileTrash], ALL, false)).toMatchObject([
    { thumbnailId: expect.any(String) },
  ]);
});
