import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import Plus from 'lucide-react-native/icons/plus';
import X from 'lucide-react-native/icons/x';
import type { Time } from '../../../../base/calendar';
import { useAskToNotify } from '../../../../shell/alarm-permissions';
import { TimeField } from '../../../../shell/DateField';
import { useEdited } from '../../../../shell/edited';
import { useForm } from '../../../../shell/form';
import { useFormats } from '../../../../shell/phone';
import type { ScreenProps } from '../../../../shell/routes';
import { useSpace } from '../../../../shell/session';
import {
  Banner,
  Button,
  Column,
  IconButton,
  ListRow,
  Row,
  Section,
  Text,
  TextField,
  useDialogs,
} from '../../../../ui';
import type { Target } from '../../entry';
import {
  checkMedication,
  deleteMedication,
  findMedication,
  saveMedication,
  setMedicationActive,
  type Medication,
} from '../../medications';
import { writeRegimen } from '../../wording';
import { RecordForm } from '../RecordForm';

const USUAL_TIMES = ['08:00', '20:00', '14:00', '22:00'];

interface TimesProps {
  times: Time[];
  error?: string;
  onChange: (times: Time[]) => void;
}

function Times({ times, error, onChange }: TimesProps) {
  const next = USUAL_TIMES.find((time) => !times.includes(time)) ?? '12:00';
  return (
    <Column gap="sm">
      {times.map((time, index) => (
        <Row key={index} style={{ alignItems: 'flex-end' }}>
          <TimeField
            label={`Time ${index + 1}`}
            value={time}
            onChangeText={(picked) =>
              onChange(times.map((old, at) => (at === index ? picked : old)))
            }
          />
          <IconButton
            label={`Remove time ${index + 1}`}
            icon={X}
            tone="muted"
            onPress={() => onChange(times.filter((_time, at) => at !== index))}
          />
        </Row>
      ))}
      <Text role={error ? 'alert' : undefined} variant="small" tone={error ? 'danger' : 'muted'}>
        {error ??
          (times.length > 0
            ? 'A reminder rings at each time, every day from now on.'
            : 'With no time it is taken as needed, and nothing rings.')}
      </Text>
      <Button
        kind="secondary"
        label="Add a time"
        icon={Plus}
        onPress={() => onChange([...times, next])}
      />
    </Column>
  );
}

function History({ medication: { id, current, history } }: { medication: Medication }) {
  const space = useSpace();
  const formats = useFormats();
  return (
    <Section title="History" note="A change holds from now on. Earlier doses stay as they were.">
      <ListRow
        title={current.active ? 'Stop taking' : 'Start again'}
        icon={current.active ? Pause : Play}
        tone="accent"
        onPress={() => setMedicationActive(space, id, !current.active)}
      />
      {[...history].reverse().map((regimen) => (
        <ListRow
          key={regimen.id}
          title={writeRegimen(regimen, formats.time)}
          detail={`From ${formats.day(regimen.sinceDay)}, ${formats.time(regimen.sinceTime)}`}
        />
      ))}
    </Section>
  );
}

function MedicationForm({ target, medication }: { target: Target; medication?: Medication }) {
  const space = useSpace();
  const dialogs = useDialogs();
  const askToNotify = useAskToNotify();
  const name = medication?.name ?? '';
  const { dose = '', times = USUAL_TIMES.slice(0, 1), active = true } = medication?.current ?? {};
  const form = useForm({ name, dose, times }, checkMedication);

  async function save() {
    if (!form.validate()) return;
    await saveMedication(space, target, form.draft);
    form.leave();
    if (form.draft.times.length > 0) await askToNotify();
  }

  async function remove(id: string) {
    const sure = await dialogs.confirm({
      title: `Delete “${name}”?`,
      message:
        'Its dose log goes with it, for good. To keep the log, choose “Stop taking” instead.',
      action: 'Delete medication',
      destructive: true,
    });
    if (sure) await deleteMedication(space, id);
  }

  return (
    <RecordForm noun="medication" target={target} onSave={save} onDelete={remove}>
      {!active && <Banner kind="warning" message="This medication is stopped. No dose is due." />}
      <TextField label="Name" autoFocus={!medication} {...form.text('name')} />
      <TextField
        label="Dose"
        placeholder="5 mg, or 2 tablets"
        autoCapitalize="none"
        {...form.text('dose')}
      />
      <Times
        times={form.draft.times}
        error={form.errors.times}
        onChange={(next) => form.change({ times: next })}
      />
      {medication && <History medication={medication} />}
    </RecordForm>
  );
}

export function MedicationScreen({ route: { params } }: ScreenProps<'Medication'>) {
  const { ready, record } = useEdited(findMedication, params.id);
  return ready && <MedicationForm target={params} medication={record} />;
}
