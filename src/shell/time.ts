import { useCallback, useSyncExternalStore } from 'react';
import { MINUTE, today as todayOf, wallClock } from '../base/calendar';
import { dayNames } from '../base/day-names';
import type { Space } from '../storage/space';
import { useLive } from './live';
import { useDevice, useFormats } from './phone';

/** Draws the component again whenever the phone's clock shows another minute. */
export function useMinute(): number {
  const { clock, lifecycle } = useDevice();
  const subscribe = useCallback(
    (onChange: () => void) => {
      const wait = () => clock.after(MINUTE - (clock.now() % MINUTE), tick);
      let cancel = wait();
      function tick() {
        cancel();
        cancel = wait();
        onChange();
      }
      const stop = lifecycle.onChange(tick);
      return () => {
        cancel();
        stop();
      };
    },
    [clock, lifecycle],
  );
  return useSyncExternalStore(subscribe, () => Math.floor(clock.now() / MINUTE));
}

/** Like `useLive`, for a query whose answer also changes as time passes. */
export function useLiveNow<Value, const Args extends unknown[]>(
  query: (space: Space, ...args: Args) => Promise<Value>,
  ...args: NoInfer<Args>
): Value | undefined {
  return useLive<Value, [Args, number]>((space, now) => query(space, ...now), args, useMinute());
}

export type Calendar = ReturnType<typeof useCalendar>;

/** Today, and brief names for the days and times around it. */
export function useCalendar() {
  const { clock, locale } = useDevice();
  const { time } = useFormats();
  const today = todayOf(clock);
  const names = dayNames(locale.tag, today);

  /** "Tomorrow, 09:00". */
  function moment(at: number): string {
    const wall = wallClock(clock, at);
    return `${names.day(wall.day)}, ${time(wall.time)}`;
  }

  return { ...names, today, time, moment };
}
