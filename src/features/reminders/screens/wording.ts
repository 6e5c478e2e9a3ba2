import type { Reminder } from '..';
import { weekdaysFrom } from '../../../base/calendar';
import type { Calendar } from '../../../shell/time';

export function formatRepeatRule(reminder: Reminder, calendar: Calendar, firstWeekday: number) {
  const { repeat, weekdays, everyHours, firstDay } = reminder;
  if (repeat === 'none') return null;
  if (repeat === 'daily') return 'Daily';
  if (repeat === 'monthly') return `Monthly on\u00a0day\u00a0${Number(firstDay.slice(8))}`;
  if (repeat === 'hourly') return everyHours === 1 ? 'Every hour' : `Every ${everyHours} hours`;
  if (weekdays.length === 7) return 'Every day';
  const chosen = weekdaysFrom(firstWeekday).filter((weekday) => weekdays.includes(weekday));
  return `Every ${chosen.map(calendar.weekday).join(', ')}`;
}

/** When it rings next, or why it will not. */
export function nextText(
  { status, nextAt, snoozedUntil, updatedAt }: Reminder,
  calendar: Calendar,
) {
  if (status === 'paused') return 'Paused';
  if (status === 'done') return `Done: ${calendar.moment(updatedAt)}`;
  if (nextAt === null) return null;
  return `${nextAt === snoozedUntil ? 'Snoozed until' : 'Next'}: ${calendar.moment(nextAt)}`;
}
