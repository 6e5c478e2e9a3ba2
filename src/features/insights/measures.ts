import type { Day, Time } from '../../base/calendar';
import type { FieldErrors } from '../../base/fields';
import { readings, type Measure } from '../../storage/schema/insights';
import { checkDay, type EntryContext } from './entry';
import { readNumber, type NumberLocale } from './numbers';

export const READING_TYPES = readings.type.enumValues;
export type ReadingType = (typeof READING_TYPES)[number];

export interface ReadingDraft {
  type: ReadingType;
  /** The systolic pressure, or the only value. */
  value1: string;
  /** The diastolic pressure. */
  value2: string;
  weightUnit: 'kg' | 'lb';
  day: Day;
  time: Time;
  note: string;
}

const UNITS = { bp: 'mmHg', sleep: 'h', mood: 'of 5' } as const;

const LIMITS = {
  mmHg: { least: 40, most: 300, whole: true, message: 'Enter a whole number from 40 to 300.' },
  kg: { least: 0.1, most: 700, whole: false, message: 'Enter a weight above 0, up to 700 kg.' },
  lb: { least: 0.1, most: 1500, whole: false, message: 'Enter a weight above 0, up to 1500 lb.' },
  h: { least: 0, most: 24, whole: false, message: 'Enter from 0 to 24 hours.' },
  'of 5': { least: 1, most: 5, whole: true, message: 'Choose a mood from 1 to 5.' },
};

function getTypedValues({ type, value1, value2 }: ReadingDraft): string[] {
  if (type !== 'bp') return [value1];
  // A pasted "120/80" is all in `value1`. A typed one has its slash in `value2`, as the focus moves on.
  const pair = value1.split('/');
  return pair.length === 2 && !value2.trim() ? pair : [value1, value2.replace(/^\s*\//, '')];
}

/** What a draft will be saved as. A value that is no number comes out empty. */
export const measureOf = (draft: ReadingDraft, locale: NumberLocale): Measure => ({
  values: getTypedValues(draft).map((text) => readNumber(text, locale)?.value ?? ''),
  unit: draft.type === 'weight' ? draft.weightUnit : UNITS[draft.type],
});

export function checkReading(
  draft: ReadingDraft,
  { locale, today }: EntryContext,
): FieldErrors<ReadingDraft> {
  const { values, unit } = measureOf(draft, locale);
  const { least, most, whole, message } = LIMITS[unit];
  const [value1, value2] = values
    .map(parseFloat)
    .map((value) => value >= least && value <= most && (!whole || Number.isInteger(value)))
    .map((fits) => (fits ? undefined : message));
  const inverted = draft.type === 'bp' && !value2 && Number(values[0]) <= Number(values[1]);
  return {
    value1: value1 ?? (inverted ? 'Systolic must be higher' : undefined),
    value2,
    day: checkDay(draft.day, today),
  };
}

const KG_PER_LB = 0.45359237;

/** A measure's values in a unit of the same kind. */
export function valuesIn({ values, unit }: Measure, wanted: Measure['unit']): number[] {
  const factor = unit === wanted ? 1 : wanted === 'kg' ? KG_PER_LB : 1 / KG_PER_LB;
  return values.map((value) => Number(value) * factor);
}

/** Whether `text` is a valid pressure. None is a prefix of another, so no digit can follow it. */
export const isCompletePressure = (text: string): boolean =>
  /^\d+$/.test(text) && Number(text) >= LIMITS.mmHg.least && Number(text) <= LIMITS.mmHg.most;
