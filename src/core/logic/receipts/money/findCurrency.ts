import { currenciesOf } from '@/core/logic/money/currenciesOf';

import { best } from '../best';

import { countryOf } from './currencySigns';
import { decimalsOf, hasCents } from './figures';
import type { Amount } from './findAmounts';
import { isTotal } from './roleOf';

/** Beside an item, letters such as "CUP", "PEN" or "Ft" are more likely part of its name. */
function votesOf({ figure, role }: Amount): number {
  if (isTotal(role)) return 5;
  if (role !== 'item') return 2;
  return hasCents(figure) && /\p{Sc}|^eur/iu.test(figure.sign ?? '') ? 1 : 0;
}

/** "¥35.50" is in yuan, as yen have no cents. */
function meaningsOf(sign: string, amounts: readonly Amount[]): string[] {
  const meanings = currenciesOf(sign);
  const withCents = meanings.filter((code) => decimalsOf(code) > 0);
  const printsCents = amounts.some(({ figure }) => figure.sign === sign && hasCents(figure));
  return printsCents && withCents.length > 0 ? withCents : meanings;
}

/** The currency that is printed. The shop's country or else the phone settles a shared sign. */
export function findCurrency(
  amounts: readonly Amount[],
  shopCountry: string | null,
  phoneCurrency: string | null,
): string | null {
  const votes = new Map<string, number>();
  for (const amount of amounts) {
    const { sign } = amount.figure;
    if (sign) votes.set(sign, (votes.get(sign) ?? 0) + votesOf(amount));
  }
  const winner = best(votes.keys(), (sign) => votes.get(sign) ?? 0);
  if (!winner) return null;

  const meanings = meaningsOf(winner, amounts);
  return (
    meanings.find((code) => votes.has(code)) ??
    meanings.find((code) => countryOf(code) === shopCountry) ??
    meanings.find((code) => code === phoneCurrency) ??
    meanings[0] ??
    null
  );
}
