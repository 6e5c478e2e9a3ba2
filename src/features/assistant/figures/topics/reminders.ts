import { addDays } from '../../../../base/calendar';
import { consumeDayPart, describeDayPart } from '../day-parts';
import { hasEnded, isSingleDay, isWithinScheduleLimit } from '../periods';
import { toVerbPattern } from '../inflections';
import { CONSUMED, createScanner, type Scanner } from '../scanner';
import {
  getAgendaFigure,
  getNextFigure,
  getOverdueFigure,
  getTitleFigure,
  listActiveReminders,
  type AgendaFilter,
} from './reminder-figures';
import { WHEN, type ParseContext, type Topic } from './topic';

const MEASURES = {
  Overdue: [
    'should (?:\\S+ )?have done(?: by now)?|not (?:done|dealt with|completed|finished|ticked off)|let (?:slip|slide)|slipped(?: through the cracks| by| past)?|(?<=anything )(?:running )?late(?= $)',
    'over ?due|past (?:its |their |the )?(?:due(?: date)?|deadline)|(?:running |fallen )?(?:late|behind) (?:on|with|for)(?= (?:anything )?$)',
    `(?<=(?:(?:have|did|am) ${CONSUMED}|${CONSUMED} (?:have|am)) )(?:miss|missed|forget|forgotten|forgetting)(?: to do)?(?= (?:(?:any|some)thing )?$)`,
  ].join('|'),
  Next: '(?:up |comes |very )?next(?: up| thing)?|soonest|nearest|closest',
  Upcoming: 'upcoming|coming(?: up)?(?: soon)?|(?:due )?soon|ahead',
};

const REMINDER_NOUN =
  'reminders?|tasks?|to dos|to ?do list|todos?|appointments?|deadlines?|alarms?|alerts?|events?|commitments?|errands?|chores?';

const AGENDA_KEYWORD = [
  'due|scheduled|planned|plans?|booked|lined up|agenda|happening|going on|outstanding|pending',
  'in store|on (?:deck|tap)|the (?:cards|horizon|docket|pipeline)|radar|pencill?ed in|arranged|slated',
  `(?<=(?:^|on|in|is|does)(?: the| ${CONSUMED})* )(?:schedule|calendar|diary|plate|(?<!^ )list)`,
  '(?:have|need|needs|got|left|still|is|supposed|meant|there|anything|things|stuff) to (?:do|be doing|be done|get done|remember)',
  `(?<=^ )to do|(?:need to|should) (?:${CONSUMED} )?(?:know(?: about)?|be aware|deal with|take care|sort out|worry about|(?:keep|bear) in mind|prepare for|look out for)|(?:will (?:${CONSUMED} )?)?(?:be |being )?reminded(?: about)?|waiting`,
  `needs? (?:doing|${CONSUMED} attention)|(?:should|must) (?:${CONSUMED} )?(?:remember|not (?:${CONSUMED} )?forget|be doing|do)`,
].join('|');

/** These ask for the agenda only when they name a period. */
const AGENDA_QUESTION = [
  'what (?:else )?(?:is (?:on|up|left)|(?:do )?i have|have i got|am i doing|(?:does|is) .* look(?:ing)? like|is my day like)',
  '(?:do i have|have i got|got) (?:anything|much)|(?:is (?:there )?)?(?:anything|much)',
  '(?:run|walk|take|talk) me through|how (?:does|is) .* look(?:ing)?|(?:how busy|am i busy|am i free)',
].join('|');

/** How many days after today the agenda covers if the question names no period. */
const AGENDA_DAY_COUNTS = { Upcoming: 7, All: 365 };

interface ReminderParams extends AgendaFilter {
  measure?: keyof typeof MEASURES | 'All';
  /** Asks when the reminders with this title are due. */
  title?: string;
}

/** Words that ask when a reminder is due, and articles, which a title may have or lack. */
const TITLE_QUESTION_WORDS = `${WHEN}|is|are|was(?= (?:\\S+ )?(?:supposed|meant))|do|does|am|have|got|the|an?|for|about|with|at|on|to|next|set|see|seeing|go|going`;
const DUE_WORDS = 'due|reminder|appointment|deadline|(?:have|need|got|supposed|meant) to|should';

/**
 * Consumes a question about when one reminder is due, and returns its title. The question must have
 * every word of the title. As a fallback, and with one of `DUE_WORDS`, some of them are enough.
 */
async function consumeTitle(scanner: Scanner, { space, period, isFallback }: ParseContext) {
  const asksWhen = scanner.contains(`${WHEN}|reminder|appointment|deadline`);
  if (!asksWhen && !(isFallback && period)) return undefined;
  const listContentWords = (text: string) => {
    const textScanner = createScanner(text);
    textScanner.consumeAll(`${DUE_WORDS}|${TITLE_QUESTION_WORDS}|my`);
    return textScanner.getRemainingTokens().filter((token) => /[\p{L}\p{N}]/u.test(token));
  };
  const questionWords = listContentWords(scanner.getRemainingTokens().join(' '));
  if (questionWords.length === 0) return undefined;

  const isPartialEnough = isFallback && scanner.contains(DUE_WORDS);
  const titles = new Set((await listActiveReminders(space)).map(({ title }) => title));
  const [title, ...otherTitles] = [...titles].filter((candidate) => {
    const titlePatterns = listContentWords(candidate).map(toVerbPattern);
    return (
      questionWords.every((word) => createScanner(word).contains(titlePatterns.join('|'))) &&
      (isPartialEnough || titlePatterns.every(scanner.contains))
    );
  });
  if (!title || otherTitles.length > 0) return undefined;
  scanner.consumeAll(`${DUE_WORDS}|${TITLE_QUESTION_WORDS}|${questionWords.join('|')}`);
  return title;
}

/** Reminders belong to no profile, and a carer's agenda includes every profile's doses. */
export const remindersTopic: Topic<ReminderParams> = {
  prefersFuture: () => true,
  alternativeParams: ['measure', 'title'],

  async parse(scanner, context) {
    const { period, namesOtherPerson } = context;
    const title = await consumeTitle(scanner, context);
    const dayPart = consumeDayPart(scanner);
    const hasReminderNoun = scanner.consumeAll(REMINDER_NOUN);
    let measure: ReminderParams['measure'] = scanner.consumeFirstOf(MEASURES);
    if (hasReminderNoun && !measure && scanner.consume('miss|missed|late')) measure = 'Overdue';
    if (!measure && !period && scanner.consume('outstanding')) measure = 'Overdue';
    if (measure === 'Next') scanner.consumeAll(MEASURES.Upcoming);
    const isAgendaQuestion = period !== undefined && scanner.startsWith(AGENDA_QUESTION);
    const hasAgendaKeyword =
      scanner.consumeAll(AGENDA_KEYWORD) || measure !== undefined || isAgendaQuestion;

    scanner.consumeAll(
      'what|which|anything|something|everything|things?|stuff|items?|list|all|else|got|still|left|that|(?:right )?now',
    );
    if (isAgendaQuestion)
      scanner.consumeAll(
        'how|look(?:ing)?(?: like)?|doing|up|busy|free|much|important|(?<=^ )(?:run|walk|take|talk)|through|(?<=(?:is|does) \\S+ )day',
      );
    if (hasAgendaKeyword) scanner.consumeAll('(?:look(?:ing)? )?like');
    if (hasReminderNoun)
      scanner.consumeAll('set(?: up)?|list|active|will|(?:go|goes|going) off|rings?|fires?');
    if (period ?? measure) scanner.consumeAll('how many');
    // The agenda is listed in order of time.
    if (period) scanner.consumeAll('first|earliest');
    if (measure === 'Next') scanner.consumeAll('when|time|day');

    if (hasReminderNoun && !period && !dayPart && !hasAgendaKeyword) measure ??= 'All';
    const params = { measure, title, dayPart, excludesDoses: hasReminderNoun || undefined };
    // Completed occurrences are not stored, so a question about the past has no answer here.
    const isPastTense =
      measure !== 'Overdue' &&
      scanner.contains('did(?! i set )|was(?! i supposed | i meant )|were|had');
    // "What is the plan?" and "What should I do?" are more likely to be about a note.
    const isVague =
      !period &&
      !title &&
      !scanner.contains(
        `my|due|pending|reminders?|any|have|need|${Object.values(MEASURES).join('|')}`,
      ) &&
      measure !== 'Overdue';
    // What is due for another person is their doses, which the medications topic answers.
    if (isPastTense || isVague || (namesOtherPerson && !title))
      return { keyword: undefined, params };
    if (hasReminderNoun && scanner.contains('reminders?')) return { keyword: 'strong', params };
    return { keyword: hasReminderNoun || hasAgendaKeyword || title ? 'weak' : undefined, params };
  },

  isSupported({ measure, title, dayPart }, { period, today }) {
    if (measure === 'Overdue')
      return !dayPart && (!period || (isSingleDay(period) && period.from === today));
    if (measure === 'Next') return !period && !dayPart;
    return isWithinScheduleLimit(period) && !hasEnded(period, today) && !(title && dayPart);
  },

  async run(params, context) {
    const { measure, title, excludesDoses, dayPart } = params;
    const undated = { labels: ['Reminders', title ?? measure], period: undefined };
    if (title)
      return { ...undated, ...(await getTitleFigure(title, context)), period: context.period };
    if (measure === 'Overdue') return { ...undated, ...(await getOverdueFigure(context)) };
    if (measure === 'Next') return { ...undated, ...(await getNextFigure(context)) };

    const { today } = context;
    const lastDay = measure ? addDays(today, AGENDA_DAY_COUNTS[measure]) : today;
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
