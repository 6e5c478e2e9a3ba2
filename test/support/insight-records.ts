import { today } from '../../src/base/calendar';
import { saveExpense, saveHabit, saveMedication, saveReading } from '../../src/features/insights';

/** Short ways to add records to one profile. With an id, each edits that record. */
export function recorderFor(space, locale, profileId) {
  const common = () => ({ day: today(space.clock), note: '' });
  const expense = { amount: '1', refund: false, currency: 'GBP', category: 'Groceries' };
  const reading = { type: 'bp', value1: '', value2: '', weightUnit: 'kg', time: '08:00' };
  return {
    spend: (fields, id) =>
      saveExpense(space, { profileId, id }, { ...common(), ...expense, ...fields }, locale),
    measure: (fields, id) =>
      saveReading(space, { profileId, id }, { ...common(), ...reading, ...fields }, locale),
    prescribe: (fields, id) =>
      saveMedication(
        space,
        { profileId, id },
        { name: 'Ramipril', dose: '5 mg', times: ['10:00', '22:00'], ...fields },
      ),
    resolve: (fields, id) =>
      saveHabit(space, { profileId, id }, { name: 'Walk', targetPerWeek: 7, ...fields }),
  };
}
