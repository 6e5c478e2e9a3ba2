import assert from 'node:assert/strict';
import { once } from 'es-toolkit';
import { nodeCipher } from '../../../dev/stand-ins/node/cipher';
import { startTransfer } from '../../../dev/stand-ins/node/transfer';
import { createTransport } from '../../../dev/stand-ins/node/transfer-transport';
import { pairWithPhone } from '../../../pages/transfer/client';
import { downloadFile, uploadFile } from '../../../pages/transfer/file-transfer';
import { sourceOf } from '../../../src/base/bytes';
import { computeDigest } from '../harness/invariants';
import { assertStoredFiles, getSampleFiles } from './sample-files';
import { prepareEmptyFolder, prepareFolderWithFiles } from './vault';

/** The browser's client runs all PBKDF2 iterations, so the phone must too. One RSA key serves all runs. */
const transferCipher = { ...nodeCipher, rsaKeyPair: once(nodeCipher.rsaKeyPair) };

const TRANSFER_OPTIONS = { signal: new AbortController().signal, onProgress() {} };

/** Starts the transfer server on loopback, pairs a client, and runs `work(callRpc, store)`. */
async function withPairedClient({ ports, session }, work) {
  const transfer = await startTransfer({ ports: { ...ports, cipher: transferCipher }, session });
  try {
    const code = transfer.confirmFingerprint();
    const callRpc = await pairWithPhone(createTransport(transfer.server), 'browser', code);
    await work(callRpc, transfer.store);
  } finally {
    transfer.actor.stop();
  }
}

const upload = {
  name: 'upload',
  initialState: 'unlocked',
  isLongJob: true,
  prepare: prepareEmptyFolder,
  run: (app, { prepared, acknowledge }) =>
    withPairedClient(app, async (callRpc, store) => {
      store.setDestination({ id: prepared.folderId, name: 'Inbox', hidden: false });
      for (const [name, content] of await getSampleFiles()) {
        await uploadFile(callRpc, name, { name, ...sourceOf(content) }, TRANSFER_OPTIONS);
        acknowledge(name);
      }
    }),
  verify: ({ space }, outcome) => assertStoredFiles(space, outcome),
};

const download = {
  name: 'download',
  initialState: 'unlocked',
  isLongJob: true,
  prepare: prepareFolderWithFiles,
  run: (app, { prepared, acknowledge }) =>
    withPairedClient(app, async (callRpc, store) => {
      store.addOffers(prepared.itemIds, 'original');
      for (const id of prepared.itemIds) {
        const file = await downloadFile(callRpc, id, TRANSFER_OPTIONS);
        acknowledge(computeDigest(Buffer.from(await file.arrayBuffer())));
      }
    }),
  async verify(_app, { acknowledged }) {
    const expectedDigests = [...(await getSampleFiles()).values()].map(computeDigest);
    assert.deepEqual(acknowledged, expectedDigests.slice(0, acknowledged.length));
  },
};

export const transferScenarios = [upload, download];
