import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { onTestFinished } from 'vitest';
import { createNodePhone } from '../../dev/stand-ins/node/phone';
import { sourceOf } from '../../src/base/bytes';
import { lowIterationCipher } from './cipher';

export const PIN = '4821';

export function tempFolder() {
  const folder = mkdtempSync(join(tmpdir(), 'toolkit-'));
  onTestFinished(() => rmSync(folder, { recursive: true, force: true }));
  return folder;
}

/** A fresh install on real SQLCipher and real files. Only `phone.advance` advances its clock. */
export function createFreshPhone(options = {}) {
  const phone = createNodePhone(tempFolder(), {
    frozenAt: Date.parse('2027-03-10T09:00:00Z'),
    state: { timeZone: 'UTC' },
    ...options,
  });
  phone.ports.cipher = lowIterationCipher;
  return phone;
}

/** A fresh install that is set up and unlocked. */
export async function unlockedPhone(options = {}) {
  const phone = createFreshPhone(options);
  const session = await phone.setUp(PIN);
  onTestFinished(() => session.close());
  return { phone, session, space: session.space, vault: session.vault };
}

export const quietJob = (signal = new AbortController().signal) => ({ signal, progress() {} });

export const ALL = { offset: 0, limit: 100_000 };

/** Text or bytes, as the system's picker would hand them over. */
export const picked = (name, content) => ({
  name,
  open: async () => sourceOf(new Uint8Array(Buffer.from(content))),
  release: async () => {},
  original: null,
});
