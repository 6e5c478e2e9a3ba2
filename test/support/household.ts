import { runInTransaction } from '../../scripts/seed/space';
import { asUtc, MINUTE } from '../../src/base/calendar';
import {
  activeProfile,
  dosesIn,
  logDose,
  saveExpense,
  saveHabit,
  saveMedication,
  saveProfile,
  saveReading,
  tickHabit,
} from '../../src/features/insights';
import { blankReminder, saveReminder } from '../../src/features/reminders';

const parseRows = (table) =>
  table
    .trim()
    .split('\n')
    .map((row) => row.trim().split(/ *\| */));

const EXPENSES = parseRows(`
  me  | 2026-12-20 | Gifts      | 60
  me  | 2027-01-15 | Food       | 30.10
  me  | 2027-01-31 | Transport  | 12
  me  | 2027-02-01 | Food       | 10.10
  me  | 2027-02-10 | Rent       | 800
  me  | 2027-02-14 | Food       | 20.20
  me  | 2027-02-20 | Food       | -5
  me  | 2027-02-28 | Transport  | 2.80
  me  | 2027-03-02 | Food       | 7.45
  me  | 2027-03-05 | Hotel      | 120 | EUR
  me  | 2027-03-06 | Eating out | 42
  me  | 2027-03-08 | Transport  | 3.20
  me  | 2027-03-09 | Food       | 4.10
  me  | 2027-03-10 | Coffee     | 2.95
  mum | 2027-02-11 | Groceries  | 15
  mum | 2027-03-03 | Pharmacy   | 9.90`);

const READINGS = parseRows(`
  me  | bp     | 2027-03-02 | 08:00 | 130 | 85
  me  | bp     | 2027-03-08 | 08:00 | 120 | 80
  me  | bp     | 2027-03-10 | 08:00 | 124 | 78
  me  | bp     | 2027-03-10 | 19:00 | 116 | 76
  me  | weight | 2027-02-03 | 07:00 | 74
  me  | weight | 2027-02-24 | 07:00 | 73
  me  | weight | 2027-03-09 | 07:00 | 72.4
  me  | sleep  | 2027-03-03 | 07:00 | 6
  me  | sleep  | 2027-03-08 | 07:00 | 7
  me  | sleep  | 2027-03-09 | 07:00 | 8
  me  | sleep  | 2027-03-10 | 07:00 | 7.2
  me  | mood   | 2027-03-01 | 20:00 | 2
  me  | mood   | 2027-03-04 | 20:00 | 3
  me  | mood   | 2027-03-09 | 20:00 | 4
  mum | bp     | 2027-02-10 | 09:00 | 160 | 95
  mum | bp     | 2027-02-20 | 09:00 | 150 | 91
  mum | bp     | 2027-03-09 | 09:00 | 142 | 88
  mum | weight | 2027-03-01 | 09:00 | 61.5`);

const MEDICATIONS = parseRows(`
  mum | Metformin | 500 mg   | 08:00 | 20:00
  mum | Ramipril  | 5 mg     | 08:00
  me  | Vitamin D | 1 tablet | 09:00`);

/** Every other dose was taken, five minutes late. */
const UNTAKEN_DOSES = {
  'Metformin 2027-03-04 20:00': 'missed',
  'Metformin 2027-03-09 20:00': 'missed',
  'Ramipril 2027-03-08 08:00': 'skipped',
  'Vitamin D 2027-03-10 09:00': 'missed',
};

const HABITS = parseRows(`
  me  | Running    | 01 | 03 | 06 | 09
  me  | Meditation | 07 | 08 | 09 | 10
  mum | Walk       | 08 | 10`);

const REMINDERS = parseRows(`
  Call editor | 2027-03-09 | 12:00
  Dentist     | 2027-03-11 | 10:00
  File story  | 2027-03-12 | 17:00
  Pay rent    | 2027-03-15 | 09:00`);

async function addRecords(phone, space) {
  const { locale } = phone.ports;
  phone.setDate(asUtc('2027-03-01'));
  const targets = {
    me: { profileId: (await activeProfile(space)).id },
    mum: { profileId: await saveProfile(space, 'Mum') },
  };
  for (const [profile, name, dose, ...times] of MEDICATIONS)
    await saveMedication(space, targets[profile], { name, dose, times });
  for (const [title, day, time] of REMINDERS)
    await saveReminder(space, { ...blankReminder(space.clock), title, day, time });

  phone.setDate(asUtc('2027-03-10', '21:00'));
  for (const [profile, day, category, amount, currency = 'GBP'] of EXPENSES)
    await saveExpense(
      space,
      targets[profile],
      { amount, currency, category, day, note: '' },
      locale,
    );
  for (const [profile, type, day, time, value1, value2 = ''] of READINGS) {
    const reading = { type, day, time, value1, value2, weightUnit: 'kg', note: '' };
    await saveReading(space, targets[profile], reading, locale);
  }
  for (const [profile, name, ...days] of HABITS) {
    const id = await saveHabit(space, targets[profile], { name, targetPerWeek: 3 });
    for (const day of days) await tickHabit(space, id, `2027-03-${day}`, true);
  }
  for (const { profileId } of Object.values(targets)) {
    for (const dose of await dosesIn(space, profileId, { from: '2027-03-01', to: '2027-03-10' })) {
      const status = UNTAKEN_DOSES[`${dose.name} ${dose.day} ${dose.time}`];
      const takenAt = asUtc(dose.day, dose.time) + 5 * MINUTE;
      await logDose(space, dose, status ? { status } : { status: 'taken', takenAt });
    }
  }
  return targets;
}

/** Seeds a fictional carer's records, and sets the clock to 21:00 on Wednesday 10 March 2027. */
export const seedHousehold = ({ phone, space }) =>
  runInTransaction(space, (batch) => addRecords(phone, batch));
