import { getCalendars, getLocales, Weekday } from 'expo-localization';
import type { Locale } from '../device/system';

const [region] = getLocales();
const [calendar] = getCalendars();

export const locale: Locale = {
  tag: region.languageTag,
  decimalSeparator: region.decimalSeparator ?? '.',
  currency: region.currencyCode,
  firstWeekday: (calendar.firstWeekday ?? Weekday.MONDAY) - Weekday.SUNDAY,
  uses24Hours: calendar.uses24hourClock ?? true,
  usesMetric: region.measurementSystem !== 'us',
};
