import type { RemindersPorts } from '../../../src/device/reminders';
import type { Simulation } from '../simulation';
import { simulateAlarms, type Tray } from '../simulation/alarms';

const SAVED_TRAY = 'alarms';
const TICK_MS = 250;

/** Alarms that outlive a reload, as a phone's outlive the app. */
export function createNotifications(simulation: Simulation) {
  const saved = JSON.parse(localStorage.getItem(SAVED_TRAY) ?? 'null') as Tray | null;
  const { alarms, tray, ring } = simulateAlarms(simulation, { saved });
  tray.subscribe((now) => localStorage.setItem(SAVED_TRAY, JSON.stringify(now)));
  ring();
  setInterval(ring, TICK_MS);
  const ports: RemindersPorts = { alarms };
  return { ports, tray };
}
