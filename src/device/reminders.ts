import type { Alarms } from './alarms';

export interface RemindersPorts {
  alarms: Alarms;
}
