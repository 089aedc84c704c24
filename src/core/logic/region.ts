import type { Region } from '@/core/models/Settings';

const EU_COUNTRIES =
  'AT BE BG CY CZ DE DK EE ES FI FR GR HR HU IE IT LT LU LV MT NL PL PT RO SE SI SK'.split(' ');

/** Whose consumer rules apply in a country. */
export function regionOf(country: string | null): Region {
  if (country === 'US') return 'us';
  if (country === 'GB') return 'uk';
  if (country !== null && EU_COUNTRIES.includes(country)) return 'eu';
  return 'elsewhere';
}
