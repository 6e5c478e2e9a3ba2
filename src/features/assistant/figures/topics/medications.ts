import { addDays, daysUpTo, type Day, type DayRange } from '../../../../base/calendar';
import { counted, type DateFormats } from '../../../../base/format';
import { dosesIn, listMedications } from '../../../insights';
import { consumeDayPart, describeDayPart, isInDayPart, type DayPart } from '../day-parts';
import { toDayRange } from '../period-rules';
import { hasEnded, hasStarted, isWithinScheduleLimit } from '../periods';
import { toNamePattern, type Scanner } from '../scanner';
import { getDoseFigure, type DoseMeasure } from './dose-figures';
import { joinFields, undefinedIfEmpty, type Topic, type TopicMatch } from './topic';

const MEDICATION_NOUN = 'doses?|medications?|medicines?|meds|pills?|tablets?|drugs?';
const TAKE_VERB = '(?:remember(?:ed)? )?(?:to )?take|takes|taken|took|taking|remember(?:ed)?|given';
const OBLIGATION = '(?:has|have|needs?|got|supposed|meant) to(?= take)';

const MEASURES = {
  'Last missed': 'last (?:miss|missed|forget)',
  Missed: 'miss|missed|missing|forget|forgot|forgotten|forgetting',
  Skipped: 'skip|skipped|skipping',
  Adherence: [
    'adherence(?: rate)?|compliance|percent|percentage|regularly|consistent|consistently',
    '(?:keep|keeping|kept) up|(?:sticking|stuck) to|on track',
  ].join('|'),
  'Last taken': 'last(?: time)?|latest|most recent(?:ly)?',
  Next: 'next',
  'Still to take': `due|left|remaining|outstanding|pending|${OBLIGATION}|needs?`,
  Schedule: 'dosage|schedule|scheduled|prescribed|list',
};
type Measure = DoseMeasure | 'Schedule';
type Medications = Awaited<ReturnType<typeof listMedications>>;

interface MedicationParams {
  measure?: Measure;
  names?: string[];
  dayPart?: DayPart;
  isUnsupported: boolean;
}

/** Owners omit the strength from a name such as "Metformin 500". */
const toMedicationPattern = (name: string) =>
  `${toNamePattern(name)}|${toNamePattern(name.replace(/(?<=\p{L}{3}) +\d.*/u, ''))}`;

/** Infers the measure of a question in the present tense that names neither a measure nor a period. */
function inferHabitualMeasure(scanner: Scanner): Measure | undefined {
  if (scanner.startsWith('(?:is|am|do|does) .*(?:take|taking) (?:all )?(?:my|her|his)'))
    return 'Adherence';
  const asksForSchedule =
    scanner.contains('(?:do|does) .*take|(?:is|am) .*(?:on|taking)') ||
    scanner.startsWith('(?:what|which|when|what times?) (?:is|are)');
  return asksForSchedule ? 'Schedule' : undefined;
}

function consumeMeasure(scanner: Scanner, hasPeriod: boolean): Measure | undefined {
  let measure: Measure | undefined = scanner.consumeFirstOf(MEASURES);
  if (!hasPeriod) measure ??= inferHabitualMeasure(scanner);
  if (measure === 'Still to take' && !hasPeriod && scanner.startsWith('when|what time'))
    measure = 'Next';
  // "Did she take her last dose?" must report a missed dose, not the one taken before it.
  if (measure === 'Last taken' && scanner.startsWith('did|has|have|was')) measure = 'Last due';
  if (measure === 'Schedule' && hasPeriod) measure = 'Status';

  if (measure === 'Next') scanner.consumeAll(`due|scheduled|${OBLIGATION}`);
  if (measure === 'Schedule')
    scanner.consumeAll('how (?:much|often)|still|daily|(?:a|each|every|per) day');
  if (measure === 'Still to take') scanner.consumeAll('still');
  if (measure === 'Adherence') scanner.consumeAll('how(?: well| good)?|with');
  if (measure === 'Missed' || measure === 'Skipped') scanner.consumeAll('how often');
  return measure;
}

function getDefaultPeriod(measure: Measure, today: Day): DayRange {
  switch (measure) {
    case 'Next':
      return { from: today, to: addDays(today, 1) };
    case 'Last taken':
    case 'Last missed':
    case 'Last due':
      return daysUpTo(today, 365);
    case 'Missed':
    case 'Skipped':
    case 'Adherence':
      return daysUpTo(today, 30);
    default:
      return toDayRange(today);
  }
}

const formatSchedules = (
  medications: Medications,
  dayPart: DayPart | undefined,
  formats: DateFormats,
) =>
  medications.flatMap(({ name, current: { active, dose, times } }) => {
    const matchingTimes = times.filter((time) => isInDayPart(time, dayPart));
    if (!active || (dayPart && matchingTimes.length === 0)) return [];
    return joinFields(`${name} ${dose}`, matchingTimes.map(formats.time).join(', ') || 'As needed');
  });

export const medicationsTopic: Topic<MedicationParams> = {
  prefersFuture: (scanner) => scanner.contains('do|does|is|are|am|due|needs?|schedule'),

  async parse(scanner, { space, profileId, period }) {
    const knownNames = (await listMedications(space, profileId)).map(({ name }) => name);
    const names = scanner.consumeNameList(knownNames, toMedicationPattern);
    if (!names) return { keyword: 'weak', params: { isUnsupported: true } };
    const measure = consumeMeasure(scanner, period !== undefined);
    const dayPart = consumeDayPart(scanner);

    let keyword: TopicMatch<MedicationParams>['keyword'];
    if (scanner.consumeAll(TAKE_VERB) || scanner.contains('due')) keyword = 'weak';
    if (scanner.consumeAll(MEDICATION_NOUN) || names.length > 0 || scanner.contains('adherence'))
      keyword = 'strong';
    scanner.consumeAll(
      '(?:at )?what times?|what|which|when|how many(?: times)?|any|anything|all|both|a|get|got|yet|already|there|current|currently|(?:right )?now|at the moment',
    );

    // "How many pills are left?" asks about the supply, which the app does not track.
    const asksAboutSupply =
      !period && scanner.contains('left|remaining') && !scanner.contains('take');
    return {
      keyword,
      params: { measure, names: undefinedIfEmpty(names), dayPart, isUnsupported: asksAboutSupply },
    };
  },

  isSupported({ measure, isUnsupported }, { period, today }) {
    const isAboutFuture = measure === 'Next' || measure === 'Still to take';
    return (
      !isUnsupported && isWithinScheduleLimit(period) && !(isAboutFuture && hasEnded(period, today))
    );
  },

  async run({ names, dayPart, ...params }, context) {
    const { space, profileId, today, formats } = context;
    const measure =
      params.measure ?? (hasStarted(context.period, today) ? 'Status' : 'Still to take');
    const labels = [names?.join(' and ') ?? 'All medications', measure, describeDayPart(dayPart)];
    const isNamed = ({ name }: { name: string }) => !names || names.includes(name);
    const medications = (await listMedications(space, profileId)).filter(isNamed);
    if (names && medications.length === 0)
      return { headline: 'No medication of that name', details: [], labels, period: undefined };

    if (measure === 'Schedule') {
      const lines = formatSchedules(medications, dayPart, formats);
      const figure = names
        ? { headline: lines.join('\n') || 'Not scheduled', details: [] }
        : { headline: counted(lines.length, 'medication'), details: lines };
      return { ...figure, labels, period: toDayRange(today) };
    }

    const period = context.period ?? getDefaultPeriod(measure, today);
    const doses = (await dosesIn(space, profileId, period)).filter(
      (dose) => isNamed(dose) && isInDayPart(dose.time, dayPart),
    );
    return { ...getDoseFigure(doses, measure, { ...context, period }), labels, period };
  },
};
