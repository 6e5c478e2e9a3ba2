import {
  AndroidImportance,
  AndroidNotificationPriority,
  cancelScheduledNotificationAsync,
  dismissAllNotificationsAsync,
  getAllScheduledNotificationsAsync,
  SchedulableTriggerInputTypes as Type,
  scheduleNotificationAsync,
  setNotificationChannelAsync,
  type SchedulableNotificationTriggerInput,
} from 'expo-notifications';
import { Platform } from 'react-native';
import type { Alarms, Trigger } from '../device/alarms';

const channelId = 'reminders';
const isIos = Platform.OS === 'ios';
let hasChannel = isIos;

// The `alarmClock` delivery is not used: it shows the next alarm's time on the lock screen.
function inputFor(trigger: Trigger): SchedulableNotificationTriggerInput {
  if (trigger.kind === 'once') return { type: Type.DATE, date: trigger.at, channelId };
  const at = { hour: Number(trigger.time.slice(0, 2)), minute: Number(trigger.time.slice(3)) };
  switch (trigger.kind) {
    case 'daily':
      return { type: Type.DAILY, ...at, channelId };
    case 'weekly':
      return { type: Type.WEEKLY, weekday: trigger.weekday + 1, ...at, channelId };
    case 'monthly':
      return { type: Type.MONTHLY, day: trigger.day, ...at, channelId };
    case 'dailyUtc':
      return { type: Type.CALENDAR, repeats: true, timezone: 'GMT', ...at };
  }
}

export const alarms: Alarms = {
  // iOS keeps 64 and drops the rest. Android throws at an app's 501st alarm.
  capacity: isIos ? 64 : 450,
  repeatsInUtc: isIos,
  async set(identifier, trigger) {
    if (!hasChannel) {
      // A dot on the launcher's icon would give the calculator away.
      const channel = { name: 'Reminders', importance: AndroidImportance.HIGH, showBadge: false };
      await setNotificationChannelAsync(channelId, channel);
      hasChannel = true;
    }
    await scheduleNotificationAsync({
      identifier,
      content: { title: 'Reminder', sound: true, priority: AndroidNotificationPriority.HIGH },
      trigger: inputFor(trigger),
    });
  },
  cancel: cancelScheduledNotificationAsync,
  pending: async () =>
    (await getAllScheduledNotificationsAsync()).map(({ identifier }) => identifier),
  clearDelivered: dismissAllNotificationsAsync,
};
