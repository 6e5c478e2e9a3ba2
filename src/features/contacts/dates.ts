import { addDays, asUtc, type Day } from '../../base/calendar';
import type { ContactField } from '../../storage/schema/contacts';
import { isDateType } from './fields';

/** Substituted for the missing year of "--MM-DD", so that 29 February is valid. */
const LEAP_YEAR = '2000';

/** The value of a date field, or null unless it is an existing date in the form YYYY-MM-DD. */
export function parseFieldDate({ type, value }: ContactField): Day | null {
  if (!isDateType(type) || !/^\d{4}-\d\d-\d\d$/.test(value) || Number.isNaN(asUtc(value)))
    return null;
  // `addDays` normalizes an overflowing date such as 30 February.
  return addDays(value, 0) === value ? value : null;
}

/** A date, with or without its year, in the format of `localeTag`. Any other value is unchanged. */
export function formatFieldValue(field: ContactField, localeTag: string): string {
  const hasYear = !field.value.startsWith('--');
  const date = parseFieldDate(
    hasYear ? field : { ...field, value: LEAP_YEAR + field.value.slice(1) },
  );
  if (!date) return field.value;
  return new Intl.DateTimeFormat(localeTag, {
    day: 'numeric',
    month: 'long',
    // Without its year, a date has no fixed equivalent in another calendar.
    ...(hasYear ? { year: 'numeric' } : { calendar: 'gregory' }),
    timeZone: 'UTC',
  }).format(asUtc(date));
}
