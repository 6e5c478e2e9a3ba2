import AlarmClock from 'lucide-react-native/icons/alarm-clock';
import Check from 'lucide-react-native/icons/check';
import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import Trash from 'lucide-react-native/icons/trash';
import Undo from 'lucide-react-native/icons/undo-2';
import { deleteReminder, markDone, setPaused, snoozeReminder, type Reminder } from '..';
import { DAY, HOUR, MINUTE } from '../../../base/calendar';
import { useSpace } from '../../../shell/session';
import { useDialogs } from '../../../ui';

const SNOOZES = [
  { value: 10 * MINUTE, label: '10 minutes' },
  { value: 30 * MINUTE, label: '30 minutes' },
  { value: HOUR, label: '1 hour' },
  { value: 3 * HOUR, label: '3 hours' },
  { value: DAY, label: '1 day' },
];

/** What can be done with a reminder. `available` leaves out deleting, which always can. */
export function useCommands({ id, status, repeat, dueAt, snoozedUntil }: Reminder) {
  const space = useSpace();
  const dialogs = useDialogs();
  const report = (message: string) => (undo: () => unknown) => dialogs.toast(message, { undo });
  const hasRung = dueAt !== null || snoozedUntil !== null;
  const skips = repeat !== 'none' && !hasRung;

  async function askSnooze() {
    const duration = await dialogs.choose({ title: 'Snooze for', options: SNOOZES });
    if (duration) await snoozeReminder(space, id, duration).then(report('Snoozed'));
  }

  const done = {
    label: skips ? 'Done early' : 'Done',
    detail: skips ? 'It will not ring next time, and goes on after that.' : undefined,
    icon: Check,
    onPress: () => markDone(space, id).then(report('Marked as done')),
  };
  const snooze = { label: 'Snooze', icon: AlarmClock, onPress: askSnooze };
  const pause = { label: 'Pause', icon: Pause, onPress: () => setPaused(space, id, true) };
  const resume = { label: 'Resume', icon: Play, onPress: () => setPaused(space, id, false) };
  const remove = {
    label: 'Delete',
    icon: Trash,
    onPress: () => deleteReminder(space, id).then(report('Reminder deleted')),
  };
  const available = {
    active: hasRung ? [done, snooze, pause] : [done, pause],
    paused: [resume],
    done: [{ ...resume, label: 'Not done', icon: Undo }],
  }[status];

  return { done, snooze, remove, available };
}
