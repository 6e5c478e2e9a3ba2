import { isSingleDay } from '../periods';
import { CONSUMED, type Scanner } from '../scanner';
import type { DoseMeasure } from './dose-figures';
import type { HistoryMeasure } from './regimen-figures';
import type { Scope } from './topic';

const OBLIGATION = [
  '(?:has|have|needs?|got|supposed|meant|due|yet|still) to(?= take | give | have | be )',
  '(?<=^ (?:what|which|when) .*)(?:should|must|will)(?! \\S+ take $)',
].join('|');
/** Only after a question word: "Did Mum not take it?" has no clear yes or no. */
const NOT_TAKEN =
  '(?<=(?:what|which|how many|any|anything) .*(?:did|has|have|was|were) (?:\\S+ )?)not(?= (?:\\S+ )?(?:take|taken|had) )';

const AS_PRESCRIBED = `as (?:prescribed|planned|scheduled|usual)|(?:(?:as|like) ${CONSUMED} )?(?:(?:was|is) (?:supposed|meant) to|should(?: have)?)`;

const MEASURES = {
  'Dose history':
    '(?:last )?(?:changed?|changes|increased?|decreased?|reduced|raised|lowered|(?:go|gone|went) (?:up|down))',
  Started: '(?:last )?start(?:ed)?',
  Stopped: '(?:last )?stop(?:ped)?',
  'Last missed': `(?:last(?: time)?|latest|most recent)(?: ${CONSUMED})? (?:miss|missed|forget|forgot)`,
  'Last skipped': `(?:last(?: time)?|latest|most recent)(?: ${CONSUMED})? skip(?:ped)?`,
  Missed:
    '(?:miss|missed)(?: (?:or|and) skip(?:ped)?)?|skip(?:ped)? (?:or|and) miss(?:ed)?|misses|missing|behind|gaps?|lapses?|slip(?:ped)? ups?|overlook(?:ed)?|(?:go|gone|went) without|(?:went |go |gone )?untaken|forget|forgot|forgotten|forgetting|fail(?:ed)?(?= to take )',
  Skipped: 'skips?|skipped|skipping|refused?|(?:leave|left) out',
  Adherence: [
    '(?:adherence|compliance)(?: rate| percentage)?|adherent|compliant|percent|percentage|proportion|share|fraction|%',
    'regularly|(?<=how )regular|regular(?= with )|properly|correctly|faithfully|religiously|diligently|on schedule',
    'reliabl[ey]|consistent(?:ly)?|consistency|(?:good|diligent) (?:about|at|with)',
    '(?:keep|keeping|kept) (?:up|on top)|on top|(?:stick|sticking|stuck) to|on track|track record',
    '(?<=^ how .*)(?:do|doing|done|getting on|get on|been) with|(?<=^ how )(?:well|good)',
  ].join('|'),
  'Last taken': 'last(?: time)?|latest|most recent(?:ly)?',
  Next: 'next(?: up)?',
  'Still to take': `${OBLIGATION}|${NOT_TAKEN}|due|left|remaining|remains?|outstanding|pending|needs?|overdue|upcoming|coming up|to (?:come|go)`,
  Schedule: 'dosage|dosing|strength|schedule|scheduled|prescribed|regimen?|routine|list|names?',
};
export type Measure = DoseMeasure | 'Schedule' | 'Doses a day' | HistoryMeasure;

/** Infers the measure of a question in the present tense that names neither a measure nor a period. */
function inferHabitualMeasure(scanner: Scanner): Measure | undefined {
  if (
    scanner.startsWith(
      '(?:is|am|do|does|(?:has|have) .*been) .*(?:take|taking) (?:all )?(?:my|her|his)',
    )
  )
    return 'Adherence';
  // "What's Mum taken?" is normalized to "what is Mum taken".
  if (scanner.contains('taken|had')) return undefined;
  const asksForSchedule =
    scanner.contains(
      '(?:do|does) .*(?:take|give|have|get)|takes|(?<!did )i take|(?:is|am) .*(?:on|taking)|current|(?<!many )times',
    ) || scanner.startsWith('(?:what|which|when|what times?) (?:is|are)');
  return asksForSchedule ? 'Schedule' : undefined;
}

/** Corrects `measure` where the tense or the period of the question changes its meaning. */
function refineMeasure(scanner: Scanner, measure: Measure | undefined, { period, today }: Scope) {
  const asksWhen = scanner.startsWith('when|what time');
  switch (measure) {
    case undefined:
      if (period) return undefined;
      if (scanner.consume('it time(?: for| to)?')) return 'Next';
      return asksWhen && scanner.contains('did|was') ? 'Last taken' : inferHabitualMeasure(scanner);
    case 'Still to take':
      if (scanner.contains('not') && (period ? period.from < today : scanner.contains('did')))
        return 'Missed';
      if (!period && scanner.startsWith('how (?:much|often) .*take')) return 'Schedule';
      return asksWhen && !period ? 'Next' : measure;
    case 'Last taken':
      // "Did she take her last dose?" must report a missed dose, not the one taken before it.
      return scanner.startsWith('did|has|have|was') ? 'Last due' : measure;
    case 'Schedule':
      return period ? undefined : measure;
    default:
      return measure;
  }
}

/** Words that add nothing to a question with that measure. */
const REDUNDANT_WORDS: Partial<Record<Measure, string>> = {
  Next: `${OBLIGATION}|thing|one|due|scheduled|needs?|coming up`,
  Schedule: `how (?:much|often)|mg|milligrams|size|how (?:big|strong)|(?<!what )times|and(?= (?:doses|times) )|still|daily|(?:a|each|every|per) day|usually|normally|${OBLIGATION}`,
  'Still to take': 'still|more|else|scheduled',
  Adherence: 'how|with|about|at|rate|score',
  Missed: 'how often|(?:which|what) days?|totals?',
  Skipped: 'how often|(?:which|what) days?|totals?|on purpose|deliberately',
  'Last missed': '(?:which|what) day',
  'Last taken': '(?:which|what) day|thing',
};

export function consumeMeasure(scanner: Scanner, scope: Scope): Measure | undefined {
  if (scanner.startsWith('did|has|have|is|am')) scanner.consumeAll(AS_PRESCRIBED);
  const measure = refineMeasure(scanner, scanner.consumeFirstOf(MEASURES), scope);
  const redundantWords = measure && REDUNDANT_WORDS[measure];
  if (redundantWords) scanner.consumeAll(redundantWords);
  // The status of one day lists each dose with its amount.
  if (!measure && isSingleDay(scope.period) && scanner.contains('take|took|taken|have|had'))
    scanner.consume(`how much(?= ${CONSUMED} )`);
  const asksForDoseCount = scanner.contains('how many (?:doses|times|pills|tablets)');
  return measure === 'Schedule' && asksForDoseCount ? 'Doses a day' : measure;
}
