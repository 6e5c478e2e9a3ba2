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
const WEEKDAYS = [
  'sunday',
  'mon(?:day)?',
  'tue(?:s|sday)?',
  'wed(?:s|nesday)?',
  'thu(?:rs?|rsday)?',
  'fri(?:day)?',
  'saturday',
];
const NUMBER_WORDS =
  'one two three four five six seven eight nine ten eleven twelve thirteen fourteen'.split(' ');
const TENS: Partial<Record<string, number>> = { twenty: 20, thirty: 30, sixty: 60, ninety: 90 };

export const MONTH = `(?!may i )(${MONTHS.join('|')})`;
export const DATE = '(?:the )?(\\d\\d?)(?:st|nd|rd|th)?';
const COUNT = `[1-9]\\d{0,2}|${[...NUMBER_WORDS, ...Object.keys(TENS)].join('|')}`;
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
  if (word === 'next' || word === 'coming') return 1;
  return word === 'last' || word === 'past' ? -1 : 0;
}

function addUnits(day: Day, count: number, unit = 'day'): Day {
  if (unit === 'year') return addMonths(day, count * 12);
  if (unit === 'month') return addMonths(day, count);
  if (unit === 'fortnight') return addDays(day, count * 14);
  return addDays(day, unit === 'week' ? count * 7 : count);
}

/** Returns the calendar week, month or year that is `offset` units from today's. */
function getCalendarRange({ today, firstWeekday }: Calendar, offset: number, unit?: string) {
  const day = addUnits(today, offset, unit);
  if (unit === 'week') return weekOf(day, firstWeekday);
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

const createDayOffsetRule = (pattern: string, offset: number): PeriodRule => ({
  pattern,
  resolve: ({ today }) => toDayRange(addDays(today, offset)),
});

/** The first rule that matches wins, so longer phrases come before the phrases they contain. */
export const PERIOD_RULES: PeriodRule[] = [
  createDayOffsetRule('(?:the )?day before yesterday', -2),
  createDayOffsetRule('(?:the )?day after tomorrow', 2),
  createDayOffsetRule('(?:earlier |later |the rest of )?todays?|the rest of the day', 0),
  createDayOffsetRule('this(?= morning| afternoon| evening)', 0),
  createDayOffsetRule('yesterdays?', -1),
  createDayOffsetRule('tomorrows?', 1),
  {
    pattern: `(${COUNT}) days? ago`,
    resolve: ({ today }, [count]) => toDayRange(addDays(today, -parseCount(count))),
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
    pattern: '(?:the )?rest of (?:the|this) (week|month|year)',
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
    pattern: `(?:the |these )?(last|past|next|coming) (${COUNT}) (day|night|week|month|year)s?`,
    resolve: (calendar, [direction, count, unit]) =>
      getRollingRange(calendar, parseDirection(direction) * parseCount(count), unit),
  },
  {
    // "The last week" ends today, whereas "last week" is the previous calendar week.
    pattern:
      '(?:the |this |(?=past|coming|\\w+ fortnight))(last|past|next|coming) (week|fortnight|month|year)',
    resolve: (calendar, [direction, unit]) =>
      getRollingRange(calendar, parseDirection(direction), unit),
  },
  {
    pattern: '(?<!the )(this|last|next) (week|month|year)s?',
    resolve: (calendar, [direction, unit]) =>
      getCalendarRange(calendar, parseDirection(direction), unit),
  },
  {
    pattern: '(?<=(?:for|of) )the (week|month|year)(?! of )',
    resolve: (calendar, [unit]) => getCalendarRange(calendar, 0, unit),
  },
  {
    pattern: '(?:at )?(the|this|last) weekend',
    resolve({ today, prefersFuture }, [direction]) {
      const weekend = daysUpTo(weekOf(today, MONDAY).to, 2);
      const isThisWeekend = direction !== 'last' && (prefersFuture || weekend.from <= today);
      return isThisWeekend ? weekend : daysUpTo(addDays(weekend.to, -7), 2);
    },
  },
  {
    pattern: `(?:(?:this )?(last|past|next|coming|this) )?(${WEEKDAYS.join('|')})`,
    resolve({ today, prefersFuture }, [direction, name]) {
      const step = parseDirection(direction) || (prefersFuture ? 1 : -1);
      let day = addDays(today, parseDirection(direction));
      while (weekdayOf(day) !== findNameIndex(WEEKDAYS, name)) day = addDays(day, step);
      return toDayRange(day);
    },
  },
  {
    pattern: '(20\\d\\d-(?:0[1-9]|1[0-2]))-(\\d\\d)',
    resolve: (_calendar, [yearMonth = '', date = '']) =>
      getDateInMonth(monthOf(`${yearMonth}-01`), date),
  },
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
    pattern: 'the (\\d\\d?)(?:st|nd|rd|th)(?= $)',
    resolve: (calendar, [date = '']) =>
      findNearestRange(calendar, (offset) =>
        getDateInMonth(getCalendarRange(calendar, offset, 'month'), date),
      ),
  },
  {
    // Without a preposition, "2000" could be an amount.
    pattern: '(?<=(?:in|for|during|since) )(20\\d\\d)',
    resolve: (_calendar, [year = '']) => toYearRange(year),
  },
];
