import { groupBy } from 'es-toolkit';
import Bell from 'lucide-react-native/icons/bell';
import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { alarmOutlook, listReminders, type Reminder } from '..';
import { AlarmPermissions } from '../../../shell/alarm-permissions';
import { useDevice, useFormats } from '../../../shell/phone';
import type { ScreenProps } from '../../../shell/routes';
import { useLiveNow } from '../../../shell/time';
import { Banner, Button, EmptyState, Screen, Section } from '../../../ui';
import { MedicineTimes } from './MedicineTimes';
import { ReminderRow } from './ReminderRow';

const FIRST_ROWS = 20;
const MORE_ROWS = 50;

const HEADINGS: Record<Reminder['group'], string> = {
  fresh: 'Due since you last unlocked',
  overdue: 'Still due',
  upcoming: 'Upcoming',
  paused: 'Paused',
  done: 'Done',
};

export function RemindersScreen({ navigation }: ScreenProps<'Reminders'>) {
  const { capacity, repeatsInUtc } = useDevice().alarms;
  const formats = useFormats();
  const [limit, setLimit] = useState(FIRST_ROWS);
  const reminders = useLiveNow(listReminders, limit + 1);
  const { reach, nextDoseAt } = useLiveNow(alarmOutlook, { capacity, repeatsInUtc }) ?? {};
  const shown = reminders?.slice(0, limit) ?? [];
  const add = { label: 'New reminder', icon: Plus, onPress: () => navigation.navigate('Reminder') };

  return (
    <Screen title="Reminders" mainAction={shown.length > 0 && add}>
      <AlarmPermissions needed={shown.length > 0 || Boolean(nextDoseAt)} />
      {Object.entries(groupBy(shown, ({ group }) => HEADINGS[group])).map(([heading, group]) => (
        <Section key={heading} title={heading}>
          {group.map((reminder) => (
            <ReminderRow key={reminder.id} reminder={reminder} />
          ))}
        </Section>
      ))}
      {reminders && reminders.length > limit && (
        <Button kind="plain" label="Show more" onPress={() => setLimit(limit + MORE_ROWS)} />
      )}
      {nextDoseAt ? <MedicineTimes nextAt={nextDoseAt} /> : null}
      {reach ? (
        <Banner
          title={`Alarms are set up to ${formats.instant(reach)}`}
          message="The phone cannot repeat some of them by itself. Opening the app, even without unlocking, sets them further ahead."
        />
      ) : null}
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
