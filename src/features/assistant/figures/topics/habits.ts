import { weekOf } from '../../../../base/calendar';
import { counted } from '../../../../base/format';
import { habitProgress, habitsIn } from '../../../insights';
import { toDayRange } from '../period-rules';
import { getAllDaysUntil, hasStarted, isSingleDay } from '../periods';
import { CONSUMED, toNamePattern } from '../scanner';
import {
  NOTHING_RECORDED,
  undefinedIfEmpty,
  type Figure,
  type RunContext,
  type Topic,
} from './topic';

const MEASURES = {
  Streak: 'streaks?|in a row|consecutive|straight',
  'Last done': `(?<=when .*)(?:last(?: time)?|most recent(?:ly)?)|last(?: time)?(?= ${CONSUMED})`,
  'Days done': [
    '(?:how many|number of|which|what) (?:times|days)|how often',
    `(?:how many|number of)(?= ${CONSUMED} )`,
  ].join('|'),
};

interface HabitParams {
  measure?: keyof typeof MEASURES;
  names?: string[];
  /** "Did I run?" is about today, whereas "How is my running going?" is about this week. */
  defaultsToToday: boolean;
}

type HabitFigure = Figure & { name: string };

const PAST_TENSES = new Map([
  ['run', 'ran'],
  ['swim', 'swam|swum'],
  ['drink', 'drank|drunk'],
  ['writ', 'wrote|written'],
  ['eat', 'ate|eaten'],
  ['study', 'studied'],
]);

/** Matches a habit named "Running" as "run", "runs" or "ran". */
function toVerbPattern(word: string): string {
  const stem = word.replace(/(?<=...)(ing|ion|e|s)$/, '').replace(/(.)\1$/, '$1');
  if (!/^[a-z]{3,}$/.test(stem)) return word;
  return `${stem}${stem.slice(-1)}?(?:ing|ions?|ed|es|e|s)?|${PAST_TENSES.get(stem) ?? word}`;
}

const toHabitPattern = (name: string) =>
  `(?:(?:go|went|gone|been) (?:out )?(?:for a |on a |to the |to )?|a )?${toNamePattern(name, toVerbPattern)}(?: sessions?)?`;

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
    if (!lastDay) return { name, headline: 'Not ticked', details: [target] };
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
  async parse(scanner, { space, profileId, today }) {
    const habits = await habitsIn(space, profileId, toDayRange(today));
    const names = scanner.consumeName(
      habits.map(({ name }) => name),
      toHabitPattern,
    );
    const measure = scanner.consumeFirstOf(MEASURES);
    if (measure === 'Streak') scanner.consumeAll('how long|how many|days|weeks|current|at|now');
    if (measure === 'Last done') scanner.consume('when');
    const hasHabitNoun = scanner.consumeAll('habits?') || measure === 'Streak';
    // A bare "what" stays unconsumed: "What did I read?" is not about a habit named Reading.
    if (hasHabitNoun) scanner.consumeAll('what|which|all');
    scanner.consumeAll('on track|(?:keep|keeping|kept) up|manage to');
    scanner.consumeAll(
      '(?:hit|meet|met|reach|reached|weekly)(?=.* (?:goal|target)s? )|goals?|targets?',
    );
    scanner.consumeAll(
      'what(?= is | are )|how(?= is | are | am | has | have )|going|doing|done|with|yet|already|progress|completed?|tick(?:ed)?(?: off)?',
    );

    const defaultsToToday =
      scanner.startsWith('did|has|have|is') &&
      !scanner.contains('been|goals?|targets?|on track|up|going');
    const params = { measure, names: undefinedIfEmpty(names), defaultsToToday };
    if (hasHabitNoun) return { keyword: 'strong', params };
    return { keyword: names.length > 0 ? 'weak' : undefined, params };
  },

  isSupported: ({ measure }, { period, today }) =>
    measure === 'Streak' ? !period : hasStarted(period, today),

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
    const details = figures.map(({ name, headline }) => `${name}: ${headline}`);
    return { headline: `${counted(figures.length, 'habit')} tracked`, details, labels, period };
  },
};
