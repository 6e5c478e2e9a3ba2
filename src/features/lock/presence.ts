import { SECOND } from '../../base/calendar';
import { elapsedSince } from '../../base/elapsed';
import type { Device } from '../../device';
import type { AppState, Unsubscribe } from '../../device/system';

const AWAY_MS = 30 * SECOND;

export type PresenceEvent = { type: 'left' } | { type: 'stayedAway' } | { type: 'returned' };

/** Reports the app leaving and returning. Timers stop in the background, so the return is checked too. */
export function watchPresence(
  { clock, lifecycle }: Pick<Device, 'clock' | 'lifecycle'>,
  report: (event: PresenceEvent) => void,
): Unsubscribe {
  let away: { since: number; cancel: () => void } | null = null;

  function onChange(state: AppState) {
    if (state === 'background') {
      away ??= {
        since: clock.elapsed(),
        cancel: clock.after(AWAY_MS, () => report({ type: 'stayedAway' })),
      };
    }
    if (state !== 'active') return report({ type: 'left' });
    if (away && elapsedSince(away.since, clock.elapsed()) > AWAY_MS) report({ type: 'stayedAway' });
    away?.cancel();
    away = null;
    report({ type: 'returned' });
  }

  const stop = lifecycle.onChange(onChange);
  return () => {
    away?.cancel();
    stop();
  };
}
