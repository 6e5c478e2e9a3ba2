import type { RemindersPorts } from '../../../src/device/reminders';
import type { Simulation } from '../simulation';

export const createNotifications: (simulation: Simulation) => { ports: RemindersPorts } = () => ({
  ports: {},
});
