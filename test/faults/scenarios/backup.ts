import assert from 'node:assert/strict';
import { readdirSync, readFileSync, rmSync } from 'node:fs';
import { join } from 'node:path';
import { difference, union } from 'es-toolkit';
import { searchSources } from '../../../dev/stand-ins/node/search-sources';
import { exportBackup, readBackupStatus, restoreBackup } from '../../../src/features/backup';
import { createSpace } from '../../../src/storage/slots';
import { addVaultFile, populateSpace } from '../../support/sample-records';
import { launchApp, PIN } from '../harness/app';
import { assertStepState, serializeRecords } from '../harness/invariants';

const PASSPHRASE = 'seven owls read the tide tables';

/** Runs `work` on a second, empty install, which is deleted afterwards. */
async function withSecondInstall({ directory }, work) {
  const app = await launchApp(join(directory, 'second-install'));
  await createSpace(app.ports, PIN);
  await app.unlock();
  try {
    return await work(app);
  } finally {
    await app.lock();
    rmSync(app.directory, { recursive: true });
  }
}

function exportToFolder({ ports, session, runJob }, outputDirectory) {
  const request = { outputDirectory, passphrase: PASSPHRASE, confirmation: PASSPHRASE };
  return runJob((job) => exportBackup(ports.cipher, session, request, job));
}

function restoreFromDirectory({ ports, session, pickFile, runJob }, directory) {
  const [name] = readdirSync(directory);
  const file = pickFile(name, new Uint8Array(readFileSync(join(directory, name))));
  const request = { file, passphrase: PASSPHRASE, searchSources };
  return runJob((job) => restoreBackup(ports, session, request, job));
}

/** Resolves to the records in the exported backup, or to null if a restore rejects it as truncated. */
const readExportedRecords = (app) =>
  withSecondInstall(app, async (target) => {
    try {
      await restoreFromDirectory(target, app.outputDirectory);
    } catch (error) {
      assert.equal(error.code, 'truncatedBackup');
      return null;
    }
    return serializeRecords(target.space);
  });

const backup = {
  name: 'backup',
  initialState: 'unlocked',
  isLongJob: true,
  async run(app, { acknowledge }) {
    const report = await exportToFolder(app, app.pickFolder());
    acknowledge(report.skipped.count === 0 ? 'complete' : 'one file omitted');
  },
  async verify(app, { acknowledged, isFatal }) {
    const status = await readBackupStatus(app.space);
    const hasFile = readdirSync(app.outputDirectory).length > 0;
    const exportedRecords = hasFile ? await readExportedRecords(app) : null;
    if (exportedRecords) {
      const omitted = difference(await serializeRecords(app.space), exportedRecords);
      assert.equal(omitted.length, acknowledged.includes('one file omitted') ? 1 : 0);
      return;
    }
    assert.deepEqual(acknowledged, []);
    assert.equal(status.lastBackupAt, null);
    // Only a kill may leave a truncated file, and the next unlock must report it.
    if (hasFile) assert(isFatal && status.pendingJob === 'backup');
  },
};

const restore = {
  name: 'restore',
  initialState: 'unlocked',
  isLongJob: true,
  hasEmptySpace: true,
  async prepare(app) {
    await addVaultFile(app.vault, 'existing.txt', 'Not in the backup');
    const initialRecords = await serializeRecords(app.space);
    const backupRecords = await withSecondInstall(app, async (source) => {
      await populateSpace(source);
      await exportToFolder(source, app.pickFolder());
      return serializeRecords(source.space);
    });
    return { states: [initialRecords, union(initialRecords, backupRecords).sort()] };
  },
  async run(app, { acknowledge }) {
    await restoreFromDirectory(app, app.outputDirectory);
    acknowledge('restored');
  },
  async verify({ space }, outcome) {
    assertStepState(await serializeRecords(space), outcome.prepared.states, outcome);
  },
};

export const backupScenarios = [backup, restore];
