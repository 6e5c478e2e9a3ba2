import {
  blankReminder,
  checkReminder,
  findReminder,
  reminderDraft,
  saveReminder,
  type Reminder,
} from '..';
import { useAskToNotify } from '../../../shell/alarm-permissions';
import { DateField, PickerRow, TimeField } from '../../../shell/DateField';
import { useEdited } from '../../../shell/edited';
import { useForm } from '../../../shell/form';
import type { ScreenProps } from '../../../shell/routes';
import { useSpace } from '../../../shell/session';
import { Button, Card, IconButton, Row, Screen, Text, TextField } from '../../../ui';
import { ReminderTimes } from './ReminderRow';
import { RepeatFields } from './RepeatFields';
import { useCommands } from './useCommands';

function DeleteButton({ reminder }: { reminder: Reminder }) {
  return <IconButton {...useCommands(reminder).remove} />;
}

function Standing({ reminder }: { reminder: Reminder }) {
  const { available } = useCommands(reminder);
  return (
    <Card>
      <Text variant="small" tone="muted">
        <ReminderTimes reminder={reminder} />
      </Text>
      <Row wrap gap="sm">
        {available.map(({ label, onPress }) => (
          <Button key={label} grow kind="secondary" label={label} onPress={onPress} />
        ))}
      </Row>
    </Card>
  );
}

function ReminderForm({ reminder }: { reminder?: Reminder }) {
  const space = useSpace();
  const askToNotify = useAskToNotify();
  const saved = reminder && reminderDraft(reminder, space.clock);
  const form = useForm(saved ?? blankReminder(space.clock), (draft) =>
    checkReminder(draft, space.clock, saved),
  );

  async function save() {
    if (!form.validate()) return;
    await saveReminder(space, form.draft, reminder?.id);
    form.leave();
    await askToNotify();
  }

  return (
    <Screen
      title={reminder ? 'Edit reminder' : 'New reminder'}
      actions={reminder && <DeleteButton reminder={reminder} />}
      footer={<Button label="Save" onPress={save} />}
    >
      {reminder && <Standing reminder={reminder} />}
      <TextField label="Title" autoFocus={!reminder} {...form.text('title')} />
      <PickerRow>
        <DateField
          label={form.draft.repeat === 'none' ? 'Date' : 'First date'}
          {...form.text('day')}
        />
        <TimeField label="Time" {...form.text('time')} />
      </PickerRow>
      <RepeatFields form={form} />
      <TextField
        label="Private note"
        multiline
        help="The notification shows neither this nor the title."
        {...form.text('body')}
      />
    </Screen>
  );
}

export function ReminderScreen({ route }: ScreenProps<'Reminder'>) {
  const { ready, record } = useEdited(findReminder, route.params?.id);
  return ready && <ReminderForm reminder={record} />;
}
