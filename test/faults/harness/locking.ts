import { join } from 'node:path';
import { noop } from 'es-toolkit';
import { afterAll, describe, expect, onTestFinished, test, vi } from 'vitest';
import { MINUTE } from '../../../src/base/calendar';
import { blobFolder, spaceFolder } from '../../../src/storage/paths';
import { search } from '../../../src/storage/search';
import { MARKER } from '../../support/disk';
import { fingerprints } from '../../support/fingerprints';
import { DURESS_PIN } from './app';
import { serializeRecords } from './invariants';
import { assertRecovery, createFixture, launchFixture, removeFixture } from './runner';
import { IS_EXHAUSTIVE, sampleIndexes } from './settings';

const EXHAUSTIVE_POINT_COUNT = 40;
const LOCK_TIMEOUT_MS = 10_000;

const isAnyOperation = () => true;
/** A picked file or folder on a cloud provider or a USB drive can outlast a lock, as can the model. */
const isExternalOperation = ({ port }) => ['input', 'output', 'inference'].includes(port);

/** Starts the scenario, and resolves when it is blocked in the matching operation at `pointIndex`. */
async function runUntilBlocked(fixture, matchesOperation, pointIndex) {
  const app = await launchFixture(fixture);
  const acknowledged = [];
  let operationCount = 0;
  const blocked = new Promise((resolve) => {
    app.intercept = async (operation, execute) => {
      if (matchesOperation(operation) && operationCount++ === pointIndex)
        await new Promise((unblock) => resolve(unblock));
      return execute();
    };
  });
  const acknowledge = (label) => acknowledged.push(label);
  const finished = fixture.scenario
    .run(app, { prepared: fixture.prepared, acknowledge })
    .catch(noop);
  const unblock = await blocked;
  onTestFinished(() => unblock());
  return { app, acknowledged, finished, unblock };
}

/** Opens the decoy, lets the job of `run` end, and checks both spaces. */
async function expectIsolatedSpaces(fixture, { app, acknowledged, finished, unblock }) {
  expect(app.space.key.dataKey).toEqual(new Uint8Array(32));
  await app.unlock(DURESS_PIN);
  const decoyDirectory = join(app.dataDirectory, 'app', spaceFolder(app.space.id));
  const initialFingerprints = fingerprints(decoyDirectory);
  expect(app.phone.state.getState().awake, 'keep-awake from the other space').toBe(false);

  unblock();
  await finished;
  expect(fingerprints(decoyDirectory)).toEqual(initialFingerprints);
  expect(await serializeRecords(app.space)).toEqual([]);
  expect(await search(app.space.db, MARKER, { limit: 1 })).toEqual([]);
  expect(await app.ports.files.list(blobFolder(app.space.id))).toEqual([]);
  await fixture.scenario.verifyDecoy?.(app);
  await app.lock();
  expect([...app.openHandles.values()], 'leaked handles').toEqual([]);

  const outcome = { acknowledged, isFatal: false, isLastStepInDoubt: false };
  await assertRecovery(fixture, app.directory, outcome);
}

/** Defines tests that lock during `scenario`. `npm test` runs `samplePointCount` of each kind. */
export async function defineLockingTests(scenario, samplePointCount = 1) {
  const { name, canBlock = isExternalOperation } = scenario;
  const fixture = await createFixture(scenario);
  afterAll(() => removeFixture(fixture));
  const pointCount = IS_EXHAUSTIVE ? EXHAUSTIVE_POINT_COUNT : samplePointCount;
  const samplePoints = (matchesOperation) =>
    sampleIndexes(name, fixture.operations.filter(matchesOperation).length, pointCount);

  describe(name, () => {
    for (const index of samplePoints(isAnyOperation)) {
      test(`a lock at operation ${index} leaks nothing into the decoy`, async () => {
        const run = await runUntilBlocked(fixture, isAnyOperation, index);
        const locked = run.app.lock();
        run.unblock();
        await locked;
        await expectIsolatedSpaces(fixture, run);
      });
    }

    for (const index of samplePoints(canBlock)) {
      test(`a lock completes while operation ${index} is blocked`, async () => {
        const run = await runUntilBlocked(fixture, canBlock, index);
        const onLocked = vi.fn();
        void run.app.lock().then(onLocked);
        run.app.phone.advance(MINUTE);
        await vi.waitFor(() => expect(onLocked).toHaveBeenCalled(), {
          interval: 1,
          timeout: LOCK_TIMEOUT_MS,
        });
        await expectIsolatedSpaces(fixture, run);
      });
    }
  });
}
