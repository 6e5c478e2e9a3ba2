import { join } from 'node:path';
import { inspect } from 'node:util';
import { sumBy } from 'es-toolkit';
import { afterAll, describe, expect, test } from 'vitest';
import { sentenceFor } from '../../src/base/failure';
import { saveIdleMinutes } from '../../src/features/lock';
import { MARKER } from '../support/disk';
import { createFaultInjector, FAULT_MODES } from './harness/fault-modes';
import { assertRecovery, createFixture, launchFixture, removeFixture } from './harness/runner';
import { IS_EXHAUSTIVE, sampleIndexes, SEED } from './harness/settings';
import { createSyncTracker } from './harness/sync-tracker';
import { SCENARIOS } from './scenarios';

const POINTS_PER_MODE = IS_EXHAUSTIVE ? Infinity : 1;

const fixtures = [];
for (const scenario of SCENARIOS) fixtures.push(await createFixture(scenario));
afterAll(() => fixtures.forEach(removeFixture));

const listFaultPoints = ({ operations }, mode) => operations.filter(FAULT_MODES[mode].appliesTo);

/** The sample gives each scenario every third mode, so that three scenarios cover all modes. */
const selectModes = (scenarioIndex) =>
  Object.keys(FAULT_MODES).filter(
    (_mode, modeIndex) => IS_EXHAUSTIVE || (SEED + scenarioIndex + modeIndex) % 3 === 0,
  );

/** Runs the scenario of `fixture` with one fault, then restarts the app and checks its data. */
async function checkFaultPoint(fixture, mode, pointIndex) {
  const { isFatal } = FAULT_MODES[mode];
  const app = await launchFixture(fixture);
  const injector = createFaultInjector(mode, pointIndex);
  const syncTracker = createSyncTracker({
    files: join(app.dataDirectory, 'app'),
    output: app.outputDirectory,
  });
  app.intercept = async (operation, execute) => {
    const result = await injector.intercept(operation, execute);
    syncTracker.recordOperation(operation);
    return result;
  };

  const acknowledged = [];
  function acknowledge(label) {
    if (!(isFatal && injector.hasTriggered())) acknowledged.push(label);
  }
  try {
    await fixture.scenario.run(app, { prepared: fixture.prepared, acknowledge });
  } catch (error) {
    if (!injector.hasTriggered()) throw error;
    expect(inspect(error), 'plaintext in an error').not.toContain(MARKER);
    if (mode === 'diskFull') expect(sentenceFor(error)).toMatch(/free space|full|key store/);
  }
  expect(injector.hasTriggered()).toBe(pointIndex !== Infinity);

  if (!isFatal && app.session) {
    // The session must accept writes again once the fault has ended.
    app.intercept = (_operation, execute) => execute();
    await saveIdleMinutes(app.space, 1);
  }
  await app.lock();
  expect([...app.openHandles.values()], 'leaked handles').toEqual([]);
  if (mode === 'powerLoss') syncTracker.discardUnsyncedData();

  const isLastStepInDoubt = isFatal || mode === 'commitError';
  await assertRecovery(fixture, app.directory, { acknowledged, mode, isFatal, isLastStepInDoubt });
}

test('the scenarios have at least 1,000 points for kills, write errors and full disks', () => {
  const countPoints = (mode) => sumBy(fixtures, (fixture) => listFaultPoints(fixture, mode).length);
  expect(sumBy(['kill', 'writeError', 'diskFull'], countPoints)).toBeGreaterThanOrEqual(1000);
});

for (const [scenarioIndex, fixture] of fixtures.entries()) {
  describe(fixture.scenario.name, () => {
    test('powerLoss after completion', () => checkFaultPoint(fixture, 'powerLoss', Infinity));

    for (const mode of selectModes(scenarioIndex)) {
      const points = listFaultPoints(fixture, mode);
      const label = `${fixture.scenario.name} ${mode}`;
      for (const index of sampleIndexes(label, points.length, POINTS_PER_MODE)) {
        const { port, method } = points[index];
        test(`${mode} at point ${index}: ${port}.${method}`, () =>
          checkFaultPoint(fixture, mode, index));
      }
    }
  });
}
