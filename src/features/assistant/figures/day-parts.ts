import type { Time } from '../../../base/calendar';
import type { Scanner } from './scanner';

const TIME_RANGES = {
  morning: { from: '00:00', to: '11:59' },
  midday: { from: '11:00', to: '14:59' },
  afternoon: { from: '12:00', to: '16:59' },
  evening: { from: '17:00', to: '23:59' },
};

export type DayPart = keyof typeof TIME_RANGES;

export const consumeDayPart = (scanner: Scanner): DayPart | undefined =>
  scanner.consumeFirstOf({
    morning: 'mornings?|(?:at |with )?breakfast',
    midday: '(?:at |with )?(?:midday|noon|lunch(?: ?time)?)',
    afternoon: 'afternoons?',
    evening: 'evenings?|(?:at |with )?(?:night(?: ?time)?|bed ?time|dinner(?: ?time)?|supper)',
  });

export const isInDayPart = (time: Time, dayPart: DayPart | undefined): boolean =>
  !dayPart || (time >= TIME_RANGES[dayPart].from && time <= TIME_RANGES[dayPart].to);

export const describeDayPart = (dayPart: DayPart | undefined): string | undefined =>
  dayPart && (dayPart === 'midday' ? 'At midday' : `In the ${dayPart}`);
