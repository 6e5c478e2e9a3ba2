import { faker } from '@faker-js/faker/locale/en_GB';
import {
  addDays,
  daysIn,
  daysUpTo,
  instantOf,
  MINUTE,
  today,
  type Day,
  type DayRange,
} from '../../src/base/calendar';
import {
  dosesIn,
  logDose,
  saveExpense,
  saveHabit,
  saveMedication,
  saveProfile,
  saveReading,
  tickHabit,
  type ReadingType,
} from '../../src/features/insights';
import type { HabitDraft } from '../../src/features/insights/habits';
import type { MedicationDraft } from '../../src/features/insights/medications';
import { SELF_PROFILE_ID } from '../../src/storage/schema/insights';
import type { Space } from '../../src/storage/space';
import type { SeedSize } from './sizes';
import { backdateSpace, runInTransaction } from './space';

interface SampleProfile {
  /** `probability` applies to each day, and `amount` is the mean. */
  expenses: { category: string; probability: number; amount: number; notes: string[] }[];
  baseline: { systolic: number; diastolic: number; weight: number };
  /** `previousDose` applies until `DOSE_CHANGE_AGE_DAYS` ago. */
  medications: (MedicationDraft & { previousDose?: string })[];
  habits: HabitDraft[];
}

const SELF: SampleProfile = {
  expenses: [
    { category: 'Groceries', probability: 0.6, amount: 21, notes: ['Market', 'Corner shop'] },
    { category: 'Transport', probability: 0.6, amount: 8, notes: ['Bus', 'Train', 'Ferry'] },
    { category: 'Eating out', probability: 0.5, amount: 13, notes: ['Lunch', 'Coffee with Mei'] },
    { category: 'Leisure', probability: 0.15, amount: 17, notes: ['Cinema', 'Books'] },
    { category: 'Bills', probability: 0.08, amount: 44, notes: ['Electricity', 'Phone'] },
  ],
  baseline: { systolic: 118, diastolic: 76, weight: 72 },
  medications: [{ name: 'Vitamin D', dose: '1 tablet', times: ['08:00'] }],
  habits: [
    { name: 'Walk', targetPerWeek: 7 },
    { name: 'Read', targetPerWeek: 5 },
    { name: 'Swim', targetPerWeek: 2 },
  ],
};

const PARENT: SampleProfile = {
  expenses: [
    { category: 'Groceries', probability: 0.35, amount: 26, notes: ['Delivery', 'Market'] },
    { category: 'Health', probability: 0.15, amount: 14, notes: ['Pharmacy', 'Optician'] },
  ],
  baseline: { systolic: 136, diastolic: 84, weight: 66 },
  medications: [
    { name: 'Ramipril', dose: '5 mg', previousDose: '2.5 mg', times: ['08:00'] },
    { name: 'Metformin', dose: '500 mg', times: ['08:00', '19:00'] },
    { name: 'Atorvastatin', dose: '20 mg', times: ['22:00'] },
    { name: 'Paracetamol', dose: '500 mg', times: [] },
  ],
  habits: [{ name: 'Balance exercises', targetPerWeek: 5 }],
};

const LOCALE = { decimalSeparator: '.' };
const DOSE_CHANGE_AGE_DAYS = 24;
const READING_TIME = '07:30';

interface ProfileContext {
  space: Space;
  profileId: string;
  range: DayRange;
  sample: SampleProfile;
}

const backdateToDay = (space: Space, day: Day) =>
  backdateSpace(space, instantOf(space.clock, day, '07:00'));

const addNoise = (value: number, spread: number) =>
  faker.number.float({ min: value - spread, max: value + spread });

async function seedExpenses({ space, profileId, range, sample }: ProfileContext) {
  for (const day of daysIn(range)) {
    for (const { category, probability, amount, notes } of sample.expenses) {
      if (!faker.datatype.boolean(probability)) continue;
      const draft = {
        day,
        category,
        amount: addNoise(amount, amount * 0.6).toFixed(2),
        currency: faker.datatype.boolean(0.93) ? 'GBP' : 'EUR',
        refund: faker.datatype.boolean(0.02),
        note: faker.helpers.arrayElement(notes),
      };
      await saveExpense(space, { profileId }, draft, LOCALE);
    }
  }
}

async function seedReadings({ space, profileId, range, sample: { baseline } }: ProfileContext) {
  for (const [index, day] of daysIn(range).entries()) {
    if (instantOf(space.clock, day, READING_TIME) > space.clock.now()) break;
    const trend = Math.sin(index / 11);
    const readings: { type: ReadingType; value1: string; value2?: string }[] = [
      {
        type: 'bp',
        value1: addNoise(baseline.systolic + 5 * trend, 6).toFixed(),
        value2: addNoise(baseline.diastolic + 3 * trend, 4).toFixed(),
      },
      { type: 'weight', value1: addNoise(baseline.weight + trend, 0.25).toFixed(1) },
      { type: 'sleep', value1: addNoise(7, 1.4).toFixed(1) },
      { type: 'mood', value1: addNoise(3.7, 1.3).toFixed() },
    ];
    const defaults = { day, time: READING_TIME, value2: '', weightUnit: 'kg', note: '' } as const;
    for (const reading of readings)
      await saveReading(space, { profileId }, { ...defaults, ...reading }, LOCALE);
  }
}

async function seedMedications({ space, profileId, range, sample }: ProfileContext) {
  const spaceAtStart = backdateToDay(space, range.from);
  const spaceAtChange = backdateToDay(space, addDays(range.to, -DOSE_CHANGE_AGE_DAYS));
  for (const { previousDose, ...current } of sample.medications) {
    const initial = { ...current, dose: previousDose ?? current.dose };
    const id = await saveMedication(spaceAtStart, { profileId }, initial);
    if (previousDose) await saveMedication(spaceAtChange, { profileId, id }, current);
  }
}

async function seedDoseLog({ space, profileId, range }: ProfileContext) {
  for (const dose of await dosesIn(space, profileId, range)) {
    if (dose.status !== 'missed') continue;
    const delay = faker.number.int(25) * MINUTE;
    const takenAt = instantOf(space.clock, dose.day, dose.time) + delay;
    if (dose.day === range.to || faker.datatype.boolean(0.92))
      await logDose(space, dose, { status: 'taken', takenAt });
    else if (faker.datatype.boolean()) await logDose(space, dose, { status: 'skipped' });
  }
}

async function seedHabits({ space, profileId, range, sample }: ProfileContext) {
  for (const habit of sample.habits) {
    const id = await saveHabit(backdateToDay(space, range.from), { profileId }, habit);
    const probability = Math.min(0.9, (habit.targetPerWeek + 0.7) / 7);
    for (const day of daysIn(range))
      if (faker.datatype.boolean(probability)) await tickHabit(space, id, day, true);
  }
}

/** Records for the owner and for a second profile, "Mum". */
export async function seedInsights(space: Space, { insightDayCount }: SeedSize) {
  const range = daysUpTo(today(space.clock), insightDayCount);
  const profiles = [
    { profileId: SELF_PROFILE_ID, sample: SELF },
    { profileId: await saveProfile(space, 'Mum'), sample: PARENT },
  ];
  for (const profile of profiles)
    for (const seed of [seedExpenses, seedReadings, seedMedications, seedDoseLog, seedHabits])
      await runInTransaction(space, (batch) => seed({ ...profile, space: batch, range }));
}
