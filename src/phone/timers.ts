import type { Clock } from '../device/clock';

const MAX_TIMEOUT_MS = 2 ** 31 - 1;

/**
 * Timers on the `elapsed` clock. React Native's timers follow the wall clock on iOS, and exclude
 * system sleep on Android, so a `setTimeout` callback only triggers a comparison with the deadline.
 */
export function createTimers(elapsed: Clock['elapsed']) {
  const pendingChecks = new Set<() => void>();

  const after: Clock['after'] = (milliseconds, callback) => {
    const deadline = elapsed() + milliseconds;
    const scheduleCheck = () =>
      setTimeout(checkDeadline, Math.min(deadline - elapsed(), MAX_TIMEOUT_MS));
    let timeout = scheduleCheck();

    function cancelTimer() {
      clearTimeout(timeout);
      pendingChecks.delete(checkDeadline);
    }

    function checkDeadline() {
      if (elapsed() >= deadline) {
        cancelTimer();
        return callback();
      }
      clearTimeout(timeout);
      timeout = scheduleCheck();
    }

    pendingChecks.add(checkDeadline);
    return cancelTimer;
  };

  /** Fires the timers that are due, and reschedules the others. */
  function checkTimers() {
    for (const checkDeadline of [...pendingChecks])
      if (pendingChecks.has(checkDeadline)) checkDeadline();
  }

  /** Replaces `setTimeout` for as long as it `isSuspended` and a timer is pending. */
  async function pollTimers(waitForInterval: () => Promise<void>, isSuspended: () => boolean) {
    do {
      await waitForInterval();
      checkTimers();
    } while (isSuspended() && pendingChecks.size > 0);
  }

  return { after, checkTimers, pollTimers };
}
