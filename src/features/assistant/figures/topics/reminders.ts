import { addDays } from '../../../../base/calendar';
import type { Space } from '../../../../storage/space';
import { consumeDayPart, describeDayPart } from '../day-parts';
import { hasEnded, isWithinScheduleLimit } from '../periods';
import { CONSUMED, toNamePattern, type Scanner } from '../scanner';
import {
  getAgendaFigure,
  getNextFigure,
  getOverdueFigure,
  getTitleFigure,
  listActiveReminders,
  type AgendaFilter,
} from './reminder-figures';
import { undefinedIfEmpty, type Topic } from './topic';

const MEASURES = {
  Overdue: 'overdue|past due|(?:late|behind) (?:on|with)(?= $)',
  Next: 'next(?: up| thing)?',
  Upcoming: 'upcoming|coming up(?: soon)?|due soon',
};

const AGENDA_KEYWORD = [
  'due|scheduled|planned|lined up|agenda',
  `(?<=(?:on|is|does) ${CONSUMED} )schedule`,
  '(?:have|need|got|left|supposed|meant) to (?:do|remember)',
].join('|');

/** These ask for the agenda only when they name a period. */
const AGENDA_QUESTION = [
  'what (?:is on|do i have|have i got|does .* look like)',
  '(?:do i have|have i got) anything|(?:is there )?anything on',
].join('|');

const UPCOMING_DAY_COUNT = 7;

interface ReminderParams extends AgendaFilter {
  measure?: keyof typeof MEASURES;
  /** Asks when the reminders with these titles are due. */
  titles?: string[];
}

async function consumeTitles(scanner: Scanner, space: Space): Promise<string[]> {
  if (!scanner.startsWith('(?:when|what time|what day) (?:is|do i (?:have|need))')) return [];
  const reminders = await listActiveReminders(space);
  return scanner.consumeName(
    reminders.map(({ title }) => title),
    (title) => `(?:(?:have|need) to )?${toNamePattern(title)}(?: appointment)?`,
  );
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
      (period !== undefined && scanner.startsWith(AGENDA_QUESTION));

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
