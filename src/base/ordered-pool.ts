import { sumBy } from 'es-toolkit';

interface PoolLimits {
  maxTaskCount: number;
  /** A task whose own `size` exceeds this runs alone. */
  maxTotalSize: number;
}

/** Resolves once `task` has started. Rejects if an earlier task, or `consume`, has rejected. */
export type StartTask<Result> = (size: number, task: () => Promise<Result>) => Promise<void>;

/**
 * Runs the tasks that `startTasks` starts, concurrently within `limits`, and passes their results to
 * `consume` in start order. No task is still running when the promise settles.
 */
export async function runOrderedPool<Result>(
  limits: PoolLimits,
  startTasks: (startTask: StartTask<Result>) => Promise<void>,
  consume?: (result: Result) => Promise<void>,
): Promise<void> {
  const tasks: { size: number; result: Promise<Result> }[] = [];

  const hasCapacity = (size: number) =>
    tasks.length < limits.maxTaskCount &&
    sumBy(tasks, (task) => task.size) + size <= limits.maxTotalSize;

  async function consumeOldest() {
    const task = tasks.shift();
    if (!task) return;
    const result = await task.result;
    await consume?.(result);
  }

  async function startTask(size: number, task: () => Promise<Result>) {
    while (tasks.length > 0 && !hasCapacity(size)) await consumeOldest();
    const result = task();
    // A rejection is raised by `consumeOldest`, and must not count as unhandled until then.
    result.catch(() => undefined);
    tasks.push({ size, result });
  }

  try {
    await startTasks(startTask);
    while (tasks.length > 0) await consumeOldest();
  } finally {
    await Promise.allSettled(tasks.map((task) => task.result));
  }
}
