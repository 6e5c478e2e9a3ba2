import { groupBy, partition } from 'es-toolkit';
import Bell from 'lucide-react-native/icons/bell';
import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { useStore } from 'zustand';
import { getScheduledUntilStore, listReminders, type Reminder } from '..';
import { AlarmPermissions } from '../../../shell/alarm-permissions';
import { useFormats } from '../../../shell/phone';
import type { ScreenProps } from '../../../shell/routes';
import { useSession } from '../../../shell/session';
import { useLiveNow } from '../../../shell/time';
import { Banner, Button, EmptyState, Screen, Section } from '../../../ui';
import { listDoseSummaries } from '../../insights';
import { MedicineTimes } from './MedicineTimes';
import { ReminderRow } from './ReminderRow';

const FIRST_ROWS = 15;
const MORE_ROWS = 50;

const HEADINGS: Record<Reminder['group'], string> = {
  fresh: 'Due since you last unlocked',
  overdue: 'Still due',
  upcoming: 'Upcoming',
  paused: 'Paused',
  done: 'Done',
};

const ReminderSections = ({ reminders }: { reminders: Reminder[] }) =>
  Object.entries(groupBy(reminders, ({ group }) => HEADINGS[group])).map(([heading, group]) => (
    <Section key={heading} title={heading}>
      {group.map((reminder) => (
        <ReminderRow key={reminder.id} reminder={reminder} />
      ))}
    </Section>
  ));

export function RemindersScreen({ navigation }: ScreenProps<'Reminders'>) {
  const formats = useFormats();
  const [limit, setLimit] = useState(FIRST_ROWS);
  const reminders = useLiveNow(listReminders, limit + 1);
  const scheduledUntil = useStore(getScheduledUntilStore(useSession()));
  const doseSummaries = useLiveNow(listDoseSummaries) ?? [];
  const visible = reminders?.slice(0, limit) ?? [];
  const [active, inactive] = partition(visible, ({ status }) => status === 'active');
  const add = { label: 'New reminder', icon: Plus, onPress: () => navigation.navigate('Reminder') };

  return (
    <Screen title="Reminders" mainAction={visible.length > 0 && add}>
      <AlarmPermissions needed={active.length + doseSummaries.length > 0} />
      <ReminderSections reminders={active} />
      {doseSummaries.length > 0 && <MedicineTimes summaries={doseSummaries} />}
      {scheduledUntil ? (
        <Banner
          title={`Alarms are set up to ${formats.instant(scheduledUntil)}`}
          message="The phone cannot repeat some of them by itself. Opening the app, even without unlocking, sets them further ahead."
        />
      ) : null}
      <ReminderSections reminders={inactive} />
      {reminders && reminders.length > limit && (
        <Button kind="plain" label="Show more" onPress={() => setLimit(limit + MORE_ROWS)} />
      )}
      {reminders?.length === 0 && (
        <EmptyState
          icon={Bell}
          tint="red"
          title="No reminders yet"
          message="The lock screen shows only the word “Reminder”. What it is about stays in here."
          action={add}
        />
      )}
    </Screen>
  );
}
