/** Few enough that a statement with a dozen values a row stays under SQLite's parameter limit. */
const BATCH = 500;

/** Runs a statement over a list of any length, a batch at a time, and never over an empty one. */
export async function inBatches<Item>(
  items: readonly Item[],
  run: (batch: Item[]) => PromiseLike<unknown>,
): Promise<void> {
  for (let start = 0; start < items.length; start += BATCH) {
    await run(items.slice(start, start + BATCH));
  }
}
