import { once } from 'es-toolkit';
import { onTestFinished, vi } from 'vitest';
import { waitFor } from 'xstate';
import { startTransfer } from '../../dev/stand-ins/node/transfer';
import { createTransport } from '../../dev/stand-ins/node/transfer-transport';
import { pairWithPhone } from '../../pages/transfer/client';
import { downloadFile, uploadFile } from '../../pages/transfer/file-transfer';
import { webCrypto } from '../../pages/web-crypto';
import { sourceOf } from '../../src/base/bytes';
import { lowIterationCipher } from './cipher';
import { unlockedPhone } from './phone';

export const CLIENT_ID = 'test client';

/** RSA key generation is slow, so all test sessions share one key pair. */
const cipher = { ...lowIterationCipher, rsaKeyPair: once(lowIterationCipher.rsaKeyPair) };

/**
 * Starts a transfer session on loopback. `transport` sends through `network.send`, which a test can
 * replace to inject faults. `directTransport` bypasses it.
 */
export async function startTestTransfer() {
  const browserPbkdf2 = vi.spyOn(webCrypto, 'pbkdf2').mockImplementation(cipher.pbkdf2);
  onTestFinished(() => browserPbkdf2.mockRestore());
  const unlocked = await unlockedPhone();
  const ports = { ...unlocked.phone.ports, cipher };
  const transfer = await startTransfer({ ports, session: unlocked.session });
  onTestFinished(() => void transfer.actor.stop());
  const directTransport = createTransport(transfer.server);
  const network = { send: directTransport };
  const transport = (...request) => network.send(...request);
  return { ...unlocked, ...transfer, network, transport, directTransport };
}

export async function startPairedTransfer() {
  const transfer = await startTestTransfer();
  const callRpc = await pairWithPhone(transfer.transport, CLIENT_ID, transfer.confirmFingerprint());
  return { ...transfer, callRpc };
}

const DEFAULT_OPTIONS = { signal: new AbortController().signal, onProgress() {} };

/** Uploads `content`, with `name` as both the file name and the upload id. */
export function uploadContent(callRpc, name, content, options = DEFAULT_OPTIONS) {
  const file = { name, ...sourceOf(new Uint8Array(Buffer.from(content))) };
  return uploadFile(callRpc, name, file, options);
}

export async function downloadContent(callRpc, id) {
  const file = await downloadFile(callRpc, id, DEFAULT_OPTIONS);
  return Buffer.from(await file.arrayBuffer());
}

export async function waitForEndReason(actor) {
  const { context } = await waitFor(actor, (state) => state.matches('closed'));
  return context.endReason;
}
