import type { Time } from '../../../base/calendar';
import type { Scanner } from './scanner';

const TIME_RANGES = {
  morning: { from: '00:00', to: '11:59' },
  midday: { from: '11:00', to: '14:59' },
  afternoon: { from: '12:00', to: '16:59' },
  evening: { from: '17:00', to: '23:59' },
  'afternoon or evening': { from: '12:00', to: '23:59' },
};

export type DayPart = keyof typeof TIME_RANGES;

export function consumeDayPart(scanner: Scanner): DayPart | undefined {
  const isMeridiem = !scanner.contains('i am|am i');
  return scanner.consumeFirstOf({
    morning: `mornings?|(?:at |with )?breakfast(?: time)?|first thing${isMeridiem ? '|am' : ''}`,
    midday: '(?:at |with )?(?:midday|noon|lunch(?: ?time)?)',
    afternoon: 'afternoons?',
    evening:
      'evenings?|(?:at |with )?(?:night(?: ?time)?|bed ?time|dinner(?: ?time)?|supper|tea ?time)|before bed',
    'afternoon or evening': 'pm',
  });
}

/** Consumes "8pm", "20:00" or "at 8 this evening". A bare "at 8" could be in either half of the day. */
export function consumeClockTime(scanner: Scanner): Time | undefined {
  const twentyFourHourTime = scanner.consume('(?:at )?((?:0\\d|1[3-9]|2[0-3]):[0-5]\\d)')?.[1];
  if (twentyFourHourTime) return twentyFourHourTime;
  const twelveHourTime = '([1-9]|1[0-2])(?::([0-5]\\d))?';
  const match =
    scanner.consume(`(?:at )?${twelveHourTime}(am|pm)`) ??
    (scanner.contains('morning|afternoon|evening|night') &&
      scanner.consume(`(?:at |(?=\\S+ o clock|\\d+:))${twelveHourTime}(?: o clock)?`));
  if (!match) return undefined;
  const [, hour, minute = '00', meridiem = scanner.contains('morning') ? 'am' : 'pm'] = match;
  const hourOfDay = (Number(hour) % 12) + (meridiem === 'pm' ? 12 : 0);
  return `${String(hourOfDay).padStart(2, '0')}:${minute}`;
}

export const isInDayPart = (time: Time, dayPart: DayPart | undefined): boolean =>
  !dayPart || (time >= TIME_RANGES[dayPart].from && time <= TIME_RANGES[dayPart].to);

export const describeDayPart = (dayPart: DayPart | undefined): string | undefined =>
  dayPart && (dayPart === 'midday' ? 'At midday' : `In the ${dayPart}`);
