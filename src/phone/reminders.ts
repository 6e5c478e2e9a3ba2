import type { RemindersPorts } from '../device/reminders';

export const remindersPorts: RemindersPorts = {};
