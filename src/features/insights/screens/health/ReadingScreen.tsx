import { wallClock } from '../../../../base/calendar';
import { DateField, PickerRow, TimeField } from '../../../../shell/DateField';
import { useEdited } from '../../../../shell/edited';
import { useForm } from '../../../../shell/form';
import { useLive } from '../../../../shell/live';
import { useDevice } from '../../../../shell/phone';
import { useAppNavigation, type ScreenProps } from '../../../../shell/routes';
import { useSpace } from '../../../../shell/session';
import { useCalendar } from '../../../../shell/time';
import { TextField, useDialogs } from '../../../../ui';
import type { Target } from '../../entry';
import { checkReading, type ReadingDraft } from '../../measures';
import {
  deleteReading,
  findReading,
  listReadings,
  readingDraft,
  saveReading,
} from '../../readings';
import { RecordForm } from '../RecordForm';
import { MeasureFields } from './MeasureFields';
import { TypeChoice } from './TypeChoice';

function ReadingForm({ target, initial }: { target: Target; initial: ReadingDraft }) {
  const space = useSpace();
  const navigation = useAppNavigation();
  const { locale } = useDevice();
  const { today } = useCalendar();
  const { toast } = useDialogs();
  const form = useForm(initial, (draft) => checkReading(draft, { locale, today }));
  const { type } = form.draft;

  async function save() {
    if (!form.validate()) return;
    await saveReading(space, target, form.draft, locale);
    form.leave();
    navigation.navigate('Insights', { tab: 'health', type });
  }

  return (
    <RecordForm
      noun="reading"
      target={target}
      onSave={save}
      onDelete={async (id) => toast('Reading deleted', { undo: await deleteReading(space, id) })}
    >
      {!target.id && (
        <TypeChoice
          value={type}
          onChange={(next) => next !== type && form.change({ type: next, value1: '', value2: '' })}
        />
      )}
      <MeasureFields form={form} autoFocus={!target.id} />
      <PickerRow>
        <DateField label="Date" {...form.text('day')} />
        <TimeField label="Time" {...form.text('time')} />
      </PickerRow>
      <TextField label="Note" {...form.text('note')} />
    </RecordForm>
  );
}

export function ReadingScreen({ route: { params } }: ScreenProps<'Reading'>) {
  const { clock, locale } = useDevice();
  const { ready, record } = useEdited(findReading, params.id);
  const weights = useLive(listReadings, { offset: 0, limit: 1 }, params.profileId, 'weight');
  if (!ready || !weights) return null;
  const inKilograms = weights[0] ? weights[0].unit === 'kg' : locale.usesMetric;
  const blank: ReadingDraft = {
    ...wallClock(clock, clock.now()),
    type: params.type,
    value1: '',
    value2: '',
    weightUnit: inKilograms ? 'kg' : 'lb',
    note: '',
  };
  return <ReadingForm target={params} initial={record ? readingDraft(record, locale) : blank} />;
}
