import assert from 'node:assert/strict';
import { cpSync, mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { setUp, surveyInstall } from '../../../src/features/lock/install';
import { filesHolding } from '../../support/disk';
import { tempFolder } from '../../support/phone';
import { populateSpace } from '../../support/sample-records';
import { launchApp, SETUP_CHOICES } from './app';
import { assertSpaceIsConsistent, serializeRecords } from './invariants';

/**
 * Builds the install that `scenario` starts from, then runs the scenario without faults on a copy
 * to list its storage `operations`. Pass the result to `removeFixture` after use.
 */
export async function createFixture(scenario) {
  const rootDirectory = mkdtempSync(join(tmpdir(), 'toolkit-'));
  const directory = join(rootDirectory, 'fixture');
  const app = await launchApp(directory);
  let baselineRecords = [];
  if (scenario.initialState !== 'notSetUp') {
    await setUp(app.ports, SETUP_CHOICES);
    await app.unlock();
    if (!scenario.hasEmptySpace) await populateSpace(app);
    baselineRecords = await serializeRecords(app.space);
  }
  const prepared = await scenario.prepare?.(app);
  await app.lock();

  const fixture = { scenario, rootDirectory, directory, baselineRecords, prepared, operations: [] };
  const dryRun = await launchFixture(fixture, join(rootDirectory, 'dry-run'));
  dryRun.intercept = (operation, execute) => {
    fixture.operations.push(operation);
    return execute();
  };
  await scenario.run(dryRun, { prepared, acknowledge() {} });
  dryRun.intercept = (_operation, execute) => execute();
  await dryRun.lock();
  return fixture;
}

export const removeFixture = ({ rootDirectory }) => rmSync(rootDirectory, { recursive: true });

/** Launches the app on a copy of `fixture`, in its scenario's `initialState`. */
export async function launchFixture(fixture, directory = tempFolder()) {
  cpSync(fixture.directory, directory, { recursive: true });
  const app = await launchApp(directory);
  if (fixture.scenario.initialState === 'unlocked') await app.unlock();
  return app;
}

/** Restarts the app on `directory`, and checks the invariants and the scenario's own assertions. */
export async function assertRecovery({ scenario, baselineRecords, prepared }, directory, outcome) {
  assert.deepEqual(filesHolding(join(directory, 'data')), [], 'Plaintext is on disk');
  const app = await launchApp(directory);
  try {
    assert.doesNotMatch((await surveyInstall(app.ports)).keys, /Lost/);
    await (scenario.unlockAfterRestart ? scenario.unlockAfterRestart(app, outcome) : app.unlock());
    await app.runHousekeeping();
    await assertSpaceIsConsistent(app, baselineRecords);
    await scenario.verify(app, { ...outcome, prepared });
  } finally {
    await app.lock();
  }
}
