import { mkdirSync } from 'node:fs';
import { readFile, rename, rm, writeFile } from 'node:fs/promises';
import type { KeyStore } from '../../../src/device/key-store';
import { inside, unlessMissing } from './files';

/** Plain files. There is no hardware here, so only the PIN protects what they hold. */
export function fileKeyStore(folder: string): KeyStore {
  mkdirSync(folder, { recursive: true });
  return {
    get: async (name) => readFile(inside(folder, name), 'utf8').catch(unlessMissing(null)),
    async set(name, value) {
      const path = inside(folder, name);
      await writeFile(`${path}~`, value, { mode: 0o600 });
      await rename(`${path}~`, path);
    },
    remove: async (name) => rm(inside(folder, name), { force: true }),
  };
}
