/** The app without its screens. Child processes load this too, so it must not import vitest. */
import assert from 'node:assert/strict';
import { mkdirSync } from 'node:fs';
import { join } from 'node:path';
import { createNodePhone } from '../../../dev/stand-ins/node/phone';
import { pickedFolder } from '../../../dev/stand-ins/node/picks';
import { sourceOf } from '../../../src/base/bytes';
import { removeStagingDirectory } from '../../../src/features/backup';
import { collectIntruders, mendInstall, unlock } from '../../../src/features/lock';
import { indexEditedNotes } from '../../../src/features/notes';
import { lowIterationCipher } from '../../support/cipher';
import { photo } from '../../support/samples';
import { interceptPort, interceptStorage } from './interception';

export const PIN = '4821';
export const DURESS_PIN = '9035';
export const SETUP_CHOICES = { pin: PIN, duressPin: DURESS_PIN, disguise: true, capture: true };

const FROZEN_TIME = Date.parse('2027-03-10T09:00:00Z');

/** Starts a locked app on `directory`. Assign `app.intercept` to inject faults into its storage. */
export async function launchApp(directory) {
  const dataDirectory = join(directory, 'data');
  const outputDirectory = join(directory, 'output');
  mkdirSync(outputDirectory, { recursive: true });
  const phone = createNodePhone(dataDirectory, {
    frozenAt: FROZEN_TIME,
    state: { timeZone: 'UTC' },
  });
  phone.setPermission('camera', 'granted');

  async function dispatchOperation(operation, execute) {
    const result = await app.intercept(operation, execute);
    if (operation.opensHandle) app.openHandles.set(result.writer ?? result, operation.openArgs[0]);
    if (operation.method === 'close') app.openHandles.delete(operation.target);
    return result;
  }

  const ports = {
    ...interceptStorage(phone.ports, dispatchOperation),
    cipher: lowIterationCipher,
    camera: { captureUnseen: () => photo() },
  };

  const app = {
    directory,
    dataDirectory,
    outputDirectory,
    phone,
    ports,
    intercept: (_operation, execute) => execute(),
    /** The path of each open file and database connection, by handle. */
    openHandles: new Map(),
    session: null,
    space: null,
    vault: null,

    async unlock(pin = PIN) {
      const { match: session } = await unlock(ports, 'lock', pin);
      assert(session, `PIN ${pin} opens no space`);
      const { space, loopback } = session;
      Object.assign(app, { session, space, vault: { space, loopback, images: ports.images } });
    },
    lock: async () => app.session?.close(),
    /** The recovery tasks that the UI starts after each unlock. */
    async runHousekeeping() {
      await collectIntruders(ports, app.space);
      await indexEditedNotes(app.space);
      await app.space.blobs.sweep();
    },
    runJob: (work) => app.session.jobs.run(null, work),
    pickFolder: () => interceptPort('output', pickedFolder(outputDirectory), dispatchOperation),
    pickFile(name, bytes) {
      const file = { name, open: async () => sourceOf(bytes), release: async () => {} };
      return interceptPort('input', file, dispatchOperation);
    },
  };

  await mendInstall(ports);
  await removeStagingDirectory(ports.files);
  return app;
}
