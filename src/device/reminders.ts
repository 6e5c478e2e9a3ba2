export type RemindersPorts = object;
