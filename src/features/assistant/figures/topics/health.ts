import { addDays, type DayRange } from '../../../../base/calendar';
import { counted } from '../../../../base/format';
import {
  listReadings,
  READING_NAMES,
  readingsIn,
  readingSummary,
  writeMeasure,
  type Reading,
  type ReadingType,
} from '../../../insights';
import { consumeDayPart, describeDayPart, isInDayPart, type DayPart } from '../day-parts';
import { toDayRange } from '../period-rules';
import { getAllDaysUntil, hasStarted, isSingleDay } from '../periods';
import { CONSUMED, type Scanner } from '../scanner';
import { joinFields, NOTHING_RECORDED, type Figure, type RunContext, type Topic } from './topic';

const READING_TYPES: Record<ReadingType, string> = {
  bp: 'blood pressures?|bp|systolic(?: (?:blood )?pressure)?',
  weight:
    'weigh(?:ed)? ins?(?= $)|weights?|weighs?|weighed|weighing|how heavy|(?<=the )scales?|(?<=how many )(?:kilos|kg)(?= .*(?:los[te]|gain|put on))',
  sleep: 'sleep|slept|sleeping|asleep',
  mood: 'moods?|(?<=^ how .*)(?:feel|feeling|felt)',
};

/** Words that add nothing to a question about that reading type. */
const REDUNDANT_WORDS: Record<ReadingType, string> = {
  bp: 'take|took|taken|get|got|go|numbers|how high',
  weight: 'how much|how many(?= \\S+ (?:have|has|did) )|myself|herself|himself',
  sleep: 'how (?:much|long|well|many hours)|hours|get|got|getting|amount|well|duration',
  mood: 'scores?|ratings?|rated?',
};

const MEASURES = {
  Average: '(?:on )?average|averaged|averaging|avg|mean|typical|typically|usual|usually|normally',
  Lowest: 'how low(?= did| has)|lowest|minimum|min|least|shortest|lightest',
  Highest: 'how high(?= did| has)|highest|maximum|max|peak|top|most(?! recent)|longest|heaviest',
  Count: [
    'how many times|how often|history',
    `(?:how many|number of)(?= (?:${CONSUMED} )?(?:readings|entries|measurements) )`,
  ].join('|'),
  Change: [
    'lost|lose|losing|loss|gained|gain|gaining|put on|changed?|changing|trend|trending|progress',
    '(?:go|goes|going|gone|went|come|coming) (?:up|down)(?: or (?:up|down))?',
    'improv(?:e|ed|ing)|(?:in|de)creas(?:e|ed|ing)|drop|dropped|dropping|risen|rising',
  ].join('|'),
  Latest:
    'latest|newest|last(?: time)?|most recent(?:ly)?|current|currently|(?:right )?now|at the moment',
};
type Measure = keyof typeof MEASURES;

interface HealthParams {
  type?: ReadingType;
  measure?: Measure;
  dayPart?: DayPart;
}

function consumeMeasure(
  scanner: Scanner,
  type: ReadingType | undefined,
  period: DayRange | undefined,
): Measure | undefined {
  // For weight and blood pressure, "best" could be either extreme.
  const isMoreBetter = type === 'mood' || type === 'sleep';
  const measure =
    scanner.consumeFirstOf(MEASURES) ??
    (isMoreBetter ? scanner.consumeFirstOf({ Lowest: 'worst', Highest: 'best' }) : undefined);
  if (measure === 'Latest' || measure === 'Lowest' || measure === 'Highest')
    scanner.consume('when|(?:which|what) (?:day|date|night)');
  if (type === 'sleep' && measure) scanner.consumeAll('(?:a|per|each) night|nightly');
  // "My longest night of sleep", as opposed to "last night", where a period precedes the word.
  if (type === 'sleep' && scanner.contains('(?:longest|shortest|best|worst|average) night'))
    scanner.consume('night');
  // "How much do I sleep?" asks about a habit, whereas "How much do I weigh?" asks for the latest value.
  const isHabitual =
    type === 'sleep' && scanner.contains('do|does|am|is|been') && !isSingleDay(period);
  return measure ?? (isHabitual ? 'Average' : undefined);
}

function getDefaultMeasure({ period }: RunContext): Measure | undefined {
  if (!period) return 'Latest';
  return isSingleDay(period) ? undefined : 'Average';
}

/** `readings` are sorted oldest first. Without `measure`, all of them are shown. */
async function getFigure(
  readings: Reading[],
  measure: Measure | undefined,
  { space, profileId, locale, formats }: RunContext,
): Promise<Figure> {
  const first = readings[0];
  const last = readings.at(-1);
  if (!first || !last) return NOTHING_RECORDED;

  const formatValue = (reading: Pick<Reading, 'values' | 'unit'>) => writeMeasure(reading, locale);
  const formatTime = ({ day, time }: Reading) => `${formats.day(day)}, ${formats.time(time)}`;
  const toFigure = (selected: Reading[], separator = '\n') => ({
    headline: selected.map(formatValue).join(separator),
    details: [selected.map(formatTime).join(separator)],
  });
  const readingCount = counted(readings.length, 'reading');
  const listNewestFirst = () =>
    readings.map((reading) => joinFields(formatTime(reading), formatValue(reading))).reverse();

  if (!measure) return toFigure(readings);
  if (measure === 'Latest') return toFigure([last]);
  if (measure === 'Count') return { headline: readingCount, details: listNewestFirst() };
  if (measure === 'Change') {
    if (first === last) return { headline: 'Only 1 reading', details: listNewestFirst() };
    return toFigure([first, last], ' to ');
  }

  const summary = await readingSummary(space, profileId, last.type, {
    from: first.day,
    to: last.day,
  });
  if (!summary) return NOTHING_RECORDED;
  if (measure === 'Lowest') return toFigure([summary.lowest]);
  if (measure === 'Highest') return toFigure([summary.highest]);
  return {
    headline: formatValue(summary.average),
    details: [`Average of ${readingCount}`, ...listNewestFirst()],
  };
}

export const healthTopic: Topic<HealthParams> = {
  parse(scanner, { period }) {
    const type = scanner.consumeFirstOf(READING_TYPES);
    const measure = consumeMeasure(scanner, type, period);
    if (type) scanner.consumeAll(REDUNDANT_WORDS[type]);
    scanner.consumeAll(
      'what|how(?! much| many| long)|readings?|measurements?|entry|entries|measured?|check|checked|like|look|looking|looked|doing|record|log|overall|read|say|show|at',
    );
    return {
      keyword: type && 'strong',
      params: { type, measure, dayPart: consumeDayPart(scanner) },
    };
  },

  isSupported: ({ measure, dayPart }, { period, today }) =>
    hasStarted(period, today) && (!dayPart || (isSingleDay(period) && !measure)),

  async run({ type = 'bp', ...params }, context) {
    const { space, profileId, today } = context;
    const measure = params.measure ?? getDefaultMeasure(context);
    let { period } = context;
    let { dayPart } = params;
    // A night's sleep is recorded on waking, so it belongs to the next day.
    if (type === 'sleep' && dayPart === 'evening' && period) {
      period = toDayRange(addDays(period.from, 1));
      dayPart = undefined;
    }

    const readings =
      measure === 'Latest' && !period
        ? await listReadings(space, { offset: 0, limit: 1 }, profileId, type)
        : await readingsIn(space, profileId, type, period ?? getAllDaysUntil(today));
    const matching = readings.filter(({ time }) => isInDayPart(time, dayPart));
    return {
      ...(await getFigure(matching, measure, context)),
      labels: [READING_NAMES[type], measure, describeDayPart(dayPart)],
      period,
    };
  },
};
