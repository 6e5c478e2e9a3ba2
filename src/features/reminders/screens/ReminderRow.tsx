import Bell from 'lucide-react-native/icons/bell';
import BellOff from 'lucide-react-native/icons/bell-off';
import BellRing from 'lucide-react-native/icons/bell-ring';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Ellipsis from 'lucide-react-native/icons/ellipsis-vertical';
import Repeat from 'lucide-react-native/icons/repeat';
import { useWindowDimensions } from 'react-native';
import type { Reminder } from '..';
import { useDevice } from '../../../shell/phone';
import { useAppNavigation } from '../../../shell/routes';
import { useCalendar } from '../../../shell/time';
import { Icon, IconButton, ListRow, Text, useDialogs } from '../../../ui';
import { useCommands } from './useCommands';
import { nextText, formatRepeatRule } from './wording';

const MIN_WIDTH_FOR_ICON = 360;

/** When it was due, when it rings next and how it repeats. A `brief` one says only the first of these. */
export function ReminderTimes({ reminder, brief }: { reminder: Reminder; brief?: boolean }) {
  const calendar = useCalendar();
  const { firstWeekday } = useDevice().locale;
  const ahead = [
    nextText(reminder, calendar),
    !brief && formatRepeatRule(reminder, calendar, firstWeekday),
  ]
    .filter(Boolean)
    .join(' · ');
  if (reminder.dueAt === null) return ahead;
  return (
    <>
      <Text variant="label" tone="danger">
        Due: {calendar.moment(reminder.dueAt)}
      </Text>
      {ahead && !brief ? `\n${ahead}` : null}
    </>
  );
}

export function ReminderRow({ reminder, brief }: { reminder: Reminder; brief?: boolean }) {
  const { id, title, status, repeat, dueAt } = reminder;
  const navigation = useAppNavigation();
  const dialogs = useDialogs();
  const { done, snooze, remove, available } = useCommands(reminder);
  const { width, fontScale } = useWindowDimensions();
  const showIcon = width / fontScale >= MIN_WIDTH_FOR_ICON;
  const due = dueAt !== null;
  const glyphs = { active: repeat === 'none' ? Bell : Repeat, paused: BellOff, done: CircleCheck };

  return (
    <ListRow
      title={title}
      detail={<ReminderTimes reminder={reminder} brief={brief} />}
      leading={
        showIcon && <Icon glyph={due ? BellRing : glyphs[status]} tone={due ? 'danger' : 'muted'} />
      }
      lines={brief ? 2 : 4}
      onPress={() => navigation.navigate('Reminder', { id })}
      actions={
        due ? (
          <>
            <IconButton {...snooze} label={`Snooze ${title}`} tone="muted" />
            <IconButton {...done} label={`Mark ${title} as done`} tone="accent" />
          </>
        ) : (
          <IconButton
            label={`More for ${title}`}
            icon={Ellipsis}
            tone="muted"
            onPress={() => dialogs.menu(title, [...available, { ...remove, destructive: true }])}
          />
        )
      }
    />
  );
}
