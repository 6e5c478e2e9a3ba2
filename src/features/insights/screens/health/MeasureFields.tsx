import type { useForm } from '../../../../shell/form';
import { useDevice } from '../../../../shell/phone';
import { Column, Field, Row, TextField } from '../../../../ui';
import { Segments } from '../../../../ui/Segments';
import { measureOf, type ReadingDraft } from '../../measures';
import { MOODS, writeMeasure } from '../../wording';
import { NumberField } from '../NumberField';

const UNITS = [
  { value: 'kg', label: 'kg' },
  { value: 'lb', label: 'lb' },
] as const;

const SCORES = Object.keys(MOODS).map((value) => ({ value, label: value }));

export function MeasureFields({ form }: { form: ReturnType<typeof useForm<ReadingDraft>> }) {
  const { locale } = useDevice();
  const { type, value1, weightUnit } = form.draft;
  const write = () => writeMeasure(measureOf(form.draft, locale), locale);

  if (type === 'bp') {
    return (
      <Row gap="md" style={{ alignItems: 'flex-start' }}>
        <Column grow>
          <TextField
            label="Systolic"
            help="Upper, in mmHg"
            inputMode="numeric"
            {...form.text('value1')}
          />
        </Column>
        <Column grow>
          <TextField
            label="Diastolic"
            help="Lower, in mmHg"
            inputMode="numeric"
            {...form.text('value2')}
          />
        </Column>
      </Row>
    );
  }
  if (type === 'mood') {
    return (
      <Field
        label="Mood"
        help={MOODS[value1] ?? 'From 1 for very low to 5 for very good'}
        error={form.errors.value1}
      >
        <Segments
          label="Mood"
          options={SCORES}
          value={value1}
          onChange={form.text('value1').onChangeText}
        />
      </Field>
    );
  }
  if (type === 'sleep')
    return <NumberField label="Hours of sleep" write={write} {...form.text('value1')} />;
  return (
    <>
      <NumberField label="Weight" write={write} {...form.text('value1')} />
      <Segments
        label="Unit"
        options={UNITS}
        value={weightUnit}
        onChange={(unit) => form.change({ weightUnit: unit })}
      />
    </>
  );
}
