import { addDays, type DayRange } from '../../../../base/calendar';
import { counted } from '../../../../base/format';
import type { Space } from '../../../../storage/space';
import {
  listReadings,
  READING_NAMES,
  readingsIn,
  sum,
  summarizeReadings,
  writeMeasure,
  type Reading,
  type ReadingType,
} from '../../../insights';
import { consumeDayPart, describeDayPart, isInDayPart, type DayPart } from '../day-parts';
import { toDayRange, WEEKDAYS } from '../period-rules';
import {
  COMPARISON_CONJUNCTION,
  getAllDaysUntil,
  hasEnded,
  hasStarted,
  isSingleDay,
  isUnbounded,
} from '../periods';
import { CONSUMED, type Scanner } from '../scanner';
import {
  joinFields,
  NOTHING_RECORDED,
  WHEN,
  type Figure,
  type RunContext,
  type Topic,
} from './topic';

const WEIGHT_UNITS = { kg: 'kilos|kilograms|kgs?', lb: 'pounds|lbs?' };

const READING_TYPES: Record<ReadingType, string> = {
  bp: '(?:(?:systolic and )?(?:systolic|diastolic) )?(?:(?:blood |(?<!the ))pressures?|bloodpressure|bps?)|(?:systolic and )?(?:systolic|diastolic)',
  weight: [
    '(?:body )?weights?|weigh ins|weighs?|weighed|weighing|how heavy',
    '(?:(?:step|stepped|get|got|stand|stood|hop|hopped|jump|jumped) on |tip(?:ped)? )?the scales?',
  ].join('|'),
  sleep: 'sleeps?|slept|sleeping|asleep|shut ?eye|kip|(?<=(?:how much|hours of) )rest',
  mood: 'moods?|spirits|happiness|(?<=how )happy|(?<=^ (?:how|when|which) .*)(?:feel|feeling|felt)',
};

/** These name no reading type, but apply to only one. */
const IMPLIED_TYPES: [ReadingType, string][] = [
  [
    'weight',
    `heaviest|lightest|heavier|lighter|how many (?:${WEIGHT_UNITS.kg})|how (?:much|many (?:${WEIGHT_UNITS.lb})) .*(?:lost|lose|gain|gained|put on)`,
  ],
  ['sleep', 'how many hours .*(?:get|got) .*night|(?:my|her|his) (?:shortest|longest) night'],
  ['mood', 'happiest|happier|saddest|(?:best|worst|lowest) .*felt'],
];

/** Words that add nothing to a question about that reading type. */
const REDUNDANT_WORDS: Record<ReadingType, string> = {
  bp: 'take|took|taken|get|got|go|done|how (?:high|much|bad|good)|running|hit|reach(?:ed)?|checks|tests?|tested|(?:top|upper)(?= (?:number|figure|value)s? )',
  weight:
    'how much|how many(?= \\S+ (?:have|has|did|do|does|is|am|was) )|myself|herself|himself|take|took|taken|get|got',
  sleep:
    'how (?:much|long|well|good|many hours)|(?:number of )?hours|clock(?:ed)?|good|decent|get|got|gotten|getting|manage|amount|well|badly|ok|okay|much|enough|duration|length|(?<!what )time',
  mood: 'scores?|scored|ratings?|rated?|give|gave|(?<=in a )(?:good|bad|low)|out of (?:5|five)|felt|feel|how (?:good|bad)',
};

const MEASURES = {
  Average:
    '(?:on )?average[ds]?(?: out(?: to)?)?|averaging|avg|mean|typical|typically|usual|usually|normally',
  Range:
    'range|ranged|(?:highest|max) and (?:lowest|min)|(?:lowest|min) and (?:highest|max)|highs? and lows?',
  Lowest:
    'how low(?= did| has)|record low|smallest|saddest|bottom(?:ed)? out|(?:its )?lowest(?: point)?|low point|minimum|min|least|fewest|shortest|lightest',
  Highest:
    'how high(?= did| has)|(?:its )?highest(?: point)?|high point|record high|biggest|largest|greatest|maximum|max|peak(?:ed)?|top(?!.* (?:number|figure|value)s? )|most(?! recent)|longest|heaviest|happiest',
  Count: [
    'how many nights(?= .*(?:log|logged|record|recorded|tracked) )',
    '(?:how many|number of) times|how often|history|count|all(?= .*readings )',
    `(?:how many|number of)(?= (?:${CONSUMED} )*(?:readings|entries|measurements|checks|logs|records|ratings) )`,
  ].join('|'),
  Change: [
    '(?:lost|lose|losing|loss|gained|gain|gaining)(?: or \\S+(?<=lost|lose|losing|gain|gained|gaining))?',
    '(?:put|putting) on|shed|changed?|changes|changing|difference|moved?|shifted|progress',
    '(?:(?:go|goes|going|gone|went|come|coming|trending|creeping|crept|picked|picking|perked) )?(?<!put |noted? )(?:up|down)(?: or (?:up|down))?|trend(?:s|ed|ing)?|heading|headed|(?:which|what) (?:way|direction)|(?<=^ what (?:is|has) \\S+ \\S+ )done',
    'improv(?:e|ed|ing)|(?:getting|got) (?:better|worse)(?: or (?:better|worse))?',
    '(?:in|de)creas(?:e|ed|ing)|drop|dropped|dropping|risen?|rose|rising|fall(?:en|ing)?|fell|stable|steady',
  ].join('|'),
  Latest:
    'latest|newest|last(?: time| known)?|final|most recent(?:ly)?|current|currently|(?:right )?now|at the moment|(?:at|by) the end(?= of )',
  First: 'first(?! thing)|earliest|starting|at the (?:start|beginning)(?= of )',
};
type Measure = keyof typeof MEASURES | 'Total';

const SINGLE_READING_MEASURES: Measure[] = ['Latest', 'First', 'Lowest', 'Highest'];

interface HealthParams {
  type?: ReadingType;
  measure?: Measure;
  dayPart?: DayPart;
  isUnsupported: boolean;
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
    (isMoreBetter
      ? scanner.consumeFirstOf({ Lowest: '(?:its )?(?:worst|poorest)', Highest: '(?:its )?best' })
      : undefined);
  if (type === 'sleep' && isSingleDay(period)) scanner.consume('total');
  if (measure && SINGLE_READING_MEASURES.includes(measure))
    scanner.consumeAll(
      `(?:and )?(?:${WHEN})(?: was it| was that)?|(?:which|what) night|(?:one|a single) night|which|day`,
    );
  if (measure === 'Change') scanner.consumeAll('(?:by )?how (?:much|far)|by|total|altogether');
  const isPerNight = type === 'sleep' && scanner.consumeAll('(?:a|per|each) night|nightly');
  // "My longest night of sleep", as opposed to "last night", where a period precedes the word.
  if (type === 'sleep' && scanner.contains('(?:longest|shortest|best|worst|average|typical) night'))
    scanner.consume('night');
  // "How much do I sleep?" asks about a habit, whereas "How much do I weigh?" asks for the latest value.
  const isHabitual =
    type === 'sleep' && scanner.contains('do|does|am|is|been') && !isSingleDay(period);
  if (measure) return measure;
  const spansNights = type === 'sleep' && !isSingleDay(period) && !isPerNight;
  if (spansNights && scanner.consumeAll('total|altogether')) return 'Total';
  if (isHabitual || isPerNight) return 'Average';
  // Compared periods can differ in length, and "was I sleeping" is per night, so both get averages.
  const asksForHours =
    scanner.contains('how many hours') &&
    !scanner.contains(`sleeping|getting|${COMPARISON_CONJUNCTION}`);
  if (spansNights && period && asksForHours) return 'Total';
  // A comparison shows both periods. Without one, "Am I heavier?" asks for the change.
  const isComparative = scanner.consumeAll(
    '(?:heavier|lighter)(?: or (?:heavier|lighter))?|happier',
  );
  if (isComparative && !scanner.contains('than')) return 'Change';
  return scanner.contains('weigh ins') && scanner.consume('how many|number of')
    ? 'Count'
    : undefined;
}

/** Consumes "kilos" or "pounds" only if it is the unit of the latest weight, since no answer converts. */
async function consumeWeightUnit(scanner: Scanner, space: Space, profileId: string) {
  const [latest] = await listReadings(space, { offset: 0, limit: 1 }, profileId, 'weight');
  scanner.consumeAll(WEIGHT_UNITS[latest?.unit === 'lb' ? 'lb' : 'kg']);
}

function getDefaultMeasure({ period, today }: RunContext): Measure | undefined {
  if (!period || (isUnbounded(period) && hasEnded(period, today))) return 'Latest';
  return isSingleDay(period) ? undefined : 'Average';
}

/** `readings` are sorted oldest first. Without `measure`, all of them are shown. */
function getFigure(
  readings: Reading[],
  measure: Measure | undefined,
  { locale, formats }: RunContext,
): Figure {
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
  if (measure === 'First') return toFigure([first]);
  if (measure === 'Count') return { headline: readingCount, details: listNewestFirst() };
  if (measure === 'Total') {
    const total = sum(readings.flatMap(({ values }) => values));
    return {
      headline: formatValue({ values: [total], unit: last.unit }),
      details: [`Total of ${readingCount}`, ...listNewestFirst()],
    };
  }
  if (measure === 'Change') {
    if (first === last) return { headline: 'Only 1 reading', details: listNewestFirst() };
    return toFigure([first, last], ' to ');
  }

  const summary = summarizeReadings(readings);
  if (!summary) return NOTHING_RECORDED;
  if (measure === 'Range') return toFigure([summary.lowest, summary.highest], ' to ');
  if (measure === 'Lowest') return toFigure([summary.lowest]);
  if (measure === 'Highest') return toFigure([summary.highest]);
  return {
    headline: formatValue(summary.average),
    details: [`Average of ${readingCount}`, ...listNewestFirst()],
  };
}

export const healthTopic: Topic<HealthParams> = {
  async parse(scanner, { space, profileId, period }) {
    const type =
      scanner.consumeFirstOf(READING_TYPES) ??
      IMPLIED_TYPES.find(([, pattern]) => scanner.contains(pattern))?.[0];
    const measure = consumeMeasure(scanner, type, period);
    if (type === 'weight') await consumeWeightUnit(scanner, space, profileId);
    if (type) scanner.consumeAll(REDUNDANT_WORDS[type]);
    const dayPart = consumeDayPart(scanner);
    scanner.consumeAll(
      `what|where(?= is | was | does )(?! is ${CONSUMED} $)|generally|in general|as(?= of )|both|how(?! much| many| long)|readings?|measurements?|entry|entries|numbers?|values?|levels?|measured?|check|checked|like|look|looking|looked|doing|going|logs|overall|read|say|show|at`,
    );
    // Blood pressure readings are ranked by their systolic value.
    const ranksByDiastolic =
      scanner.contains('diastolic') && ['Lowest', 'Highest', 'Range'].includes(measure ?? '');
    // "Usually on Monday" means every Monday, whereas `period` is only the last one.
    const asksForRecurringDay =
      scanner.contains('usual(?:ly)?|normally|typical(?:ly)?') &&
      scanner.contains(`(?:on|at) (?:an? |the )?(?:${WEEKDAYS.join('|')}|weekend)`);
    const isUnsupported = ranksByDiastolic || asksForRecurringDay;
    return { keyword: type && 'strong', params: { type, measure, dayPart, isUnsupported } };
  },

  isSupported({ type, dayPart, isUnsupported }, { period, today }) {
    // A sleep reading has the time of its entry, so a part of the day only identifies one night.
    if (type === 'sleep' && dayPart && !isSingleDay(period)) return false;
    return !isUnsupported && hasStarted(period, today);
  },

  async run({ type = 'bp', ...params }, context) {
    const { space, profileId, today } = context;
    // A follow-up can inherit 'Total' from a question about sleep.
    const requestedMeasure =
      params.measure === 'Total' && type !== 'sleep' ? undefined : params.measure;
    const measure = requestedMeasure ?? getDefaultMeasure(context);
    let { period } = context;
    let { dayPart } = params;
    // A night's sleep is recorded on waking, so it belongs to the next day.
    if (type === 'sleep' && dayPart === 'evening' && period) {
      period = toDayRange(period.from < today ? addDays(period.from, 1) : today);
      dayPart = undefined;
    }

    const readings =
      measure === 'Latest' && !period && !dayPart
        ? await listReadings(space, { offset: 0, limit: 1 }, profileId, type)
        : await readingsIn(space, profileId, type, period ?? getAllDaysUntil(today));
    const matching = readings.filter(({ time }) => isInDayPart(time, dayPart));
    return {
      ...getFigure(matching, measure, context),
      labels: [READING_NAMES[type], measure, describeDayPart(dayPart)],
      period,
    };
  },
};
