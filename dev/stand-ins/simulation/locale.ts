import type { Locale } from '../../../src/device/system';

const CURRENCIES: Record<string, string> = {
  US: 'USD',
  GB: 'GBP',
  JP: 'JPY',
  IN: 'INR',
  CH: 'CHF',
  DE: 'EUR',
  FR: 'EUR',
  ES: 'EUR',
  IT: 'EUR',
};

export function localeFor(tag: string): Locale {
  const { region = '' } = new Intl.Locale(tag).maximize();
  const parts = new Intl.NumberFormat(tag).formatToParts(1.5);
  return {
    tag,
    decimalSeparator: parts.find((part) => part.type === 'decimal')?.value ?? '.',
    currency: CURRENCIES[region] ?? null,
    firstWeekday: ['US', 'JP', 'IN'].includes(region) ? 0 : 1,
    uses24Hours: !new Intl.DateTimeFormat(tag, { hour: 'numeric' }).resolvedOptions().hour12,
    usesMetric: region !== 'US',
  };
}
