import { addDays, instantOf, wallClock, type DayRange } from '../../../../base/calendar';
import { counted } from '../../../../base/format';
import type { Space } from '../../../../storage/space';
import { dosesIn, listProfiles } from '../../../insights';
import { dueReminders, listReminders, remindersIn } from '../../../reminders';
import { consumeDayPart, describeDayPart, isInDayPart, type DayPart } from '../day-parts';
import { hasEnded, hasStarted, isSingleDay, isWithinScheduleLimit } from '../periods';
import { CONSUMED, toNamePattern, type Scanner } from '../scanner';
import { formatDose } from './dose-figures';
import { joinFields, undefinedIfEmpty, type Figure, type RunContext, type Topic } from './topic';

const MEASURES = {
  Overdue: 'overdue|past due',
  Next: 'next(?: up)?',
  Upcoming: 'upcoming|coming up(?: soon)?|due soon',
};

const AGENDA_KEYWORD = [
  'due|scheduled|planned|lined up|agenda',
  `(?<=(?:on|is|does) ${CONSUMED} )schedule`,
  '(?:have|need|got|left|supposed|meant) to (?:do|remember)',
].join('|');

const UPCOMING_DAY_COUNT = 7;
/** Titles are sealed, so a question is matched against those of the soonest reminders only. */
const MAX_TITLE_CANDIDATES = 500;

interface ReminderParams {
  measure?: keyof typeof MEASURES;
  /** Asks when the reminders with these titles are due. */
  titles?: string[];
  excludesDoses?: true;
  dayPart?: DayPart;
}

interface AgendaItem {
  at: number;
  line: string;
}

const listActiveReminders = async (space: Space, limit: number) =>
  (await listReminders(space, limit)).filter(({ status }) => status === 'active');

async function consumeTitles(scanner: Scanner, space: Space): Promise<string[]> {
  if (!scanner.startsWith('(?:when|what time|what day) (?:is|do i (?:have|need))')) return [];
  const reminders = await listActiveReminders(space, MAX_TITLE_CANDIDATES);
  return scanner.consumeName(
    reminders.map(({ title }) => title),
    (title) => `(?:(?:have|need) to )?${toNamePattern(title)}(?: appointment)?`,
  );
}

async function listOverdueLines({ space, formats }: RunContext): Promise<string[]> {
  const { first: reminders } = await dueReminders(space, Infinity);
  return reminders.flatMap(({ title, dueAt }) =>
    dueAt === null ? [] : joinFields(formats.instant(dueAt), title),
  );
}

async function getOverdueFigure(context: RunContext): Promise<Figure> {
  const details = await listOverdueLines(context);
  return { headline: `${counted(details.length, 'reminder')} overdue`, details };
}

async function getNextFigure({ space, formats }: RunContext): Promise<Figure> {
  // Overdue reminders are listed first, and one that repeats may also be the next.
  const { count: dueCount } = await dueReminders(space, 0);
  const [next] = (await listActiveReminders(space, dueCount + 1))
    .flatMap(({ title, nextAt }) => (nextAt === null ? [] : { title, nextAt }))
    .sort((a, b) => a.nextAt - b.nextAt);
  if (!next) return { headline: 'No reminder to come', details: [] };
  return { headline: next.title, details: [formats.instant(next.nextAt)] };
}

async function getTitleFigure(titles: string[], { space, formats }: RunContext): Promise<Figure> {
  const lines = (await listActiveReminders(space, MAX_TITLE_CANDIDATES))
    .filter(({ title }) => titles.includes(title))
    .flatMap(({ dueAt, nextAt }) => [
      dueAt !== null && `Overdue since ${formats.instant(dueAt)}`,
      nextAt !== null && formats.instant(nextAt),
    ]);
  return { headline: lines.filter(Boolean).join('\n') || 'No reminder to come', details: [] };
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

async function getAgendaFigure(
  { excludesDoses, dayPart }: ReminderParams,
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
  return {
    headline: counts.filter(Boolean).join(' and ') || 'Nothing is due',
    details: [...lines, ...overdueLines.map((line) => `Overdue: ${line}`)],
  };
}

/** Reminders belong to no profile, and a carer's agenda includes every profile's doses. */
export const remindersTopic: Topic<ReminderParams> = {
  prefersFuture: () => true,

  async parse(scanner, { space, period }) {
    const titles = undefinedIfEmpty(await consumeTitles(scanner, space));
    const hasReminderNoun = scanner.consumeAll('reminders?|tasks?|to dos|to do list|todos?');
    let measure = scanner.consumeFirstOf(MEASURES);
    if (hasReminderNoun && !measure && scanner.consume('miss|missed|late')) measure = 'Overdue';
    if (measure === 'Next') scanner.consumeAll(MEASURES.Upcoming);
    const hasAgendaKeyword =
      scanner.consumeAll(AGENDA_KEYWORD) ||
      scanner.contains(`${MEASURES.Overdue}|${MEASURES.Upcoming}`) ||
      (!!period &&
        scanner.startsWith(
          'what (?:is on|do i have|have i got)|(?:do i have|have i got) anything',
        ));

    scanner.consumeAll('what|which|any|anything|there|all|got|still|look like');
    if (hasReminderNoun) scanner.consumeAll('set|a');
    if (period ?? measure) scanner.consumeAll('how many(?: things)?');
    if (titles ?? measure === 'Next') scanner.consumeAll('when|time|day');

    const dayPart = consumeDayPart(scanner);
    if (hasReminderNoun && !period && !dayPart && !hasAgendaKeyword) measure ??= 'Upcoming';
    const params = { measure, titles, dayPart, excludesDoses: hasReminderNoun || undefined };
    // Completed occurrences are not stored, so a question about the past has no answer here.
    const isPastTense = measure !== 'Overdue' && scanner.contains('did|was|were|had');
    if (isPastTense) return { keyword: undefined, params };
    if (hasReminderNoun) return { keyword: 'strong', params };
    return { keyword: hasAgendaKeyword || titles ? 'weak' : undefined, params };
  },

  isSupported({ measure, titles, dayPart }, { period, today }) {
    if (titles ?? (measure === 'Overdue' || measure === 'Next')) return !period && !dayPart;
    return isWithinScheduleLimit(period) && !hasEnded(period, today);
  },

  async run(params, context) {
    const { measure, titles, excludesDoses, dayPart } = params;
    const undated = { labels: ['Reminders', titles?.[0] ?? measure], period: undefined };
    if (titles) return { ...undated, ...(await getTitleFigure(titles, context)) };
    if (measure === 'Overdue') return { ...undated, ...(await getOverdueFigure(context)) };
    if (measure === 'Next') return { ...undated, ...(await getNextFigure(context)) };

    const { today } = context;
    const lastDay = measure === 'Upcoming' ? addDays(today, UPCOMING_DAY_COUNT) : today;
    const period = context.period ?? { from: today, to: lastDay };
    return {
      ...(await getAgendaFigure(params, period, context)),
      labels: [
        excludesDoses ? 'Reminders' : 'Reminders and doses',
        'Not yet done',
        describeDayPart(dayPart),
      ],
      period,
    };
  },
};
