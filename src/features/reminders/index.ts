export { followSpace, getScheduledUntilStore, keepAlarmsToppedUp } from './alarms/arming';
export { deleteReminder, markDone, saveReminder, setPaused, snoozeReminder } from './changes';
export { blankReminder, checkReminder, reminderDraft, type ReminderDraft } from './drafts';
export {
  dueReminders,
  findReminder,
  listReminders,
  noteUnlock,
  remindersIn,
  type Reminder,
} from './lists';
export { reminderSearch } from './search';
