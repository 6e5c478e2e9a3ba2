import * as v from 'valibot';
import { MINUTE } from '../../base/calendar';
import { elapsedSince } from '../../base/elapsed';
import type { Lifecycle, Unsubscribe } from '../../device/system';
import type { Session } from '../../session/session';
import { preference } from '../../storage/preferences';
import type { Space } from '../../storage/space';

export const IDLE_MINUTES = [1, 2, 5, 15, 30, 60] as const;
type IdleMinutes = (typeof IDLE_MINUTES)[number];

const USUAL: IdleMinutes = 5;

/** Each space has its own, so that nothing done in a decoy keeps another space open for longer. */
const idleMinutes = preference('idle-minutes', v.picklist(IDLE_MINUTES), USUAL);

export const readIdleMinutes = (space: Space) => idleMinutes.get(space.db);

export const saveIdleMinutes = (space: Space, minutes: IdleMinutes) =>
  space.write((tx) => idleMinutes.set(tx, minutes));

/** Calls back once a session has gone untouched, with no job running, for as long as its space allows. */
export function watchIdle(session: Session, lifecycle: Lifecycle, onIdle: () => void): Unsubscribe {
  const { space, jobs } = session;
  let minutes = USUAL;
  let watching = true;
  let cancelTimer: Unsubscribe | undefined;

  function check() {
    cancelTimer?.();
    if (!watching || jobs.running.getState().length > 0) return;
    const left = minutes * MINUTE - elapsedSince(session.touchedAt(), space.clock.elapsed());
    if (left > 0) cancelTimer = space.clock.after(left, check);
    else onIdle();
  }

  async function followSetting() {
    minutes = await readIdleMinutes(space).catch(() => minutes);
    check();
  }

  const stops = [
    // Timers stand still in the background.
    lifecycle.onChange(check),
    space.onWrite(() => void followSetting()),
    jobs.running.subscribe((running) => {
      if (running.length === 0) session.touch();
      check();
    }),
  ];
  check();
  void followSetting();

  return () => {
    watching = false;
    cancelTimer?.();
    for (const stop of stops) stop();
  };
}
