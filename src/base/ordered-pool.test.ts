import { setImmediate } from 'node:timers/promises';
import { expect, test } from 'vitest';
import { runOrderedPool } from './ordered-pool';

const LIMITS = { maxTaskCount: 3, maxTotalSize: 10 };

async function waitTicks(tickCount) {
  for (let index = 0; index < tickCount; index++) await setImmediate();
}

const runTasks = (tasks, { size = 0, consume } = {}) =>
  runOrderedPool(
    LIMITS,
    async (startTask) => {
      for (const task of tasks) await startTask(size, task);
    },
    consume,
  );

const rejectTask = () => Promise.reject(new Error('task failed'));

test('results are consumed in start order', async () => {
  const results = [];
  const tasks = [5, 1, 3, 0].map((tickCount) => () => waitTicks(tickCount).then(() => tickCount));

  await runTasks(tasks, { consume: async (result) => results.push(result) });
  expect(results).toEqual([5, 1, 3, 0]);
});

test.each([
  [1, 3],
  [5, 2],
  [11, 1],
])('tasks of size %i run %i at a time', async (size, expectedCount) => {
  let runningCount = 0;
  let peakCount = 0;
  async function task() {
    peakCount = Math.max(peakCount, ++runningCount);
    await waitTicks(1);
    runningCount--;
  }

  await runTasks(Array(8).fill(task), { size });
  expect(peakCount).toBe(expectedCount);
});

test('a rejection is raised only after the running tasks have finished', async () => {
  let isFinished = false;
  const slowTask = () => waitTicks(5).then(() => (isFinished = true));

  await expect(runTasks([rejectTask, slowTask])).rejects.toThrow('task failed');
  expect(isFinished).toBe(true);
});

test('a rejection keeps the waiting tasks from starting', async () => {
  let startedCount = 0;
  const tasks = [rejectTask, ...Array(9).fill(async () => startedCount++)];

  await expect(runTasks(tasks)).rejects.toThrow('task failed');
  expect(startedCount).toBe(LIMITS.maxTaskCount - 1);
});
