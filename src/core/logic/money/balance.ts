import type { Case } from '@/core/models/Case';
import type { MoneyEntry } from '@/core/models/MoneyEntry';

export interface Balance {
  /** The case's own amount and every further charge. */
  chargedMinor: number;
  refundedMinor: number;
  /** Never negative: a refund above the claim is goodwill, not a debt. */
  outstandingMinor: number;
}

export function balanceFromSums(chargedMinor: number, refundedMinor: number): Balance {
  const outstandingMinor = Math.max(0, chargedMinor - refundedMinor);
  return { chargedMinor, refundedMinor, outstandingMinor };
}

function sumOf(entries: readonly MoneyEntry[], kind: MoneyEntry['kind']): number {
  return entries
    .filter((entry) => entry.kind === kind)
    .reduce((sum, entry) => sum + entry.amountMinor, 0);
}

/** Null for a case that involves no money. */
export function balanceOf(
  claim: Pick<Case, 'amountMinor'>,
  entries: readonly MoneyEntry[],
): Balance | null {
  if (claim.amountMinor === null && entries.length === 0) return null;
  const chargedMinor = (claim.amountMinor ?? 0) + sumOf(entries, 'charge');
  return balanceFromSums(chargedMinor, sumOf(entries, 'refund'));
}

export function isPaidBack(balance: Balance | null): boolean {
  return balance !== null && balance.chargedMinor > 0 && balance.outstandingMinor === 0;
}
