import { useRef, type ComponentRef } from 'react';
import type { TextInput } from 'react-native';
import type { useForm } from '../../../../shell/form';
import { useDevice } from '../../../../shell/phone';
import { Column, Field, Row, Segments, TextField } from '../../../../ui';
import { isCompletePressure, measureOf, type ReadingDraft } from '../../measures';
import { MOODS, writeMeasure } from '../../wording';
import { NumberField } from '../NumberField';

const UNITS = [
  { value: 'kg', label: 'kg' },
  { value: 'lb', label: 'lb' },
] as const;

const SCORES = Object.keys(MOODS).map((value) => ({ value, label: value }));

interface MeasureFieldsProps {
  form: ReturnType<typeof useForm<ReadingDraft>>;
  autoFocus: boolean;
}

function PressureFields({ form, autoFocus }: MeasureFieldsProps) {
  const diastolicRef = useRef<ComponentRef<typeof TextInput>>(null);
  const systolicField = form.text('value1');

  // The iOS number pad has no Next key.
  function changeSystolic(text: string) {
    systolicField.onChangeText(text);
    if (isCompletePressure(text) && form.draft.value2 === '') diastolicRef.current?.focus();
  }

  return (
    <Row gap="md" style={{ alignItems: 'flex-start' }}>
      <Column grow>
        <TextField
          label="Systolic"
          help="Upper, in mmHg"
          inputMode="numeric"
          autoFocus={autoFocus}
          {...systolicField}
          onChangeText={changeSystolic}
        />
      </Column>
      <Column grow>
        <TextField
          ref={diastolicRef}
          label="Diastolic"
          help="Lower, in mmHg"
          inputMode="numeric"
          {...form.text('value2')}
        />
      </Column>
    </Row>
  );
}

export function MeasureFields({ form, autoFocus }: MeasureFieldsProps) {
  const { locale } = useDevice();
  const { type, value1, weightUnit } = form.draft;
  const numberField = {
    ...form.text('value1'),
    autoFocus,
    write: () => writeMeasure(measureOf(form.draft, locale), locale),
  };

  if (type === 'bp') return <PressureFields form={form} autoFocus={autoFocus} />;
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
    return (
      <NumberField
        label="Hours of sleep"
        help="For the night that ended on this date"
        {...numberField}
      />
    );
  return (
    <>
      <NumberField label="Weight" {...numberField} />
      <Segments
        label="Unit"
        options={UNITS}
        value={weightUnit}
        onChange={(unit) => form.change({ weightUnit: unit })}
      />
    </>
  );
}
