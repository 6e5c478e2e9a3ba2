import { isEqual, omit } from 'es-toolkit';
import { HOUR, instantOf, wallClock, weekdayOf, type Day, type Time } from '../../base/calendar';
import type { FieldErrors } from '../../base/fields';
import type { Clock } from '../../device/clock';
import { readNumber } from '../insights';
import type { RuleFields } from './timing';

export interface ReminderDraft {
  title: string;
  body: string;
  repeat: RuleFields['repeat'];
  day: Day;
  time: Time;
  weekdays: number[];
  everyHours: string;
}

const MAX_HOURS = 720;
const USUAL_HOURS = 8;

/** A new reminder, for the next full hour. */
export function blankReminder(clock: Clock): ReminderDraft {
  const { day, time } = wallClock(clock, clock.now() + HOUR);
  return {
    title: '',
    body: '',
    repeat: 'none',
    day,
    time: `${time.slice(0, 2)}:00`,
    weekdays: [weekdayOf(day)],
    everyHours: String(USUAL_HOURS),
  };
}

export function reminderDraft(
  saved: RuleFields & { title: string; body: string },
  clock: Clock,
): ReminderDraft {
  const { title, body, repeat, weekdays } = saved;
  const first =
    repeat === 'none' || repeat === 'hourly'
      ? wallClock(clock, saved.firstAt)
      : { day: saved.firstDay, time: saved.time };
  return { title, body, repeat, ...first, weekdays, everyHours: String(saved.everyHours) };
}

function hoursOf({ everyHours }: ReminderDraft): number | null {
  const hours = Number(readNumber(everyHours, { decimalSeparator: '.' })?.value);
  return Number.isInteger(hours) && hours >= 1 && hours <= MAX_HOURS ? hours : null;
}

export const ruleFieldsOf = (draft: ReminderDraft, clock: Clock): RuleFields => ({
  repeat: draft.repeat,
  firstAt: instantOf(clock, draft.day, draft.time),
  firstDay: draft.day,
  time: draft.time,
  weekdays: draft.weekdays,
  everyHours: hoursOf(draft) ?? USUAL_HOURS,
});

export const sameTimes = (a: ReminderDraft, b: ReminderDraft): boolean =>
  isEqual(omit(a, ['title', 'body']), omit(b, ['title', 'body']));

/** `saved` is the reminder before this edit. Its words can be changed after its time has passed. */
export function checkReminder(
  draft: ReminderDraft,
  clock: Clock,
  saved?: ReminderDraft,
): FieldErrors<ReminderDraft> {
  const { title, repeat, day, time, weekdays } = draft;
  const errors: FieldErrors<ReminderDraft> = {};
  const passed = repeat === 'none' && instantOf(clock, day, time) <= clock.now();
  if (!title.trim()) errors.title = 'Enter a title.';
  if (day < '2000' || day > '2200') errors.day = 'Check the year.';
  else if (passed && !(saved && sameTimes(draft, saved))) errors.time = 'That time has passed.';
  if (repeat === 'weekly' && weekdays.length === 0) errors.weekdays = 'Choose at least one day.';
  if (repeat === 'hourly' && hoursOf(draft) === null)
    errors.everyHours = `Enter a whole number from 1 to ${MAX_HOURS}.`;
  return errors;
}
