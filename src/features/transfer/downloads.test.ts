import { randomBytes } from 'node:crypto';
import { beforeEach, expect, test } from 'vitest';
import { MARKER } from '../../../test/support/disk';
import { addVaultFile, addVaultFolder } from '../../../test/support/sample-records';
import { photo } from '../../../test/support/samples';
import { downloadContent, startPairedTransfer } from '../../../test/support/transfer';
import { CHUNK_BYTES } from '../../crypto/sealed-stream';

let callRpc, session, space, store, vault;
beforeEach(async () => {
  ({ callRpc, session, space, store, vault } = await startPairedTransfer());
});

const listOfferedIds = async () =>
  (await callRpc({ type: 'listFiles' })).result.map((file) => file.id);

async function expectInaccessible(id) {
  expect(await listOfferedIds()).toEqual([]);
  await expect(callRpc({ type: 'readChunk', id, index: 0 })).rejects.toThrow(/no longer offers/);
  await expect(callRpc({ type: 'beginDownload', id })).rejects.toThrow(/no longer offers/);
}

test('files with sizes around the chunk boundary download byte-exact', async () => {
  for (const size of [0, 1, CHUNK_BYTES, 5 * CHUNK_BYTES + 1]) {
    const content = randomBytes(size);
    const id = await addVaultFile(vault, `${size}.bin`, content);
    store.addOffers([id], 'original');

    expect((await downloadContent(callRpc, id)).equals(content), `size ${size}`).toBe(true);
  }
});

test('a photo has its metadata only if it was offered as the original', async () => {
  const id = await addVaultFile(vault, 'a.jpg', await photo());

  store.addOffers([id], 'clean');
  expect((await downloadContent(callRpc, id)).includes(MARKER)).toBe(false);
  store.addOffers([id], 'original');
  expect((await downloadContent(callRpc, id)).includes(MARKER)).toBe(true);
});

test('a file that was not offered is inaccessible', async () => {
  await expectInaccessible(await addVaultFile(vault, 'a.txt', 'content'));
});

test('removing an offer stops its download', async () => {
  const id = await addVaultFile(vault, 'a.txt', 'content');
  store.addOffers([id], 'original');
  await callRpc({ type: 'beginDownload', id });

  store.removeOffer(id);
  await expectInaccessible(id);
});

test('an offered file becomes inaccessible when its folder is hidden again', async () => {
  const folderId = await addVaultFolder(space, 'Sources', { hidden: true });
  const id = await addVaultFile(vault, 'a.txt', 'content', { folderId });
  session.revealed.setState(true);
  store.addOffers([id], 'original');
  expect(await listOfferedIds()).toEqual([id]);

  session.revealed.setState(false);
  await expectInaccessible(id);
});
