import type { RemindersPorts } from '../device/reminders';
import { alarms } from './alarms';

export const remindersPorts: RemindersPorts = { alarms };
