import Bell from 'lucide-react-native/icons/bell';
import { keepAlarmsToppedUp, reminderSearch } from '../../features/reminders';
import { AlarmKeeper } from '../../features/reminders/screens/AlarmKeeper';
import { ReminderScreen } from '../../features/reminders/screens/ReminderScreen';
import { RemindersScreen } from '../../features/reminders/screens/RemindersScreen';
import { RemindersToday } from '../../features/reminders/screens/RemindersToday';
import type { Feature } from '../feature';

export const reminders: Feature = {
  screens: { Reminders: RemindersScreen, Reminder: ReminderScreen },
  tile: { route: 'Reminders', icon: Bell, tint: 'red' },
  HomeCard: RemindersToday,
  Resident: AlarmKeeper,
  search: reminderSearch,
  start: keepAlarmsToppedUp,
};
