import type { Case } from '@/core/models/Case';
import type { Day } from '@/core/models/fields';
import type { MoneyEntry } from '@/core/models/MoneyEntry';

import { paymentDate } from '../cases/caseDates';

import { statementOf } from './statement';

export interface Charge {
  date: Day | null;
  amountMinor: number | null;
}

/** What was charged. While the user has given no sum, that is one payment of an unknown amount. */
export function chargesOf(claim: Case, entries: readonly MoneyEntry[]): [Charge, ...Charge[]] {
  const unknown = { date: paymentDate(claim), amountMinor: null };
  const lines = statementOf(claim, entries)?.lines ?? [];
  const [first = unknown, ...later] = lines.filter((line) => line.kind !== 'refund');
  return [first, ...later];
}
