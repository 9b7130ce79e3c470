import { currentZones } from '@salon/core/time/zone';
import type { Option } from '@/components/ui/chips';

// These head their lists.
const COMMON_ZONES = `America/New_York America/Chicago America/Denver America/Phoenix
  America/Los_Angeles America/Anchorage Pacific/Honolulu America/Toronto America/Vancouver
  America/Halifax America/Mexico_City America/Bogota America/Sao_Paulo Europe/London Europe/Dublin
  Europe/Lisbon Europe/Paris Europe/Berlin Europe/Madrid Europe/Rome Europe/Athens Europe/Kyiv
  Europe/Istanbul Africa/Lagos Africa/Cairo Africa/Johannesburg Africa/Nairobi Asia/Riyadh Asia/Dubai
  Asia/Karachi Asia/Kolkata Asia/Bangkok Asia/Jakarta Asia/Singapore Asia/Hong_Kong Asia/Manila
  Asia/Seoul Asia/Tokyo Australia/Perth Australia/Adelaide Australia/Brisbane Australia/Sydney
  Pacific/Auckland UTC`.split(/\s+/);
const COMMON_CURRENCIES = ['USD', 'EUR', 'GBP', 'CAD', 'AUD', 'NZD', 'INR', 'AED', 'JPY'];

/** The first pattern that a zone matches gives its likely currency. */
const ZONE_CURRENCIES: [RegExp, string][] = [
  [/London/, 'GBP'],
  [/Zurich/, 'CHF'],
  [/Dublin|Lisbon|Paris|Berlin|Madrid|Rome|Athens|Amsterdam|Brussels|Vienna|Helsinki/, 'EUR'],
  [/Toronto|Vancouver|Edmonton|Winnipeg|Halifax/, 'CAD'],
  [/^Australia/, 'AUD'],
  [/Auckland/, 'NZD'],
  [/Kolkata|Calcutta/, 'INR'],
  [/Dubai/, 'AED'],
  [/Tokyo/, 'JPY'],
];

export function deviceZone(): string {
  return new Intl.DateTimeFormat().resolvedOptions().timeZone;
}

export function likelyCurrency(zone: string): string {
  return ZONE_CURRENCIES.find(([pattern]) => pattern.test(zone))?.[1] ?? 'USD';
}

/** Every time zone, starting with `current`. */
export function zoneOptions(current: string): Option<string>[] {
  return [...new Set([current, ...COMMON_ZONES, ...currentZones()])].map((zone) => ({
    value: zone,
    label: zone.replaceAll('_', ' '),
  }));
}

/** Every currency, starting with `current`. A phone's engine lists none, so it has the common ones. */
export function currencyOptions(current: string): Option<string>[] {
  const names = Intl.DisplayNames && new Intl.DisplayNames('en', { type: 'currency' });
  const all = Intl.supportedValuesOf?.('currency') ?? [];
  return [...new Set([current, ...COMMON_CURRENCIES, ...all])].map((code) => ({
    value: code,
    label: code,
    detail: names?.of(code),
  }));
}
