import type { Clock } from '../device/clock';

const LONGEST_TIMEOUT = 2 ** 31 - 1;

/**
 * Timers that go by elapsed time. React Native's own follow the wall clock on iOS, and stand still
 * while the phone sleeps on Android, so each of those only prompts a look at `elapsed`.
 */
export function createTimers(elapsed: Clock['elapsed']) {
  const waiting = new Set<() => void>();

  const after: Clock['after'] = (milliseconds, callback) => {
    const due = elapsed() + milliseconds;
    const arm = () => setTimeout(look, Math.min(due - elapsed(), LONGEST_TIMEOUT));
    let timeout = arm();

    function cancel() {
      clearTimeout(timeout);
      waiting.delete(look);
    }

    function look() {
      if (elapsed() >= due) {
        cancel();
        return callback();
      }
      clearTimeout(timeout);
      timeout = arm();
    }

    waiting.add(look);
    return cancel;
  };

  /** Fires what has fallen due, and sets the rest again. */
  function catchUp() {
    for (const look of [...waiting]) if (waiting.has(look)) look();
  }

  return { after, catchUp };
}
