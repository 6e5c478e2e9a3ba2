import { sumBy } from 'es-toolkit';

interface PoolLimits {
  maxTaskCount: number;
  /** A task whose own `size` exceeds this runs alone. */
  maxTotalSize: number;
}

/**
 * Runs tasks concurrently within `limits`, and passes their results to `consume` in start order.
 * Neither a task nor `consume` may reject.
 */
export function createOrderedPool<Result>(
  limits: PoolLimits,
  consume: (result: Result) => Promise<void>,
) {
  const tasks: { size: number; result: Promise<Result> }[] = [];

  const hasCapacity = (size: number) =>
    tasks.length < limits.maxTaskCount &&
    sumBy(tasks, (task) => task.size) + size <= limits.maxTotalSize;

  async function consumeOldest() {
    const task = tasks.shift();
    if (task) await consume(await task.result);
  }

  return {
    /** Resolves once `task` has started. */
    async startTask(size: number, task: () => Promise<Result>): Promise<void> {
      while (tasks.length > 0 && !hasCapacity(size)) await consumeOldest();
      tasks.push({ size, result: task() });
    },
    async consumeRemaining(): Promise<void> {
      while (tasks.length > 0) await consumeOldest();
    },
  };
}
