import {
  addDays,
  daysUpTo,
  wallClock,
  type Day,
  type DayRange,
  type Time,
} from '../../../../base/calendar';
import { dosesIn, listMedications, type Dose } from '../../../insights';
import {
  consumeClockTime,
  consumeDayPart,
  describeDayPart,
  isInDayPart,
  type DayPart,
} from '../day-parts';
import { toDayRange } from '../period-rules';
import { hasEnded, hasStarted, isSingleDay, isUnbounded, isWithinScheduleLimit } from '../periods';
import { toNamePattern, type Scanner } from '../scanner';
import { getDoseFigure } from './dose-figures';
import { consumeMeasure, type Measure } from './medication-measures';
import { getDailyDoseFigure, getDoseHistoryFigure, getScheduleFigure } from './regimen-figures';
import { undefinedIfEmpty, type Scope, type Topic, type TopicMatch } from './topic';

const YEAR_DAY_COUNT = 365;
/** Until this time, "Did she take it tonight?" asks about the evening before midnight. */
const END_OF_NIGHT = '05:00';

const MEDICATION_NOUN =
  'doses?|medications?|medicines?|meds?|pills?|tablets?|tabs|capsules?|drugs?|prescriptions(?= .*(?:on|take|taking) )';
const TAKE_VERB =
  '(?:remember(?:ed|ing)? )?(?:to )?(?:take|give)|takes|(?:to be |be )?(?:taken|taking|given)|took|remember(?:ed|ing)?|gave|giving|swallow(?:ed)?|administer(?:ed)?';
const QUESTION_WORDS = [
  '(?:at )?what times?|what|which|when|how many(?: times| days)?|number of|count|list|log|history',
  '(?:every|each) (?:single )?day|anything|everything|all(?: (?:[2-9]|two|three|four|five|six))?|every|both(?: times)?',
  'get|got|gotten|them|ones?|done|finish(?:ed)?|sorted|(?:ticked|checked) off|marked(?: as)?|ok|okay',
  'current|currently|(?:right )?now|at the moment',
].join('|');
/** These add nothing once the question is known to be about doses. */
const DOSE_FILLER_WORDS = [
  'usual|regular|daily|received?|supplements?|round|batch|set(?= of )|in total|record',
  '(?<=(?:logged|recorded) )as|how(?= (?:did|is|are|was|were|has|have) .*(?:go|going|gone|been|looking) )',
].join('|');
/** In these, "last" is the day's last scheduled dose, and not the latest one. */
const LAST_OF_DAY =
  'last .*of the day|(?:when|what time) is .*last(?! time )(?!.* (?:took|taken|had|gave|given|missed|skipped) )';
const ORDINALS = ['first', 'second', 'third', 'fourth'];

interface MedicationParams {
  measure?: Measure;
  names?: string[];
  dayPart?: DayPart;
  /** The scheduled time of the dose. */
  time?: Time;
  /** An index into the day's dose times, or -1 for the last. */
  timeIndex?: number;
  isPreviousEvening?: boolean;
  isUnsupported: boolean;
}

/** Owners omit the strength from "Metformin 500", and the letter from "Vitamin D". */
function toMedicationPattern(name: string): string {
  const shortName = name.replace(/(?<=\p{L}{3}) +(?:\d.*|\p{L}\d*)$/u, '');
  return `(?:${toNamePattern(name)}|${toNamePattern(shortName)}s?(?! [a-z]\\d* ))`;
}

function consumeKeyword(
  scanner: Scanner,
  hasName: boolean,
  namesOtherPerson: boolean,
): TopicMatch<object>['keyword'] {
  const hasVerb = scanner.consumeAll(TAKE_VERB);
  if (scanner.consumeAll(MEDICATION_NOUN) || hasName || scanner.contains('adherence|compliance'))
    return 'strong';
  const asksAboutGift = scanner.contains('did .*give|gave') && !scanner.contains('today|this');
  // Asked about the owner, these could as well mean reminders, which other profiles do not have.
  const isImplied =
    namesOtherPerson &&
    scanner.contains('due|prescribed|miss|missed|skip|skipped|is \\S+ (?:currently )?on(?= $)');
  return (hasVerb && !asksAboutGift) || isImplied ? 'weak' : undefined;
}

function getDefaultPeriod(measure: Measure, today: Day): DayRange {
  switch (measure) {
    case 'Next':
      return { from: today, to: addDays(today, 1) };
    case 'Last taken':
    case 'Last missed':
    case 'Last skipped':
    case 'Last due':
      return daysUpTo(today, YEAR_DAY_COUNT);
    case 'Missed':
    case 'Skipped':
    case 'Adherence':
      return daysUpTo(today, 30);
    default:
      return toDayRange(today);
  }
}

function consumeTimeIndex(scanner: Scanner): number | undefined {
  if (scanner.contains(LAST_OF_DAY) && scanner.consume('last')) return -1;
  return [...ORDINALS.keys()].find((index) => scanner.consume(ORDINALS[index] ?? ''));
}

function getQueryPeriod(measure: Measure, { period, today }: Scope, isPreviousEvening = false) {
  const requested = period ?? getDefaultPeriod(measure, today);
  if (isUnbounded(requested)) return daysUpTo(requested.to, YEAR_DAY_COUNT);
  const isToday = requested.from === today && requested.to === today;
  return isToday && isPreviousEvening ? toDayRange(addDays(today, -1)) : requested;
}

function selectByTimeIndex(doses: Dose[], timeIndex: number): Dose[] {
  const times = [...new Set(doses.map(({ time }) => time))];
  return doses.filter(({ time }) => time === times.at(timeIndex));
}

export const medicationsTopic: Topic<MedicationParams> = {
  prefersFuture: (scanner) =>
    scanner.contains('do|does|is|are|am|due|needs?|schedule|should|will') &&
    !scanner.contains(
      'did|was|were|been|had|took|(?<!be )taken|missed|skipped|adherence|compliance',
    ),
  alternativeParams: ['dayPart', 'time', 'timeIndex', 'isPreviousEvening'],

  async parse(scanner, { space, namesOtherPerson, ...scope }) {
    const knownNames = (await listMedications(space, scope.profileId)).map(({ name }) => name);
    const names = scanner.consumeNameList(knownNames, toMedicationPattern);
    if (!names) return { keyword: 'weak', params: { isUnsupported: true } };
    const time = consumeClockTime(scanner);
    const dayPart = consumeDayPart(scanner);
    const timeIndex = consumeTimeIndex(scanner);
    const measure = consumeMeasure(scanner, scope);
    const keyword = consumeKeyword(scanner, names.length > 0, namesOtherPerson);
    if (keyword === 'strong') scanner.consumeAll(DOSE_FILLER_WORDS);
    scanner.consumeAll(QUESTION_WORDS);

    // "How many pills are left?" asks about the supply, which the app does not track.
    const asksAboutSupply =
      !scope.period &&
      scanner.contains('left|remaining|remains?|more') &&
      !scanner.contains('take');
    // "What does metformin do?" names a medication, but nothing in it asks about a dose.
    const isOffTopic =
      !(measure ?? scope.period ?? dayPart ?? time) &&
      scanner.contains('what|which|is|are|do|does|has|have') &&
      !scanner.contains(`${TAKE_VERB}|had|did|done|sorted|how (?:is|are)`);
    const asksForCompleteDay = scanner.contains('last (?:take|took|have|had) (?:all|both|every)');
    const isPreviousEvening =
      wallClock(space.clock, space.clock.now()).time < END_OF_NIGHT &&
      (time ? isInDayPart(time, 'evening') : dayPart === 'evening') &&
      scanner.contains('did|was|were|had|took|taken|given|missed|skipped');
    return {
      keyword,
      knownNames,
      params: {
        measure,
        names: undefinedIfEmpty(names),
        dayPart,
        time,
        timeIndex,
        isPreviousEvening: isPreviousEvening || undefined,
        isUnsupported: asksAboutSupply || isOffTopic || asksForCompleteDay,
      },
    };
  },

  isSupported({ measure, timeIndex, isUnsupported }, { period, today }) {
    const isOneDay = period ? isSingleDay(period) : !measure;
    if (timeIndex !== undefined && !isOneDay) return false;
    const isAboutFuture = measure === 'Next' || measure === 'Still to take';
    if (isUnsupported || (isAboutFuture && hasEnded(period, today))) return false;
    // Only the current schedule is listed, but a follow-up can add a period to it.
    if (period && (measure === 'Schedule' || measure === 'Doses a day')) return false;
    return !period || isUnbounded(period) || isWithinScheduleLimit(period);
  },

  async run({ names, dayPart, time, timeIndex, isPreviousEvening, ...params }, context) {
    const { space, profileId, today, formats } = context;
    const measure =
      params.measure ?? (hasStarted(context.period, today) ? 'Status' : 'Still to take');
    const labels = [
      names?.join(' and ') ?? 'All medications',
      measure,
      describeDayPart(dayPart),
      time && `Due at ${formats.time(time)}`,
      timeIndex === undefined ? undefined : `The ${ORDINALS[timeIndex] ?? 'last'} of the day`,
    ];
    const isNamed = ({ name }: { name: string }) => !names || names.includes(name);
    const matchesTime = (doseTime: Time) =>
      isInDayPart(doseTime, dayPart) && (!time || doseTime === time);
    const medications = (await listMedications(space, profileId)).filter(isNamed);
    if (names && medications.length === 0)
      return { headline: 'No medication of that name', details: [], labels, period: undefined };

    if (measure === 'Dose history' || measure === 'Started' || measure === 'Stopped')
      return {
        ...getDoseHistoryFigure(medications, measure, context),
        labels,
        period: context.period,
      };
    if (measure === 'Schedule' || measure === 'Doses a day') {
      const options = { matchesTime, formats, isNamed: names !== undefined };
      const getFigure = measure === 'Schedule' ? getScheduleFigure : getDailyDoseFigure;
      return { ...getFigure(medications, options), labels, period: toDayRange(today) };
    }

    const period = getQueryPeriod(measure, context, isPreviousEvening);
    const doses = (await dosesIn(space, profileId, period)).filter(
      (dose) => isNamed(dose) && matchesTime(dose.time),
    );
    const selectedDoses = timeIndex === undefined ? doses : selectByTimeIndex(doses, timeIndex);
    return { ...getDoseFigure(selectedDoses, measure, { ...context, period }), labels, period };
  },
};
