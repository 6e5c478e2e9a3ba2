import { minBy } from 'es-toolkit';
import { createStore } from 'zustand/vanilla';
import { asUtc, DAY, MINUTE } from '../../../src/base/calendar';
import type { Alarms, Trigger } from '../../../src/device/alarms';
import type { Clock } from '../../../src/device/clock';
import type { Simulation } from '.';

export interface Tray {
  /** `due` is when the system will next ring it. */
  pending: { id: string; trigger: Trigger; due: number }[];
  delivered: { id: string; text: string; at: number }[];
}

interface Options extends Partial<Pick<Alarms, 'capacity' | 'repeatsInUtc'>> {
  saved?: Tray | null;
}

const INEXACT_DELAY = 10 * MINUTE;

/**
 * Takes the worst that a system may do: it rings whenever the clock shows the time, so twice in a
 * repeated hour and never in a skipped one. It shares no code with the app's own recurrence.
 */
function nextRing(trigger: Trigger, clock: Clock, after: number): number {
  if (trigger.kind === 'once') return trigger.at;
  const offset = (at: number) =>
    trigger.kind === 'dailyUtc' ? 0 : clock.utcOffsetMinutes(at) * MINUTE;
  const yesterday = after - (after % DAY) - DAY;
  for (let wall = yesterday + asUtc('1970-01-01', trigger.time); ; wall += DAY) {
    if (trigger.kind === 'weekly' && new Date(wall).getUTCDay() !== trigger.weekday) continue;
    if (trigger.kind === 'monthly' && new Date(wall).getUTCDate() !== trigger.day) continue;
    const found = [wall - offset(wall - DAY), wall - offset(wall + DAY)].find(
      (at) => at > after && at + offset(at) === wall,
    );
    if (found !== undefined) return found;
  }
}

/** The system's alarms, with the limits of iOS unless others are given. They ring with the app closed. */
export function simulateAlarms(
  { state, ports: { clock } }: Pick<Simulation, 'state' | 'ports'>,
  { capacity = 64, repeatsInUtc = true, saved }: Options = {},
) {
  const tray = createStore<Tray>(() => saved ?? { pending: [], delivered: [] });
  const without = (id: string) => tray.getState().pending.filter((alarm) => alarm.id !== id);

  function armed(id: string, trigger: Trigger, after: number) {
    const delay = state.getState().permissions.exactAlarms === 'granted' ? 0 : INEXACT_DELAY;
    return { id, trigger, due: nextRing(trigger, clock, after) + delay };
  }

  /** Rings what is due. What the date has `jumped` over rings once, now. */
  function ring(jumped = false) {
    for (;;) {
      const { pending, delivered } = tray.getState();
      const alarm = minBy(pending, ({ due }) => due);
      if (!alarm || alarm.due > clock.now()) return;
      const { id, trigger } = alarm;
      const at = jumped ? clock.now() : alarm.due;
      const allowed = state.getState().permissions.notifications === 'granted';
      tray.setState({
        pending: trigger.kind === 'once' ? without(id) : [...without(id), armed(id, trigger, at)],
        delivered: allowed ? [...delivered, { id, text: 'Reminder', at }] : delivered,
      });
    }
  }

  state.subscribe((now, before) => {
    ring(now.dateShift !== before.dateShift);
    if (now.timeZone === before.timeZone && now.bootedAt === before.bootedAt) return;
    const pending = tray
      .getState()
      .pending.map(({ id, trigger }) => armed(id, trigger, clock.now()));
    tray.setState({ pending });
  });

  const alarms: Alarms = {
    capacity,
    repeatsInUtc,
    set(id, trigger) {
      const others = without(id);
      if (trigger.kind === 'once' && trigger.at <= clock.now())
        return Promise.reject(new Error('The instant has passed'));
      if (trigger.kind === 'dailyUtc' && !repeatsInUtc)
        return Promise.reject(new Error('This system has no such trigger'));
      if (others.length < capacity)
        tray.setState({ pending: [...others, armed(id, trigger, clock.now())] });
      return Promise.resolve();
    },
    cancel: (id) => Promise.resolve(tray.setState({ pending: without(id) })),
    pending: () => Promise.resolve(tray.getState().pending.map(({ id }) => id)),
    clearDelivered: () => Promise.resolve(tray.setState({ delivered: [] })),
  };

  return { alarms, tray, ring: () => ring() };
}
