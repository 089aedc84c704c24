import { best } from '../best';

import { decimalsOf, hasCents, looksLikeMoney, toMinor } from './figures';
import type { Amount } from './findAmounts';
import { isTotal } from './roleOf';
import { TOTAL_CLUES, type Sum } from './totalClues';

// Being the largest amount is not enough to be taken for the total.
const TOO_FEW_POINTS = 2;

function toSums(amounts: readonly Amount[], currency: string | null): Sum[] {
  const paysCents = amounts.some(
    ({ figure, role }) => hasCents(figure) && (isTotal(role) || role === 'payment'),
  );
  return amounts.flatMap((amount) => {
    const { figure, role } = amount;
    // Where cents are paid, "Total 3" counts the items. "Grand total 393" may have been rounded.
    const isWholeTotal = role === 'finalTotal' || (role === 'total' && !paysCents);
    const minor = looksLikeMoney(figure) || isWholeTotal ? toMinor(figure, currency) : null;
    return minor === null ? [] : { ...amount, minor };
  });
}

/** The printed amount that most speaks for, as a decimal string. Of equals, the lowest down. */
export function findTotal(amounts: readonly Amount[], currency: string | null): string | null {
  const sums = toSums(amounts, currency);
  const points = new Map<number, number>();
  for (const [worth, clue] of TOTAL_CLUES) {
    for (const minor of new Set(clue(sums))) points.set(minor, (points.get(minor) ?? 0) + worth);
  }

  const candidates = sums.filter(({ minor }) => minor > 0).reverse();
  const total = best(candidates, ({ minor }) => (points.get(minor) ?? 0) - TOO_FEW_POINTS);
  const decimals = decimalsOf(currency);
  return total && (total.minor / 10 ** decimals).toFixed(decimals);
}
