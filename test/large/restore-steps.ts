/** Runs one step of `restore.ts`, and prints its result as JSON. Arguments: STEP DIRECTORY VAULT_BYTES. */
import { createHash, randomFillSync } from 'node:crypto';
import { readdirSync } from 'node:fs';
import { join } from 'node:path';
import { createNodePhone } from '../../dev/stand-ins/node/phone';
import { pickedFile, pickedFolder } from '../../dev/stand-ins/node/picks';
import { closing } from '../../src/base/closing';
import { exportBackup, restoreBackup } from '../../src/features/backup';
import { addFile, fileSearch, listItems } from '../../src/features/vault';

const PIN = '4821';
const PASSPHRASE = 'a passphrase for a large vault';
const SMALL_FILE_BYTES = 2e6;

const [stepName, directory, vaultBytes] = process.argv.slice(2);
const isSourceStep = ['fillVault', 'exportVault'].includes(stepName);
const phone = createNodePhone(join(directory, isSourceStep ? 'source' : 'target'));

/** A source of `size` random bytes that feeds each byte to `hash` the first time that it is read. */
function createRandomSource(size, hash) {
  let hashedBytes = 0;
  return {
    size,
    async read(offset, length) {
      const bytes = randomFillSync(new Uint8Array(Math.min(length, size - offset)));
      if (offset === hashedBytes) {
        hash.update(bytes);
        hashedBytes += bytes.length;
      }
      return bytes;
    },
  };
}

const STEPS = {
  /** One file has 90% of the bytes, so that its offsets exceed 32 bits in a 5 GB vault. */
  async fillVault({ vault }) {
    const smallFileCount = vaultBytes / 10 / SMALL_FILE_BYTES;
    const sizes = [(vaultBytes / 10) * 9, ...Array(smallFileCount).fill(SMALL_FILE_BYTES)];
    const hashes = {};
    for (const [index, size] of sizes.entries()) {
      const name = `${index}.bin`;
      const hash = createHash('sha256');
      await addFile(vault, { name, folderId: null }, createRandomSource(size, hash));
      hashes[name] = hash.digest('hex');
    }
    return hashes;
  },

  async exportVault(session, job) {
    const outputDirectory = pickedFolder(directory);
    const request = { outputDirectory, passphrase: PASSPHRASE, confirmation: PASSPHRASE };
    await exportBackup(phone.ports.cipher, session, request, job);
  },

  async restoreVault(session, job) {
    const fileName = readdirSync(directory).find((name) => name.endsWith('.ptkb'));
    const file = pickedFile(join(directory, fileName));
    const request = { file, passphrase: PASSPHRASE, searchSources: [fileSearch] };
    await restoreBackup(phone.ports, session, request, job);
  },

  async hashVault({ space }) {
    const items = await listItems(space, { offset: 0, limit: 10_000 }, null, 'oldest');
    const hashes = {};
    for (const { name, blobId } of items) {
      const hash = createHash('sha256');
      const sink = { write: async (bytes) => hash.update(bytes) };
      await closing(space.blobs.open(blobId), (blob) => blob.copyTo(sink));
      hashes[name] = hash.digest('hex');
    }
    return hashes;
  },
};

async function runStep(session) {
  const startMs = performance.now();
  const hashes = await session.jobs.run(null, (job) => STEPS[stepName](session, job));
  const seconds = Math.round((performance.now() - startMs) / 1000);
  const peakMiB = Math.round(process.resourceUsage().maxRSS / 1024);
  console.log(JSON.stringify({ hashes, seconds, peakMiB }));
}

const isFirstLaunch = ['fillVault', 'restoreVault'].includes(stepName);
closing(isFirstLaunch ? phone.setUp(PIN) : phone.unlock(PIN), runStep);
