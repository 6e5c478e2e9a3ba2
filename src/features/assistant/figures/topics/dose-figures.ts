import { wallClock } from '../../../../base/calendar';
import { counted, isolateRightToLeft } from '../../../../base/format';
import { adherenceOf, type Dose } from '../../../insights';
import { isSingleDay } from '../periods';
import { joinFields, type Figure, type RunContext } from './topic';

export type DoseMeasure =
  | 'Status'
  | 'Missed'
  | 'Skipped'
  | 'Adherence'
  | 'Last taken'
  | 'Last missed'
  | 'Last skipped'
  | 'Last due'
  | 'Next'
  | 'Still to take';

const STATUS_LABELS = {
  taken: 'Taken',
  skipped: 'Skipped',
  missed: 'Missed or not logged',
  due: 'Due now, not logged',
  upcoming: 'Not due yet',
};

function formatStatus({ status, takenAt, day }: Dose, { space, formats }: RunContext): string {
  if (status !== 'taken' || takenAt === null) return STATUS_LABELS[status];
  const taken = wallClock(space.clock, takenAt);
  return taken.day === day
    ? `Taken at ${formats.time(taken.time)}`
    : `Taken on ${formats.instant(takenAt)}`;
}

export const formatMedication = (name: string, dose: string): string =>
  `${isolateRightToLeft(name)} ${dose}`;

/** The day is omitted when `period` is a single day. */
export function formatDose({ name, dose, day, time }: Dose, { period, formats }: RunContext) {
  const dayPrefix = isSingleDay(period) ? '' : `${formats.day(day)}, `;
  return joinFields(dayPrefix + formats.time(time), formatMedication(name, dose));
}

/** `doses` are those of `context.period`, in order of time. */
export function getDoseFigure(doses: Dose[], measure: DoseMeasure, context: RunContext): Figure {
  const { formats, period } = context;
  const filterByStatus = (...statuses: Dose['status'][]) =>
    doses.filter(({ status }) => statuses.includes(status));
  const filterByDueTime = ({ day, time }: Dose) =>
    doses.filter((dose) => dose.day === day && dose.time === time);
  const formatDueTime = ({ day, time }: Dose) => `${formats.day(day)}, ${formats.time(time)}`;
  const countByStatus = (...statuses: Dose['status'][]) =>
    counted(filterByStatus(...statuses).length, 'dose');
  const toFigure = (headline: string, listedDoses: Dose[] = []) => ({
    headline,
    details: listedDoses.map((dose) =>
      joinFields(formatDose(dose, context), formatStatus(dose, context)),
    ),
  });

  const [firstDose] = doses;
  if (!firstDose) return toFigure('No doses planned or logged');
  const takenDoses = filterByStatus('taken');
  const untakenDoses = filterByStatus('missed', 'skipped', 'due').reverse();

  switch (measure) {
    case 'Status':
      if (doses.length === 1)
        return {
          headline: formatStatus(firstDose, context),
          details: [formatDose(firstDose, context)],
        };
      if (isSingleDay(period))
        return toFigure(`${takenDoses.length} of ${counted(doses.length, 'dose')} taken`, doses);
      return toFigure(
        `${takenDoses.length} of ${counted(takenDoses.length + untakenDoses.length, 'dose')} taken`,
        untakenDoses,
      );
    case 'Missed':
    case 'Skipped': {
      // Owners use the two words loosely, so "0 doses missed" alone could hide an untaken dose.
      const status = measure === 'Missed' ? 'missed' : 'skipped';
      const otherStatus = measure === 'Missed' ? 'skipped' : 'missed';
      const otherCount = filterByStatus(otherStatus).length;
      const dueCount = filterByStatus('due').length;
      const counts = [
        `${countByStatus(status)} ${status}`,
        otherCount > 0 && `${otherCount} ${otherStatus}`,
        dueCount > 0 && `${dueCount} due now`,
      ];
      return toFigure(counts.filter(Boolean).join(', '), untakenDoses);
    }
    case 'Still to take': {
      const missedCount = filterByStatus('missed').length;
      const suffix = missedCount > 0 ? `, ${missedCount} missed` : '';
      return toFigure(
        `${countByStatus('due', 'upcoming')} to take${suffix}`,
        filterByStatus('missed', 'due', 'upcoming'),
      );
    }
    case 'Adherence': {
      const { taken, total } = adherenceOf(doses);
      return toFigure(`${taken} of ${counted(total, 'dose')} taken`, untakenDoses);
    }
    case 'Last taken': {
      if (takenDoses.length === 0) return toFigure('None logged as taken');
      const lastTakenAt = Math.max(...takenDoses.map(({ takenAt }) => takenAt ?? 0));
      const lastDoses = takenDoses.filter(({ takenAt }) => takenAt === lastTakenAt);
      return toFigure(formats.instant(lastTakenAt), lastDoses);
    }
    case 'Last missed':
    case 'Last skipped': {
      const status = measure === 'Last missed' ? 'missed' : 'skipped';
      const last = filterByStatus(status).at(-1);
      return last
        ? toFigure(formatDueTime(last), filterByDueTime(last))
        : toFigure(`None ${status}`);
    }
    case 'Last due': {
      const last = filterByStatus('taken', 'missed', 'skipped', 'due').at(-1);
      if (!last) return toFigure(STATUS_LABELS.upcoming);
      return getDoseFigure(filterByDueTime(last), 'Status', context);
    }
    case 'Next': {
      const [next] = filterByStatus('due', 'upcoming');
      return next
        ? toFigure(formatDueTime(next), filterByDueTime(next))
        : toFigure('No more doses scheduled');
    }
  }
}
