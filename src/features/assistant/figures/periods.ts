import {
  addDays,
  addMonths,
  daysBetween,
  weekdayOf,
  type Day,
  type DayRange,
} from '../../../base/calendar';
import type { DateFormats } from '../../../base/format';
import {
  DATE,
  getCalendarRange,
  MONTH,
  PERIOD_RULES,
  resolveDate,
  toDayRange,
  WEEKDAYS,
  type Calendar,
} from './period-rules';
import { createScanner, type Scanner } from './scanner';

/** Undefined if the question names no period, and null if it names one that cannot be resolved. */
type ParsedPeriod = DayRange | null | undefined;

const MIN_DAY = '1900-01-01';
const MAX_SCHEDULE_DAYS = 366;
const RANGE_SEPARATOR = '(?:(?:up |through )?to|until|till|through|-)';
const ANY_PERIOD = `(?:${PERIOD_RULES.map(({ pattern }) => pattern).join('|')})`;
const MONTH_WITHOUT_YEAR = `${MONTH}(?! (?:\\S+ )?(?:20\\d\\d|year) )`;
const COMPARATIVE =
  '(?:more|less|fewer|higher|lower|better|worse|longer|shorter|bigger|smaller|cheaper|pricier|up|down)';
export const COMPARISON_CONJUNCTION =
  'than|vs|v|versus|against|compared? (?:to|with)|stack up against|(?<=(?:up|down) )on';

/** "The morning after Monday" is one morning, not every morning since. */
const NOT_AFTER_TIME_NOUN = '(?<!(?:day|night|morning|afternoon|evening) )';

export const getAllDaysUntil = (to: Day): DayRange => ({ from: MIN_DAY, to });

export const isUnbounded = (period: DayRange): boolean => period.from === MIN_DAY;

export const isSingleDay = (period?: DayRange): boolean => !!period && period.from === period.to;

export const hasStarted = (period: DayRange | undefined, today: Day): boolean =>
  !period || period.from <= today;

export const hasEnded = (period: DayRange | undefined, today: Day): boolean =>
  !!period && period.to < today;

/** Schedules are expanded day by day, so their queries are limited to `MAX_SCHEDULE_DAYS`. */
export const isWithinScheduleLimit = (period?: DayRange): boolean =>
  !period || daysBetween(period.from, period.to) <= MAX_SCHEDULE_DAYS;

export const containsPeriod = (text: string): boolean => createScanner(text).contains(ANY_PERIOD);

export function formatPeriod(period: DayRange | undefined, formats: DateFormats): string {
  if (!period) return 'All dates';
  if (isUnbounded(period)) return `All dates up to ${formats.day(period.to)}`;
  return [...new Set([period.from, period.to])].map(formats.day).join(' to ');
}

/** `prefix` is empty, or a pattern without capture groups that ends in a space. */
function consumeRule(scanner: Scanner, calendar: Calendar, prefix = '', lookahead = '') {
  if (!scanner.peek(`${prefix}\\S+`)) return undefined;
  for (const { pattern, resolve } of PERIOD_RULES) {
    const match = scanner.consume(`${prefix}(?:${pattern})${lookahead}`);
    if (match) return resolve(calendar, match.slice(1));
  }
  return undefined;
}

const joinPeriods = (first: ParsedPeriod, last: ParsedPeriod): DayRange | null =>
  first && last && first.from <= last.to ? { from: first.from, to: last.to } : null;

/** "January and February" is one period, whereas "January and March" is none. */
function joinAdjacentPeriods(first: ParsedPeriod, second: ParsedPeriod): DayRange | null {
  if (!first || !second) return null;
  const [earlier, later] = first.from < second.from ? [first, second] : [second, first];
  return addDays(earlier.to, 1) === later.from ? joinPeriods(earlier, later) : null;
}

/** Consumes two dates that share a month, as in "1 to 7 March" or "March 1 to 7". */
function consumeDateRange(scanner: Scanner, calendar: Calendar): ParsedPeriod {
  const separator = `(?:${RANGE_SEPARATOR}|(?<=between .*)and)`;
  const dates = `${DATE} ${separator} ${DATE}`;
  const resolveRange = (month?: string, firstDate?: string, lastDate?: string) =>
    joinPeriods(resolveDate(calendar, month, firstDate), resolveDate(calendar, month, lastDate));

  const monthFirst = scanner.consume(`(?:between |from )?${MONTH} ${dates}`);
  if (monthFirst) return resolveRange(monthFirst[1], monthFirst[2], monthFirst[3]);
  const monthLast = scanner.consume(`(?:between |from )?${dates}(?: of)? ${MONTH}`);
  return monthLast ? resolveRange(monthLast[3], monthLast[1], monthLast[2]) : undefined;
}

/** Consumes a period with one end, as in "since Monday" or "by Friday". */
function consumeOpenRange(scanner: Scanner, calendar: Calendar): ParsedPeriod {
  const { today, prefersFuture } = calendar;
  const pastCalendar = { ...calendar, prefersFuture: false };
  const since = consumeRule(scanner, pastCalendar, 'since (?:the (?:start|beginning) of )?');
  if (since !== undefined) return joinPeriods(since, toDayRange(today));

  const after = prefersFuture
    ? undefined
    : consumeRule(scanner, calendar, `${NOT_AFTER_TIME_NOUN}after `);
  if (after !== undefined)
    return after && joinPeriods(toDayRange(addDays(after.to, 1)), toDayRange(today));

  const start = toDayRange(prefersFuture ? today : MIN_DAY);
  const before = consumeRule(scanner, calendar, `${NOT_AFTER_TIME_NOUN}before `);
  if (before !== undefined)
    return before && joinPeriods(start, toDayRange(addDays(before.from, -1)));

  if (!prefersFuture) return undefined;
  const until = consumeRule(scanner, calendar, '(?:by|until|till|up to) (?:the end of )?');
  return until && joinPeriods(start, until);
}

/** Consumes a period with two ends, as in "Monday to Friday" or "January and February". */
function consumeClosedRange(scanner: Scanner, calendar: Calendar): ParsedPeriod {
  const dateRange = consumeDateRange(scanner, calendar);
  if (dateRange !== undefined) return dateRange;

  if (scanner.peek('between .+ and \\S+')) {
    const first = consumeRule(scanner, calendar, 'between ');
    const endsToday = scanner.consume('and now');
    return joinPeriods(
      first,
      endsToday ? toDayRange(calendar.today) : consumeRule(scanner, calendar, 'and '),
    );
  }

  for (const [separator, join] of [
    [RANGE_SEPARATOR, joinPeriods],
    ['and', joinAdjacentPeriods],
  ] as const) {
    if (!scanner.peek(`${ANY_PERIOD} ${separator} ${ANY_PERIOD}`)) continue;
    const first = consumeRule(scanner, calendar, '(?:from )?', `(?= ${separator} )`);
    return join(first, consumeRule(scanner, calendar, `${separator} `));
  }
  return undefined;
}

function consumePeriod(scanner: Scanner, calendar: Calendar): ParsedPeriod {
  if (scanner.consume('ever|all time|on record')) return getAllDaysUntil(calendar.today);
  const closedRange = consumeClosedRange(scanner, calendar);
  // In "November 2025 to December", the nearest December may be in another year than the one meant.
  const exceedsYear = closedRange && addMonths(closedRange.from, 12) < closedRange.to;
  if (exceedsYear && scanner.contains(MONTH_WITHOUT_YEAR)) return null;
  if (closedRange !== undefined) return closedRange;

  const openRange = consumeOpenRange(scanner, calendar);
  if (openRange !== undefined) return openRange;

  // "From January" may mean "since January", so only these uses of "from" are accepted.
  scanner.consume('from(?= (?:this|last|the past|the last|yesterday|today) )');
  const period = consumeRule(scanner, calendar);
  // In "Monday 8 March" the weekday adds nothing, unless it contradicts the date.
  if (period && isSingleDay(period)) scanner.consume(WEEKDAYS[weekdayOf(period.from)] ?? '');
  return period;
}

/** Consumes the second period of a comparison, as in "more than last week". */
function consumeComparisonPeriod(scanner: Scanner, calendar: Calendar): ParsedPeriod {
  let conjunction = COMPARISON_CONJUNCTION;
  if (scanner.consumeAll('(?<=^ )compare|comparison|(?<=difference .*)between'))
    conjunction += '|to|with|and';
  if (scanner.contains(COMPARATIVE)) conjunction += '|or';
  const period = consumeRule(scanner, calendar, `(?:${conjunction}) (?:in |on )?`);
  if (period)
    scanner.consumeAll(
      `how(?= does| did| do| is| has)|difference|${COMPARATIVE}(?: or ${COMPARATIVE})?(?: often)?`,
    );
  return period;
}

/** Returns null if the question names a period that cannot be resolved. */
export function consumePeriods(scanner: Scanner, calendar: Calendar) {
  const comparisonPeriod = consumeComparisonPeriod(scanner, calendar);
  const period = consumePeriod(scanner, calendar);
  if (period === null || comparisonPeriod === null) return null;

  // "Am I spending more than last month?" compares with this month.
  const impliedUnit = ['week', 'month', 'year'].find((unit) =>
    scanner.contains(`(?:${COMPARISON_CONJUNCTION}) last ${unit}`),
  );
  const impliedPeriod = impliedUnit ? getCalendarRange(calendar, 0, impliedUnit) : undefined;
  return { period: period ?? impliedPeriod, comparisonPeriod };
}
