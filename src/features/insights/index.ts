export { adherenceOf } from './adherence';
export { sum } from './decimal';
export { listDoseSummaries, listDoseSchedules, type DoseSummary } from './dose-alarms';
export { dosesIn, logDose, type Dose } from './doses';
export { expensesIn, saveExpense, type Expense } from './expenses';
export { habitProgress, habitsIn, saveHabit, tickHabit } from './habits';
export { type ReadingType } from './measures';
export { listMedications, saveMedication, type Medication } from './medications';
export { readNumber } from './numbers';
export { activeProfile, listProfiles, saveProfile, switchProfile, type Profile } from './profiles';
export {
  listReadings,
  readingsIn,
  getReadingSummary,
  saveReading,
  summarizeReadings,
  type Reading,
} from './readings';
export { expenseTotals, totalsOf } from './totals';
export {
  READING_NAMES,
  writeMeasure,
  writeMoney,
  writeRegimen,
  formatDoseSummary,
} from './wording';
