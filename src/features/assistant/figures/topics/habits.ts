import { weekOf } from '../../../../base/calendar';
import { counted, isolateRightToLeft } from '../../../../base/format';
import { habitProgress, habitsIn } from '../../../insights';
import { toVerbPattern } from '../inflections';
import { toDayRange } from '../period-rules';
import { getAllDaysUntil, hasStarted, isSingleDay } from '../periods';
import { CONSUMED, toNamePattern } from '../scanner';
import {
  NOTHING_RECORDED,
  undefinedIfEmpty,
  WHEN,
  type Figure,
  type RunContext,
  type Topic,
} from './topic';

const MEASURES = {
  Streak: 'streaks?|in a row|consecutive|straight|on the trot|back to back|unbroken',
  'Last done': `(?<=(?:when|what|which) .*)(?:last(?: time| day)?|most recent(?:ly)?)|(?:last(?: time| day)?|latest|most recent)(?= ${CONSUMED})`,
  'Days done': [
    '(?:how many|number of|which|what) (?:times|days)|how (?:often|much|regularly|consistent(?:ly)?)',
    `(?:how many|number of)(?= ${CONSUMED} )|count|tally|(?<!${CONSUMED} )total(?: number of)?(?= ${CONSUMED} )`,
  ].join('|'),
};

/** Ways to ask how a habit is going. All are answered with its ticked days. */
const PROGRESS_WORDS = [
  '(?:every|each) (?:single )?day|daily|regularly|consistent(?:ly)?|enough|much|(?:at least |even )once',
  'on track|(?:keep|keeping|kept) (?:up|to|on top)|(?:stick|sticking|stuck) (?:to|with)|slacking',
  '(?:how )?(?:well|good (?:about|at|with))|routine|numbers|history',
  '(?:hit|hitting|meet|meeting|met|reach|reached|make|made|weekly|how close|to|against|behind)(?=.* (?:goal|target)s? )|goals?|targets?',
  'what(?= is | are | was )|how(?= is | are | am | has | have | did | was )|getting on|coming along|look(?:ing)?(?: like)?|like',
  'go|gone|going|doing|get|got|out(?= \\S)|done|with|progress|completed?|finish(?:ed)?|(?:tick|check)(?:ed)?(?: off)?',
  '(?<=how many .*)(?:take|taken|managed?(?! to )|fit|squeezed?)|marked(?: as)?',
].join('|');

interface HabitParams {
  measure?: keyof typeof MEASURES;
  names?: string[];
  /** "Did I run?" is about today, whereas "How is my running going?" is about this week. */
  defaultsToToday: boolean;
}

const NOT_TICKED = 'Not ticked';

type HabitFigure = Figure & { name: string };

const ACTIVITY_VERB =
  '(?:go|went|gone|going|been|get|got|take|took|taken|fit|squeezed?|managed?|practi[cs]ed?|s[ia]t down|(?:make|made|find|found|have|had) time|(?:get|got) (?:round|around|a chance))';

const toHabitPattern = (name: string) =>
  `(?:${ACTIVITY_VERB} (?:out |in )?(?:for |on |to )?(?:a |the |any |${CONSUMED} )?)?${toNamePattern(name, toVerbPattern)}(?: sessions?| practice| days)?`;

async function listStreakFigures({
  space,
  profileId,
  today,
  locale,
}: RunContext): Promise<HabitFigure[]> {
  const habits = await habitProgress(space, profileId, today, locale.firstWeekday);
  return habits.map(({ name, dayStreak, weekStreak }) => ({
    name,
    headline: `${counted(dayStreak, 'day')} in a row`,
    details: [`Weekly target met ${counted(weekStreak, 'week')} in a row`],
  }));
}

async function listLogFigures(
  measure: HabitParams['measure'],
  context: RunContext,
): Promise<HabitFigure[]> {
  const { space, profileId, period, today, formats } = context;
  const habits = await habitsIn(space, profileId, period ?? getAllDaysUntil(today));
  return habits.map(({ name, days, targetPerWeek }) => {
    const target = `Target: ${counted(targetPerWeek, 'day')} a week`;
    const lastDay = days.at(-1);
    if (!lastDay) return { name, headline: NOT_TICKED, details: [target] };
    if (measure === 'Last done') return { name, headline: formats.day(lastDay), details: [] };
    if (isSingleDay(period)) return { name, headline: 'Done', details: [target] };
    return {
      name,
      headline: counted(days.length, 'day'),
      details: [target, ...days.map(formats.day).reverse()],
    };
  });
}

export const habitsTopic: Topic<HabitParams> = {
  async parse(scanner, { space, profileId, period, today }) {
    const knownNames = (await habitsIn(space, profileId, toDayRange(today))).map(
      ({ name }) => name,
    );
    // In "How many days running have I meditated?", "running" is not a habit.
    const asksForStreak = scanner.consumeAll(
      '(?<=how many days )running(?= ha\\w+ \\S+ (?!done |logged |had )\\S)',
    );
    const names = scanner.consumeName(knownNames, toHabitPattern);
    const asksWhen = scanner.startsWith('when|(?:which|what) day');
    const measure = asksForStreak ? 'Streak' : scanner.consumeFirstOf(MEASURES);
    if (measure === 'Streak')
      scanner.consumeAll(
        'how long|how many|days?|weeks|current(?:ly)?|at the moment|at|(?:right )?now|up to|still|length|kept|alive|intact',
      );
    if (measure === 'Last done' || (asksWhen && period)) scanner.consume(WHEN);
    if (measure === 'Days done') scanner.consumeAll('totals?|altogether|overall');
    // On one day, "Did I skip my run?" has the same answer as "Did I run?".
    if (isSingleDay(period) && names.length > 0)
      scanner.consumeAll('miss|missed|skip|skipped|(?:forget|forgot|remember) to');
    const hasHabitNoun = scanner.consumeAll('habits?(?: tracker)?') || measure === 'Streak';
    // A bare "what" stays unconsumed: "What did I read?" is not about a habit named Reading.
    if (hasHabitNoun) scanner.consumeAll('what|which|how many|all|list');
    scanner.consumeAll(PROGRESS_WORDS);

    const defaultsToToday =
      scanner.startsWith('did|has|have|is') &&
      !scanner.contains('been(?! for | out )|goals?|targets?|on track|up|going|sticking|stuck');
    const params = { measure, names: undefinedIfEmpty(names), defaultsToToday };
    if (hasHabitNoun) return { keyword: 'strong', knownNames, params };
    return { keyword: names.length > 0 ? 'weak' : undefined, knownNames, params };
  },

  isSupported: ({ measure }, { period, today }) =>
    measure === 'Streak'
      ? !period || (period.from === today && period.to === today)
      : hasStarted(period, today),

  async run({ measure, names, defaultsToToday }, context) {
    const { today, locale } = context;
    const defaultPeriod = defaultsToToday ? toDayRange(today) : weekOf(today, locale.firstWeekday);
    const period = context.period ?? (measure ? undefined : defaultPeriod);
    const labels = [names?.join(' and ') ?? 'All habits', measure ?? 'Days done'];
    const allFigures =
      measure === 'Streak'
        ? await listStreakFigures(context)
        : await listLogFigures(measure, { ...context, period });
    const figures = allFigures.filter(({ name }) => !names || names.includes(name));

    const [firstFigure] = figures;
    if (!firstFigure) {
      const figure = names ? { headline: 'No habit of that name', details: [] } : NOTHING_RECORDED;
      return { ...figure, labels, period };
    }
    if (names && figures.length === 1)
      return { headline: firstFigure.headline, details: firstFigure.details, labels, period };
    const details = figures.map(({ name, headline }) => `${isolateRightToLeft(name)}: ${headline}`);
    const tickedCount = figures.filter(({ headline }) => headline !== NOT_TICKED).length;
    const suffix = measure === 'Streak' ? '' : `, ${tickedCount} ticked`;
    return {
      headline: `${counted(figures.length, 'habit')} tracked${suffix}`,
      details,
      labels,
      period,
    };
  },
};
