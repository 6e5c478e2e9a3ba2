import { afterEach, beforeEach, describe, expect, test, vi } from 'vitest';
import { createTimers } from './timers';

let elapsed;
let timers;

beforeEach(() => {
  vi.useFakeTimers();
  elapsed = 0;
  timers = createTimers(() => elapsed);
});
afterEach(() => vi.useRealTimers());

function advanceTime(milliseconds) {
  elapsed += milliseconds;
  vi.advanceTimersByTime(milliseconds);
}

test('setting the date forward does not fire a timer early', () => {
  const callback = vi.fn();
  timers.after(30_000, callback);
  vi.advanceTimersByTime(30_000);
  expect(callback).not.toHaveBeenCalled();
  advanceTime(30_000);
  expect(callback).toHaveBeenCalledOnce();
});

test('system sleep counts toward a deadline', () => {
  const [earlyCallback, lateCallback] = [vi.fn(), vi.fn()];
  timers.after(30_000, earlyCallback);
  timers.after(60_000, lateCallback);
  elapsed += 50_000;
  timers.checkTimers();
  expect(earlyCallback).toHaveBeenCalledOnce();
  expect(lateCallback).not.toHaveBeenCalled();
  advanceTime(10_000);
  expect(lateCallback).toHaveBeenCalledOnce();
  advanceTime(60_000);
  expect(earlyCallback).toHaveBeenCalledOnce();
});

test('a timer that another one cancels does not fire, though both are due', () => {
  const callback = vi.fn();
  timers.after(1000, () => cancelTimer());
  const cancelTimer = timers.after(2000, callback);
  elapsed += 5000;
  timers.checkTimers();
  advanceTime(5000);
  expect(callback).not.toHaveBeenCalled();
});

describe('pollTimers', () => {
  async function waitOneSecond() {
    elapsed += 1000;
  }

  test('fires a timer at its deadline while setTimeout is suspended', async () => {
    const fireTimes = [];
    const polling = timers.pollTimers(waitOneSecond, () => true);
    // The auto-lock's AppState listener runs after the clock's, so its timer starts second.
    const expectedTime = elapsed + 30_000;
    timers.after(30_000, () => fireTimes.push(elapsed));
    await polling;
    expect(fireTimes).toEqual([expectedTime]);
  });

  test('stops once no timer is pending', async () => {
    timers.after(3000, vi.fn());
    await timers.pollTimers(waitOneSecond, () => true);
    expect(elapsed).toBe(3000);
  });

  test('stops once setTimeout resumes', async () => {
    timers.after(30_000, vi.fn());
    await timers.pollTimers(waitOneSecond, () => elapsed < 5000);
    expect(elapsed).toBe(5000);
  });
});
