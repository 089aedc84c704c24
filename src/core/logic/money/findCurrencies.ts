import { fold, searchWords } from '../search/fold';

import { CURRENCIES, type Currency } from './currencies';

const WIDELY_USED = ['USD', 'EUR', 'GBP'];

/** Currencies by code, name or country. A typed code comes first, and then the likeliest ones. */
export function findCurrencies(query: string, current: string | null): Currency[] {
  const words = searchWords(query);
  const favoured = [query.trim().toUpperCase(), current, ...WIDELY_USED];
  const rank = ({ code }: Currency): number =>
    favoured.includes(code) ? favoured.indexOf(code) : favoured.length;
  const matches = ({ code, name, countries }: Currency): boolean =>
    words.every((word) => fold([code, name, ...countries].join(' ')).includes(word));

  return CURRENCIES.filter(matches).sort((a, b) => rank(a) - rank(b));
}
