import type { PhoneLocale } from '@/core/interfaces/System';

import { countryOf } from '../money/currencySigns';

import type { DateOrder } from './printedDates';

const MONTH_FIRST_COUNTRIES = ['US', 'CA', 'PH', 'PR'];
const YEAR_FIRST_COUNTRIES = ['JP', 'CN', 'KR', 'TW', 'HU', 'SE', 'LT'];

function orderIn(country: string): DateOrder {
  if (MONTH_FIRST_COUNTRIES.includes(country)) return 'monthFirst';
  return YEAR_FIRST_COUNTRIES.includes(country) ? 'yearFirst' : 'dayFirst';
}

/** How 03/04/05 is meant where the receipt comes from or, if that is unknown, the phone. */
export function usualOrder(
  printed: { currency: string | null; country: string | null },
  phone: Pick<PhoneLocale, 'tag' | 'country' | 'currency'>,
): DateOrder {
  const phoneCountry = phone.country ?? /-([A-Z]{2})\b/.exec(phone.tag)?.[1] ?? '';
  // Companies everywhere bill in US dollars.
  if (!printed.currency || printed.currency === 'USD')
    return orderIn(printed.country ?? phoneCountry);
  return orderIn(printed.currency === phone.currency ? phoneCountry : countryOf(printed.currency));
}
