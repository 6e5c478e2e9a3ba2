import { throwIfCancelled } from './failure';

const IN_FLIGHT = 4;

/**
 * Produces items 0 to `count - 1`, a few at once, and consumes them in order. Memory stays flat,
 * native threads stay busy, and nothing is still running when the promise settles.
 */
export async function pipeline<Item>(
  count: number,
  produce: (index: number) => Promise<Item>,
  consume: (item: Item, index: number) => Promise<void> | void,
  signal?: AbortSignal,
): Promise<void> {
  const pending: Promise<Item>[] = [];
  let started = 0;
  const topUp = () => {
    while (started < count && pending.length < IN_FLIGHT) {
      const item = produce(started++);
      // A failure is raised when its turn comes, and must not count as unhandled until then.
      item.catch(() => undefined);
      pending.push(item);
    }
  };
  try {
    topUp();
    for (let index = 0, next = pending.shift(); next; index++, next = pending.shift()) {
      const item = await next;
      throwIfCancelled(signal);
      topUp();
      await consume(item, index);
    }
  } finally {
    await Promise.allSettled(pending);
  }
}
