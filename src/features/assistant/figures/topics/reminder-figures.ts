import { instantOf, wallClock, type DayRange } from '../../../../base/calendar';
import { counted, listed } from '../../../../base/format';
import type { Space } from '../../../../storage/space';
import { dosesIn, listProfiles } from '../../../insights';
import { dueReminders, listReminders, remindersIn } from '../../../reminders';
import { isInDayPart, type DayPart } from '../day-parts';
import { hasStarted, isSingleDay } from '../periods';
import { formatDose } from './dose-figures';
import { joinFields, type Figure, type RunContext } from './topic';

/** Titles are sealed, so a question is matched against those of the soonest reminders only. */
const MAX_TITLE_CANDIDATES = 500;
const MAX_HEADLINE_LINES = 3;

export interface AgendaFilter {
  excludesDoses?: true;
  dayPart?: DayPart;
}

interface AgendaItem {
  at: number;
  line: string;
}

export const listActiveReminders = async (space: Space, limit = MAX_TITLE_CANDIDATES) =>
  (await listReminders(space, limit)).filter(({ status }) => status === 'active');

async function listOverdueLines({ space, formats }: RunContext): Promise<string[]> {
  const { count: dueCount } = await dueReminders(space, 0);
  return (await listActiveReminders(space, dueCount)).flatMap(({ title, dueAt }) =>
    dueAt === null ? [] : joinFields(formats.instant(dueAt), title),
  );
}

export async function getOverdueFigure(context: RunContext): Promise<Figure> {
  const details = await listOverdueLines(context);
  return { headline: `${counted(details.length, 'reminder')} overdue`, details };
}

export async function getNextFigure({ space, formats }: RunContext): Promise<Figure> {
  // Overdue reminders are listed first, and one that repeats may also be the next.
  const { count: dueCount } = await dueReminders(space, 0);
  const [next] = (await listActiveReminders(space, dueCount + 1))
    .flatMap(({ title, nextAt }) => (nextAt === null ? [] : { title, nextAt }))
    .sort((a, b) => a.nextAt - b.nextAt);
  if (!next) return { headline: 'No reminder to come', details: [] };
  return { headline: next.title, details: [formats.instant(next.nextAt)] };
}

export async function getTitleFigure(
  title: string,
  { space, formats, period }: RunContext,
): Promise<Figure> {
  const hasTitle = (reminder: { title: string }) => reminder.title === title;
  const lines = period
    ? (await remindersIn(space, period))
        .filter(hasTitle)
        .flatMap(({ times }) => times.map(formats.instant))
    : (await listActiveReminders(space))
        .filter(hasTitle)
        .flatMap(({ dueAt, nextAt }) => [
          ...(dueAt === null ? [] : [`Overdue since ${formats.instant(dueAt)}`]),
          ...(nextAt === null ? [] : [formats.instant(nextAt)]),
        ]);
  return { headline: listed(lines, MAX_HEADLINE_LINES) || 'Not due', details: [title] };
}

async function listReminderItems(
  period: DayRange,
  dayPart: DayPart | undefined,
  context: RunContext,
) {
  const { space, formats } = context;
  const getTime = (at: number) => wallClock(space.clock, at).time;
  return (await remindersIn(space, period)).flatMap(({ title, times }): AgendaItem[] => {
    const [at, ...laterTimes] = times.filter((time) => isInDayPart(getTime(time), dayPart));
    if (at === undefined) return [];
    const time = isSingleDay(period) ? formats.time(getTime(at)) : formats.instant(at);
    const repeats = laterTimes.length > 0 && counted(laterTimes.length, 'more time');
    return [{ at, line: joinFields(time, title, repeats) }];
  });
}

async function listDoseItems(period: DayRange, dayPart: DayPart | undefined, context: RunContext) {
  const { space } = context;
  const items: AgendaItem[] = [];
  for (const profile of await listProfiles(space)) {
    for (const dose of await dosesIn(space, profile.id, period)) {
      const isPending = dose.status === 'due' || dose.status === 'upcoming';
      if (!isPending || !isInDayPart(dose.time, dayPart)) continue;
      items.push({
        at: instantOf(space.clock, dose.day, dose.time),
        line: joinFields(formatDose(dose, { ...context, period }), !profile.isSelf && profile.name),
      });
    }
  }
  return items;
}

export async function getAgendaFigure(
  { excludesDoses, dayPart }: AgendaFilter,
  period: DayRange,
  context: RunContext,
): Promise<Figure> {
  const reminders = await listReminderItems(period, dayPart, context);
  const doses = excludesDoses ? [] : await listDoseItems(period, dayPart, context);
  const counts = [
    reminders.length > 0 && counted(reminders.length, 'reminder'),
    doses.length > 0 && counted(doses.length, 'dose'),
  ];
  const lines = [...reminders, ...doses].sort((a, b) => a.at - b.at).map(({ line }) => line);
  const overdueLines = hasStarted(period, context.today) ? await listOverdueLines(context) : [];
  const overdueCount =
    overdueLines.length > 0 && `${counted(overdueLines.length, 'reminder')} overdue`;
  return {
    headline: counts.filter(Boolean).join(' and ') || joinFields('Nothing is due', overdueCount),
    details: [...lines, ...overdueLines.map((line) => `Overdue: ${line}`)],
  };
}
