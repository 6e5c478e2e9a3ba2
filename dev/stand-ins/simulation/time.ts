import { memoize } from 'es-toolkit';
import type { StoreApi } from 'zustand/vanilla';
import type { Clock } from '../../../src/device/clock';
import type { PhoneState } from './state';

const offsetFormat = memoize(
  (timeZone: string) => new Intl.DateTimeFormat('en', { timeZone, timeZoneName: 'longOffset' }),
);

export function utcOffsetMinutes(timeZone: string, at: number): number {
  const [, sign, hours = 0, minutes = 0] =
    /GMT([+-])(\d+):(\d+)/.exec(offsetFormat(timeZone).format(at)) ?? [];
  return (sign === '-' ? -1 : 1) * (Number(hours) * 60 + Number(minutes));
}

/** A clock that can be moved. With `frozenAt`, time passes only when it is made to. */
export function simulateTime(state: StoreApi<PhoneState>, frozenAt?: number) {
  const timers = new Set<{ due: number; fire: () => void }>();
  const trueTime = () => (frozenAt ?? Date.now()) + state.getState().passed;

  /** As on a phone, timers stand still in the background. */
  function fireDue() {
    for (const timer of [...timers].sort((a, b) => a.due - b.due)) {
      if (
        state.getState().appState !== 'background' &&
        timer.due <= clock.elapsed() &&
        timers.has(timer)
      )
        timer.fire();
    }
  }

  const clock: Clock = {
    now: () => trueTime() + state.getState().dateShift,
    elapsed: () => trueTime() - state.getState().bootedAt,
    utcOffsetMinutes: (at) => utcOffsetMinutes(state.getState().timeZone, at),
    after(milliseconds, callback) {
      // `setTimeout` can run a millisecond early, and cannot count past 24 days.
      const timeout =
        frozenAt === undefined
          ? setTimeout(fireDue, Math.min(milliseconds + 2, 2 ** 31 - 1))
          : undefined;
      const timer = {
        due: clock.elapsed() + milliseconds,
        fire() {
          cancel();
          callback();
        },
      };
      function cancel() {
        clearTimeout(timeout);
        timers.delete(timer);
      }
      timers.add(timer);
      return cancel;
    },
  };

  return {
    clock,
    fireDue,
    /** Lets time pass. */
    advance: (milliseconds: number) => {
      state.setState(({ passed }) => ({ passed: passed + milliseconds }));
      fireDue();
    },
    /** Changes the date as the phone's settings do: no time passes. */
    setDate: (at: number) => state.setState({ dateShift: at - trueTime() }),
    /** Elapsed time starts again. The app must be started again too. */
    reboot: () => {
      timers.clear();
      state.setState({ bootedAt: trueTime(), appState: 'active' });
    },
  };
}
