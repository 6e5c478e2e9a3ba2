import { afterEach, beforeEach, expect, test, vi } from 'vitest';
import { createTimers } from './timers';

let elapsed;
let timers;

beforeEach(() => {
  vi.useFakeTimers();
  elapsed = 0;
  timers = createTimers(() => elapsed);
});
afterEach(() => vi.useRealTimers());

function pass(milliseconds) {
  elapsed += milliseconds;
  vi.advanceTimersByTime(milliseconds);
}

test('setting the date forward does not fire a timer early', () => {
  const callback = vi.fn();
  timers.after(30_000, callback);
  vi.advanceTimersByTime(30_000);
  expect(callback).not.toHaveBeenCalled();
  pass(30_000);
  expect(callback).toHaveBeenCalledOnce();
});

test('time asleep counts', () => {
  const [soon, later] = [vi.fn(), vi.fn()];
  timers.after(30_000, soon);
  timers.after(60_000, later);
  elapsed += 50_000;
  timers.catchUp();
  expect(soon).toHaveBeenCalledOnce();
  expect(later).not.toHaveBeenCalled();
  pass(10_000);
  expect(later).toHaveBeenCalledOnce();
  pass(60_000);
  expect(soon).toHaveBeenCalledOnce();
});

test('a timer that another one cancels does not fire, though both are due', () => {
  const callback = vi.fn();
  timers.after(1000, () => cancel());
  const cancel = timers.after(2000, callback);
  elapsed += 5000;
  timers.catchUp();
  pass(5000);
  expect(callback).not.toHaveBeenCalled();
});
