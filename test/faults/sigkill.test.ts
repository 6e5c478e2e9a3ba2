/** A real SIGKILL arrives asynchronously, so unlike an injected one it can interrupt SQLite's commit. */
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createInterface } from 'node:readline';
import { union } from 'es-toolkit';
import { afterAll, expect, test } from 'vitest';
import { bundleChildScript } from './harness/child-process';
import { FAULT_MODES } from './harness/fault-modes';
import { assertRecovery, createFixture, launchFixture, removeFixture } from './harness/runner';
import { IS_EXHAUSTIVE, sampleIndexes } from './harness/settings';
import { SCENARIOS } from './scenarios';

const RANDOM_KILLS_PER_SCENARIO = IS_EXHAUSTIVE ? 3 : 1;

const scriptPath = bundleChildScript('run-scenario');
const fixtures = [];
for (const scenario of SCENARIOS)
  if (IS_EXHAUSTIVE || scenario.name === 'file import')
    fixtures.push(await createFixture(scenario));
afterAll(() => fixtures.forEach(removeFixture));

/** Returns the index of each commit among the scenario's writes, and some random indexes. */
function selectWriteIndexes({ scenario, operations }) {
  const writes = operations.filter(({ isWrite }) => isWrite);
  const isCommit = FAULT_MODES.commitError.appliesTo;
  return union(
    [...writes.keys()].filter((index) => isCommit(writes[index])),
    sampleIndexes(scenario.name, writes.length, RANDOM_KILLS_PER_SCENARIO),
  );
}

/** Resolves to the labels that the child process acknowledged before it was killed. */
async function runUntilKilled({ scenario, prepared }, directory, writeIndex) {
  const child = spawn(process.execPath, [scriptPath], { stdio: ['pipe', 'pipe', 'inherit'] });
  const closed = once(child, 'close');
  child.stdin.end(JSON.stringify({ name: scenario.name, directory, prepared, writeIndex }));
  const acknowledged = [];
  for await (const line of createInterface(child.stdout)) {
    const { type, label } = JSON.parse(line);
    if (type === 'killRequest') child.kill('SIGKILL');
    else acknowledged.push(label);
  }
  await closed;
  expect(child.signalCode).toBe('SIGKILL');
  return acknowledged;
}

for (const fixture of fixtures) {
  for (const writeIndex of selectWriteIndexes(fixture)) {
    test(`${fixture.scenario.name}: SIGKILL during write ${writeIndex}`, async () => {
      const app = await launchFixture(fixture);
      await app.lock();
      const acknowledged = await runUntilKilled(fixture, app.directory, writeIndex);
      const outcome = { acknowledged, isFatal: true, isLastStepInDoubt: true };
      await assertRecovery(fixture, app.directory, outcome);
    });
  }
}
