import type { Simulation } from '../simulation';
import { simulateAlarms, type Tray } from '../simulation/alarms';

const SAVED_TRAY = 'alarms';
const TICK_MS = 250;

/** Persists alarms across reloads, as the OS does across app restarts. */
export function createNotifications(simulation: Simulation) {
  const saved = JSON.parse(localStorage.getItem(SAVED_TRAY) ?? 'null') as Tray | null;
  const { alarms, tray, ring } = simulateAlarms(simulation, { saved });
  tray.subscribe((state) => localStorage.setItem(SAVED_TRAY, JSON.stringify(state)));
  ring();
  setInterval(ring, TICK_MS);
  return { alarms, tray };
}
