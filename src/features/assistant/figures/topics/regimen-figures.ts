import { isIn, type Time } from '../../../../base/calendar';
import { counted, type DateFormats } from '../../../../base/format';
import { writeRegimen, type Medication } from '../../../insights';
import { formatMedication } from './dose-figures';
import { joinFields, type Figure, type RunContext } from './topic';

interface ScheduleOptions {
  matchesTime: (time: Time) => boolean;
  formats: DateFormats;
  /** Whether the question named the medications. */
  isNamed: boolean;
}

const MIDNIGHT = '00:00';
const END_OF_DAY = '23:59';

function listSchedules(medications: Medication[], { matchesTime, formats }: ScheduleOptions) {
  const coversWholeDay = matchesTime(MIDNIGHT) && matchesTime(END_OF_DAY);
  return medications.flatMap(({ name, current: { active, dose, times } }) => {
    const matchingTimes = times.filter(matchesTime);
    if (!active || (!coversWholeDay && matchingTimes.length === 0)) return [];
    const timeList = matchingTimes.map(formats.time).join(', ') || 'As needed';
    return {
      line: joinFields(formatMedication(name, dose), timeList),
      doseCount: matchingTimes.length,
    };
  });
}

export function getScheduleFigure(medications: Medication[], options: ScheduleOptions): Figure {
  const lines = listSchedules(medications, options).map(({ line }) => line);
  return options.isNamed
    ? { headline: lines.join('\n') || 'Not scheduled', details: [] }
    : { headline: counted(lines.length, 'medication'), details: lines };
}

export function getDailyDoseFigure(medications: Medication[], options: ScheduleOptions): Figure {
  const schedules = listSchedules(medications, options);
  const total = schedules.reduce((sum, { doseCount }) => sum + doseCount, 0);
  return {
    headline: `${counted(total, 'dose')} scheduled a day`,
    details: schedules.map(({ line }) => line),
  };
}

export type HistoryMeasure = 'Dose history' | 'Started' | 'Stopped';

/** Lists the regimens that began in `period`, newest first. */
export function getDoseHistoryFigure(
  medications: Medication[],
  measure: HistoryMeasure,
  { period, formats }: RunContext,
): Figure {
  const changes = medications
    .flatMap(({ name, history }) =>
      history.map((regimen, index) => ({ name, regimen, previous: history[index - 1] })),
    )
    .filter(({ regimen }) => !period || isIn(period, regimen.sinceDay))
    .sort((a, b) => a.regimen.sinceDay.localeCompare(b.regimen.sinceDay))
    .reverse();
  const details = changes.map(({ name, regimen, previous }) =>
    joinFields(
      `${previous ? 'From' : 'Added'} ${formats.day(regimen.sinceDay)}`,
      name,
      writeRegimen(regimen, formats.time),
    ),
  );
  if (measure === 'Dose history') {
    const changeCount = changes.filter(({ previous }) => previous).length;
    const headline = changeCount > 0 ? counted(changeCount, 'change') : 'No change recorded';
    return { headline, details };
  }

  const latest = changes.find(({ regimen, previous }) =>
    measure === 'Started'
      ? regimen.active && !previous?.active
      : !regimen.active && previous?.active,
  );
  if (!latest) return { headline: `Not recorded as ${measure.toLowerCase()}`, details };
  // The first regimen dates from the entry in the app, which can be later than the first dose.
  const event = latest.previous ? measure : 'Added';
  return { headline: `${event} on ${formats.day(latest.regimen.sinceDay)}`, details };
}
