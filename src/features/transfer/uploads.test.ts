import { randomBytes } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { beforeEach, expect, test } from 'vitest';
import { selectVisibleUploads } from '.';
import { pairWithPhone } from '../../../pages/transfer/client';
import { filesUnder } from '../../../test/support/disk';
import { ALL } from '../../../test/support/phone';
import { addVaultFolder } from '../../../test/support/sample-records';
import { CLIENT_ID, startPairedTransfer, uploadContent } from '../../../test/support/transfer';
import { CHUNK_BYTES, SEALED_CHUNK_BYTES } from '../../crypto/sealed-stream';
import { createFolder, listItems } from '../vault';

const CHUNK_COUNT = 10;
const LARGE_CONTENT = randomBytes(CHUNK_COUNT * CHUNK_BYTES);

let transfer, callRpc, network, directTransport;
beforeEach(async () => {
  transfer = await startPairedTransfer();
  ({ callRpc, network, directTransport } = transfer);
});

const hasFullChunk = (body) => body?.length > CHUNK_BYTES;

const listBlobPaths = () =>
  filesUnder(transfer.phone.dataFolder).filter((path) => path.includes('blobs'));

const listVaultItems = (folderId = null) => listItems(transfer.space, ALL, folderId, 'oldest');

const beginUpload = (id, size = 9) => callRpc({ type: 'beginUpload', id, name: 'a.bin', size });

async function expectVaultContents(expectedContents) {
  const items = await listVaultItems();
  expect(items).toHaveLength(expectedContents.length);
  for (const [index, expected] of expectedContents.entries())
    expect(expected.equals(await transfer.space.blobs.read(items[index].blobId))).toBe(true);
}

test('files with sizes around the chunk boundary upload byte-exact', async () => {
  const contents = [0, 1, CHUNK_BYTES, CHUNK_BYTES + 1].map((size) => randomBytes(size));
  for (const content of contents) await uploadContent(callRpc, `${content.length}.bin`, content);

  await expectVaultContents(contents);
});

test('uploads into a hidden folder are listed and counted only while revealed', async () => {
  const id = await createFolder(transfer.space, { name: 'Sources', parentId: null, hidden: true });
  transfer.store.setDestination({ id, name: 'Sources', hidden: true });
  await uploadContent(callRpc, 'ledger.txt', 'content');
  transfer.store.setUploadProgress({ id: 'partial', name: 'memo.txt', size: 9 }, 0.5);
  const state = transfer.store.state.getState();

  expect(selectVisibleUploads(state, false)).toEqual({
    activeUploads: [],
    recentUploads: [],
    uploadCount: 0,
  });
  expect(selectVisibleUploads(state, true)).toMatchObject({
    activeUploads: [{ name: 'memo.txt' }],
    recentUploads: [{ name: 'ledger.txt' }],
    uploadCount: 1,
  });
});

test('an upload goes into the destination folder', async () => {
  const id = await addVaultFolder(transfer.space, 'Inbox');
  transfer.store.setDestination({ id, name: 'Inbox', hidden: false });
  await uploadContent(callRpc, 'a.txt', 'content');

  expect(await listVaultItems(id)).toMatchObject([{ name: 'a.txt' }]);
});

test('a chunk is stored as the browser sealed it', async () => {
  let sealedChunk;
  network.send = (path, body) => {
    if (hasFullChunk(body)) sealedChunk = body.subarray(-SEALED_CHUNK_BYTES);
    return directTransport(path, body);
  };
  await uploadContent(callRpc, 'a.bin', randomBytes(CHUNK_BYTES));

  expect(readFileSync(listBlobPaths()[0]).includes(sealedChunk)).toBe(true);
});

test('chunks that arrive out of order are reordered', async () => {
  let releaseFirstChunk;
  network.send = async (path, body) => {
    if (!hasFullChunk(body)) return directTransport(path, body);
    if (!releaseFirstChunk) await new Promise((resolve) => (releaseFirstChunk = resolve));
    return directTransport(path, body).finally(releaseFirstChunk);
  };
  await uploadContent(callRpc, 'a.bin', LARGE_CONTENT);

  await expectVaultContents([LARGE_CONTENT]);
});

test('an altered chunk is rejected, and its file does not reach the vault', async () => {
  network.send = (path, body) =>
    directTransport(path, hasFullChunk(body) ? body.with(-99, body.at(-99) ^ 1) : body);

  await expect(uploadContent(callRpc, 'a.bin', LARGE_CONTENT)).rejects.toThrow(
    /changed on the way/,
  );
  await expect(callRpc({ type: 'finishUpload', id: 'a.bin' })).rejects.toThrow(/did not reach/);
  expect(await listVaultItems()).toEqual([]);
});

test.each([
  [-1, /did not understand/],
  [2 ** 52, /phone does not have enough free space/],
])('an upload of size %d is rejected', async (size, expectedMessage) => {
  await expect(beginUpload('id', size)).rejects.toThrow(expectedMessage);
});

test('a retry resumes an interrupted upload', async () => {
  let sentCount = 0;
  let sendLimit = 6;
  network.send = async (path, body) => {
    if (hasFullChunk(body) && ++sentCount > sendLimit) throw new Error('Injected network failure');
    return directTransport(path, body);
  };
  await expect(uploadContent(callRpc, 'a.bin', LARGE_CONTENT)).rejects.toThrow(/not answering/);

  sentCount = 0;
  sendLimit = Infinity;
  await uploadContent(callRpc, 'a.bin', LARGE_CONTENT);
  expect(sentCount).toBeLessThan(CHUNK_COUNT);
  await expectVaultContents([LARGE_CONTENT]);
});

test('repeating a finished upload adds no second file', async () => {
  await uploadContent(callRpc, 'a.txt', 'content');
  await uploadContent(callRpc, 'a.txt', 'content');

  expect(await listVaultItems()).toHaveLength(1);
});

test('a cancelled upload leaves no file', async () => {
  const controller = new AbortController();
  const options = { signal: controller.signal, onProgress: () => controller.abort() };

  await expect(uploadContent(callRpc, 'a.bin', LARGE_CONTENT, options)).rejects.toThrow(
    'Cancelled',
  );
  expect(listBlobPaths()).toEqual([]);
});

test('at most 8 uploads are open', async () => {
  for (let index = 0; index < 12; index++) await beginUpload(`upload ${index}`);

  expect(listBlobPaths()).toHaveLength(8);
});

test('pairing again discards open uploads', async () => {
  await beginUpload('before reload');
  await pairWithPhone(transfer.transport, CLIENT_ID, transfer.confirmFingerprint());

  await expect.poll(listBlobPaths, { timeout: 20_000 }).toEqual([]);
});

test('a lock deletes open uploads and keeps finished ones', async () => {
  await uploadContent(callRpc, 'finished', 'content');
  const finishedPaths = listBlobPaths();
  await beginUpload('unfinished');

  await transfer.session.close();
  expect(listBlobPaths()).toEqual(finishedPaths);
});
