import { dueReminders } from '..';
import { useAppNavigation } from '../../../shell/routes';
import { useLiveNow } from '../../../shell/time';
import { ListRow, Section } from '../../../ui';
import { ReminderRow } from './ReminderRow';

const SHOWN = 3;

export function RemindersToday() {
  const navigation = useAppNavigation();
  const due = useLiveNow(dueReminders, SHOWN);
  if (!due?.count) return null;
  return (
    <Section title="Reminders today">
      {due.first.map((reminder) => (
        <ReminderRow key={reminder.id} reminder={reminder} brief />
      ))}
      {due.count > SHOWN && (
        <ListRow
          title={`Show all ${due.count}`}
          tone="accent"
          onPress={() => navigation.navigate('Reminders')}
        />
      )}
    </Section>
  );
}
