import { useEdited } from '../../../../shell/edited';
import { useForm } from '../../../../shell/form';
import type { ScreenProps } from '../../../../shell/routes';
import { useSpace } from '../../../../shell/session';
import { ChipChoice, Field, TextField, useDialogs } from '../../../../ui';
import type { Target } from '../../entry';
import { checkHabit, deleteHabit, findHabit, saveHabit, type HabitDraft } from '../../habits';
import { RecordForm } from '../RecordForm';

const TARGETS = [1, 2, 3, 4, 5, 6, 7].map((value) => ({
  value,
  label: value === 7 ? 'Every day' : String(value),
}));

function HabitForm({ target, habit }: { target: Target; habit: HabitDraft }) {
  const space = useSpace();
  const dialogs = useDialogs();
  const form = useForm(habit, checkHabit);

  async function save() {
    if (!form.validate()) return;
    await saveHabit(space, target, form.draft);
    form.leave();
  }

  async function remove(id: string) {
    const sure = await dialogs.confirm({
      title: `Delete “${habit.name}”?`,
      message: 'All its ticked days go with it. This cannot be undone.',
      action: 'Delete habit',
      destructive: true,
    });
    if (sure) await deleteHabit(space, id);
  }

  return (
    <RecordForm noun="habit" target={target} onSave={save} onDelete={remove}>
      <TextField label="Name" autoFocus={!target.id} {...form.text('name')} />
      <Field label="Days a week">
        <ChipChoice
          label="Days a week"
          options={TARGETS}
          value={form.draft.targetPerWeek}
          onChange={(targetPerWeek) => form.change({ targetPerWeek })}
        />
      </Field>
    </RecordForm>
  );
}

export function HabitScreen({ route: { params } }: ScreenProps<'Habit'>) {
  const { ready, record = { name: '', targetPerWeek: 7 } } = useEdited(findHabit, params.id);
  return ready && <HabitForm target={params} habit={record} />;
}
