/** Assertions that need no test runner. */
import { delay, isEqual } from 'es-toolkit';

const PATIENCE = 20_000;

const describe = (value: unknown) =>
  JSON.stringify({ value }, (_key, part: unknown) =>
    part instanceof Uint8Array ? `${part.length} bytes: ${part.subarray(0, 16).join(' ')}` : part,
  ).slice('{"value":'.length, -1) || 'undefined';

/** `claim` is what should be true, as in "the file is gone". */
export function ok(condition: unknown, claim: string): asserts condition {
  if (!condition) throw new Error(`Expected that ${claim}`);
}

export function same<Value>(actual: Value, expected: Value): void {
  if (!isEqual(actual, expected))
    throw new Error(`Expected ${describe(expected)}, but got ${describe(actual)}`);
}

export async function rejects(work: Promise<unknown>, claim: string): Promise<void> {
  const [{ status }] = await Promise.allSettled([work]);
  ok(status === 'rejected', claim);
}

/** Waits, in real time, for something that the system does in its own. */
export async function eventually(condition: () => unknown, claim: string): Promise<void> {
  const deadline = Date.now() + PATIENCE;
  while (!(await condition())) {
    ok(Date.now() < deadline, claim);
    await delay(10);
  }
}
