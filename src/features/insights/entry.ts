import type { Day } from '../../base/calendar';
import type { NumberLocale } from './numbers';

/** What a draft is read and checked against. */
export interface EntryContext {
  locale: NumberLocale;
  today: Day;
}

/** Whose record a save writes. It is a new one unless it has an id. */
export interface Target {
  profileId: string;
  id?: string;
}

export type Undo = () => Promise<unknown>;

export function checkDay(day: Day, today: Day): string | undefined {
  if (day > today) return 'That day has not come yet.';
  return day < '1900' ? 'Check the year.' : undefined;
}

export const checkName = (name: string): string | undefined =>
  name.trim() ? undefined : 'Enter a name.';
