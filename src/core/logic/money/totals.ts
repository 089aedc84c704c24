import { isActive, type CaseStatus } from '@/core/models/Case';

import type { Balance } from './balance';

export interface CurrencyTotal {
  currency: string;
  owedMinor: number;
  wonBackMinor: number;
}

/** One total for each currency that has something to show. Currencies are never mixed. */
export function totalsByCurrency(
  cases: readonly { currency: string; status: CaseStatus; balance: Balance | null }[],
): CurrencyTotal[] {
  const totals = new Map<string, CurrencyTotal>();
  for (const { currency, status, balance } of cases) {
    if (!balance) continue;
    const total = totals.get(currency) ?? { currency, owedMinor: 0, wonBackMinor: 0 };
    if (isActive(status)) total.owedMinor += balance.outstandingMinor;
    total.wonBackMinor += balance.refundedMinor;
    totals.set(currency, total);
  }
  return [...totals.values()]
    .filter((total) => total.owedMinor > 0 || total.wonBackMinor > 0)
    .sort((a, b) => a.currency.localeCompare(b.currency));
}
