/** Assertions that need no test runner. Each `description` states the expected condition. */
import { delay, isEqual } from 'es-toolkit';

const TIMEOUT_MS = 20_000;
const POLL_INTERVAL_MS = 10;

function formatValue(value: unknown): string {
  if (value === undefined) return 'undefined';
  return JSON.stringify(value, (_key, item: unknown) =>
    item instanceof Uint8Array ? `${item.length} bytes: ${item.subarray(0, 16).join(' ')}` : item,
  );
}

export function assertTrue(condition: unknown, description: string): asserts condition {
  if (!condition) throw new Error(`Expected that ${description}`);
}

export function assertEqual<Value>(actual: Value, expected: Value): void {
  if (!isEqual(actual, expected))
    throw new Error(`Expected ${formatValue(expected)}, received ${formatValue(actual)}`);
}

export async function assertRejects(promise: Promise<unknown>, description: string): Promise<void> {
  const [{ status }] = await Promise.allSettled([promise]);
  assertTrue(status === 'rejected', description);
}

/** Polls `condition` in real time, and throws after `TIMEOUT_MS`. */
export async function waitUntil(condition: () => unknown, description: string): Promise<void> {
  const deadline = Date.now() + TIMEOUT_MS;
  while (!(await condition())) {
    assertTrue(Date.now() < deadline, description);
    await delay(POLL_INTERVAL_MS);
  }
}
