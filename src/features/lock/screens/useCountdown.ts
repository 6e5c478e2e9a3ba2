import { useCallback, useSyncExternalStore } from 'react';
import { SECOND } from '../../../base/calendar';
import { useDevice } from '../../../shell/phone';

const TICK_MS = 250;

/** The time left until an elapsed time, as `m:ss`, or null when none is. */
export function useCountdown(until: number | null): string | null {
  const { clock } = useDevice();

  const subscribe = useCallback(
    (onTick: () => void) => {
      let cancel: (() => void) | undefined;
      function tick() {
        if (clock.elapsed() < (until ?? 0)) cancel = clock.after(TICK_MS, tick);
        onTick();
      }
      tick();
      return () => cancel?.();
    },
    [clock, until],
  );
  const seconds = useSyncExternalStore(subscribe, () =>
    Math.max(0, Math.ceil(((until ?? 0) - clock.elapsed()) / SECOND)),
  );

  if (seconds === 0) return null;
  return `${Math.floor(seconds / 60)}:${String(seconds % 60).padStart(2, '0')}`;
}
