import {
  addDays,
  addMonths,
  daysUpTo,
  monthOf,
  weekdayOf,
  weekOf,
  type Day,
  type DayRange,
} from '../../../base/calendar';

export interface Calendar {
  today: Day;
  firstWeekday: number;
  /** Whether a bare "Friday" or "May" is the next occurrence instead of the last. */
  prefersFuture: boolean;
}

interface PeriodRule {
  pattern: string;
  /** Receives the pattern's capture groups. Returns null for an invalid or ambiguous period. */
  resolve: (calendar: Calendar, groups: (string | undefined)[]) => DayRange | null;
}

const MONTHS = [
  'jan(?:uary)?',
  'feb(?:ruary)?',
  'mar(?:ch)?',
  'apr(?:il)?',
  'may',
  'june?',
  'july?',
  'aug(?:ust)?',
  'sep(?:t|tember)?',
  'oct(?:ober)?',
  'nov(?:ember)?',
  'dec(?:ember)?',
];
export const WEEKDAYS = [
  'sun(?:day)?',
  'mon(?:day)?',
  'tue(?:s|sday)?',
  'wed(?:s|nesday)?',
  'thu(?:rs?|rsday)?',
  'fri(?:day)?',
  'sat(?:urday)?',
];
const NUMBER_WORDS =
  'one two three four five six seven eight nine ten eleven twelve thirteen fourteen'.split(' ');
const TENS: Partial<Record<string, number>> = { twenty: 20, thirty: 30, sixty: 60, ninety: 90 };

export const MONTH = `(?!may i )(${MONTHS.join('|')})`;
export const DATE = '(?:the )?(\\d\\d?)(?:st|nd|rd|th)?';
const COUNT = `[1-9]\\d{0,2}|${[...NUMBER_WORDS, ...Object.keys(TENS)].join('|')}`;
const WEEKDAY = `(${WEEKDAYS.join('|')})`;
const YEAR = '(?: (20\\d\\d))?';
const MONDAY = 1;
const RECENT_DAY_COUNT = 30;

export const toDayRange = (day: Day): DayRange => ({ from: day, to: day });
const toYearRange = (year: string): DayRange => ({ from: `${year}-01-01`, to: `${year}-12-31` });

const parseCount = (word = '1') => TENS[word] ?? (Number(word) || NUMBER_WORDS.indexOf(word) + 1);
const findNameIndex = (patterns: string[], name = '') =>
  patterns.findIndex((pattern) => name.startsWith(pattern.slice(0, 3)));

/** Returns 1 for the future, -1 for the past, and 0 for "this" or no word. */
function parseDirection(word?: string): number {
  if (word === 'next' || word === 'coming' || word === 'upcoming') return 1;
  return word === 'last' || word === 'past' ? -1 : 0;
}

function addUnits(day: Day, count: number, unit = 'day'): Day {
  if (unit === 'year') return addMonths(day, count * 12);
  if (unit === 'quarter') return addMonths(day, count * 3);
  if (unit === 'month') return addMonths(day, count);
  if (unit === 'fortnight') return addDays(day, count * 14);
  return addDays(day, unit === 'week' ? count * 7 : count);
}

/** Returns the calendar week, month, quarter or year that is `offset` units from today's. */
export function getCalendarRange({ today, firstWeekday }: Calendar, offset: number, unit?: string) {
  const day = addUnits(today, offset, unit);
  if (unit === 'week') return weekOf(day, firstWeekday);
  if (unit === 'quarter') {
    const first = addMonths(day, -((Number(day.slice(5, 7)) - 1) % 3));
    return { from: monthOf(first).from, to: monthOf(addMonths(first, 2)).to };
  }
  return unit === 'month' ? monthOf(day) : toYearRange(day.slice(0, 4));
}

/** Returns a range that starts today, or ends today if `count` is negative. */
function getRollingRange({ today }: Calendar, count: number, unit?: string): DayRange {
  const boundary = addUnits(today, count, unit);
  return count > 0 ? { from: today, to: boundary } : { from: addDays(boundary, 1), to: today };
}

function getDateInMonth(month: DayRange, date: string): DayRange | null {
  const day = addDays(month.from, Number(date) - 1);
  return day >= month.from && day <= month.to ? toDayRange(day) : null;
}

/** Returns `getRange(0)` if it lies on the preferred side of today, otherwise the adjacent one. */
function findNearestRange(calendar: Calendar, getRange: (offset: number) => DayRange | null) {
  const range = getRange(0);
  if (calendar.prefersFuture) return range && range.to >= calendar.today ? range : getRange(1);
  return range && range.from <= calendar.today ? range : getRange(-1);
}

/** Resolves a month, or one `date` in it. Without `year`, the nearest occurrence is used. */
export function resolveDate(calendar: Calendar, monthName?: string, date?: string, year?: string) {
  function getRange(yearOffset: number) {
    const january = `${year ?? calendar.today.slice(0, 4)}-01-01`;
    const month = monthOf(addMonths(january, 12 * yearOffset + findNameIndex(MONTHS, monthName)));
    return date ? getDateInMonth(month, date) : month;
  }
  return year ? getRange(0) : findNearestRange(calendar, getRange);
}

/** Resolves "24/2" or "2/24". Returns null for "3/4", where either number could be the month. */
function resolveNumericDate(calendar: Calendar, [first, second, year]: (string | undefined)[]) {
  const month = Math.min(Number(first), Number(second));
  const date = Math.max(Number(first), Number(second));
  const monthName = MONTHS[month - 1];
  const isAmbiguous = date <= MONTHS.length && date !== month;
  return monthName && !isAmbiguous ? resolveDate(calendar, monthName, String(date), year) : null;
}

function resolveWeekdayInWeek(calendar: Calendar, direction?: string, weekdayName?: string) {
  const { from } = getCalendarRange(calendar, parseDirection(direction), 'week');
  const dayOffset = (findNameIndex(WEEKDAYS, weekdayName) - calendar.firstWeekday + 7) % 7;
  return toDayRange(addDays(from, dayOffset));
}

const createDayOffsetRule = (pattern: string, offset: number): PeriodRule => ({
  pattern,
  resolve: ({ today }) => toDayRange(addDays(today, offset)),
});

/** The first rule that matches wins, so longer phrases come before the phrases they contain. */
export const PERIOD_RULES: PeriodRule[] = [
  createDayOffsetRule('(?:a|one) week ago today|this (?:time|day) last week', -7),
  createDayOffsetRule('a week (?:today|from today|from now)', 7),
  createDayOffsetRule('(?:the )?day before yesterday', -2),
  createDayOffsetRule('(?:the )?day after tomorrow', 2),
  createDayOffsetRule(
    '(?:earlier |later |the rest of )?todays?|(?:the )?rest of the day|(?<=(?:for|of) )the day(?= $)',
    0,
  ),
  createDayOffsetRule('this(?= (?:morning|lunch ?time|afternoon|evening|am|pm)s? )', 0),
  createDayOffsetRule('yesterdays?', -1),
  createDayOffsetRule('tomorrows?', 1),
  {
    pattern: `(${COUNT}) days? ago`,
    resolve: ({ today }, [count]) => toDayRange(addDays(today, -parseCount(count))),
  },
  {
    pattern: `in (${COUNT}) days(?: time)?|(${COUNT}) days from (?:now|today)`,
    resolve: ({ today, prefersFuture }, [count, otherCount]) =>
      prefersFuture ? toDayRange(addDays(today, parseCount(count ?? otherCount))) : null,
  },
  {
    pattern: `${WEEKDAY} (?:of )?(this|last|next) week`,
    resolve: (calendar, [name, direction]) => resolveWeekdayInWeek(calendar, direction, name),
  },
  {
    pattern: `(this|last|next) week (?:on )?${WEEKDAY}`,
    resolve: (calendar, [direction, name]) => resolveWeekdayInWeek(calendar, direction, name),
  },
  {
    pattern: `${DATE} of (this|last|next|the) month`,
    resolve: (calendar, [date = '', direction]) =>
      getDateInMonth(getCalendarRange(calendar, parseDirection(direction), 'month'), date),
  },
  {
    pattern: `(?:${DATE}(?: of)? )?${MONTH} (?:of )?(this|last) year`,
    resolve(calendar, [date, month, direction]) {
      const { from } = getCalendarRange(calendar, parseDirection(direction), 'year');
      return resolveDate(calendar, month, date, from.slice(0, 4));
    },
  },
  {
    pattern: `(?:the )?week (of|beginning|starting|commencing) (?:on )?(?:monday )?(?:${DATE}(?: of)? ${MONTH}|${MONTH} ${DATE})`,
    resolve(calendar, [relation, date, month, leadingMonth, trailingDate]) {
      const day = resolveDate(calendar, month ?? leadingMonth, date ?? trailingDate)?.from;
      if (!day) return null;
      return relation === 'of' ? weekOf(day, calendar.firstWeekday) : daysUpTo(addDays(day, 6), 7);
    },
  },
  {
    pattern: `(?:the )?(first|last|final) (?:(${COUNT}) )?(day|week)s? (?:of|in) (?:${MONTH}|(?:the|this) month)`,
    resolve(calendar, [end, count, unit, monthName]) {
      const month = monthName ? resolveDate(calendar, monthName) : monthOf(calendar.today);
      if (!month) return null;
      if (end !== 'first')
        return getRollingRange({ ...calendar, today: month.to }, -parseCount(count), unit);
      return { from: month.from, to: addDays(addUnits(month.from, parseCount(count), unit), -1) };
    },
  },
  {
    pattern: `the weekend of ${DATE}(?: of)? ${MONTH}`,
    resolve(calendar, [date, month]) {
      const day = resolveDate(calendar, month, date)?.from;
      return day ? daysUpTo(weekOf(day, MONDAY).to, 2) : null;
    },
  },
  {
    pattern: 'lately|(?<!most )recent(?:ly)?|these days',
    resolve: ({ today }) => daysUpTo(today, RECENT_DAY_COUNT),
  },
  {
    pattern: '(?:the )?(week|month|year) before last',
    resolve: (calendar, [unit]) => getCalendarRange(calendar, -2, unit),
  },
  {
    pattern: '(?:the )?(week|month) after next',
    resolve: (calendar, [unit]) => getCalendarRange(calendar, 2, unit),
  },
  {
    pattern: '(?:(?:the )?(?:rest|remainder) of|later(?: in)?) (?:the|this) (week|month|year)',
    resolve: (calendar, [unit]) => ({
      ...getCalendarRange(calendar, 0, unit),
      from: calendar.today,
    }),
  },
  {
    pattern: '(?:the )?(week|month) ahead',
    resolve: (calendar, [unit]) => getRollingRange(calendar, 1, unit),
  },
  {
    pattern: `(?:the |these )?(last|past|next|coming|upcoming) (${COUNT}) (day|night|week|month|year)s?`,
    resolve: (calendar, [direction, count, unit]) =>
      getRollingRange(calendar, parseDirection(direction) * parseCount(count), unit),
  },
  {
    // "The last week" ends today, whereas "last week" is the previous calendar week.
    pattern:
      '(?:the |this |(?=past|coming|\\w+ fortnight))(last|past|next|coming|upcoming) (week|fortnight|month|year)',
    resolve: (calendar, [direction, unit]) =>
      getRollingRange(calendar, parseDirection(direction), unit),
  },
  {
    pattern: '(?<!the )(?:earlier )?(this|last|next) (week|month|quarter|year)s?',
    resolve: (calendar, [direction, unit]) =>
      getCalendarRange(calendar, parseDirection(direction), unit),
  },
  {
    pattern: '(?<=(?:for|of) )the (?:whole )?(week|month|year)(?! of )',
    resolve: (calendar, [unit]) => getCalendarRange(calendar, 0, unit),
  },
  {
    pattern: '(?:at )?(the|this|(?:this |the )?past|last) weekend',
    resolve({ today, prefersFuture }, [direction]) {
      const weekend = daysUpTo(weekOf(today, MONDAY).to, 2);
      const isPast = direction !== 'the' && direction !== 'this';
      const isThisWeekend = !isPast && (prefersFuture || weekend.from <= today);
      return isThisWeekend ? weekend : daysUpTo(addDays(weekend.to, -7), 2);
    },
  },
  {
    pattern: '(20\\d\\d-(?:0[1-9]|1[0-2]))-(\\d\\d)',
    resolve: (_calendar, [yearMonth = '', date = '']) =>
      getDateInMonth(monthOf(`${yearMonth}-01`), date),
  },
  { pattern: '(\\d\\d?)/(\\d\\d?)(?:/(20\\d\\d))?', resolve: resolveNumericDate },
  {
    pattern: `${DATE}(?: of)? ${MONTH}${YEAR}`,
    resolve: (calendar, [date, month, year]) => resolveDate(calendar, month, date, year),
  },
  {
    pattern: `last ${MONTH}`,
    resolve(calendar, [month]) {
      const today = addMonths(calendar.today, -1);
      return resolveDate({ ...calendar, today, prefersFuture: false }, month);
    },
  },
  {
    pattern: `(?:this |the month of )?${MONTH}(?: ${DATE})?${YEAR}`,
    resolve: (calendar, [month, date, year]) => resolveDate(calendar, month, date, year),
  },
  {
    pattern:
      'the (\\d\\d?)(?:st|nd|rd|th)(?= $| (?:to|and|until|till|through|-) |(?<=(?:on|since) the \\S+))',
    resolve: (calendar, [date = '']) =>
      findNearestRange(calendar, (offset) =>
        getDateInMonth(getCalendarRange(calendar, offset, 'month'), date),
      ),
  },
  {
    pattern: `(?:(?:this )?(last|past|next|coming|this) )?${WEEKDAY}`,
    resolve({ today, prefersFuture }, [direction, name]) {
      const step = parseDirection(direction) || (prefersFuture ? 1 : -1);
      let day = addDays(today, parseDirection(direction));
      while (weekdayOf(day) !== findNameIndex(WEEKDAYS, name)) day = addDays(day, step);
      return toDayRange(day);
    },
  },
  {
    // The spans of the charts, as in "BP 30 days" or "7 day average".
    pattern: '(?<!(?:for|on|in) )(7|14|30|90) (day)s?(?! ago | in a row | running | straight )',
    resolve: (calendar, [count, unit]) =>
      getRollingRange(calendar, (calendar.prefersFuture ? 1 : -1) * parseCount(count), unit),
  },
  {
    // After these words, "2025" is an amount.
    pattern: '(?<!(?:spend|spent|pay|paid|cost|over|under) )(20[2-9]\\d)',
    resolve: (_calendar, [year = '']) => toYearRange(year),
  },
];
