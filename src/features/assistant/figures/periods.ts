import { daysBetween, type Day, type DayRange } from '../../../base/calendar';
import type { DateFormats } from '../../../base/format';
import { DATE, MONTH, PERIOD_RULES, resolveDate, toDayRange, type Calendar } from './period-rules';
import type { Scanner } from './scanner';

/** Undefined if the question names no period, and `invalid` if it names one that cannot be resolved. */
type ParsedPeriod = DayRange | 'invalid' | undefined;

const MIN_DAY = '1900-01-01';
const MAX_SCHEDULE_DAYS = 366;

export const getAllDaysUntil = (to: Day): DayRange => ({ from: MIN_DAY, to });

export const isSingleDay = (period?: DayRange): boolean => !!period && period.from === period.to;

export const hasStarted = (period: DayRange | undefined, today: Day): boolean =>
  !period || period.from <= today;

export const hasEnded = (period: DayRange | undefined, today: Day): boolean =>
  !!period && period.to < today;

/** Schedules are expanded day by day, so their queries are limited to `MAX_SCHEDULE_DAYS`. */
export const isWithinScheduleLimit = (period?: DayRange): boolean =>
  !period || daysBetween(period.from, period.to) <= MAX_SCHEDULE_DAYS;

export function formatPeriod(period: DayRange | undefined, formats: DateFormats): string {
  if (!period || period.from === MIN_DAY) return 'All dates';
  return [...new Set([period.from, period.to])].map(formats.day).join(' to ');
}

/** `prefix` is empty, or a pattern without capture groups that ends in a space. */
function consumeRule(scanner: Scanner, calendar: Calendar, prefix = ''): ParsedPeriod {
  if (prefix && !scanner.contains(`${prefix}\\S+`)) return undefined;
  for (const { pattern, resolve } of PERIOD_RULES) {
    const match = scanner.consume(`${prefix}(?:${pattern})`);
    if (match) return resolve(calendar, match.slice(1)) ?? 'invalid';
  }
  return undefined;
}

function joinPeriods(first: ParsedPeriod | null, last: ParsedPeriod | null): ParsedPeriod {
  if (!first || !last || first === 'invalid' || last === 'invalid') return 'invalid';
  return first.from <= last.to ? { from: first.from, to: last.to } : 'invalid';
}

const RANGE_DELIMITERS = [
  { start: 'between ', end: 'and ' },
  { start: 'from ', end: '(?:to|until|till|through) ' },
];

export function consumePeriod(scanner: Scanner, calendar: Calendar): ParsedPeriod {
  if (scanner.consume('ever|all time|on record')) return getAllDaysUntil(calendar.today);

  const sincePrefix = 'since (?:the (?:start|beginning) of )?';
  const since = consumeRule(scanner, { ...calendar, prefersFuture: false }, sincePrefix);
  if (since) return joinPeriods(since, toDayRange(calendar.today));

  const sharedMonth = scanner.consume(
    `(?:between|from) ${DATE} (?:and|to) ${DATE}(?: of)? ${MONTH}`,
  );
  if (sharedMonth) {
    const [, firstDate, lastDate, month] = sharedMonth;
    return joinPeriods(
      resolveDate(calendar, month, firstDate),
      resolveDate(calendar, month, lastDate),
    );
  }

  for (const { start, end } of RANGE_DELIMITERS) {
    if (scanner.contains(`${start}.+ ${end}\\S+`))
      return joinPeriods(
        consumeRule(scanner, calendar, start),
        consumeRule(scanner, calendar, end),
      );
  }
  // "From January" may mean "since January", so only these uses of "from" are accepted.
  scanner.consume('from(?= (?:this|last|the past|the last|yesterday|today) )');
  return consumeRule(scanner, calendar);
}

/** Consumes the second period of a comparison, as in "more than last week". Call it before `consumePeriod`. */
export function consumeComparisonPeriod(scanner: Scanner, calendar: Calendar): ParsedPeriod {
  const conjunction = scanner.consume('(?<=^ )compare')
    ? 'to|with|against'
    : 'than|vs|versus|compared? (?:to|with)';
  const period = consumeRule(scanner, calendar, `(?:${conjunction}) (?:in |on )?`);
  const comparative = '(?:more|less|higher|lower|better|worse)';
  if (period)
    scanner.consume(`how(?= does| did| do| is)|${comparative}(?: or ${comparative})?(?: often)?`);
  return period;
}
